import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_MS } from "./durations";
import { DEFAULT_FILTERS, matchesFilters } from "./filters";

const NOW_MS = Date.parse("2027-01-09T12:00:00Z");

function isMatch({ ageMs = 0, ...fields }, filters) {
  const appliedAt = new Date(NOW_MS - ageMs).toISOString();
  const candidate = {
    stageId: "applied",
    source: "referral",
    rejected: false,
    starred: false,
    appliedAt,
    ...fields,
  };
  return matchesFilters(candidate, { ...DEFAULT_FILTERS, ...filters }, NOW_MS);
}

test.for([
  [{}, {}, true],
  [{ rejected: true }, {}, false],
  [{ rejected: true }, { showRejected: true }, true],
  [{ rejected: true, stageId: "rejected" }, { stageIds: ["rejected"] }, true],
  [{}, { stageIds: ["screen"] }, false],
  [{}, { sources: ["sourced", "referral"] }, true],
  [{}, { sources: ["sourced"] }, false],
  [{ ageMs: 7 * DAY_MS }, { maxAgeDays: 7 }, true],
  [{ ageMs: 7 * DAY_MS + 1 }, { maxAgeDays: 7 }, false],
  [{}, { starredOnly: true }, false],
])("candidate %j with filters %j matches: %s", ([candidate, filters, expected]) => {
  expect(isMatch(candidate, filters)).toBe(expected);
});

test("combined filters match exactly when each one matches", () => {
  const candidates = fc.record({
    stageId: fc.constantFrom("a", "b"),
    source: fc.constantFrom("referral", "other"),
    starred: fc.boolean(),
    ageMs: fc.nat(10 * DAY_MS),
  });
  const filterSets = fc.record({
    stageIds: fc.subarray(["a", "b"]),
    sources: fc.subarray(["referral", "other"]),
    starredOnly: fc.boolean(),
    maxAgeDays: fc.constantFrom(1, 7, null),
  });
  fc.assert(
    fc.property(candidates, filterSets, (candidate, filters) => {
      const matchesEach = Object.entries(filters).every(([name, value]) =>
        isMatch(candidate, { [name]: value }),
      );
      expect(isMatch(candidate, filters)).toBe(matchesEach);
    }),
  );
});
