import { isPublishToggle, type Job, type JobStatus } from "@shortbell/shared";
import { and, count, desc, eq, gt, not, sql } from "drizzle-orm";
import { sum } from "es-toolkit";
import type { Principal } from "../accounts/sessions";
import type { Queryable } from "../db/database";
import { candidates, type JobRow, jobs, jobViews, stageCounts } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { createNotFoundError, HttpError } from "../http/errors";
import { appendChange } from "./changeFeed";

export async function findJob(database: Queryable, workspaceId: string, jobId: string) {
  const [job] = await database
    .select()
    .from(jobs)
    .where(and(eq(jobs.workspaceId, workspaceId), eq(jobs.id, jobId)));
  return job;
}

/** Throws a 404 error for a job that is not in the workspace. */
export async function requireJob(database: Queryable, workspaceId: string, jobId: string) {
  const job = await findJob(database, workspaceId, jobId);
  if (!job) throw createNotFoundError("job");
  return job;
}

/** Returns the workspace's jobs, newest first, or only the one with `jobId`. */
export async function listJobs(
  database: Queryable,
  { workspaceId, managerKey }: Principal,
  jobId?: string,
): Promise<Job[]> {
  const countsQuery = database
    .select({
      entries: sql`json_agg(json_build_array(${stageCounts.stageId}, ${stageCounts.count}))`,
    })
    .from(stageCounts)
    .where(eq(stageCounts.jobKey, jobs.key));
  const newCountQuery = database
    .select({ count: count() })
    .from(candidates)
    .where(
      and(
        eq(candidates.jobKey, jobs.key),
        not(candidates.isImported),
        gt(candidates.key, sql`coalesce(${jobViews.lastCandidateKey}, 0)`),
      ),
    );
  const rows = await database
    .select({
      job: jobs,
      countEntries: sql<[string, number][] | null>`${countsQuery}`,
      newCount: sql`${newCountQuery}`.mapWith(Number),
    })
    .from(jobs)
    .leftJoin(jobViews, and(eq(jobViews.jobKey, jobs.key), eq(jobViews.managerKey, managerKey)))
    .where(
      and(eq(jobs.workspaceId, workspaceId), jobId === undefined ? undefined : eq(jobs.id, jobId)),
    )
    .orderBy(desc(jobs.key));
  return rows.map(({ job, countEntries, newCount }) =>
    serializeJob(job, new Map(countEntries), newCount),
  );
}

export async function markJobSeen(
  { database, workspaceId, notifications }: WorkspaceTransaction,
  managerKey: number,
  jobId: string,
): Promise<void> {
  const job = await requireJob(database, workspaceId, jobId);
  const lastCandidateKey = sql`(select coalesce(max(${candidates.key}), 0) from ${candidates})`;
  await database
    .insert(jobViews)
    .values({ jobKey: job.key, managerKey, lastCandidateKey })
    .onConflictDoUpdate({
      target: [jobViews.jobKey, jobViews.managerKey],
      set: { lastCandidateKey },
    });
  notifications.push({ topic: `manager:${managerKey}`, event: { type: "job.changed", jobId } });
}

export async function updateJobStatus(
  { database, now, liveEvents }: WorkspaceTransaction,
  job: JobRow,
  status: JobStatus,
  occurredAt: Date,
): Promise<void> {
  await database
    .update(jobs)
    .set({ status, statusChangedAt: occurredAt, updatedAt: now })
    .where(eq(jobs.key, job.key));
  liveEvents.push({ type: "job.changed", jobId: job.id });
}

/** Publishes or pauses a job on behalf of a manager, and reports it to the web product. */
export async function toggleJobStatus(
  transaction: WorkspaceTransaction,
  byManagerId: string,
  jobId: string,
  status: JobStatus,
): Promise<void> {
  const job = await requireJob(transaction.database, transaction.workspaceId, jobId);
  if (!isPublishToggle(job.status, status)) {
    throw new HttpError(
      409,
      "invalid_status",
      `status: cannot change from ${job.status} to ${status}`,
    );
  }
  if (job.status === status) return;
  await updateJobStatus(transaction, job, status, transaction.now);
  await appendChange(transaction, {
    jobKey: job.key,
    occurredAt: transaction.now,
    change: { type: "job.status_changed", data: { id: job.id, status, byManagerId } },
  });
}

function serializeJob(job: JobRow, counts: ReadonlyMap<string, number>, newCount: number): Job {
  return {
    id: job.id,
    workspaceId: job.workspaceId,
    title: job.title,
    location: job.location,
    status: job.status,
    applyUrl: job.applyUrl,
    candidateCount: sum([...counts.values()]),
    newCount,
    countsByStage: Object.fromEntries(job.stages.map(({ id }) => [id, counts.get(id) ?? 0])),
    stages: job.stages,
    updatedAt: job.updatedAt.toISOString(),
  };
}
