import type { Logger } from "./logging";

export interface PollingWorker {
  /** Runs the task now, or immediately after the run in progress. */
  trigger(this: void): void;
  /** Resolves when the run in progress has finished. */
  stop(): Promise<void>;
}

interface PollingWorkerOptions {
  readonly name: string;
  readonly intervalMs: number;
  readonly logger: Logger;
  /** Returns true when work remains, which starts the next run without waiting. */
  readonly runTask: () => Promise<boolean>;
}

/** Runs a task repeatedly, never concurrently. A failed run is logged and retried. */
export function startPollingWorker({
  name,
  intervalMs,
  logger,
  runTask,
}: PollingWorkerOptions): PollingWorker {
  let isStopped = false;
  let isRunRequested = false;
  let activeRun: Promise<void> | null = null;

  async function runWhileRequested() {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      try {
        if (await runTask()) isRunRequested = true;
      } catch (err) {
        logger.error({ err, worker: name }, "worker task failed");
      }
    }
    activeRun = null;
  }

  function trigger() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
  }

  const timer = setInterval(trigger, intervalMs);
  trigger();

  return {
    trigger,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await activeRun;
    },
  };
}
