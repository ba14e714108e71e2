import { idSchema } from "@shortbell/shared";
import fc from "fast-check";
import { expect, test } from "vitest";
import { parseCandidateLink } from "./navigationTarget";

test("a link yields the ids that it was built from", () => {
  const ids = fc.string({ unit: "binary" }).filter((id) => idSchema.safeParse(id).success);
  fc.assert(
    fc.property(ids, ids, (jobId, candidateId) => {
      const link = `shortbell://jobs/${encodeURIComponent(jobId)}/candidates/${encodeURIComponent(candidateId)}`;
      expect(parseCandidateLink(link)).toEqual({ jobId, candidateId });
    }),
  );
});

test.for([
  "SHORTBELL:///jobs/j1/candidates/c1/",
  " shortbell://jobs/j1/candidates/c1?from=email#top",
])("%j is accepted", (link) => {
  expect(parseCandidateLink(link)).toEqual({ jobId: "j1", candidateId: "c1" });
});

test.for([
  "shortbell://",
  "shortbell://jobs/j1",
  "shortbell://jobs/%/candidates/c1",
  "shortbell://jobs/j1/candidates/%2e%2e",
])("%j is rejected", (link) => {
  expect(parseCandidateLink(link)).toBeNull();
});
