import { type AlertPage, type Candidate, rankCandidates } from "@shortbell/shared";
import type { InfiniteData } from "@tanstack/react-query";
import { takeWhile } from "es-toolkit";
import type { Pipeline } from "./queries";

// AsyncStorage on Android holds about 2 MB per value and 6 MB in total. The remainder of the
// total is reserved for the action queue.
export const MAX_VALUE_BYTES = 1_800_000;
export const MAX_TOTAL_BYTES = 4_000_000;
const RETAINED_ALERT_PAGE_COUNT = 4;

const candidateByteCounts = new WeakMap<Candidate, number>();

/** An upper bound of the UTF-8 size: 3 bytes for each non-ASCII code unit. */
function countJsonBytes(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * (json.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Reduces a query's data to what is stored. The result can still exceed MAX_VALUE_BYTES. */
export function prepareForStorage(data: unknown): { data: unknown; byteCount: number } {
  if (hasProperty<Pipeline>(data, "candidates")) return preparePipeline(data);
  const trimmedData = hasProperty<InfiniteData<AlertPage>>(data, "pages")
    ? trimAlertPages(data)
    : data;
  return { data: trimmedData, byteCount: countJsonBytes(trimmedData) };
}

export function trimAlertPages<PageParam>({
  pages,
  pageParams,
}: InfiniteData<AlertPage, PageParam>) {
  return {
    pages: pages.slice(0, RETAINED_ALERT_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_ALERT_PAGE_COUNT),
  };
}

/** Selects the entries that fit the budget, most recently opened first. */
export function selectWithinBudget<Entry extends { byteCount: number; openedAtMs: number }>(
  entries: readonly Entry[],
): Entry[] {
  const selectedEntries: Entry[] = [];
  let remainingBytes = MAX_TOTAL_BYTES;
  for (const entry of [...entries].sort((first, second) => second.openedAtMs - first.openedAtMs)) {
    if (entry.byteCount > Math.min(remainingBytes, MAX_VALUE_BYTES)) continue;
    selectedEntries.push(entry);
    remainingBytes -= entry.byteCount;
  }
  return selectedEntries;
}

function preparePipeline(pipeline: Pipeline): { data: Pipeline; byteCount: number } {
  let byteCount = countJsonBytes({ ...pipeline, candidates: [] });
  const candidates = takeWhile(rankCandidates(pipeline.candidates), (candidate) => {
    byteCount += countCandidateBytes(candidate) + ",".length;
    return byteCount <= MAX_VALUE_BYTES;
  });
  const isTruncated = pipeline.isTruncated || candidates.length < pipeline.candidates.length;
  return { data: { candidates, isTruncated }, byteCount: Math.min(byteCount, MAX_VALUE_BYTES) };
}

/** Memoized, because a save after one star would otherwise measure every row again. */
function countCandidateBytes(candidate: Candidate): number {
  const byteCount = candidateByteCounts.get(candidate) ?? countJsonBytes(candidate);
  candidateByteCounts.set(candidate, byteCount);
  return byteCount;
}

function hasProperty<Type extends object>(value: unknown, property: keyof Type): value is Type {
  return typeof value === "object" && value !== null && property in value;
}
