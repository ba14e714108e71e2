import { zip } from "es-toolkit";
import { releaseIdempotencyKeys, reserveIdempotencyKeys } from "../db/idempotencyKeys";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { consumesEventId, DUPLICATE, type EventResult } from "./eventResults";
import type { EventOf, IntakeEvent } from "./eventSchemas";
import { handleManagerSaved, handleWorkspaceSaved } from "./handlers/accounts";
import { handleCandidateMoved } from "./handlers/candidateMoved";
import { handleCandidatesSaved } from "./handlers/candidatesSaved";
import { handleCandidateDeleted, handleJobDeleted } from "./handlers/deletions";
import { handleEvidenceSaved } from "./handlers/evidence";
import { handleJobSaved, handleJobStatusChanged } from "./handlers/jobs";
import { splitIntoRuns } from "./runs";

/** Applies one workspace's events in order, at most once per event id. */
export async function applyEvents(
  transaction: WorkspaceTransaction,
  events: readonly IntakeEvent[],
): Promise<EventResult[]> {
  const unusedIds = await reserveIdempotencyKeys(
    transaction,
    "event",
    events.map(({ id }) => id),
  );
  const results = new Map<IntakeEvent, EventResult>();

  for (const run of splitIntoRuns(events, canApplyTogether)) {
    const newEvents = run.filter(({ id }) => unusedIds.has(id));
    for (const [event, result] of zip(newEvents, await applyRun(transaction, newEvents))) {
      results.set(event, result);
      if (consumesEventId(result)) unusedIds.delete(event.id);
    }
  }

  await releaseIdempotencyKeys(transaction, "event", [...unusedIds]);
  return events.map((event) => results.get(event) ?? DUPLICATE);
}

/** Consecutive `candidate.saved` events for different candidates are applied as one set. */
function canApplyTogether(run: readonly IntakeEvent[], event: IntakeEvent): boolean {
  return (
    isCandidateSaved(event) &&
    run.every(
      (other) =>
        isCandidateSaved(other) && other.id !== event.id && other.data.id !== event.data.id,
    )
  );
}

function isCandidateSaved(event: IntakeEvent): event is EventOf<"candidate.saved"> {
  return event.type === "candidate.saved";
}

async function applyRun(
  transaction: WorkspaceTransaction,
  run: readonly IntakeEvent[],
): Promise<EventResult[]> {
  const [event] = run;
  switch (event?.type) {
    case undefined:
      return [];
    case "candidate.saved":
      return handleCandidatesSaved(transaction, run.filter(isCandidateSaved));
    case "candidate.moved":
      return [await handleCandidateMoved(transaction, event)];
    case "candidate.deleted":
      return [await handleCandidateDeleted(transaction, event)];
    case "workspace.saved":
      return [await handleWorkspaceSaved(transaction, event)];
    case "manager.saved":
      return [await handleManagerSaved(transaction, event)];
    case "job.saved":
      return [await handleJobSaved(transaction, event)];
    case "job.status_changed":
      return [await handleJobStatusChanged(transaction, event)];
    case "job.deleted":
      return [await handleJobDeleted(transaction, event)];
    case "interview.saved":
    case "evaluation.saved":
    case "report.saved":
      return [await handleEvidenceSaved(transaction, event)];
  }
}
