import type { ServerContext } from "../context";
import type { GatewayName } from "../db/schema";
import { type PollingWorker, startPollingWorker } from "../pollingWorker";
import { type Delivery, startDeliveries } from "./delivery";
import { loadRecipients } from "./devices";
import { claimDuePushes } from "./pushQueue";
import { startUpdateWriter } from "./updateWriter";

const MAX_CLAIM_SIZE = 250;
const MAX_IN_FLIGHT = 1000;
/** Requests queued behind the connection's stream limit. Their timeout is already running. */
const MAX_QUEUED_REQUESTS = 50;
/** Finds retries and expired leases. New pushes are announced by NOTIFY. */
const POLL_INTERVAL_MS = 250;

/** Sends one gateway's due pushes. Each gateway has its own sender, so none blocks another. */
export function startSender(context: ServerContext, gatewayName: GatewayName): PollingWorker {
  const { database, clock, logger } = context;
  const updateWriter = startUpdateWriter(context);
  const activeDeliveries = new Set<Promise<void>>();
  let isWaitingForCapacity = false;

  async function recordDelivery({ pushes, update }: Delivery) {
    try {
      const result = await update;
      for (const { id } of pushes) updateWriter.addUpdate(id, result);
    } catch (err) {
      logger.error({ err, gateway: gatewayName }, "delivery failed; retrying after its lease");
    }
  }

  function trackDelivery(delivery: Delivery) {
    const completion = recordDelivery(delivery).finally(() => {
      activeDeliveries.delete(completion);
      if (isWaitingForCapacity) worker.trigger();
    });
    activeDeliveries.add(completion);
  }

  async function sendNextBatch(): Promise<boolean> {
    const streamLimit = context.gateways[gatewayName].getStreamLimit();
    const capacity = Math.min(streamLimit + MAX_QUEUED_REQUESTS, MAX_IN_FLIGHT);
    const claimSize = Math.min(capacity - activeDeliveries.size, MAX_CLAIM_SIZE);
    isWaitingForCapacity = claimSize <= 0;
    if (isWaitingForCapacity) return false;

    const pushes = await claimDuePushes(database, gatewayName, clock.getNow(), claimSize);
    if (pushes.length === 0) return false;
    const deviceKeys = pushes.map((push) => push.deviceKey);
    startDeliveries(context, pushes, await loadRecipients(context, deviceKeys)).forEach(
      trackDelivery,
    );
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
      await updateWriter.stop();
    },
  };
}
