import {
  type Candidate,
  compareAlertIds,
  createStageAssignment,
  type Stage,
  type StageAssignment,
} from "@shortbell/shared";
import type { SessionContext } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import type { ActionQueue } from "./actionQueue";
import { applyActionsToAlertPage } from "./actions";

/** Everything that a manager can do offline. Each function enqueues actions. */
export function createDecisions(
  { services, toasts }: SessionContext,
  cache: ServerCache,
  { actions$, enqueueAction }: ActionQueue,
) {
  function getUnreadPage() {
    const page = cache.queryClient.getQueryData(cache.queries.unreadAlerts.queryKey);
    return page && applyActionsToAlertPage(page, actions$.peek());
  }

  /** `upTo` keeps a replayed action from marking alerts that were raised while it was queued. */
  function enqueueRead(upTo: string, candidateId?: string) {
    enqueueAction({ type: "read", candidateId, upTo, readAt: new Date().toISOString() });
  }

  /** `openedAlertId` is a tapped push's alert, which can be newer than every cached alert. */
  function markCandidateRead(candidateId: string, openedAlertId?: string) {
    const { alerts = [], next = null } = getUnreadPage() ?? {};
    const newestId = alerts[0]?.id ?? "0";
    const mayHaveUnread =
      next !== null ||
      alerts.some((alert) => alert.candidateId === candidateId && alert.readAt === null);
    if (openedAlertId && compareAlertIds(openedAlertId, newestId) > 0)
      enqueueRead(openedAlertId, candidateId);
    else if (mayHaveUnread) enqueueRead(newestId, candidateId);
  }

  function enqueueMove(candidate: Candidate, assignment: StageAssignment) {
    enqueueAction({
      type: "move",
      actionId: services.system.createUuid(),
      jobId: candidate.jobId,
      candidateId: candidate.id,
      fromStageId: candidate.stageId,
      assignment,
      readUpTo: getUnreadPage()?.alerts[0]?.id ?? "0",
    });
  }

  return {
    markCandidateRead,
    markAllRead: (newestAlertId: string) => enqueueRead(newestAlertId),

    toggleStar({ id, jobId, starred }: Candidate) {
      enqueueAction({ type: "star", jobId, candidateId: id, starred: !starred });
    },

    /** Moves `candidate` to `stage` and offers Undo, which is a move back. */
    moveCandidate(candidate: Candidate, stage: Stage, reason: string | null = null) {
      if (stage.id === candidate.stageId) return;
      const { name, stageId, rejected, rejectReason } = candidate;
      const assignment = createStageAssignment(stage, reason);
      enqueueMove(candidate, assignment);
      markCandidateRead(candidate.id);
      toasts.showToast(
        assignment.rejected ? `Passed on ${name}` : `Moved ${name} to ${stage.name}`,
        () => enqueueMove({ ...candidate, ...assignment }, { stageId, rejected, rejectReason }),
      );
    },
  };
}
