import { type AlertPage, rankCandidates } from "@shortbell/shared";
import type { InfiniteData } from "@tanstack/react-query";
import { takeWhile } from "es-toolkit";
import type { Pipeline } from "./queries";

// AsyncStorage on Android holds about 2 MB per value and 6 MB in total. The remainder of the
// total is reserved for the action queue.
export const MAX_VALUE_BYTES = 1_800_000;
export const MAX_TOTAL_BYTES = 4_000_000;
const RETAINED_ALERT_PAGE_COUNT = 4;

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Reduces a query's data to what is stored. The result can still exceed MAX_VALUE_BYTES. */
export function prepareForStorage(data: unknown): { data: unknown; byteCount: number } {
  const trimmedData = hasProperty<InfiniteData<AlertPage>>(data, "pages")
    ? trimAlertPages(data)
    : data;
  const byteCount = countJsonBytes(trimmedData);
  if (byteCount <= MAX_VALUE_BYTES || !hasProperty<Pipeline>(data, "candidates"))
    return { data: trimmedData, byteCount };
  return { data: truncatePipeline(data), byteCount: MAX_VALUE_BYTES };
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

function truncatePipeline(pipeline: Pipeline): Pipeline {
  let byteCount = countJsonBytes({ ...pipeline, candidates: [] });
  const candidates = takeWhile(rankCandidates(pipeline.candidates), (candidate) => {
    byteCount += countJsonBytes(candidate) + ",".length;
    return byteCount <= MAX_VALUE_BYTES;
  });
  return { candidates, isTruncated: true };
}

function hasProperty<Type extends object>(value: unknown, property: keyof Type): value is Type {
  return typeof value === "object" && value !== null && property in value;
}
