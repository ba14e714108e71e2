import type { WorkspaceTransaction } from "../db/workspaceTransaction";

export interface StageCountDelta {
  readonly jobKey: number;
  readonly stageId: string;
  readonly delta: number;
}

const ADJUST_STAGE_COUNTS = `
  insert into stage_counts (job_key, stage_id, count)
  select "jobKey", "stageId", sum(delta)
  from jsonb_to_recordset($1) as ("jobKey" bigint, "stageId" text, delta int)
  group by "jobKey", "stageId"
  on conflict (job_key, stage_id) do update set count = stage_counts.count + excluded.count`;

/** Must accompany every insert, delete or stage update of a candidate. */
export async function adjustStageCounts(
  { database }: WorkspaceTransaction,
  deltas: readonly StageCountDelta[],
): Promise<void> {
  await database.$client.query({
    name: "adjust-stage-counts",
    text: ADJUST_STAGE_COUNTS,
    values: [JSON.stringify(deltas)],
  });
}
