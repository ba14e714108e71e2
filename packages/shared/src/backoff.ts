export interface BackoffPolicy {
  readonly initialDelayMs: number;
  readonly maxDelayMs: number;
}

const MAX_JITTER_RATIO = 0.2;

/** Exponential delay after the `failureCount`-th failure (1-based). Jitter only lengthens it. */
export function computeBackoffMs(policy: BackoffPolicy, failureCount: number): number {
  const delayMs = Math.min(policy.initialDelayMs * 2 ** (failureCount - 1), policy.maxDelayMs);
  return Math.round(delayMs * (1 + Math.random() * MAX_JITTER_RATIO));
}
