import { computeFitScore, computeGrade } from "@shortbell/shared";
import { eq, lte } from "drizzle-orm";
import { raiseInterviewAlert, releaseInterviewPushes } from "../../alerts/raiseAlerts";
import { evaluations, interviews, reports } from "../../db/schema";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import {
  type CandidateWithJob,
  createCandidateEvent,
  findCandidate,
  updateCandidate,
} from "../../hiring/candidates";
import { APPLIED, type EventResult, STALE } from "../eventResults";
import type { EventOf } from "../eventSchemas";
import { isStale, shouldAlert } from "../eventTiming";
import { resolveMissingRecord } from "./missingRecords";

export async function handleEvidenceSaved(
  transaction: WorkspaceTransaction,
  event: EventOf<"interview.saved" | "evaluation.saved" | "report.saved">,
): Promise<EventResult> {
  const { candidateId } = event.data;
  const target = await findCandidate(transaction.database, transaction.workspaceId, candidateId);
  if (!target)
    return resolveMissingRecord(transaction, "candidate", candidateId, "data.candidateId");
  switch (event.type) {
    case "interview.saved":
      return saveInterview(transaction, target, event);
    case "evaluation.saved":
      return saveEvaluation(transaction, target, event);
    case "report.saved":
      return saveReport(transaction, target, event);
  }
}

async function saveInterview(
  transaction: WorkspaceTransaction,
  target: CandidateWithJob,
  event: EventOf<"interview.saved">,
): Promise<EventResult> {
  const { database, now } = transaction;
  const { status, durationMs, transcript, completedAt } = event.data;
  const { candidate, job } = target;
  const [previous] = await database
    .select({
      changedAt: interviews.changedAt,
      completedAt: interviews.completedAt,
      hasCompleted: interviews.hasCompleted,
    })
    .from(interviews)
    .where(eq(interviews.candidateKey, candidate.key));
  if (isStale(event, previous?.changedAt)) return STALE;

  const isFirstCompletion = status === "completed" && !previous?.hasCompleted;
  const completionTime =
    (completedAt === undefined ? previous?.completedAt : completedAt) ?? event.occurredAt;
  // An undefined field keeps its stored value.
  const fields = {
    durationMs,
    transcript: transcript === null ? [] : transcript,
    completedAt: isFirstCompletion ? completionTime : completedAt,
    hasCompleted: isFirstCompletion || previous?.hasCompleted === true,
    changedAt: event.occurredAt,
  };
  await database
    .insert(interviews)
    .values({ candidateKey: candidate.key, ...fields })
    .onConflictDoUpdate({ target: interviews.candidateKey, set: fields });
  await updateCandidate(transaction, target, { interviewStatus: status });

  if (isFirstCompletion && shouldAlert(event, completionTime, now)) {
    await raiseInterviewAlert(
      transaction,
      { candidateKey: candidate.key, job },
      candidate.grade !== null,
    );
  }
  return APPLIED;
}

async function saveEvaluation(
  transaction: WorkspaceTransaction,
  target: CandidateWithJob,
  { data, occurredAt }: EventOf<"evaluation.saved">,
): Promise<EventResult> {
  const fields = { summary: data.summary, competencies: data.competencies, changedAt: occurredAt };
  const { rowCount } = await transaction.database
    .insert(evaluations)
    .values({ candidateKey: target.candidate.key, ...fields })
    .onConflictDoUpdate({
      target: evaluations.candidateKey,
      set: fields,
      setWhere: lte(evaluations.changedAt, occurredAt),
    });
  if (!rowCount) return STALE;

  const fitScore = computeFitScore(data.competencies);
  await updateCandidate(transaction, target, { fitScore, grade: computeGrade(fitScore) });
  await releaseInterviewPushes(transaction, target.candidate.key);
  return APPLIED;
}

async function saveReport(
  { database, liveEvents }: WorkspaceTransaction,
  target: CandidateWithJob,
  { data, occurredAt }: EventOf<"report.saved">,
): Promise<EventResult> {
  const fields = {
    summary: data.summary,
    strengths: data.strengths,
    concerns: data.concerns,
    changedAt: occurredAt,
  };
  const { rowCount } = await database
    .insert(reports)
    .values({ candidateKey: target.candidate.key, ...fields })
    .onConflictDoUpdate({
      target: reports.candidateKey,
      set: fields,
      setWhere: lte(reports.changedAt, occurredAt),
    });
  if (!rowCount) return STALE;
  liveEvents.push(createCandidateEvent(target));
  return APPLIED;
}
