import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@shortbell/shared";
import { delay } from "es-toolkit";
import { expect } from "vitest";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildCandidates,
  buildInterview,
  buildJob,
  buildMove,
} from "../support/events";
import { test } from "../support/fixtures";

const listAudible = (server) => server.pushes.filter((push) => push.isAudible);
const listCoalesced = (server) => server.pushes.filter((push) => !push.isAudible);

test.beforeEach(({ manager }) => manager.put("/prefs", { text: "names" }));

test("after five unread applicants, one silent push counts them all", async ({ server }) => {
  await server.intake.sendEvents(buildCandidates(12));
  await server.waitForOutcomes();
  expect(listAudible(server)).toHaveLength(5);
  expect(listCoalesced(server)).toMatchObject([
    { body: "Applicant 12 and 11 others applied for Data Analyst", data: { candidateId: "c12" } },
  ]);
});

test("the threshold is exact under concurrent events on two servers", async ({
  server,
  manager,
}) => {
  const instances = [server, await server.startInstance()];
  await Promise.all(
    buildCandidates(40).map((event, index) => instances[index % 2].intake.sendEvents([event])),
  );
  await expect.poll(() => listCoalesced(server).length).toBeGreaterThan(0);
  server.clock.advanceTime(10 * SECOND_MS);
  await server.waitForOutcomes();
  expect(listAudible(server)).toHaveLength(5);
  expect(listCoalesced(server).at(-1).body).toContain("and 39 others");
  expect(await manager.get("/alerts")).toMatchObject({ unread: 40 });
});

test("the next coalesced push waits 10 seconds and replaces the previous one", async ({
  server,
}) => {
  await server.intake.sendEvents(buildCandidates(6));
  await server.waitForOutcomes();
  await server.intake.sendEvents(buildCandidates(2, 7));
  await delay(600);
  expect(listCoalesced(server)).toHaveLength(1);

  server.clock.advanceTime(10 * SECOND_MS);
  await server.waitForOutcomes();
  const [first, second] = listCoalesced(server);
  expect(second).toMatchObject({
    collapseId: first.collapseId,
    body: "Applicant 8 and 7 others applied for Data Analyst",
  });
});

test("deleting the newest candidate does not cancel the push for the others", async ({
  server,
}) => {
  await server.intake.sendEvents(buildCandidates(6));
  await server.waitForOutcomes();
  await server.intake.sendEvents([...buildCandidates(2, 7), buildCandidateDeletion({ id: "c8" })]);
  server.clock.advanceTime(10 * SECOND_MS);
  await server.waitForOutcomes();
  expect(server.pushes.at(-1).body).toBe("Applicant 7 and 6 others applied for Data Analyst");
});

test("pushes are audible again once the manager has read the alerts", async ({
  server,
  manager,
}) => {
  await server.intake.sendEvents(buildCandidates(6));
  await server.waitForOutcomes();
  await manager.post("/alerts/read", { upTo: (await manager.get("/alerts")).alerts[0].id });
  await server.intake.sendEvents(buildCandidates(1, 7));
  await server.waitForOutcomes();
  expect(server.pushes.at(-1)).toMatchObject({ isAudible: true, data: { candidateId: "c7" } });
});

test("unread alerts older than 12 hours do not count", async ({ server }) => {
  await server.intake.sendEvents(buildCandidates(5));
  await server.waitForOutcomes();
  server.clock.advanceTime(12 * HOUR_MS);
  await server.intake.sendEvents(buildCandidates(1, 6));
  await server.waitForOutcomes();
  expect(listAudible(server)).toHaveLength(6);
});

test("another job's applicants are counted separately", async ({ server }) => {
  await server.intake.sendEvents([
    buildJob({ id: "j2" }),
    ...buildCandidates(5),
    buildCandidate({ id: "other", jobId: "j2" }),
  ]);
  await server.waitForOutcomes();
  expect(listAudible(server)).toHaveLength(6);
});

test("completed interviews are never coalesced", async ({ server }) => {
  const candidates = buildCandidates(8, 1, { silent: true });
  await server.intake.sendEvents([
    ...candidates,
    ...candidates.map(({ data }) => buildInterview({ candidateId: data.id })),
  ]);
  server.clock.advanceTime(MINUTE_MS);
  await server.waitForOutcomes();
  expect(new Set(listAudible(server).map((push) => push.collapseId)).size).toBe(8);
});

test("stage changes are coalesced like applicants", async ({ server }) => {
  const candidates = buildCandidates(8, 1, { silent: true });
  await server.intake.sendEvents([
    ...candidates,
    ...candidates.map(({ data }) => buildMove({ id: data.id })),
  ]);
  server.clock.advanceTime(10 * SECOND_MS);
  await expect.poll(() => server.pushes).toHaveLength(6);
  expect(listCoalesced(server)).toMatchObject([
    { body: "Applicant 8 and 7 others changed stage for Data Analyst" },
  ]);
});

test("a later applicant does not shorten the gateway's retry delay", async ({ server }) => {
  let attemptCount = 0;
  server.gateways.apns.setInterceptor((push) =>
    !push.isAudible && ++attemptCount === 1
      ? createApnsError(503, "ServiceUnavailable")
      : undefined,
  );
  await server.intake.sendEvents(buildCandidates(6));
  await expect
    .poll(() => server.queryRows("select from pushes where reason is not null"))
    .toHaveLength(1);
  server.clock.advanceTime(MINUTE_MS);
  await server.intake.sendEvents(buildCandidates(1, 7));
  await delay(600);
  expect(attemptCount).toBe(1);

  server.clock.advanceTime(20 * MINUTE_MS);
  await server.waitForOutcomes();
  expect(listCoalesced(server)).toMatchObject([{ data: { candidateId: "c7" } }]);
});
