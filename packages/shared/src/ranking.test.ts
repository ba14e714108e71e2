import fc from "fast-check";
import { expect, test } from "vitest";
import { rankCandidates } from "./ranking";

const EARLIER = "2027-01-01T00:00:00.000Z";
const LATER = "2027-01-02T00:00:00.000Z";

const EXPECTED_ORDER = [
  { id: "z", fitScore: 91, appliedAt: LATER },
  { id: "y", fitScore: 78.5, appliedAt: LATER },
  { id: "x", fitScore: 78, appliedAt: EARLIER },
  { id: "v", fitScore: 78, appliedAt: LATER },
  { id: "w", fitScore: 78, appliedAt: LATER },
  { id: "u", fitScore: 0, appliedAt: LATER },
  { id: "t", fitScore: null, appliedAt: EARLIER },
  { id: "s", fitScore: null, appliedAt: LATER },
];

test("any input order ranks by fit score, application time and id, with unevaluated last", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(EXPECTED_ORDER), (candidates) => {
      expect(rankCandidates(candidates)).toEqual(
        EXPECTED_ORDER.filter((row) => candidates.includes(row)),
      );
    }),
  );
});
