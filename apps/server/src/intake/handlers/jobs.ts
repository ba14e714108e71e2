import { isPublishToggle } from "@shortbell/shared";
import { eq } from "drizzle-orm";
import { isEqual } from "es-toolkit";
import { type JobRow, jobs } from "../../db/schema";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import { findJob, updateJobStatus } from "../../hiring/jobs";
import {
  listOccupiedStageIds,
  listRemovedStages,
  migrateStage,
  resolveStage,
} from "../../hiring/stageMigration";
import { APPLIED, createInvalidResult, type EventResult, STALE } from "../eventResults";
import type { EventOf } from "../eventSchemas";
import { isStale } from "../eventTiming";
import { hasWorkspace, isDeleted, MISSING_WORKSPACE, resolveMissingRecord } from "./missingRecords";

export async function handleJobSaved(
  transaction: WorkspaceTransaction,
  event: EventOf<"job.saved">,
): Promise<EventResult> {
  const { id, status } = event.data;
  const job = await findJob(transaction.database, transaction.workspaceId, id);
  if (!job) return createJob(transaction, event);

  const detailsResult = await updateJobDetails(transaction, job, event);
  if (detailsResult !== APPLIED) return detailsResult;

  // An edit carries the status that the web product last knew. It must not undo a manager's Pause.
  const shouldUpdateStatus =
    status !== job.status &&
    !isPublishToggle(job.status, status) &&
    !isStale(event, job.statusChangedAt);
  if (shouldUpdateStatus) await updateJobStatus(transaction, job, status, event.occurredAt);
  return APPLIED;
}

export async function handleJobStatusChanged(
  transaction: WorkspaceTransaction,
  event: EventOf<"job.status_changed">,
): Promise<EventResult> {
  const { id, status } = event.data;
  const job = await findJob(transaction.database, transaction.workspaceId, id);
  if (!job) return resolveMissingRecord(transaction, "job", id, "data.id");
  if (isStale(event, job.statusChangedAt)) return STALE;
  await updateJobStatus(transaction, job, status, event.occurredAt);
  return APPLIED;
}

async function createJob(
  transaction: WorkspaceTransaction,
  { data, occurredAt }: EventOf<"job.saved">,
): Promise<EventResult> {
  const { database, workspaceId, now, liveEvents } = transaction;
  const { id, title, location, status, applyUrl, stages } = data;
  if (!(await hasWorkspace(transaction))) return MISSING_WORKSPACE;
  if (await isDeleted(transaction, "job", id)) return STALE;
  await database.insert(jobs).values({
    workspaceId,
    id,
    title,
    location,
    status,
    applyUrl,
    stages,
    detailsChangedAt: occurredAt,
    statusChangedAt: occurredAt,
    updatedAt: now,
  });
  liveEvents.push({ type: "job.changed", jobId: id });
  return APPLIED;
}

async function updateJobDetails(
  transaction: WorkspaceTransaction,
  job: JobRow,
  event: EventOf<"job.saved">,
): Promise<EventResult> {
  const { database, now, liveEvents } = transaction;
  const { title, location, applyUrl, stages, stageMap } = event.data;
  if (isStale(event, job.detailsChangedAt)) return STALE;

  const removedStages = listRemovedStages(job, stages, new Map(Object.entries(stageMap ?? {})));
  const migrations = new Map<string, string>();
  for (const stageId of await listOccupiedStageIds(transaction, job.key)) {
    const stage = resolveStage({ stages, removedStages }, stageId);
    if (typeof stage === "string") {
      return createInvalidResult(
        "data.stageMap",
        `must map the removed stage "${stageId}", which has candidates, to one of data.stages`,
      );
    }
    if (stage.id !== stageId) migrations.set(stageId, stage.id);
  }
  for (const [fromStageId, toStageId] of migrations)
    await migrateStage(transaction, job.key, fromStageId, toStageId);

  await database
    .update(jobs)
    .set({
      title,
      location,
      applyUrl,
      stages,
      removedStages,
      detailsChangedAt: event.occurredAt,
      updatedAt: now,
    })
    .where(eq(jobs.key, job.key));
  liveEvents.push({
    type: isEqual(stages, job.stages) ? "job.changed" : "pipeline.changed",
    jobId: job.id,
  });
  return APPLIED;
}
