import { useValue } from "@legendapp/state/react";
import {
  type Candidate,
  type CandidateFilters,
  matchesFilters,
  rankCandidates,
} from "@shortbell/shared";
import { useMemo } from "react";
import { type Action, applyActionsToCandidate } from "../state/actions/actions";
import { useSessionScope } from "./useRuntime";

interface PipelineRow {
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
  const rankedRows = useMemo(() => createRankedRows(candidates), [candidates]);
  const currentRows = useMemo(() => applyActionsToRows(rankedRows, actions), [rankedRows, actions]);
  return useMemo(
    () => currentRows.filter(({ candidate }) => matchesFilters(candidate, filters, nowMs)),
    [currentRows, filters, nowMs],
  );
}

function createRankedRows(candidates: readonly Candidate[]): PipelineRow[] {
  return rankCandidates(candidates).map((candidate, index) => ({
    candidate,
    rank: candidate.fitScore === null ? null : index + 1,
  }));
}

/** Unaffected rows keep their identity, so that the list compares them by reference. */
function applyActionsToRows(rows: PipelineRow[], actions: readonly Action[]): PipelineRow[] {
  if (actions.length === 0) return rows;
  const affectedIds = new Set(actions.map((action) => action.candidateId));
  return rows.map((row) =>
    affectedIds.has(row.candidate.id)
      ? { ...row, candidate: applyActionsToCandidate(row.candidate, actions) }
      : row,
  );
}
