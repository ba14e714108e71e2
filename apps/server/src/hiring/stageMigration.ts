import { findStage, type Stage } from "@shortbell/shared";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { candidates, type JobRow, pendingMoves, stageCounts } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { adjustStageCounts } from "./stageCounts";

export type JobStages = Pick<JobRow, "stages" | "removedStages">;

/** Follows a removed stage to its replacement. "removed" means that it has none. */
export function resolveStage(job: JobStages, stageId: string): Stage | "removed" | "unknown" {
  const removedStage = job.removedStages.find(({ id }) => id === stageId);
  if (!removedStage) return findStage(job.stages, stageId) ?? "unknown";
  return findStage(job.stages, removedStage.replacementId ?? "") ?? "removed";
}

/** The job's `removedStages` after its stages are replaced by `nextStages`. */
export function listRemovedStages(
  job: JobStages,
  nextStages: readonly Stage[],
  stageMap: ReadonlyMap<string, string>,
): JobRow["removedStages"] {
  const currentStages = job.stages.map(({ id }) => ({ id, replacementId: id }));
  return [...job.removedStages, ...currentStages]
    .filter(({ id }) => !findStage(nextStages, id))
    .map(({ id, replacementId }) => {
      const previousId = replacementId ?? id;
      const replacement =
        findStage(nextStages, previousId) ?? findStage(nextStages, stageMap.get(previousId) ?? "");
      return { id, replacementId: replacement?.id ?? null };
    });
}

export async function listOccupiedStageIds({ database }: WorkspaceTransaction, jobKey: number) {
  const rows = await database
    .select()
    .from(stageCounts)
    .where(and(eq(stageCounts.jobKey, jobKey), gt(stageCounts.count, 0)));
  return rows.map((row) => row.stageId);
}

/** Moves every candidate out of a stage that the job no longer has. Raises no alert. */
export async function migrateStage(
  transaction: WorkspaceTransaction,
  jobKey: number,
  fromStageId: string,
  toStageId: string,
): Promise<void> {
  const { database, now } = transaction;
  const { rowCount } = await database.execute(sql`
    with moved as (
      update candidates set stage_id = ${toStageId}, updated_at = ${now}
      where job_key = ${jobKey} and stage_id = ${fromStageId}
      returning key
    )
    insert into stage_changes (candidate_key, from_stage_id, to_stage_id, at)
    select key, ${fromStageId}, ${toStageId}, ${now} from moved`);
  const movedCount = rowCount ?? 0;
  await adjustStageCounts(transaction, [
    { jobKey, stageId: fromStageId, delta: -movedCount },
    { jobKey, stageId: toStageId, delta: movedCount },
  ]);

  // Otherwise an undone move would differ from its initial stage, and be reported.
  const isInJob = inArray(
    pendingMoves.candidateKey,
    database.select({ key: candidates.key }).from(candidates).where(eq(candidates.jobKey, jobKey)),
  );
  for (const field of ["initialStageId", "upstreamStageId"] as const) {
    await database
      .update(pendingMoves)
      .set({ [field]: toStageId })
      .where(and(eq(pendingMoves[field], fromStageId), isInJob));
  }
}
