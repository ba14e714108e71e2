import { coalesceLiveEvents, type LiveEvent } from "@shortbell/shared";
import type { ServerContext } from "../context";
import type { Transaction } from "./database";
import { type Notification, publishNotifications } from "./notifications";
import { runLockedTransaction } from "./transactions";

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
  return runLockedTransaction(context.database, topic, async (database) => {
    const notifications: Notification[] = [];
    const liveEvents: LiveEvent[] = [];
    const now = context.clock.getNow();
    const result = await operation({ database, workspaceId, now, notifications, liveEvents });
    const eventNotifications = coalesceLiveEvents(liveEvents).map((event) => ({ topic, event }));
    await publishNotifications(database, [...notifications, ...eventNotifications]);
    return result;
  });
}
