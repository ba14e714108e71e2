import { hashSync } from "@node-rs/argon2";
import type { EventInput } from "@shortbell/dev/backend/intakeClient";
import { SAMPLE_LOGIN } from "@shortbell/dev/sample/logins";
import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";

// Builders of intake events. By default they refer to manager m1, job j1 and candidate c1.

export const WORKSPACE_ID = "w1";

export function hashPassword(password: string): string {
  return hashSync(password, { memoryCost: 64, timeCost: 1 });
}
const passwordHash = hashPassword(SAMPLE_LOGIN.password);

export function getCredentials(managerId = "m1") {
  return { ...SAMPLE_LOGIN, email: `${managerId}.${SAMPLE_LOGIN.email}` };
}

/** An RFC 3339 time `ageMs` in the past. */
export function getPastTime(ageMs: number): string {
  return new Date(Date.now() - ageMs).toISOString();
}

function createBuilder(type: string, getDefaults: (data: { id?: string }) => object) {
  return (data: Record<string, unknown> = {}, envelope: Partial<EventInput> = {}): EventInput => ({
    type,
    data: { ...getDefaults(data), ...data },
    ...envelope,
  });
}

export const buildWorkspace = createBuilder("workspace.saved", () => ({ name: "Fernhill" }));

export const buildManager = createBuilder("manager.saved", ({ id = "m1" }) => ({
  id,
  email: getCredentials(id).email,
  displayName: `Manager ${id}`,
  passwordHash,
}));

export const buildJob = createBuilder("job.saved", () => ({
  id: "j1",
  title: "Data Analyst",
  location: "Remote",
  status: "published",
  applyUrl: "https://jobs.fernhill.example/data-analyst",
  stages: SAMPLE_STAGES,
}));

export const buildJobStatus = createBuilder("job.status_changed", () => ({ id: "j1" }));
export const buildJobDeletion = createBuilder("job.deleted", () => ({ id: "j1" }));

export const buildCandidate = createBuilder("candidate.saved", () => ({
  id: "c1",
  jobId: "j1",
  name: "Mai Tran",
  source: "referral",
  appliedAt: getPastTime(0),
}));

export const buildMove = createBuilder("candidate.moved", () => ({ id: "c1", stageId: "screen" }));
export const buildCandidateDeletion = createBuilder("candidate.deleted", () => ({ id: "c1" }));

export const buildInterview = createBuilder("interview.saved", () => ({
  candidateId: "c1",
  status: "completed",
}));

export const buildEvaluation = createBuilder("evaluation.saved", () => ({
  candidateId: "c1",
  summary: "Reasons from evidence.",
  competencies: buildCompetencies(91),
}));

export const buildReport = createBuilder("report.saved", () => ({
  candidateId: "c1",
  summary: "Six years in analytics.",
  strengths: ["Led a warehouse migration"],
  concerns: ["No people management"],
}));

/** Two competencies whose weights produce exactly `fitScore`. */
export function buildCompetencies(fitScore: number) {
  return [
    { name: "Analysis", score: 5, weight: fitScore, citations: [] },
    { name: "Communication", score: 1, weight: 100 - fitScore, citations: [] },
  ];
}

/** `count` candidates with the ids c`firstIndex`, c`firstIndex + 1` and so on. */
export function buildCandidates(count: number, firstIndex = 1, envelope: Partial<EventInput> = {}) {
  return Array.from({ length: count }, (_, offset) =>
    buildCandidate(
      { id: `c${firstIndex + offset}`, name: `Applicant ${firstIndex + offset}` },
      envelope,
    ),
  );
}
