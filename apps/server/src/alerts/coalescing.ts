import { SECOND_MS } from "@shortbell/shared";
import { and, count, eq, isNull, lt, lte, max } from "drizzle-orm";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { alerts, candidates, coalescingWindows } from "../db/schema";
import type { Recipient } from "./devices";
import { attemptPush } from "./pushAttempt";
import { createAlertMessage } from "./pushMessage";
import type { ClaimedPush, PushUpdate } from "./pushQueue";

const COALESCED_PUSH_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Sends one silent message that counts all unread alerts of `push`'s job and kind. Within the
 * interval after the previous one, `push` is deferred, so the last alert is always covered.
 */
export async function deliverCoalescedPush(
  context: ServerContext,
  push: ClaimedPush,
  recipient: Recipient,
): Promise<PushUpdate> {
  const { database, clock } = context;
  if (!(await reserveWindow(database, push, clock.getNow()))) {
    const [window] = await database.select().from(coalescingWindows).where(matchWindow(push));
    if (window && window.coveredAlertId >= push.alertId)
      return { outcome: "accepted", reason: null };
    return {
      dueAt: window?.nextSendAt ?? clock.getNow(),
      reason: push.previousReason,
      attemptCount: push.attemptCount - 1,
    };
  }

  const summary = await summarizeUnreadAlerts(database, push);
  if (!summary) return { outcome: "dropped", reason: "AlreadyRead" };
  const { unreadCount, ...newestAlert } = summary;
  const message = createAlertMessage({ ...push, ...newestAlert }, recipient, unreadCount - 1);
  const update = await attemptPush(context, recipient, message, push);

  if ("dueAt" in update) {
    // Applies the gateway's retry delay to later alerts of this window too.
    await database
      .update(coalescingWindows)
      .set({ nextSendAt: update.dueAt })
      .where(and(matchWindow(push), lt(coalescingWindows.nextSendAt, update.dueAt)));
  } else if (update.outcome === "accepted") {
    await database
      .update(coalescingWindows)
      .set({ coveredAlertId: summary.alertId })
      .where(matchWindow(push));
  }
  return update;
}

function matchWindow({ deviceKey, jobKey, kind }: ClaimedPush) {
  return and(
    eq(coalescingWindows.deviceKey, deviceKey),
    eq(coalescingWindows.jobKey, jobKey),
    eq(coalescingWindows.kind, kind),
  );
}

/** Atomically starts a new interval. Fails during an interval, or if `push` is already covered. */
async function reserveWindow(database: Database, push: ClaimedPush, now: Date): Promise<boolean> {
  const nextSendAt = addMilliseconds(now, COALESCED_PUSH_INTERVAL_MS);
  const { rowCount } = await database
    .insert(coalescingWindows)
    .values({ deviceKey: push.deviceKey, jobKey: push.jobKey, kind: push.kind, nextSendAt })
    .onConflictDoUpdate({
      target: [coalescingWindows.deviceKey, coalescingWindows.jobKey, coalescingWindows.kind],
      set: { nextSendAt },
      setWhere: and(
        lte(coalescingWindows.nextSendAt, now),
        lt(coalescingWindows.coveredAlertId, push.alertId),
      ),
    });
  return rowCount === 1;
}

async function summarizeUnreadAlerts(
  database: Database,
  { jobKey, managerKey, kind }: ClaimedPush,
) {
  const unread = database
    .select({ count: count().as("unread_count"), newestId: max(alerts.id).as("newest_id") })
    .from(alerts)
    .where(
      and(
        eq(alerts.jobKey, jobKey),
        eq(alerts.managerKey, managerKey),
        eq(alerts.kind, kind),
        isNull(alerts.readAt),
      ),
    )
    .as("unread");
  const [summary] = await database
    .select({
      unreadCount: unread.count,
      alertId: alerts.id,
      stageName: alerts.stageName,
      candidateId: candidates.id,
      candidateName: candidates.name,
      grade: candidates.grade,
      fitScore: candidates.fitScore,
    })
    .from(unread)
    .innerJoin(alerts, eq(alerts.id, unread.newestId))
    .innerJoin(candidates, eq(candidates.key, alerts.candidateKey));
  return summary;
}
