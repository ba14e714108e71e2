import { DAY_MS } from "./durations";
import type { Candidate, Source } from "./records";

export interface CandidateFilters {
  /** An empty list matches every stage. */
  readonly stageIds: readonly string[];
  /** An empty list matches every source. */
  readonly sources: readonly Source[];
  readonly maxAgeDays: 1 | 7 | 30 | null;
  readonly showRejected: boolean;
  readonly starredOnly: boolean;
}

export const DEFAULT_FILTERS: CandidateFilters = {
  stageIds: [],
  sources: [],
  maxAgeDays: null,
  showRejected: false,
  starredOnly: false,
};

export function matchesFilters(
  candidate: Candidate,
  filters: CandidateFilters,
  nowMs: number,
): boolean {
  const { sources, maxAgeDays, starredOnly } = filters;
  return (
    matchesStageFilters(candidate, filters) &&
    (sources.length === 0 || sources.includes(candidate.source)) &&
    (maxAgeDays === null || nowMs - Date.parse(candidate.appliedAt) <= maxAgeDays * DAY_MS) &&
    (!starredOnly || candidate.starred)
  );
}

/** Selecting the rejected stage in `stageIds` shows its candidates without `showRejected`. */
function matchesStageFilters(candidate: Candidate, { stageIds, showRejected }: CandidateFilters) {
  if (stageIds.length > 0) return stageIds.includes(candidate.stageId);
  return showRejected || !candidate.rejected;
}
