import { type Candidate, findRejectedStage, rankCandidates } from "@shortbell/shared";
import { and, type Column, eq, isNotNull, type SQL, sql } from "drizzle-orm";
import type { Principal } from "../accounts/sessions";
import type { Queryable } from "../db/database";
import { type CandidateRow, candidates, type JobRow, jobs, stars } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { createNotFoundError } from "../http/errors";
import { requireJob } from "./jobs";

export interface CandidateWithJob {
  readonly candidate: CandidateRow;
  readonly job: JobRow;
}

export async function findCandidate(
  database: Queryable,
  workspaceId: string,
  candidateId: string,
): Promise<CandidateWithJob | undefined> {
  const [row] = await database
    .select({ candidate: candidates, job: jobs })
    .from(candidates)
    .innerJoin(jobs, eq(jobs.key, candidates.jobKey))
    .where(and(eq(candidates.workspaceId, workspaceId), eq(candidates.id, candidateId)));
  return row;
}

/** Throws a 404 error for a candidate that is not in the workspace. */
export async function requireCandidate(
  database: Queryable,
  workspaceId: string,
  candidateId: string,
): Promise<CandidateWithJob> {
  const row = await findCandidate(database, workspaceId, candidateId);
  if (!row) throw createNotFoundError("candidate");
  return row;
}

export async function listCandidates(database: Queryable, principal: Principal, jobId: string) {
  const job = await requireJob(database, principal.workspaceId, jobId);
  return rankCandidates(
    await selectCandidates(database, principal, job, eq(candidates.jobKey, job.key)),
  );
}

/** Reads the current state of a candidate in its API representation. */
export async function getCandidateSummary(
  database: Queryable,
  principal: Principal,
  { candidate, job }: CandidateWithJob,
): Promise<Candidate> {
  const [summary] = await selectCandidates(
    database,
    principal,
    job,
    eq(candidates.key, candidate.key),
  );
  if (!summary) throw createNotFoundError("candidate");
  return summary;
}

export async function updateCandidate(
  transaction: WorkspaceTransaction,
  target: CandidateWithJob,
  fields: Partial<Omit<CandidateRow, "key">>,
): Promise<void> {
  await transaction.database
    .update(candidates)
    .set({ ...fields, updatedAt: transaction.now })
    .where(eq(candidates.key, target.candidate.key));
  transaction.liveEvents.push(createCandidateEvent(target));
}

export function createCandidateEvent({ candidate, job }: CandidateWithJob) {
  return { type: "candidate.changed", jobId: job.id, candidateId: candidate.id } as const;
}

export async function setStar(
  { database, workspaceId, now, notifications }: WorkspaceTransaction,
  managerKey: number,
  candidateId: string,
  starred: boolean,
): Promise<void> {
  const target = await requireCandidate(database, workspaceId, candidateId);
  const candidateKey = target.candidate.key;
  if (starred) {
    await database
      .insert(stars)
      .values({ candidateKey, managerKey, createdAt: now })
      .onConflictDoNothing();
  } else {
    await database
      .delete(stars)
      .where(and(eq(stars.candidateKey, candidateKey), eq(stars.managerKey, managerKey)));
  }
  // A star is private, so only this manager's devices are notified.
  notifications.push({ topic: `manager:${managerKey}`, event: createCandidateEvent(target) });
}

async function selectCandidates(
  database: Queryable,
  { managerKey }: Principal,
  job: JobRow,
  condition: SQL,
): Promise<Candidate[]> {
  const rows = await database
    .select({
      id: candidates.id,
      name: candidates.name,
      email: candidates.email,
      source: candidates.source,
      appliedAt: formatTimestamp(candidates.appliedAt),
      stageId: candidates.stageId,
      rejectReason: candidates.rejectReason,
      fitScore: candidates.fitScore,
      grade: candidates.grade,
      interviewStatus: candidates.interviewStatus,
      starred: sql<boolean>`${isNotNull(stars.managerKey)}`,
      updatedAt: formatTimestamp(candidates.updatedAt),
    })
    .from(candidates)
    .leftJoin(stars, and(eq(stars.candidateKey, candidates.key), eq(stars.managerKey, managerKey)))
    .where(condition);

  const rejectedStageId = findRejectedStage(job.stages)?.id;
  return rows.map((row) => {
    const rejected = row.stageId === rejectedStageId;
    return Object.assign(row, {
      jobId: job.id,
      rejected,
      rejectReason: rejected ? row.rejectReason : null,
    });
  });
}

/** Equivalent to `Date#toISOString`, without creating two Date objects for each of 50,000 rows. */
function formatTimestamp(column: Column) {
  return sql<string>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
