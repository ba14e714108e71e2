import { randomUUID } from "node:crypto";
import { flattenObject } from "es-toolkit";
import { set } from "es-toolkit/compat";
import fc from "fast-check";
import { expect } from "vitest";
import * as events from "../support/events";
import { test } from "../support/fixtures";
import { sendRequest } from "../support/managerClient";

const VALID_BODIES = {
  "POST /auth/sign-in": events.getCredentials(),
  "POST /jobs/{id}/status": { status: "paused" },
  "POST /candidates/{id}/stage": {
    actionId: randomUUID(),
    stageId: "rejected",
    rejectReason: "Skills",
    readUpTo: "1",
  },
  "PUT /candidates/{id}/star": { starred: true },
  "POST /alerts/read": { candidateId: "c1", upTo: "99" },
  "PUT /prefs": { newApplicant: true, jobIds: { newApplicant: ["j1"] }, text: "names" },
  "PUT /devices": { token: "ab12", platform: "ios", environment: "sandbox" },
};

const malformedValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    "",
    "\0",
    "\ud800",
    "x".repeat(5000),
    -1,
    0.5,
    2 ** 31,
    1e308,
    "9".repeat(30),
    "0000-01-01T00:00:00Z",
    "constructor",
  ),
);

/** Replaces one leaf of `validValue` with a malformed value. */
function createMutations(validValue) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(flattenObject(validValue))), malformedValues)
    .map(([path, value]) => set(structuredClone(validValue), path, value));
}

async function listOperations(server) {
  const { body: document } = await sendRequest(`${server.url}/openapi.json`, "GET");
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowerCaseMethod, { security = [{}] }]) => {
      const method = lowerCaseMethod.toUpperCase();
      const name = `${method} ${path}`;
      const validId = path.startsWith("/jobs") ? "j1" : "c1";
      return {
        name,
        scheme: Object.keys(security[0])[0],
        send(headers, { body = VALID_BODIES[name], id = validId, query = "" } = {}) {
          return sendRequest(
            server.url + path.replace("{workspaceId}", "w1").replace("{id}", id) + query,
            method,
            body,
            headers,
          );
        },
      };
    }),
  );
}

const getCredentialHeaders = (server, manager) => ({
  session: manager.headers,
  intakeKey: { authorization: `Bearer ${server.settings.intakeKey}` },
});

test.beforeEach(({ server }) =>
  server.intake.sendEvents([events.buildCandidate(), events.buildInterview()]),
);

test("only health, sign-in and signed media need no credential", async ({ server }) => {
  const publicOperations = (await listOperations(server)).filter(({ scheme }) => !scheme);
  expect(publicOperations.map(({ name }) => name)).toEqual([
    "GET /health",
    "POST /auth/sign-in",
    "GET /media/{id}",
  ]);
});

test("every other route refuses no credential and the other kind of credential", async ({
  server,
  manager,
}) => {
  const { session, intakeKey } = getCredentialHeaders(server, manager);
  const operations = (await listOperations(server)).filter(({ scheme }) => scheme);
  expect(operations.length).toBeGreaterThan(20);
  for (const { name, scheme, send } of operations) {
    const responses = [await send({}), await send(scheme === "session" ? intakeKey : session)];
    expect([name, ...responses.map(({ status }) => status)]).toEqual([name, 401, 401]);
  }
});

test("no route reveals or changes another workspace's records", async ({ server, manager }) => {
  const envelope = { workspaceId: "w2" };
  await server.intake.sendEvents([
    events.buildWorkspace({}, envelope),
    events.buildManager({ id: "outsider" }, envelope),
  ]);
  const readState = () => Promise.all(["/jobs", "/jobs/j1/candidates", "/alerts"].map(manager.get));
  const stateBefore = await readState();

  const operations = (await listOperations(server)).filter(
    ({ name, scheme }) => scheme === "session" && name !== "GET /events",
  );
  for (const { name, send } of operations) {
    const { status, body } = await send((await server.signIn("outsider")).headers);
    expect([name, status === 404]).toEqual([name, name.includes("{id}")]);
    expect(JSON.stringify(body)).not.toMatch(/Mai Tran|Data Analyst/);
  }
  expect(await readState()).toEqual(stateBefore);
});

test("malformed bodies cause no 5xx on any route", async ({ server, manager }) => {
  const headers = getCredentialHeaders(server, manager);
  for (const { name, scheme, send } of await listOperations(server)) {
    if (name.startsWith("GET") || name === "POST /auth/sign-out") continue;
    const bodies = fc.oneof(
      malformedValues,
      createMutations(VALID_BODIES[name] ?? { events: [1] }),
    );
    await fc.assert(
      fc.asyncProperty(bodies, async (body) => {
        expect((await send(headers[scheme], { body })).status).toBeLessThan(500);
      }),
    );
  }
});

test("malformed ids and queries cause no 5xx on any route", async ({ server, manager }) => {
  const headers = getCredentialHeaders(server, manager);
  for (const { name, scheme, send } of await listOperations(server)) {
    if (name === "GET /events" || name === "POST /auth/sign-out") continue;
    for (const value of ["%00", "%", "%ED%A0%80", "-1", "9".repeat(200)]) {
      const { status } = await send(headers[scheme], {
        id: value,
        query: `?before=${value}&after=${value}&expires=1&expires=2`,
      });
      expect([name, value, status < 500]).toEqual([name, value, true]);
    }
  }
});

test("malformed intake events get a result, never a 5xx", async ({ server }) => {
  const validEvents = [
    events.buildWorkspace(),
    events.buildManager({ active: true }),
    events.buildJob({ stageMap: { applied: "screen" } }),
    events.buildJobStatus({ status: "paused" }),
    events.buildJobDeletion({ id: "j9" }),
    events.buildCandidate({ email: "mai@example.com", stageId: "screen" }),
    events.buildMove({ byManagerId: "m1", rejectReason: "Skills" }),
    events.buildCandidateDeletion({ id: "c9" }),
    events.buildInterview({
      durationMs: 1,
      completedAt: events.getPastTime(0),
      transcript: [{ speaker: "ai", startMs: 0, endMs: 1, text: "Hello" }],
    }),
    events.buildEvaluation(),
    events.buildReport(),
  ];
  const mutatedEvents = fc.oneof(
    ...validEvents.map((event) =>
      createMutations({ workspaceId: "w1", occurredAt: "2999-01-01T00:00:00Z", ...event }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(mutatedEvents, async (event) => {
      expect((await server.intake.postBatch([event])).statusCode).toBeOneOf([200, 409, 422]);
    }),
    { numRuns: 1500 },
  );
});
