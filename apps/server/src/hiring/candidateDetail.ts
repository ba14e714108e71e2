import {
  type CandidateDetail,
  computeFitScore,
  computeGrade,
  type Evaluation,
  type Interview,
  type ScreeningReport,
} from "@shortbell/shared";
import { eq } from "drizzle-orm";
import type { Principal } from "../accounts/sessions";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { type CandidateRow, evaluations, interviews, recordings, reports } from "../db/schema";
import { createSignedUrl } from "../media/signedUrls";
import { getCandidateSummary, requireCandidate } from "./candidates";

export async function getCandidateDetail(
  context: ServerContext,
  principal: Principal,
  candidateId: string,
): Promise<CandidateDetail> {
  const { database } = context;
  const target = await requireCandidate(database, principal.workspaceId, candidateId);
  const [candidate, evaluation, interview, report] = await Promise.all([
    getCandidateSummary(database, principal, target),
    findEvaluation(database, target.candidate),
    findInterview(context, target.candidate),
    findReport(database, target.candidate),
  ]);
  return { candidate, evaluation, interview, report };
}

/** Returns null unless the candidate's interview is completed. */
export async function findInterview(
  context: ServerContext,
  candidate: CandidateRow,
): Promise<Interview | null> {
  if (candidate.interviewStatus !== "completed") return null;
  const [row] = await context.database
    .select({
      interview: interviews,
      recording: {
        id: recordings.id,
        contentType: recordings.contentType,
        byteCount: recordings.byteCount,
      },
    })
    .from(interviews)
    .leftJoin(recordings, eq(recordings.candidateKey, interviews.candidateKey))
    .where(eq(interviews.candidateKey, candidate.key));
  if (!row) return null;
  const { interview, recording } = row;
  return {
    candidateId: candidate.id,
    audioUrl: recording && createSignedUrl(context, recording.id),
    recording,
    durationMs: interview.durationMs,
    transcript: interview.transcript,
    completedAt: interview.completedAt?.toISOString() ?? null,
  };
}

async function findEvaluation(
  database: Database,
  candidate: CandidateRow,
): Promise<Evaluation | null> {
  const [row] = await database
    .select()
    .from(evaluations)
    .where(eq(evaluations.candidateKey, candidate.key));
  if (!row) return null;
  return {
    candidateId: candidate.id,
    grade: computeGrade(computeFitScore(row.competencies)),
    summary: row.summary,
    competencies: row.competencies,
    createdAt: row.changedAt.toISOString(),
  };
}

async function findReport(
  database: Database,
  candidate: CandidateRow,
): Promise<ScreeningReport | null> {
  const [row] = await database
    .select()
    .from(reports)
    .where(eq(reports.candidateKey, candidate.key));
  if (!row) return null;
  return {
    candidateId: candidate.id,
    summary: row.summary,
    strengths: row.strengths,
    concerns: row.concerns,
    createdAt: row.changedAt.toISOString(),
  };
}
