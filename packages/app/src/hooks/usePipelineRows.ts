import { useValue } from "@legendapp/state/react";
import {
  type Candidate,
  type CandidateFilters,
  matchesFilters,
  rankCandidates,
} from "@shortbell/shared";
import { useMemo } from "react";
import { applyActionsToCandidate } from "../state/actions/actions";
import { useSessionScope } from "./useRuntime";

export interface PipelineRow {
  readonly candidate: Candidate;
  /** The 1-based position among all of the job's candidates. Null until evaluated. */
  readonly rank: number | null;
}

/** Ranks `candidates`, applies the queued actions, and then filters without renumbering. */
export function usePipelineRows(
  candidates: readonly Candidate[],
  filters: CandidateFilters,
  nowMs: number,
): PipelineRow[] {
  const actions = useValue(useSessionScope().actionQueue.actions$);
  const rankedCandidates = useMemo(() => rankCandidates(candidates), [candidates]);
  return useMemo(
    () =>
      rankedCandidates
        .map((candidate, index) => ({
          candidate: applyActionsToCandidate(candidate, actions),
          rank: candidate.fitScore === null ? null : index + 1,
        }))
        .filter(({ candidate }) => matchesFilters(candidate, filters, nowMs)),
    [rankedCandidates, actions, filters, nowMs],
  );
}
