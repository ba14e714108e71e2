import type { Stage } from "@shortbell/shared";
import { zip } from "es-toolkit";
import { raiseAlerts } from "../alerts/raiseAlerts";
import type { candidates } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { adjustStageCounts } from "./stageCounts";

export interface JobWithCount {
  readonly key: number;
  readonly id: string;
  readonly stages: Stage[];
  candidateCount: number;
}

export interface Application {
  readonly job: JobWithCount;
  readonly candidate: Omit<typeof candidates.$inferInsert, "workspaceId" | "updatedAt">;
  readonly shouldAlert: boolean;
}

export async function findExistingCandidateIds(
  { database, workspaceId }: WorkspaceTransaction,
  candidateIds: readonly string[],
): Promise<Set<string>> {
  const { rows } = await database.$client.query<{ id: string }>({
    name: "select-candidate-ids",
    text: "select id from candidates where workspace_id = $1 and id = any($2)",
    values: [workspaceId, candidateIds],
  });
  return new Set(rows.map(({ id }) => id));
}

const SELECT_JOBS_WITH_COUNTS = `
  select key, id, stages,
    (select coalesce(sum(count), 0) from stage_counts where job_key = jobs.key) as "candidateCount"
  from jobs where workspace_id = $1 and id = any($2)`;

export async function findJobsWithCounts(
  { database, workspaceId }: WorkspaceTransaction,
  jobIds: readonly string[],
): Promise<Map<string, JobWithCount>> {
  const { rows } = await database.$client.query<JobWithCount>({
    name: "select-jobs-with-counts",
    text: SELECT_JOBS_WITH_COUNTS,
    values: [workspaceId, jobIds],
  });
  return new Map(rows.map((job) => [job.id, job]));
}

const INSERT_CANDIDATES = `
  insert into candidates (workspace_id, updated_at, id, job_key, name, email, source, applied_at,
    stage_id, is_imported, details_changed_at, stage_changed_at)
  select $1, $2, * from jsonb_to_recordset($3) as (id text, "jobKey" bigint, name text, email text,
    source text, "appliedAt" timestamptz, "stageId" text, "isImported" boolean,
    "detailsChangedAt" timestamptz, "stageChangedAt" timestamptz)
  returning key`;

/** Inserts new candidates with their stage counts, alerts and live events. */
export async function insertApplications(
  transaction: WorkspaceTransaction,
  applications: readonly Application[],
): Promise<void> {
  if (applications.length === 0) return;
  const { database, workspaceId, now, liveEvents } = transaction;
  const newCandidates = applications.map(({ candidate }) => candidate);
  const { rows } = await database.$client.query<{ key: number }>({
    name: "insert-candidates",
    text: INSERT_CANDIDATES,
    values: [workspaceId, now, JSON.stringify(newCandidates)],
  });
  await adjustStageCounts(
    transaction,
    newCandidates.map(({ jobKey, stageId }) => ({ jobKey, stageId, delta: 1 })),
  );

  const triggers = zip(applications, rows)
    .filter(([application]) => application.shouldAlert)
    .map(([{ job }, { key }]) => ({ candidateKey: key, job }));
  await raiseAlerts(transaction, "new_applicant", triggers);

  for (const { job, candidate } of applications) {
    liveEvents.push({ type: "candidate.changed", jobId: job.id, candidateId: candidate.id });
  }
}
