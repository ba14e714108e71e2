import { HOUR_MS, type JobStatus, type Source } from "@shortbell/shared";
import { deburr } from "es-toolkit";
import { createSampleEvaluation, createSampleReport } from "./evidence";
import { SAMPLE_LOGIN } from "./logins";
import { SAMPLE_STAGES } from "./stages";

// Every company and person here is fictional.

export const SAMPLE_WORKSPACE = { id: "fernhill", name: "Fernhill Logistics" };
export const SAMPLE_MANAGER = {
  id: "priya",
  displayName: "Priya Raman",
  email: SAMPLE_LOGIN.email,
};

/** In creation order. The app lists the newest first. */
export const SAMPLE_JOBS = [
  createJob("warehouse-lead", "Warehouse Lead", "Rotterdam", "closed"),
  createJob("account-executive", "Account Executive", "London", "draft"),
  createJob("product-designer", "Product Designer", "Berlin", "paused"),
  createJob("data-analyst", "Data Analyst", "Amsterdam, hybrid", "published"),
  createJob("backend-engineer", "Backend Engineer", "Remote, Europe", "published"),
];

type CandidateSeed = [
  name: string,
  source: Source,
  ageHours: number,
  stageId: string,
  scores?: number[],
];

const CANDIDATE_SEEDS: Record<string, CandidateSeed[]> = {
  "backend-engineer": [
    ["Amara Okafor", "referral", 75, "screen", [5, 5, 4, 4]],
    ["Jon Lindqvist", "job_board", 130, "onsite", [4, 4, 4, 5]],
    ["Sofía Herrera", "sourced", 300, "offer", [5, 4, 5, 3]],
    ["Kenji Watanabe", "careers_page", 50, "screen", [4, 3, 3, 4]],
    ["Leila Haddad", "job_board", 28, "applied", [4, 4, 4, 3]],
    ["Piotr Zieliński", "job_board", 220, "applied", [3, 2, 3, 3]],
    ["Dara Quinn", "other", 900, "rejected", [2, 2, 3, 2]],
    ["Noor Rahman", "careers_page", 2, "applied"],
  ],
  "data-analyst": [
    ["Ines Moreau", "referral", 100, "onsite", [5, 4, 4, 5]],
    ["Tariq Mansour", "job_board", 60, "screen", [3, 4, 3, 4]],
    ["Hana Novak", "careers_page", 30, "applied", [4, 4, 5, 3]],
    ["Mai Tran", "job_board", 1, "applied"],
  ],
  "product-designer": [
    ["Elif Demir", "sourced", 400, "offer", [5, 5, 5, 4]],
    ["Marcus Bell", "job_board", 520, "screen", [3, 3, 4, 3]],
  ],
  "warehouse-lead": [["Grace Mwangi", "referral", 1400, "hired", [5, 4, 5, 5]]],
};

export type SampleCandidate = ReturnType<typeof createSampleCandidate>;

export function createSampleCandidates(): SampleCandidate[] {
  return Object.entries(CANDIDATE_SEEDS).flatMap(([jobId, seeds]) =>
    seeds.map((seed) => createSampleCandidate(jobId, seed)),
  );
}

export function createSampleCandidate(
  jobId: string,
  [name, source, ageHours, stageId, scores]: CandidateSeed,
  idSuffix = "",
) {
  const slug = deburr(name).toLowerCase().replace(" ", "-");
  const appliedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
  return {
    candidate: {
      id: slug + idSuffix,
      jobId,
      name,
      email: `${slug}@mail.example`,
      source,
      appliedAt,
      stageId,
    },
    evaluation: scores ? createSampleEvaluation(scores) : null,
    report: createSampleReport(3 + (name.length % 7)),
  };
}

function createJob(id: string, title: string, location: string, status: JobStatus) {
  return {
    id,
    title,
    location,
    status,
    applyUrl: `https://jobs.fernhill.example/${id}`,
    stages: SAMPLE_STAGES,
  };
}
