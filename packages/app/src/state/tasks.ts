import { type BackoffPolicy, computeBackoffMs, SECOND_MS } from "@shortbell/shared";
import { ApiError } from "../ports";

const RETRY_BACKOFF: BackoffPolicy = { initialDelayMs: SECOND_MS, maxDelayMs: 30 * SECOND_MS };

/** Logs a failure that has no effect on screen. A failed request is routine and is not logged. */
export function logFailure(operationName: string, error: unknown): void {
  if (!(error instanceof ApiError)) console.warn(`${operationName} failed`, error);
}

export function runInBackground(operationName: string, operation: Promise<unknown>): void {
  operation.catch((error: unknown) => logFailure(operationName, error));
}

export function disposeOnAbort(signal: AbortSignal, ...disposers: (() => void)[]): void {
  signal.addEventListener("abort", () => {
    for (const dispose of disposers) dispose();
  });
}

/** Schedules `retryOperation` with exponential backoff until `signal` is aborted. */
export function createRetryTimer(signal: AbortSignal, retryOperation: () => void) {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  disposeOnAbort(signal, () => clearTimeout(timer));

  return {
    scheduleRetry() {
      clearTimeout(timer);
      failureCount += 1;
      if (!signal.aborted)
        timer = setTimeout(retryOperation, computeBackoffMs(RETRY_BACKOFF, failureCount));
    },
    reset() {
      clearTimeout(timer);
      failureCount = 0;
    },
  };
}
