import { findStage } from "@shortbell/shared";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import { findCandidate } from "../../hiring/candidates";
import { moveCandidate } from "../../hiring/moves";
import { APPLIED, createRetryResult, type EventResult, STALE } from "../eventResults";
import type { EventOf } from "../eventSchemas";
import { isStale, shouldAlert } from "../eventTiming";
import { resolveMissingRecord } from "./missingRecords";

export async function handleCandidateMoved(
  transaction: WorkspaceTransaction,
  event: EventOf<"candidate.moved">,
): Promise<EventResult> {
  const { data, occurredAt } = event;
  const target = await findCandidate(transaction.database, transaction.workspaceId, data.id);
  if (!target) return resolveMissingRecord(transaction, "candidate", data.id, "data.id");
  if (isStale(event, target.candidate.stageChangedAt)) return STALE;
  const stage = findStage(target.job.stages, data.stageId);
  if (!stage) return createRetryResult("data.stageId", "stage");

  await moveCandidate(transaction, target, {
    origin: "intake",
    stage,
    rejectReason: data.rejectReason ?? null,
    byManagerId: data.byManagerId ?? null,
    occurredAt,
    shouldAlert: shouldAlert(event, occurredAt, transaction.now),
  });
  return APPLIED;
}
