import { randomUUID } from "node:crypto";
import { SOURCES } from "@shortbell/shared";
import { randomInt, range, sample } from "es-toolkit";
import { EMPTY_LOGIN, SAMPLE_LOGIN } from "../sample/logins";
import {
  createSampleCandidate,
  SAMPLE_JOBS,
  SAMPLE_MANAGER,
  SAMPLE_WORKSPACE,
} from "../sample/workspace";
import { createIntakeClient } from "./intakeClient";
import { createManagerEvent, loadSampleRecords, sendSampleCandidate } from "./sampleLoader";

const GIVEN_NAMES = [
  "Aiko",
  "Bruno",
  "Chiara",
  "Dmitri",
  "Esi",
  "Farid",
  "Greta",
  "Hugo",
  "Imani",
  "Joaquín",
];
const FAMILY_NAMES = ["Adeyemi", "Berg", "Costa", "Dubois", "Eriksen", "Fujita", "Gupta", "Horvat"];
const BURST_SIZE = 12;

const ACCOUNTS = [
  { workspace: SAMPLE_WORKSPACE, manager: SAMPLE_MANAGER, login: SAMPLE_LOGIN },
  {
    workspace: { id: "newleaf", name: "Newleaf Studio" },
    manager: { id: "tomas", displayName: "Tomas Weber" },
    login: EMPTY_LOGIN,
  },
];

export type FakeWebProduct = Awaited<ReturnType<typeof createFakeWebProduct>>;

/** Loads the sample accounts through intake. Each returned action resolves to a log line. */
export async function createFakeWebProduct(serverUrl: string, intakeKey: string) {
  const intake = createIntakeClient(serverUrl, intakeKey, SAMPLE_WORKSPACE.id);
  const jobStatuses = new Map<unknown, unknown>(SAMPLE_JOBS.map(({ id, status }) => [id, status]));
  const createdCandidates: { id: string; name: string }[] = [];
  let changeCursor = "";

  /** Without a fixed `eventId`, the new password hash ends every session. */
  async function saveAccounts(eventId: string = randomUUID()) {
    for (const { workspace, manager, login } of ACCOUNTS) {
      await createIntakeClient(serverUrl, intakeKey, workspace.id).sendEvents([
        { id: "workspace", type: "workspace.saved", data: workspace },
        { id: eventId, ...(await createManagerEvent(manager, login)) },
      ]);
    }
  }

  /** Reads the change feed to its end, and returns the changes since the previous call. */
  async function readChanges() {
    const newChanges = [];
    for (;;) {
      const { changes, next } = await intake.getChanges(changeCursor);
      changeCursor = next;
      if (changes.length === 0) return newChanges;
      for (const { type, data } of changes)
        if (type === "job.status_changed") jobStatuses.set(data.id, data.status);
      newChanges.push(...changes);
    }
  }

  async function createCandidate(jobId: string, scores?: number[]) {
    const name = `${sample(GIVEN_NAMES)} ${sample(FAMILY_NAMES)}`;
    const newCandidate = createSampleCandidate(
      jobId,
      [name, sample(SOURCES), 0, "applied", scores],
      `-${randomUUID()}`,
    );
    await sendSampleCandidate(intake, newCandidate, { isApplicationSilent: scores !== undefined });
    createdCandidates.push(newCandidate.candidate);
    return name;
  }

  async function submitApplications(jobId: string, count: number) {
    await readChanges();
    if (jobStatuses.get(jobId) !== "published")
      return "This job is not published, so it takes no applications.";
    const names = await Promise.all(range(count).map(() => createCandidate(jobId)));
    return `${names.join(", ")} applied.`;
  }

  await saveAccounts("manager");
  await loadSampleRecords(intake);

  return {
    submitApplication: (jobId: string) => submitApplications(jobId, 1),
    submitManyApplications: (jobId: string) => submitApplications(jobId, BURST_SIZE),
    async finishInterview(jobId: string) {
      return `${await createCandidate(
        jobId,
        range(4).map(() => randomInt(3, 6)),
      )} finished the interview.`;
    },
    async moveCandidate() {
      const candidate = createdCandidates.at(-1);
      if (!candidate) return "Add a candidate first.";
      await intake.sendEvents([
        { type: "candidate.moved", data: { id: candidate.id, stageId: "offer" } },
      ]);
      return `${candidate.name} moved to Offer. The alert follows in 10 seconds.`;
    },
    async deleteCandidate() {
      const candidate = createdCandidates.pop();
      if (!candidate) return "Add a candidate first.";
      await intake.sendEvents([{ type: "candidate.deleted", data: { id: candidate.id } }]);
      return `${candidate.name} was deleted.`;
    },
    async expireSessions() {
      await saveAccounts();
      return "Every session has ended.";
    },
    async describeChanges() {
      const lines = (await readChanges()).map(
        ({ type, data }) => `${type}: ${data.id} → ${data.stageId ?? data.status}`,
      );
      return lines.join("\n") || "No new decisions. A move appears 10 seconds after it is made.";
    },
  };
}
