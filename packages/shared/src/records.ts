import { z } from "zod";

export const JOB_STATUSES = ["draft", "published", "paused", "closed"] as const;
export const STAGE_KINDS = ["active", "hired", "rejected"] as const;
export const SOURCES = ["job_board", "referral", "careers_page", "sourced", "other"] as const;
export const GRADES = ["A", "B", "C", "D", "F"] as const;
export const INTERVIEW_STATUSES = [
  "none",
  "invited",
  "in_progress",
  "completed",
  "failed",
] as const;
export const SPEAKERS = ["ai", "candidate"] as const;
export const REJECT_REASONS = [
  "Skills",
  "Experience",
  "Location",
  "Compensation",
  "Withdrew",
  "Other",
] as const;

export type JobStatus = (typeof JOB_STATUSES)[number];
export type Source = (typeof SOURCES)[number];
export type Grade = (typeof GRADES)[number];
export type InterviewStatus = (typeof INTERVIEW_STATUSES)[number];
export type RejectReason = (typeof REJECT_REASONS)[number];

/** Always the output of `Date#toISOString`, so timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime();

export const managerSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  displayName: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
});
export type Manager = z.infer<typeof managerSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  manager: managerSchema,
  workspace: z.object({ id: z.string(), name: z.string() }),
});
export type Session = z.infer<typeof sessionSchema>;

const stageSchema = z.object({
  id: z.string(),
  name: z.string(),
  order: z.int(),
  kind: z.enum(STAGE_KINDS),
});
export type Stage = z.infer<typeof stageSchema>;

export const jobSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  title: z.string(),
  location: z.string(),
  status: z.enum(JOB_STATUSES),
  applyUrl: z.string(),
  candidateCount: z.int(),
  newCount: z.int(),
  countsByStage: z.record(z.string(), z.int()),
  stages: z.array(stageSchema).describe("Sorted by order."),
  updatedAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;

export const candidateSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  source: z.enum(SOURCES),
  appliedAt: timestampSchema,
  stageId: z.string(),
  rejected: z.boolean(),
  rejectReason: z.string().nullable(),
  fitScore: z.number().nullable(),
  grade: z.enum(GRADES).nullable(),
  interviewStatus: z.enum(INTERVIEW_STATUSES),
  starred: z.boolean(),
  updatedAt: timestampSchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

const citationSchema = z.object({ quote: z.string(), startMs: z.int() });
export type Citation = z.infer<typeof citationSchema>;

const competencySchema = z.object({
  name: z.string(),
  score: z.int(),
  weight: z.number(),
  citations: z.array(citationSchema),
});
export type Competency = z.infer<typeof competencySchema>;

const evaluationSchema = z.object({
  candidateId: z.string(),
  grade: z.enum(GRADES),
  summary: z.string(),
  competencies: z.array(competencySchema),
  createdAt: timestampSchema,
});
export type Evaluation = z.infer<typeof evaluationSchema>;

const transcriptSegmentSchema = z.object({
  speaker: z.enum(SPEAKERS),
  startMs: z.int(),
  endMs: z.int(),
  text: z.string(),
});
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;

export const interviewSchema = z.object({
  candidateId: z.string(),
  audioUrl: z.string().nullable().describe("A signed URL that expires."),
  recording: z
    .object({ id: z.string(), contentType: z.string(), byteCount: z.int() })
    .nullable()
    .describe("The file behind audioUrl. Each upload has a new id."),
  durationMs: z.int().nullable(),
  transcript: z.array(transcriptSegmentSchema).describe("Sorted by startMs."),
  completedAt: timestampSchema.nullable(),
});
export type Interview = z.infer<typeof interviewSchema>;
export type Recording = NonNullable<Interview["recording"]>;

const screeningReportSchema = z.object({
  candidateId: z.string(),
  summary: z.string(),
  strengths: z.array(z.string()),
  concerns: z.array(z.string()),
  createdAt: timestampSchema,
});
export type ScreeningReport = z.infer<typeof screeningReportSchema>;

export const candidateDetailSchema = z.object({
  candidate: candidateSchema,
  evaluation: evaluationSchema.nullable(),
  interview: interviewSchema.nullable(),
  report: screeningReportSchema.nullable(),
});
export type CandidateDetail = z.infer<typeof candidateDetailSchema>;
