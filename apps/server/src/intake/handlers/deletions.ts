import { eq, sql } from "drizzle-orm";
import { candidates, jobs } from "../../db/schema";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import { createCandidateEvent, findCandidate } from "../../hiring/candidates";
import { findJob } from "../../hiring/jobs";
import { adjustStageCounts } from "../../hiring/stageCounts";
import { APPLIED, type EventResult, STALE } from "../eventResults";
import type { EventOf } from "../eventSchemas";
import { hasWorkspace, insertTombstone, MISSING_WORKSPACE } from "./missingRecords";

// Foreign keys cascade to alerts, pushes, evidence, stars, stage changes and the change feed.
// Audio files are deleted as orphans after the transaction commits.

export async function handleCandidateDeleted(
  transaction: WorkspaceTransaction,
  { data }: EventOf<"candidate.deleted">,
): Promise<EventResult> {
  const { database, workspaceId, liveEvents } = transaction;
  if (!(await hasWorkspace(transaction))) return MISSING_WORKSPACE;
  if (!(await insertTombstone(transaction, "candidate", data.id))) return STALE;

  const target = await findCandidate(database, workspaceId, data.id);
  if (!target) return APPLIED;
  const { key, jobKey, stageId } = target.candidate;
  await database.delete(candidates).where(eq(candidates.key, key));
  await adjustStageCounts(transaction, [{ jobKey, stageId, delta: -1 }]);
  liveEvents.push(createCandidateEvent(target));
  return APPLIED;
}

export async function handleJobDeleted(
  transaction: WorkspaceTransaction,
  { data }: EventOf<"job.deleted">,
): Promise<EventResult> {
  const { database, workspaceId, liveEvents } = transaction;
  if (!(await hasWorkspace(transaction))) return MISSING_WORKSPACE;
  if (!(await insertTombstone(transaction, "job", data.id))) return STALE;

  const job = await findJob(database, workspaceId, data.id);
  if (!job) return APPLIED;
  await database.execute(sql`
    insert into tombstones (workspace_id, entity, id)
    select workspace_id, 'candidate', id from candidates where job_key = ${job.key}`);
  await database.delete(jobs).where(eq(jobs.key, job.key));
  liveEvents.push({ type: "pipeline.changed", jobId: job.id });
  return APPLIED;
}
