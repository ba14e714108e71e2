import { zip } from "es-toolkit";
import { raiseAlerts } from "../alerts/raiseAlerts";
import type { candidates } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { adjustStageCounts } from "./stageCounts";
import type { JobStages } from "./stageMigration";

export interface JobWithCount extends JobStages {
  readonly key: number;
  readonly id: string;
  candidateCount: number;
}

export interface Application {
  readonly job: JobWithCount;
  readonly candidate: Omit<typeof candidates.$inferInsert, "workspaceId" | "updatedAt">;
  readonly shouldAlert: boolean;
}

type CandidateState = "existing" | "deleted";

const SELECT_CANDIDATE_STATES = `
  select id, 'existing' as state from candidates where workspace_id = $1 and id = any($2)
  union all
  select id, 'deleted' from tombstones
  where workspace_id = $1 and entity = 'candidate' and id = any($2)`;

/** The result has no entry for an id that has never been used. */
export async function findCandidateStates(
  { database, workspaceId }: WorkspaceTransaction,
  candidateIds: readonly string[],
): Promise<Map<string, CandidateState>> {
  const { rows } = await database.$client.query<{ id: string; state: CandidateState }>({
    name: "select-candidate-states",
    text: SELECT_CANDIDATE_STATES,
    values: [workspaceId, candidateIds],
  });
  return new Map(rows.map(({ id, state }) => [id, state]));
}

const SELECT_JOBS_WITH_COUNTS = `
  select key, id, stages, removed_stages as "removedStages",
    (select coalesce(sum(count), 0) from stage_counts where job_key = jobs.key) as "candidateCount"
  from unnest($2::text[]) job_id,
    lateral (select * from jobs where workspace_id = $1 and id = job_id limit 1) jobs`;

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
  const insertion = database.$client.query<{ key: number }>({
    name: "insert-candidates",
    text: INSERT_CANDIDATES,
    values: [workspaceId, now, JSON.stringify(newCandidates)],
  });
  const deltas = newCandidates.map(({ jobKey, stageId }) => ({ jobKey, stageId, delta: 1 }));
  const [{ rows }] = await Promise.all([insertion, adjustStageCounts(transaction, deltas)]);

  const triggers = zip(applications, rows)
    .filter(([application]) => application.shouldAlert)
    .map(([{ job }, { key }]) => ({ candidateKey: key, job }));
  await raiseAlerts(transaction, "new_applicant", triggers);

  for (const { job, candidate } of applications) {
    liveEvents.push({ type: "candidate.changed", jobId: job.id, candidateId: candidate.id });
  }
}
