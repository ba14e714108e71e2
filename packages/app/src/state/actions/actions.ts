import {
  type AlertPage,
  type Candidate,
  compareAlertIds,
  type Job,
  matchesReadRequest,
} from "@shortbell/shared";
import { z } from "zod";

/** Something that the manager did and the server has not confirmed. This is a stored format. */
export const actionSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("move"),
    actionId: z.string(),
    jobId: z.string(),
    candidateId: z.string(),
    fromStageId: z.string(),
    assignment: z.object({
      stageId: z.string(),
      rejected: z.boolean(),
      rejectReason: z.string().nullable(),
    }),
    readUpTo: z.string(),
  }),
  z.object({
    type: z.literal("star"),
    jobId: z.string(),
    candidateId: z.string(),
    starred: z.boolean(),
  }),
  z.object({
    type: z.literal("read"),
    candidateId: z.string().optional(),
    upTo: z.string(),
    readAt: z.string(),
  }),
]);

export type Action = z.infer<typeof actionSchema>;
export type ReadAction = Extract<Action, { type: "read" }>;

/** The number of actions that the manager would call changes: moves and stars. */
export function countDecisions(actions: readonly Action[]): number {
  return actions.filter((action) => action.type !== "read").length;
}

/** Returns `candidate` itself when no action concerns it. */
export function applyActionsToCandidate(
  candidate: Candidate,
  actions: readonly Action[],
): Candidate {
  let result = candidate;
  for (const action of actions) {
    if (action.candidateId !== candidate.id) continue;
    if (action.type === "move") result = { ...result, ...action.assignment };
    if (action.type === "star") result = { ...result, starred: action.starred };
  }
  return result;
}

export function applyActionsToJob(job: Job, actions: readonly Action[]): Job {
  let result = job;
  for (const action of actions) {
    if (action.type !== "move" || action.jobId !== job.id) continue;
    const { fromStageId, assignment } = action;
    const { [fromStageId]: fromCount = 0, [assignment.stageId]: toCount = 0 } =
      result.countsByStage;
    if (fromCount === 0 || fromStageId === assignment.stageId) continue;
    result = {
      ...result,
      countsByStage: {
        ...result.countsByStage,
        [fromStageId]: fromCount - 1,
        [assignment.stageId]: toCount + 1,
      },
    };
  }
  return result;
}

export function applyActionsToAlertPage(page: AlertPage, actions: readonly Action[]): AlertPage {
  return actions.filter((action) => action.type === "read").reduce(applyReadAction, page);
}

function applyReadAction(page: AlertPage, action: ReadAction): AlertPage {
  const alerts = page.alerts.map((alert) =>
    alert.readAt === null && matchesReadRequest(alert, action)
      ? { ...alert, readAt: action.readAt }
      : alert,
  );
  const coversOlderPages =
    action.candidateId === undefined && compareAlertIds(page.next ?? "0", action.upTo) <= 0;
  const unreadOnOlderPages = coversOlderPages
    ? 0
    : Math.max(0, page.unread - countUnread(page.alerts));
  return { ...page, alerts, unread: countUnread(alerts) + unreadOnOlderPages };
}

function countUnread(alerts: AlertPage["alerts"]): number {
  return alerts.filter((alert) => alert.readAt === null).length;
}
