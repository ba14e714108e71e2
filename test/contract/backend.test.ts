import { randomUUID } from "node:crypto";
import { createHttpBackend } from "@shortbell/app/services/httpBackend";
import { createFakeWebProduct } from "@shortbell/dev/backend/fakeWebProduct";
import { SAMPLE_LOGIN, UNKNOWN_EMAIL } from "@shortbell/dev/sample/logins";
import { alertPageSchema, candidateDetailSchema, jobSchema } from "@shortbell/shared";
import { createInMemoryBackend } from "@shortbell/standalone/inMemoryBackend";
import { noop } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { startServerForTest } from "../support/fixtures";

const JOB_ID = "backend-engineer";
const CANDIDATE_ID = "amara-okafor";

async function startRealBackend() {
  const { url, settings } = await startServerForTest();
  const webProduct = await createFakeWebProduct(url, settings.intakeKey);
  return {
    ...createHttpBackend(url, fetch),
    webProduct,
    raiseSampleAlert: () => webProduct.finishInterview(JOB_ID),
  };
}

describe.for([
  ["the HTTP adapter with the real server", startRealBackend],
  [
    "the in-memory backend",
    () => createInMemoryBackend({ audioUrl: "https://example.com/audio", onPush: noop }),
  ],
])("%s", ([, startBackend]) => {
  let backend;
  let api;
  const getJob = async () => (await api.listJobs()).find(({ id }) => id === JOB_ID);
  const moveTo = (stageId, fields = {}) =>
    api.moveCandidate(CANDIDATE_ID, { actionId: randomUUID(), stageId, ...fields });

  beforeEach(async () => {
    backend = await startBackend();
    api = backend.createApi((await backend.signIn(SAMPLE_LOGIN)).token, noop);
  });

  test("returns records with exactly the shared schemas' fields", async () => {
    await backend.raiseSampleAlert();
    const records = [
      [jobSchema, await getJob()],
      [candidateDetailSchema, await api.getCandidateDetail(CANDIDATE_ID)],
      [alertPageSchema, await api.listAlerts({})],
    ];
    for (const [schema, record] of records) expect(record).toEqual(schema.parse(record));
  });

  test("ranks and grades candidates", async () => {
    expect(
      (await api.listCandidates(JOB_ID)).map(({ fitScore, grade }) => `${grade} ${fitScore}`),
    ).toEqual(["A 91", "A 86.5", "B 78.5", "B 71.5", "C 63", "D 43.5", "F 30.5", "null null"]);
  });

  test("a pass rejects the candidate and updates the counts", async () => {
    expect(await moveTo("rejected", { rejectReason: "Skills" })).toMatchObject({
      rejected: true,
      rejectReason: "Skills",
    });
    expect((await getJob()).countsByStage).toMatchObject({ screen: 1, rejected: 2 });
  });

  test("a repeated actionId changes nothing", async () => {
    const actionId = randomUUID();
    await moveTo("onsite", { actionId });
    await moveTo("offer");
    expect(await moveTo("onsite", { actionId })).toMatchObject({ stageId: "offer" });
  });

  test("pauses a published job", async () => {
    expect(await api.setJobStatus(JOB_ID, "paused")).toMatchObject({ status: "paused" });
  });

  test("rejects invalid requests with the documented statuses", async () => {
    const results = await Promise.allSettled([
      backend.signIn({ ...SAMPLE_LOGIN, email: UNKNOWN_EMAIL }),
      api.listCandidates("unknown"),
      api.getCandidateDetail("unknown"),
      api.getInterview("noor-rahman"),
      api.setJobStatus("account-executive", "published"),
      api.setJobStatus("warehouse-lead", "published"),
      moveTo("stage-of-another-job"),
    ]);
    expect(results.map(({ reason }) => reason?.status)).toEqual([
      404, 404, 404, 404, 409, 409, 422,
    ]);
  });

  test("merges a preferences patch", async () => {
    await api.updatePreferences({ jobIds: { stageChanged: [] } });
    expect((await api.getPreferences()).jobIds).toEqual({
      newApplicant: null,
      interviewCompleted: null,
      stageChanged: [],
    });
  });

  test("marks alerts as read up to an id", async () => {
    await backend.raiseSampleAlert();
    const [{ id: upTo }] = (await api.listAlerts({})).alerts;
    await backend.raiseSampleAlert();
    expect(await api.markAlertsRead({ upTo })).toEqual({ unread: 1 });
    expect((await api.listAlerts({ unreadOnly: true })).alerts).toHaveLength(1);
  });

  test("accepts a test push only for a registered device", async () => {
    expect(await api.sendTestPush()).toEqual({ accepted: false, reason: "DeviceNotRegistered" });
    await api.registerDevice({ token: "ab12", platform: "ios" });
    expect(await api.sendTestPush()).toEqual({ accepted: true });
  });

  test("saves a star and announces it on the event stream", async () => {
    const stream = new AbortController();
    const events = [];
    await new Promise((onOpen) =>
      api
        .streamEvents({ signal: stream.signal, onOpen, onEvent: (event) => events.push(event) })
        .catch(noop),
    );
    await api.setStar(CANDIDATE_ID, true);
    await expect
      .poll(() => events)
      .toContainEqual({ type: "candidate.changed", jobId: JOB_ID, candidateId: CANDIDATE_ID });
    expect(await api.getCandidateSummary(CANDIDATE_ID)).toMatchObject({ starred: true });
    stream.abort();
  });
});

test("the fake web product takes no applications for a job that a manager paused", async () => {
  const backend = await startRealBackend();
  await backend
    .createApi((await backend.signIn(SAMPLE_LOGIN)).token, noop)
    .setJobStatus(JOB_ID, "paused");
  expect(await backend.webProduct.submitApplication(JOB_ID)).toContain("takes no applications");
});
