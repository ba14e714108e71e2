import { isAlertEnabled } from "@shortbell/shared";
import type { ServerContext } from "../context";
import { deliverCoalescedPush } from "./coalescing";
import type { Recipient } from "./devices";
import { attemptPush } from "./pushAttempt";
import { createAlertMessage, getPushExpiry } from "./pushMessage";
import type { ClaimedPush, PushUpdate } from "./pushQueue";

/** Pushes that share one result: a single push, or the coalesced pushes of a device and job. */
export interface Delivery {
  readonly pushes: readonly ClaimedPush[];
  readonly update: PushUpdate | Promise<PushUpdate>;
}

/** `pushes` must be in ascending alert order. `recipients` is keyed by device key. */
export function startDeliveries(
  context: ServerContext,
  pushes: readonly ClaimedPush[],
  recipients: ReadonlyMap<number, Recipient>,
): Delivery[] {
  const now = context.clock.getNow();
  const deliveries: Delivery[] = [];
  const coalescedGroups = new Map<
    string,
    { recipient: Recipient; newestPush: ClaimedPush; members: ClaimedPush[] }
  >();

  for (const push of pushes) {
    const recipient = recipients.get(push.deviceKey);
    if (recipient?.managerKey !== push.managerKey) {
      deliveries.push({ pushes: [push], update: { outcome: "dropped", reason: "SignedOut" } });
      continue;
    }
    const blockingUpdate = checkPreconditions(push, recipient, now);
    if (blockingUpdate) {
      deliveries.push({ pushes: [push], update: blockingUpdate });
    } else if (push.isCoalesced) {
      const groupKey = `${push.deviceKey} ${push.jobKey} ${push.kind}`;
      const members = coalescedGroups.get(groupKey)?.members ?? [];
      members.push(push);
      coalescedGroups.set(groupKey, { recipient, newestPush: push, members });
    } else {
      const message = createAlertMessage(push, recipient);
      deliveries.push({
        pushes: [push],
        update: attemptPush(context, recipient, message, push),
      });
    }
  }

  for (const { recipient, newestPush, members } of coalescedGroups.values()) {
    deliveries.push({
      pushes: members,
      update: deliverCoalescedPush(context, newestPush, recipient),
    });
  }
  return deliveries;
}

/** Returns the update that replaces an attempt, or null when the push can be sent now. */
function checkPreconditions(push: ClaimedPush, recipient: Recipient, now: Date): PushUpdate | null {
  if (push.isRead) return { outcome: "dropped", reason: "AlreadyRead" };
  if (!isAlertEnabled(recipient.preferences, push.kind, push.jobId)) {
    return { outcome: "dropped", reason: "PreferenceOff" };
  }
  if (recipient.disabledReason !== null)
    return { outcome: "dropped", reason: recipient.disabledReason };
  if (now >= getPushExpiry(push)) return { outcome: "expired", reason: push.previousReason };
  if (recipient.throttledUntil && recipient.throttledUntil > now) {
    return {
      dueAt: recipient.throttledUntil,
      reason: push.previousReason ?? "DeviceThrottled",
      attemptCount: push.attemptCount - 1,
    };
  }
  return null;
}
