import fc from "fast-check";
import { expect, test } from "vitest";
import { computeBackoffMs } from "./backoff";

test("the delay doubles up to the maximum, and jitter adds at most 20%", () => {
  const expectedDelays = [1000, 2000, 4000, 8000];
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), (failureCount) => {
      const expectedMs = expectedDelays[failureCount - 1] ?? 10_000;
      const delayMs = computeBackoffMs({ initialDelayMs: 1000, maxDelayMs: 10_000 }, failureCount);
      expect(delayMs).toBeGreaterThanOrEqual(expectedMs);
      expect(delayMs).toBeLessThanOrEqual(expectedMs * 1.2);
    }),
  );
});
