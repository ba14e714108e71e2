import type { LiveEvent } from "@shortbell/shared";
import type { ServerContext } from "../context";
import { acquireLock, runTransaction, type Transaction } from "./database";
import { type Notification, publishNotifications } from "./notifications";

/** Above this count, a transaction's candidate events are replaced by one event per job. */
const MAX_CANDIDATE_EVENTS = 20;

export interface WorkspaceTransaction {
  readonly database: Transaction;
  readonly workspaceId: string;
  readonly now: Date;
  /** Published to every server process on commit. */
  readonly notifications: Notification[];
  /** Sent to the workspace's event streams on commit. */
  readonly liveEvents: LiveEvent[];
}

/**
 * Runs `operation` in a transaction that holds the workspace's lock. Every write to jobs,
 * candidates and alerts goes through it, so read-then-write sequences such as stage counts and
 * the coalescing threshold are exact across processes, and alert ids increase in commit order.
 */
export function runWorkspaceTransaction<Result>(
  context: ServerContext,
  workspaceId: string,
  operation: (transaction: WorkspaceTransaction) => Promise<Result>,
): Promise<Result> {
  const topic = `workspace:${workspaceId}` as const;
  return runTransaction(context.database, async (database) => {
    await acquireLock(database, topic);
    const notifications: Notification[] = [];
    const liveEvents: LiveEvent[] = [];
    const now = context.clock.getNow();
    const result = await operation({ database, workspaceId, now, notifications, liveEvents });
    const eventNotifications = coalesceLiveEvents(liveEvents).map((event) => ({ topic, event }));
    await publishNotifications(database, [...notifications, ...eventNotifications]);
    return result;
  });
}

function coalesceLiveEvents(events: LiveEvent[]): LiveEvent[] {
  if (events.length <= MAX_CANDIDATE_EVENTS) return events;
  return events.map((event) =>
    event.type === "candidate.changed" ? { type: "pipeline.changed", jobId: event.jobId } : event,
  );
}
