import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { createFcmError } from "@shortbell/dev/backend/gateways/mockFcm";
import { DAY_MS, MINUTE_MS } from "@shortbell/shared";
import { describe, expect } from "vitest";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildCandidates,
  buildInterview,
  buildManager,
  hashPassword,
} from "../support/events";
import { startServerForTest, test } from "../support/fixtures";

const ACCEPTED = { outcome: "accepted", reason: null };

describe("a pending push is dropped", () => {
  test.for([
    [
      "the alert is read",
      "AlreadyRead",
      ({ manager }) => manager.post("/alerts/read", { candidateId: "c1" }),
    ],
    [
      "the preference is turned off",
      "PreferenceOff",
      ({ manager }) => manager.put("/prefs", { interviewCompleted: false }),
    ],
    [
      "the device is unregistered",
      "SignedOut",
      ({ manager }) => manager.request("DELETE", "/devices"),
    ],
    [
      "the session ends without DELETE /devices",
      "SignedOut",
      ({ manager }) => manager.post("/auth/sign-out"),
    ],
    ["the session expires", "SignedOut", ({ server }) => server.clock.advanceTime(181 * DAY_MS)],
    [
      "the manager is deactivated",
      "SignedOut",
      ({ server }) => server.intake.sendEvents([buildManager({ active: false })]),
    ],
    [
      "the password changes",
      "SignedOut",
      ({ server }) =>
        server.intake.sendEvents([buildManager({ passwordHash: hashPassword("changed") })]),
    ],
  ])("when %s", async ([, reason, changeState], { server, manager }) => {
    await server.intake.sendEvents([buildCandidate({}, { silent: true }), buildInterview()]);
    await changeState({ server, manager });
    server.clock.advanceTime(MINUTE_MS);
    expect(await server.waitForOutcomes()).toEqual([{ outcome: "dropped", reason }]);
    expect(server.pushes).toEqual([]);
  });

  test("when the candidate is deleted", async ({ server, manager }) => {
    await server.intake.sendEvents([buildCandidate({}, { silent: true }), buildInterview()]);
    await server.intake.sendEvents([buildCandidateDeletion()]);
    expect(await manager.get("/health")).toMatchObject({ pendingPushCount: 0 });
  });
});

describe("device registration", () => {
  test("production and sandbox tokens reach their own gateways", async ({ server, manager }) => {
    const tokensByGateway = {};
    server.gateways.apns.events.on("push", ({ token }) => (tokensByGateway.production = token));
    server.gateways.apnsSandbox.events.on("push", ({ token }) => (tokensByGateway.sandbox = token));
    const production = await manager.registerDevice();
    const sandbox = await (await server.signIn()).registerDevice({ environment: "sandbox" });
    await server.intake.sendEvents([buildCandidate()]);
    await server.waitForOutcomes();
    expect(tokensByGateway).toEqual({ production, sandbox });
  });

  test("a token belongs to the session that registered it last", async ({ server, manager }) => {
    const token = await manager.registerDevice();
    await server.intake.sendEvents([buildManager({ id: "m2" })]);
    await (await server.signIn("m2")).registerDevice({ token });
    await server.intake.sendEvents([buildCandidate()]);
    await server.waitForOutcomes();
    expect(server.pushes).toMatchObject([{ token, data: { managerId: "m2" } }]);
  });

  test("a pending push survives a new sign-in on the same device", async ({ server, manager }) => {
    const token = await manager.registerDevice();
    await server.intake.sendEvents([buildCandidate({}, { silent: true }), buildInterview()]);
    await (await server.signIn()).registerDevice({ token });
    server.clock.advanceTime(MINUTE_MS);
    expect(await server.waitForOutcomes()).toEqual([ACCEPTED]);
  });

  test("a registration concurrent with sign-out leaves no device and causes no 5xx", async ({
    server,
  }) => {
    for (let round = 0; round < 10; round++) {
      const manager = await server.signIn();
      const [, { status }] = await Promise.all([
        manager.post("/auth/sign-out"),
        manager.request("PUT", "/devices", { token: "ab12", platform: "ios" }),
      ]);
      expect(status).toBeOneOf([204, 401]);
    }
    expect(await server.queryRows("select from devices")).toEqual([]);
  });

  test("a pending push uses the token that replaced the old one", async ({ server, manager }) => {
    await server.intake.sendEvents([buildCandidate({}, { silent: true }), buildInterview()]);
    const token = await manager.registerDevice();
    server.clock.advanceTime(MINUTE_MS);
    await server.waitForOutcomes();
    expect(server.pushes).toMatchObject([{ token }]);
  });
});

describe("invalid tokens", () => {
  test.for([
    ["UNREGISTERED", "android", createFcmError(404, "UNREGISTERED")],
    [
      "INVALID_ARGUMENT",
      "android",
      createFcmError(400, "INVALID_ARGUMENT", "The registration token is not valid"),
    ],
    ["Unregistered", "ios", createApnsError(410, "Unregistered", Date.now() + DAY_MS)],
    ["BadDeviceToken", "ios", createApnsError(400, "BadDeviceToken")],
  ])(
    "nothing more is sent to a token after %s",
    async ([reason, platform, response], { server, manager }) => {
      const attempts = [];
      server.gateways[platform === "ios" ? "apns" : "fcm"].setInterceptor(
        (push) => attempts.push(push) && response,
      );
      await manager.registerDevice({ platform });
      await server.intake.sendEvents([buildCandidate()]);
      expect(await server.waitForOutcomes()).toEqual([{ outcome: "failed", reason }]);
      await server.intake.sendEvents([buildCandidate({ id: "c2" })]);
      await server.waitForOutcomes();
      expect(attempts).toHaveLength(1);
    },
  );

  test("a token registered after the 410 timestamp is kept", async ({ server, manager }) => {
    server.gateways.apns.setInterceptor(() =>
      createApnsError(410, "Unregistered", Date.now() - DAY_MS),
    );
    await manager.post("/devices/test");
    server.gateways.apns.setInterceptor(null);
    expect(await manager.post("/devices/test")).toEqual({ accepted: true });
  });

  test("the test push reports BadDeviceToken, and registering again enables the token", async ({
    server,
    manager,
  }) => {
    const token = await manager.registerDevice();
    server.gateways.apns.setInterceptor(() => createApnsError(400, "BadDeviceToken"));
    expect(await manager.post("/devices/test")).toEqual({
      accepted: false,
      reason: "BadDeviceToken",
    });
    server.gateways.apns.setInterceptor(null);
    await manager.registerDevice({ token });
    expect(await manager.post("/devices/test")).toEqual({ accepted: true });
    expect(server.pushes.map((push) => push.data)).toEqual([{ kind: "test", managerId: "m1" }]);
  });
});

test("deleting candidates while their pushes are in flight does not deadlock", async () => {
  const server = await startServerForTest({ gateway: { responseDelayMs: 30 } });
  for (let deviceCount = 0; deviceCount < 6; deviceCount++)
    await (await server.signIn()).registerDevice();
  const candidates = buildCandidates(100);
  await server.intake.sendEvents(candidates);
  await server.intake.sendEvents(
    candidates.toReversed().map(({ data }) => buildCandidateDeletion({ id: data.id })),
  );
  expect(server.logLines.filter((line) => line.includes("deadlock"))).toEqual([]);
});

test("without gateway credentials the alert is listed and the push records why", async () => {
  const server = await startServerForTest({ variables: { FCM_CREDENTIALS_FILE: undefined } });
  const manager = await server.signIn();
  await manager.registerDevice({ platform: "android" });
  await server.intake.sendEvents([buildCandidate()]);
  expect(await server.waitForOutcomes()).toEqual([
    { outcome: "dropped", reason: "GatewayNotConfigured" },
  ]);
  expect(await manager.get("/alerts")).toMatchObject({ unread: 1 });
});

test.for([1, 1000])(
  "200 pending pushes need one attempt each when the stream limit goes from 1 to %i",
  async (streamLimit) => {
    const server = await startServerForTest({ gateway: { streamLimit } });
    await (await server.signIn()).registerDevice();
    const candidates = buildCandidates(200, 1, { silent: true });
    await server.intake.sendEvents([
      ...candidates,
      ...candidates.map(({ data }) => buildInterview({ candidateId: data.id })),
    ]);
    server.clock.advanceTime(MINUTE_MS);
    await server.waitForOutcomes();
    expect(server.pushes).toHaveLength(200);
    expect(await server.queryRows("select distinct attempt_count from pushes")).toEqual([
      { attempt_count: 1 },
    ]);
  },
);
