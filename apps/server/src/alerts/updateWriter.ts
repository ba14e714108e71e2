import type { ServerContext } from "../context";
import { startPollingWorker } from "../pollingWorker";
import { type PushUpdate, updatePushes } from "./pushQueue";

const WRITE_INTERVAL_MS = 100;
const MAX_WRITE_SIZE = 250;

/** Writes push updates in batches. An update that was not written is kept for a later batch. */
export function startUpdateWriter({ database, clock, logger }: ServerContext) {
  const unsavedUpdates: (PushUpdate & { id: number })[] = [];

  /** Returns true when a full batch was written, so that more may remain. */
  async function writeBatch(): Promise<boolean> {
    const batch = unsavedUpdates.slice(0, MAX_WRITE_SIZE);
    if (batch.length === 0) return false;
    const skippedIds = await updatePushes(database, batch, clock.getNow());
    unsavedUpdates.splice(0, batch.length);
    unsavedUpdates.push(...batch.filter(({ id }) => skippedIds.has(id)));
    return batch.length - skippedIds.size === MAX_WRITE_SIZE;
  }

  const worker = startPollingWorker({
    name: "push update writer",
    intervalMs: WRITE_INTERVAL_MS,
    logger,
    runTask: writeBatch,
  });

  return {
    addUpdate(pushId: number, update: PushUpdate) {
      unsavedUpdates.push({ id: pushId, ...update });
    },
    async stop() {
      await worker.stop();
      if (unsavedUpdates.length === 0) return;
      await updatePushes(database, unsavedUpdates, clock.getNow()).catch((err: unknown) =>
        logger.error({ err }, "push outcomes not saved; the pushes will be resent"),
      );
    },
  };
}
