import type { Competency, Grade } from "./records";

const GRADE_THRESHOLDS = [
  { grade: "A", minFitScore: 85 },
  { grade: "B", minFitScore: 70 },
  { grade: "C", minFitScore: 55 },
  { grade: "D", minFitScore: 40 },
] as const;

/**
 * Maps the weighted mean score from 1–5 onto 0–100. The total weight must be positive.
 * Rounding to 6 decimals keeps floating-point error from crossing a grade threshold.
 */
export function computeFitScore(
  competencies: readonly Pick<Competency, "score" | "weight">[],
): number {
  const totalWeight = competencies.reduce((sum, { weight }) => sum + weight, 0);
  const weightedSum = competencies.reduce((sum, { score, weight }) => sum + score * weight, 0);
  const fitScore = (weightedSum / totalWeight - 1) * 25;
  return Math.round(fitScore * 1e6) / 1e6;
}

export function computeGrade(fitScore: number): Grade {
  return GRADE_THRESHOLDS.find(({ minFitScore }) => fitScore >= minFitScore)?.grade ?? "F";
}

/** Rounds down, so that 84.9 (grade B) is never displayed as 85 (grade A). */
export function formatFitScore(fitScore: number): string {
  return String(Math.floor(fitScore));
}
