import type { Candidate } from "./records";

type SortFields = Pick<Candidate, "id" | "fitScore" | "appliedAt">;

const UNEVALUATED_FIT_SCORE = -1;

/**
 * Sorts by fit score descending, then application time ascending, then id. The grade is a
 * function of the fit score, so it cannot break a tie. Unevaluated candidates come last.
 */
export function rankCandidates<Row extends SortFields>(candidates: readonly Row[]): Row[] {
  return [...candidates].sort(
    (first, second) =>
      (second.fitScore ?? UNEVALUATED_FIT_SCORE) - (first.fitScore ?? UNEVALUATED_FIT_SCORE) ||
      compareStrings(first.appliedAt, second.appliedAt) ||
      compareStrings(first.id, second.id),
  );
}

/** Code-unit order, which is identical on the server and in every device locale. */
function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
