import { randomUUID } from "node:crypto";
import { MINUTE_MS, TEST_ALERT_TEXT, type TestPushResult } from "@shortbell/shared";
import type { Principal } from "../accounts/sessions";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { consumeRateLimit } from "../http/rateLimits";
import type { PushMessage } from "../push/gateway";
import { findSessionRecipient } from "./devices";
import { attemptPush } from "./pushAttempt";

/** Sends one push to the session's device, bypassing the queue, and reports the response. */
export async function sendTestPush(
  context: ServerContext,
  principal: Principal,
): Promise<TestPushResult> {
  await consumeRateLimit(context, {
    subject: `test-push ${principal.managerKey}`,
    maxCount: 10,
    windowMs: MINUTE_MS,
  });
  const recipient = await findSessionRecipient(context, principal.sessionKey);
  if (!recipient) return { accepted: false, reason: "DeviceNotRegistered" };
  if (recipient.disabledReason !== null)
    return { accepted: false, reason: recipient.disabledReason };

  const message: PushMessage = {
    ...TEST_ALERT_TEXT,
    data: { kind: "test", managerId: principal.managerId },
    collapseId: randomUUID(),
    threadId: "test",
    channelId: "new_applicant",
    badgeCount: undefined,
    isAudible: true,
    expiresAt: addMilliseconds(context.clock.getNow(), 5 * MINUTE_MS),
  };
  const { reason } = await attemptPush(context, recipient, message, {
    attemptCount: 1,
    previousReason: null,
  });
  return reason === null ? { accepted: true } : { accepted: false, reason };
}
