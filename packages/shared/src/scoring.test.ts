import fc from "fast-check";
import { expect, test } from "vitest";
import { computeFitScore, computeGrade, formatFitScore } from "./scoring";

const competencyLists = fc.array(
  fc.record({ score: fc.integer({ min: 1, max: 5 }), weight: fc.integer({ min: 1, max: 100 }) }),
  { minLength: 1, maxLength: 8 },
);

test("weights 0.1, 0.2, 0.7 with scores 5, 3, 3 give exactly 55 and grade C", () => {
  const fitScore = computeFitScore([
    { score: 5, weight: 0.1 },
    { score: 3, weight: 0.2 },
    { score: 3, weight: 0.7 },
  ]);
  expect([fitScore, computeGrade(fitScore)]).toEqual([55, "C"]);
});

test.for([
  [100, "A"],
  [85, "A"],
  [84.999, "B"],
  [70, "B"],
  [69.999, "C"],
  [55, "C"],
  [40, "D"],
  [39.999, "F"],
  [0, "F"],
])("fit score %d has grade %s", ([fitScore, expectedGrade]) => {
  expect(computeGrade(fitScore)).toBe(expectedGrade);
});

test("fractional weights give the same grade as exact integer arithmetic", () => {
  fc.assert(
    fc.property(competencyLists, (competencies) => {
      const totalWeight = competencies.reduce((sum, { weight }) => sum + weight, 0);
      const points = competencies.reduce(
        (sum, { score, weight }) => sum + (score - 1) * 25 * weight,
        0,
      );
      const fitScore = computeFitScore(
        competencies.map(({ score, weight }) => ({ score, weight: weight / 100 })),
      );
      const expectedFloor = Number(BigInt(points) / BigInt(totalWeight));
      expect([formatFitScore(fitScore), computeGrade(fitScore)]).toEqual([
        String(expectedFloor),
        computeGrade(expectedFloor),
      ]);
    }),
    { numRuns: 2000 },
  );
});
