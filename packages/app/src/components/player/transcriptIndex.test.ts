import { expect, test } from "vitest";
import { findSegmentIndex } from "./transcriptIndex";

const SEGMENTS = [{ startMs: 1000 }, { startMs: 5000 }, { startMs: 42_000 }];

test.for([
  ["before the first segment", 0, 0],
  ["within a segment", 20_000, 1],
  ["at a segment's start", 42_000, 2],
  ["one audio frame before a segment's start", 41_975, 2],
  ["past the end", 9_000_000, 2],
])("a position %s", ([, positionMs, expectedIndex]) => {
  expect(findSegmentIndex(SEGMENTS, positionMs)).toBe(expectedIndex);
});
