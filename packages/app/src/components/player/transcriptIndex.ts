import type { TranscriptSegment } from "@shortbell/shared";

/** A player reports a position slightly before the one that it was asked to seek to. */
const SEEK_TOLERANCE_MS = 50;

/** The index of the last segment that starts by `positionMs`, or 0. `segments` must be sorted. */
export function findSegmentIndex(
  segments: readonly Pick<TranscriptSegment, "startMs">[],
  positionMs: number,
): number {
  const nextIndex = segments.findIndex(
    (segment) => segment.startMs > positionMs + SEEK_TOLERANCE_MS,
  );
  return Math.max(0, (nextIndex === -1 ? segments.length : nextIndex) - 1);
}
