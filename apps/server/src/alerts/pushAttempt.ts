import { computeBackoffMs } from "@shortbell/shared";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import type { PushMessage } from "../push/gateway";
import { deleteInvalidDevice, type Recipient, restrictDevice } from "./devices";
import type { ClaimedPush, PushUpdate } from "./pushQueue";

/** Sends `message`, applies the gateway's response to the device and returns the push's update. */
export async function attemptPush(
  context: ServerContext,
  recipient: Recipient,
  message: PushMessage,
  history: Pick<ClaimedPush, "attemptCount" | "previousReason">,
): Promise<PushUpdate> {
  const { gateways, database, clock, logger } = context;
  const startedAt = clock.getNow();
  const result = await gateways[recipient.gateway].sendPush(recipient.token, message);
  if (result.type === "accepted") return { outcome: "accepted", reason: null };

  const { type, reason } = result;
  const level = type === "misconfigured" || type === "request_rejected" ? "error" : "warn";
  logger[level](
    { gateway: recipient.gateway, deviceKey: recipient.deviceKey, type, reason },
    "push not accepted",
  );

  switch (result.type) {
    case "unconfigured":
      return { outcome: "dropped", reason };
    case "request_rejected":
      return { outcome: "failed", reason };
    case "unregistered":
      await deleteInvalidDevice(database, recipient, result.invalidSince ?? startedAt);
      return { outcome: "failed", reason };
    case "token_rejected":
      await restrictDevice(database, recipient, { disabledReason: reason });
      return { outcome: "failed", reason };
    case "throttled":
    case "unavailable":
    case "misconfigured": {
      // Each reason has its own backoff, so earlier timeouts do not lengthen a gateway's delay.
      const attemptCount = reason === history.previousReason ? history.attemptCount : 1;
      const dueAt = addMilliseconds(clock.getNow(), computeBackoffMs(result.backoff, attemptCount));
      if (type === "throttled")
        await restrictDevice(database, recipient, { throttledUntil: dueAt });
      return { dueAt, reason, attemptCount };
    }
  }
}
