import { readFile } from "node:fs/promises";
import { hash as hashPassword } from "@node-rs/argon2";
import { DAY_MS } from "@shortbell/shared";
import { SAMPLE_INTERVIEW } from "../sample/evidence";
import { createSampleCandidates, SAMPLE_JOBS, type SampleCandidate } from "../sample/workspace";
import type { EventInput, IntakeClient } from "./intakeClient";

export async function createManagerEvent(
  manager: { id: string; displayName: string },
  login: { email: string; password: string },
): Promise<EventInput> {
  return {
    type: "manager.saved",
    data: { ...manager, email: login.email, passwordHash: await hashPassword(login.password) },
  };
}

/** Every event has a fixed id, so loading again changes nothing. */
export async function loadSampleRecords(intake: IntakeClient): Promise<void> {
  await intake.sendEvents(
    SAMPLE_JOBS.map((job) => ({ id: `job ${job.id}`, type: "job.saved", data: job })),
  );
  for (const sample of createSampleCandidates()) {
    const isOld = Date.now() - Date.parse(sample.candidate.appliedAt) > 2 * DAY_MS;
    await sendSampleCandidate(intake, sample, {
      isApplicationSilent: isOld || sample.evaluation !== null,
      isInterviewSilent: isOld,
    });
  }
}

export async function sendSampleCandidate(
  intake: IntakeClient,
  { candidate, evaluation, report }: SampleCandidate,
  { isApplicationSilent = false, isInterviewSilent = false } = {},
): Promise<void> {
  const candidateId = candidate.id;
  const events: EventInput[] = [
    { type: "candidate.saved", data: candidate, silent: isApplicationSilent },
    { type: "report.saved", data: { candidateId, ...report } },
  ];
  if (evaluation) {
    events.push(
      {
        type: "interview.saved",
        data: { candidateId, status: "completed", ...SAMPLE_INTERVIEW },
        silent: isInterviewSilent,
      },
      { type: "evaluation.saved", data: { candidateId, ...evaluation } },
    );
  }
  await intake.sendEvents(
    events.map((event) => ({ ...event, id: `${event.type} ${candidateId}` })),
  );
  if (evaluation) {
    const response = await intake.uploadAudio(candidateId, await readSampleAudio());
    if (!response.ok)
      throw new Error(`Audio upload for ${candidateId} returned status ${response.status}`);
  }
}

export function readSampleAudio() {
  return readFile(new URL("../sample/interview.mp3", import.meta.url));
}
