import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import { findCandidate } from "../../hiring/candidates";
import { moveCandidate } from "../../hiring/moves";
import { recordUpstreamStage } from "../../hiring/pendingMoves";
import { resolveStage } from "../../hiring/stageMigration";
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
  const stage = resolveStage(target.job, data.stageId);
  if (stage === "removed" || isStale(event, target.candidate.stageChangedAt)) {
    await recordUpstreamStage(transaction, target.candidate.key, data.stageId, occurredAt);
    return STALE;
  }
  if (stage === "unknown") return createRetryResult("data.stageId", "stage");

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
