import { findInitialStage } from "@shortbell/shared";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import {
  type Application,
  findCandidateStates,
  findJobsWithCounts,
  insertApplications,
  type JobWithCount,
} from "../../hiring/applications";
import { requireCandidate, updateCandidate } from "../../hiring/candidates";
import { resolveStage } from "../../hiring/stageMigration";
import {
  APPLIED,
  createInvalidResult,
  createRetryResult,
  type EventResult,
  STALE,
} from "../eventResults";
import type { EventOf } from "../eventSchemas";
import { isStale, shouldAlert } from "../eventTiming";
import { insertTombstone, resolveMissingRecord } from "./missingRecords";

const MAX_CANDIDATES_PER_JOB = 50_000;

type CandidateSaved = EventOf<"candidate.saved">;

/** Applies `events`, which must have distinct candidate ids, with one insert for all new ones. */
export async function handleCandidatesSaved(
  transaction: WorkspaceTransaction,
  events: readonly CandidateSaved[],
): Promise<EventResult[]> {
  const candidateIds = events.map(({ data }) => data.id);
  const jobIds = events.map(({ data }) => data.jobId);
  const [statesById, jobsById] = await Promise.all([
    findCandidateStates(transaction, candidateIds),
    findJobsWithCounts(transaction, jobIds),
  ]);
  const applications: Application[] = [];

  async function handleEvent(event: CandidateSaved): Promise<EventResult> {
    const state = statesById.get(event.data.id);
    if (state === "deleted") return STALE;
    if (state === "existing") return updateDetails(transaction, event);
    const job = jobsById.get(event.data.jobId);
    if (!job) return resolveMissingJob(transaction, event);

    const application = createApplication(event, job, transaction.now);
    if ("status" in application) return application;
    applications.push(application);
    job.candidateCount += 1;
    return APPLIED;
  }

  const results: EventResult[] = [];
  for (const event of events) results.push(await handleEvent(event));
  await insertApplications(transaction, applications);
  return results;
}

function createApplication(
  event: CandidateSaved,
  job: JobWithCount,
  now: Date,
): Application | EventResult {
  const { id, name, email = null, source = "other", appliedAt, stageId } = event.data;
  if (job.candidateCount >= MAX_CANDIDATES_PER_JOB) {
    return createInvalidResult(
      "data.jobId",
      `a job can have at most ${MAX_CANDIDATES_PER_JOB} candidates`,
    );
  }
  const requestedStage = stageId ? resolveStage(job, stageId) : null;
  const stage =
    requestedStage && requestedStage !== "removed" ? requestedStage : findInitialStage(job.stages);
  if (!stage || stage === "unknown") return createRetryResult("data.stageId", "stage");
  return {
    job,
    shouldAlert: shouldAlert(event, appliedAt, now),
    candidate: {
      id,
      jobKey: job.key,
      name,
      email,
      source,
      appliedAt,
      stageId: stage.id,
      isImported: event.silent === true,
      detailsChangedAt: event.occurredAt,
      stageChangedAt: stageId ? event.occurredAt : null,
    },
  };
}

async function updateDetails(
  transaction: WorkspaceTransaction,
  event: CandidateSaved,
): Promise<EventResult> {
  const { id, jobId, name, email, source, appliedAt } = event.data;
  const target = await requireCandidate(transaction.database, transaction.workspaceId, id);
  if (target.job.id !== jobId)
    return createInvalidResult(
      "data.jobId",
      "cannot change; use a new candidate id for each application",
    );
  if (isStale(event, target.candidate.detailsChangedAt)) return STALE;
  await updateCandidate(transaction, target, {
    name,
    email,
    source,
    appliedAt,
    detailsChangedAt: event.occurredAt,
  });
  return APPLIED;
}

async function resolveMissingJob(
  transaction: WorkspaceTransaction,
  { data }: CandidateSaved,
): Promise<EventResult> {
  const result = await resolveMissingRecord(transaction, "job", data.jobId, "data.jobId");
  // The job is deleted. Without a tombstone, the candidate's later events would retry forever.
  if (result === STALE) await insertTombstone(transaction, "candidate", data.id);
  return result;
}
