import type { SessionContext } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import type { Action } from "./actions";

/** Sends `action` and, once the server confirms it, writes its effect to the cache. */
export async function sendAction(
  { api }: SessionContext,
  cache: ServerCache,
  action: Action,
): Promise<void> {
  switch (action.type) {
    case "move": {
      const { actionId, candidateId, assignment, readUpTo } = action;
      const { stageId, rejected, rejectReason } = await api.moveCandidate(candidateId, {
        actionId,
        stageId: assignment.stageId,
        rejectReason: assignment.rejectReason,
        readUpTo,
      });
      // For a replayed action, the response can have a stage that someone else set since.
      cache.commitAction({ ...action, assignment: { stageId, rejected, rejectReason } });
      void cache.refreshQueries(cache.queries.jobs.queryKey);
      return;
    }
    case "star":
      await api.setStar(action.candidateId, action.starred);
      cache.commitAction(action);
      return;
    case "read":
      await api.markAlertsRead({ candidateId: action.candidateId, upTo: action.upTo });
      cache.commitAction(action);
  }
}

export function reportRejectedAction(
  { toasts, signal }: SessionContext,
  cache: ServerCache,
  action: Action,
  status: number,
): void {
  if (action.type === "read" || signal.aborted) return;
  const name = cache.findCandidate(action)?.name ?? "a candidate";
  const cause = status === 404 ? "they are no longer available" : "the change was not allowed";
  toasts.showToast(`Could not ${action.type} ${name}: ${cause}.`);
  void cache.refreshPipelineRow(action);
  void cache.refreshQueries(cache.queries.getCandidate(action.candidateId).queryKey);
}
