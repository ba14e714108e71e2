import { once } from "node:events";
import { deleteExpiredRecords } from "@shortbell/server/retention";
import { DAY_MS, MINUTE_MS } from "@shortbell/shared";
import { countBy, range } from "es-toolkit";
import { expect } from "vitest";
import { buildCandidate, buildInterview, getCredentials } from "../support/events";
import { test } from "../support/fixtures";

test("/health reports the age of a push that no sender takes", async ({ server, manager }) => {
  await server.intake.sendEvents([buildCandidate({}, { silent: true }), buildInterview()]);
  await server.queryRows("update pushes set gateway = 'without_sender'");
  server.clock.advanceTime(6 * MINUTE_MS);
  expect((await manager.get("/health")).oldestOverduePushAgeMs).toBeGreaterThanOrEqual(
    5 * MINUTE_MS,
  );
});

test("alerts and their pushes are deleted after 90 days, and the candidate is kept", async ({
  server,
  manager,
}) => {
  await server.intake.sendEvents([buildCandidate()]);
  await server.waitForOutcomes();
  server.clock.advanceTime(89 * DAY_MS);
  await deleteExpiredRecords(server.context);
  expect(await manager.get("/alerts")).toMatchObject({ unread: 1 });

  server.clock.advanceTime(2 * DAY_MS);
  await deleteExpiredRecords(server.context);
  expect(await server.queryRows("select from alerts union all select from pushes")).toEqual([]);
  expect(await manager.get("/jobs")).toMatchObject([{ candidateCount: 1 }]);
});

test("a failed transaction stores no part of its event", async ({ server, manager }) => {
  await server.queryRows("alter table pushes add constraint always_fails check (false)");
  const event = buildCandidate({}, { id: "e1" });
  expect(await server.intake.postBatch([event])).toMatchObject({ statusCode: 500 });
  expect(await manager.get("/jobs/j1/candidates")).toEqual([]);

  await server.queryRows("alter table pushes drop constraint always_fails");
  expect((await server.intake.postBatch([event])).results).toEqual([
    { id: "e1", status: "applied" },
  ]);
});

test("logs contain no names, tokens or transcripts, even for a failed query", async ({
  server,
  manager,
}) => {
  const deviceToken = await manager.registerDevice({ token: "not-hexadecimal" });
  await server.intake.sendEvents([buildCandidate()]);
  await server.waitForOutcomes();
  await server.queryRows("alter table interviews add constraint always_fails check (false)");
  await server.intake.postBatch([
    buildInterview({ transcript: [{ speaker: "ai", startMs: 0, endMs: 1, text: "Confidential" }] }),
  ]);

  expect(server.logLines.map((line) => JSON.parse(line).msg)).toEqual(
    expect.arrayContaining(["push not accepted", "request failed"]),
  );
  const secrets = [
    "Mai Tran",
    "Confidential",
    deviceToken,
    manager.token,
    server.settings.intakeKey,
    getCredentials().email,
  ];
  expect(secrets.filter((secret) => server.logLines.join().includes(secret))).toEqual([]);
});

test("closing the server finishes a request in progress and then closes its connection", async ({
  server,
}) => {
  const closing = once(server.httpServer.server, "request").then(() => server.httpServer.close());
  expect(await server.intake.postBatch([buildCandidate()])).toMatchObject({ statusCode: 200 });
  await closing;
});

test("a manager can send 10 test pushes a minute", async ({ manager }) => {
  const responses = await Promise.all(
    range(12).map(() => manager.request("POST", "/devices/test")),
  );
  expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 10, 429: 2 });
});
