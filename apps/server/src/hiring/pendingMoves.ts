import { findStage } from "@shortbell/shared";
import { and, eq, inArray, isNull, lte, or } from "drizzle-orm";
import { raiseAlerts } from "../alerts/raiseAlerts";
import type { ServerContext } from "../context";
import { candidates, jobs, pendingMoves } from "../db/schema";
import { runWorkspaceTransaction, type WorkspaceTransaction } from "../db/workspaceTransaction";
import { appendChange } from "./changeFeed";

const FINALIZE_BATCH_SIZE = 100;

/** Records a move of the web product that changed nothing here, for a pending move to compare. */
export async function recordUpstreamStage(
  { database }: WorkspaceTransaction,
  candidateKey: number,
  stageId: string,
  occurredAt: Date,
): Promise<void> {
  const { upstreamChangedAt } = pendingMoves;
  await database
    .update(pendingMoves)
    .set({ upstreamStageId: stageId, upstreamChangedAt: occurredAt })
    .where(
      and(
        eq(pendingMoves.candidateKey, candidateKey),
        or(isNull(upstreamChangedAt), lte(upstreamChangedAt, occurredAt)),
      ),
    );
}

/** Reports moves whose debounce interval has ended. Returns true when it found any. */
export async function finalizeDueMoves(context: ServerContext): Promise<boolean> {
  const dueWorkspaces = await context.database
    .selectDistinct({ id: pendingMoves.workspaceId })
    .from(pendingMoves)
    .where(lte(pendingMoves.dueAt, context.clock.getNow()));
  for (const { id } of dueWorkspaces)
    await runWorkspaceTransaction(context, id, finalizeWorkspaceMoves);
  return dueWorkspaces.length > 0;
}

async function finalizeWorkspaceMoves(transaction: WorkspaceTransaction): Promise<void> {
  const { database, workspaceId, now } = transaction;
  const rows = await database
    .select({ move: pendingMoves, candidate: candidates, job: jobs })
    .from(pendingMoves)
    .innerJoin(candidates, eq(candidates.key, pendingMoves.candidateKey))
    .innerJoin(jobs, eq(jobs.key, candidates.jobKey))
    .where(and(eq(pendingMoves.workspaceId, workspaceId), lte(pendingMoves.dueAt, now)))
    .orderBy(pendingMoves.dueAt, pendingMoves.candidateKey)
    .limit(FINALIZE_BATCH_SIZE);
  const candidateKeys = rows.map(({ candidate }) => candidate.key);
  await database.delete(pendingMoves).where(inArray(pendingMoves.candidateKey, candidateKeys));

  const triggers = rows
    .filter(({ move, candidate }) => move.shouldAlert && candidate.stageId !== move.initialStageId)
    .map(({ move, candidate, job }) => ({
      candidateKey: candidate.key,
      job,
      stageName: findStage(job.stages, candidate.stageId)?.name,
      actorManagerId: move.byManagerId,
    }));
  await raiseAlerts(transaction, "stage_changed", triggers);

  for (const { move, candidate } of rows) {
    const { id, stageId, rejectReason } = candidate;
    if (stageId === move.upstreamStageId) {
      // The web product never learns of an undone move, so it must not make later events stale.
      await database
        .update(candidates)
        .set({ stageChangedAt: move.upstreamChangedAt })
        .where(eq(candidates.key, candidate.key));
      continue;
    }
    await appendChange(transaction, {
      jobKey: candidate.jobKey,
      candidateKey: candidate.key,
      occurredAt: candidate.stageChangedAt ?? now,
      change: {
        type: "candidate.moved",
        data: { id, stageId, byManagerId: move.byManagerId, rejectReason },
      },
    });
  }
}
