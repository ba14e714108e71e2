import {
  type Candidate,
  createStageAssignment,
  findStage,
  type MoveRequest,
  SECOND_MS,
  type Stage,
} from "@shortbell/shared";
import { eq } from "drizzle-orm";
import type { Principal } from "../accounts/sessions";
import { markAlertsRead } from "../alerts/inbox";
import { addMilliseconds } from "../clock";
import { reserveIdempotencyKeys } from "../db/idempotencyKeys";
import { candidates, pendingMoves, stageChanges } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { HttpError } from "../http/errors";
import {
  type CandidateWithJob,
  getCandidateSummary,
  requireCandidate,
  updateCandidate,
} from "./candidates";
import { recordUpstreamStage } from "./pendingMoves";
import { adjustStageCounts } from "./stageCounts";

/** Longer than the app's Undo, so that an undone move reaches neither alerts nor the feed. */
const MOVE_DEBOUNCE_MS = 10 * SECOND_MS;

interface Move {
  readonly origin: "app" | "intake";
  readonly stage: Stage;
  readonly rejectReason: string | null;
  readonly byManagerId: string | null;
  readonly occurredAt: Date;
  readonly shouldAlert: boolean;
}

/** Applies a manager's move once per `actionId`, and returns the candidate's current state. */
export async function applyMoveRequest(
  transaction: WorkspaceTransaction,
  principal: Principal,
  candidateId: string,
  request: MoveRequest,
): Promise<Candidate> {
  const { database, workspaceId, now } = transaction;
  const target = await requireCandidate(database, workspaceId, candidateId);
  const newActionIds = await reserveIdempotencyKeys(transaction, "action", [request.actionId]);
  if (newActionIds.size > 0) {
    const stage = findStage(target.job.stages, request.stageId);
    if (!stage)
      throw new HttpError(422, "unknown_stage", "stageId: is not a stage of the candidate's job");
    await moveCandidate(transaction, target, {
      origin: "app",
      stage,
      rejectReason: request.rejectReason || null,
      byManagerId: principal.managerId,
      occurredAt: now,
      shouldAlert: true,
    });
    await markAlertsRead(transaction, principal.managerKey, {
      candidateId,
      upTo: request.readUpTo,
    });
  }
  return getCandidateSummary(database, principal, target);
}

export async function moveCandidate(
  transaction: WorkspaceTransaction,
  target: CandidateWithJob,
  move: Move,
): Promise<void> {
  const { database, workspaceId, now } = transaction;
  const { key: candidateKey, jobKey, stageId: fromStageId } = target.candidate;
  const { stage, byManagerId, occurredAt, shouldAlert } = move;

  if (stage.id === fromStageId) {
    if (move.origin === "app") return;
    await recordUpstreamStage(transaction, candidateKey, stage.id, occurredAt);
    // Nothing changes, but an older move that arrives later must be stale.
    await database
      .update(candidates)
      .set({ stageChangedAt: occurredAt })
      .where(eq(candidates.key, candidateKey));
    return;
  }

  const { stageId, rejectReason } = createStageAssignment(stage, move.rejectReason);
  await updateCandidate(transaction, target, { stageId, rejectReason, stageChangedAt: occurredAt });
  await database
    .insert(stageChanges)
    .values({ candidateKey, fromStageId, toStageId: stageId, byManagerId, at: occurredAt });
  await adjustStageCounts(transaction, [
    { jobKey, stageId: fromStageId, delta: -1 },
    { jobKey, stageId, delta: 1 },
  ]);

  const latestMove = {
    byManagerId,
    shouldAlert,
    dueAt: addMilliseconds(now, MOVE_DEBOUNCE_MS),
    ...(move.origin === "intake" && { upstreamStageId: stageId, upstreamChangedAt: occurredAt }),
  };
  await database
    .insert(pendingMoves)
    .values({
      candidateKey,
      workspaceId,
      initialStageId: fromStageId,
      upstreamStageId: fromStageId,
      upstreamChangedAt: target.candidate.stageChangedAt,
      ...latestMove,
    })
    .onConflictDoUpdate({ target: pendingMoves.candidateKey, set: latestMove });
}
