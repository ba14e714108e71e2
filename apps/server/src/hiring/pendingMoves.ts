import { findStage } from "@shortbell/shared";
import { and, eq, inArray, lte } from "drizzle-orm";
import { raiseAlerts } from "../alerts/raiseAlerts";
import type { ServerContext } from "../context";
import { candidates, jobs, pendingMoves } from "../db/schema";
import { runWorkspaceTransaction, type WorkspaceTransaction } from "../db/workspaceTransaction";
import { appendChange } from "./changeFeed";

const FINALIZE_BATCH_SIZE = 100;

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
    if (stageId === move.upstreamStageId) continue;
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
