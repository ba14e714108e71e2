import { MINUTE_MS } from "@shortbell/shared";
import { startSender } from "./alerts/sender";
import type { ServerContext } from "./context";
import { type NotificationEmitter, startNotificationListener } from "./db/notifications";
import { GATEWAY_NAMES } from "./db/schema";
import { finalizeDueMoves } from "./hiring/pendingMoves";
import { startPollingWorker } from "./pollingWorker";
import { deleteExpiredRecords } from "./retention";

/** Starts the background tasks of one server process. Returns a function that stops them. */
export function startWorkers(context: ServerContext, notifications: NotificationEmitter) {
  const { database, logger } = context;
  const senders = GATEWAY_NAMES.map((gatewayName) => {
    const sender = startSender(context, gatewayName);
    notifications.on(`pushes-due:${gatewayName}`, sender.trigger);
    return sender;
  });
  const workers = [
    ...senders,
    startNotificationListener(database, notifications, logger),
    startPollingWorker({
      name: "pending moves",
      intervalMs: 500,
      logger,
      runTask: () => finalizeDueMoves(context),
    }),
    startPollingWorker({
      name: "retention",
      intervalMs: 10 * MINUTE_MS,
      logger,
      runTask: () => deleteExpiredRecords(context),
    }),
  ];
  return async function stopWorkers() {
    await Promise.all(workers.map((worker) => worker.stop()));
  };
}
