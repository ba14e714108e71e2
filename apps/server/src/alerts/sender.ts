import type { ServerContext } from "../context";
import type { GatewayName } from "../db/schema";
import { type PollingWorker, startPollingWorker } from "../pollingWorker";
import { type Delivery, startDeliveries } from "./delivery";
import { loadRecipients } from "./devices";
import { claimDuePushes, type PushUpdate, updatePushes } from "./pushQueue";

const MAX_CLAIM_SIZE = 250;
const MAX_IN_FLIGHT = 1000;
/** Requests queued behind the connection's stream limit. Their timeout is already running. */
const MAX_QUEUED_REQUESTS = 50;
/** Finds retries and expired leases. New pushes are announced by NOTIFY. */
const POLL_INTERVAL_MS = 250;

/** Sends one gateway's due pushes. Each gateway has its own sender, so none blocks another. */
export function startSender(context: ServerContext, gatewayName: GatewayName): PollingWorker {
  const { database, clock, logger } = context;
  const activeDeliveries = new Set<Promise<void>>();
  const unsavedUpdates: (PushUpdate & { id: number })[] = [];
  let inFlightCount = 0;

  async function saveUpdates() {
    const updates = [...unsavedUpdates];
    if (updates.length === 0) return;
    await updatePushes(database, updates, clock.getNow());
    unsavedUpdates.splice(0, updates.length);
  }

  async function recordDelivery({ pushes, update }: Delivery) {
    inFlightCount += pushes.length;
    try {
      const result = await update;
      for (const { id } of pushes) unsavedUpdates.push({ id, ...result });
    } catch (err) {
      logger.error({ err, gateway: gatewayName }, "delivery failed; retrying after its lease");
    }
    inFlightCount -= pushes.length;
    worker.trigger();
  }

  async function sendNextBatch(): Promise<boolean> {
    await saveUpdates();
    const streamLimit = context.gateways[gatewayName].getStreamLimit();
    const capacity = Math.min(streamLimit + MAX_QUEUED_REQUESTS, MAX_IN_FLIGHT);
    const claimSize = Math.min(capacity - inFlightCount, MAX_CLAIM_SIZE);
    if (claimSize <= 0) return false;

    const pushes = await claimDuePushes(database, gatewayName, clock.getNow(), claimSize);
    if (pushes.length === 0) return false;
    const recipients = await loadRecipients(
      context,
      pushes.map((push) => push.deviceKey),
    );
    for (const delivery of startDeliveries(context, pushes, recipients)) {
      const promise = recordDelivery(delivery).finally(() => activeDeliveries.delete(promise));
      activeDeliveries.add(promise);
    }
    return pushes.length === claimSize;
  }

  const worker = startPollingWorker({
    name: `${gatewayName} sender`,
    intervalMs: POLL_INTERVAL_MS,
    logger,
    runTask: sendNextBatch,
  });

  return {
    trigger: worker.trigger,
    async stop() {
      await worker.stop();
      await Promise.all(activeDeliveries);
      await saveUpdates().catch((err: unknown) =>
        logger.error({ err }, "push outcomes not saved; the pushes will be resent"),
      );
    },
  };
}
