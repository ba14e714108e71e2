import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { createFcmError } from "@shortbell/dev/backend/gateways/mockFcm";
import { DAY_MS, MINUTE_MS } from "@shortbell/shared";
import { delay } from "es-toolkit";
import { describe, expect } from "vitest";
import { buildCandidate, buildCandidates } from "../support/events";
import { test } from "../support/fixtures";

const ACCEPTED = { outcome: "accepted", reason: null };

const waitForFailedAttempt = (server) =>
  expect
    .poll(() => server.queryRows("select from pushes where reason is not null"))
    .not.toEqual([]);

describe("retries", () => {
  test("a wrong key keeps the token, and the push is delivered once it is corrected", async ({
    server,
    manager,
  }) => {
    server.gateways.apns.setInterceptor(() => createApnsError(403, "InvalidProviderToken"));
    await server.intake.sendEvents([buildCandidate()]);
    await waitForFailedAttempt(server);
    expect(await manager.get("/health")).toMatchObject({ retryingPushCount: 1 });
    server.gateways.apns.setInterceptor(null);
    server.clock.advanceTime(2 * MINUTE_MS);
    expect(await server.waitForOutcomes()).toEqual([ACCEPTED]);
  });

  test("an APNs 503 is retried after 15 minutes and not before", async ({ server, manager }) => {
    server.gateways.apns.setInterceptor(() => createApnsError(503, "ServiceUnavailable"));
    await server.intake.sendEvents([buildCandidate()]);
    await waitForFailedAttempt(server);
    server.gateways.apns.setInterceptor(null);
    server.clock.advanceTime(14 * MINUTE_MS);
    await delay(600);
    expect(await manager.get("/health")).toMatchObject({
      pendingPushCount: 1,
      oldestOverduePushAgeMs: 0,
    });
    server.clock.advanceTime(4 * MINUTE_MS);
    expect(await server.waitForOutcomes()).toEqual([ACCEPTED]);
  });

  test("failures for another reason do not lengthen the gateway's delay", async ({
    server,
    manager,
  }) => {
    const responses = [createApnsError(400, "IdleTimeout"), createApnsError(503, "Shutdown")];
    server.gateways.apns.setInterceptor(() => responses.shift());
    await server.intake.sendEvents([buildCandidate()]);
    await expect
      .poll(() => server.queryRows("select reason from pushes"))
      .toEqual([{ reason: "Shutdown" }]);
    server.clock.advanceTime(18 * MINUTE_MS);
    await expect.poll(() => manager.get("/health")).toMatchObject({ pendingPushCount: 0 });
  });

  test("a push expires after 24 hours with the gateway's last reason", async ({
    server,
    manager,
  }) => {
    server.gateways.apns.setInterceptor(() => createApnsError(500, "InternalServerError"));
    await server.intake.sendEvents([buildCandidate()]);
    await waitForFailedAttempt(server);
    server.clock.advanceTime(DAY_MS);
    expect(await server.waitForOutcomes()).toEqual([
      { outcome: "expired", reason: "InternalServerError" },
    ]);
    expect(await manager.get("/alerts")).toMatchObject({ unread: 1 });
  });

  test("throttling delays all pushes to that device and none to another", async ({
    server,
    manager,
  }) => {
    const throttledToken = await manager.registerDevice({ platform: "android" });
    const otherToken = await (await server.signIn()).registerDevice({ platform: "android" });
    server.gateways.fcm.setInterceptor(({ token }) =>
      token === throttledToken ? createFcmError(429, "QUOTA_EXCEEDED") : undefined,
    );
    await server.intake.sendEvents([buildCandidate()]);
    await waitForFailedAttempt(server);
    server.gateways.fcm.setInterceptor(null);

    await server.intake.sendEvents(buildCandidates(1, 2));
    await expect
      .poll(() => server.queryRows("select from pushes where reason = 'DeviceThrottled'"))
      .toHaveLength(1);
    await expect
      .poll(() => server.pushes.map((push) => push.token))
      .toEqual([otherToken, otherToken]);
    server.clock.advanceTime(2 * MINUTE_MS);
    expect(await server.waitForOutcomes()).toEqual([ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED]);
  });

  test("an unresponsive APNs times out and is retried on a new connection while FCM continues", async ({
    server,
    manager,
  }) => {
    const iosToken = await manager.registerDevice();
    const androidToken = await (await server.signIn()).registerDevice({ platform: "android" });
    const attempts = [];
    let connectionCount = 0;
    server.gateways.apns.events.on("connection", () => connectionCount++);
    server.gateways.apns.setInterceptor((push) =>
      attempts.push(push) === 1 ? "no-response" : undefined,
    );
    await server.intake.sendEvents([buildCandidate()]);
    await server.waitForOutcomes();
    expect(server.pushes.map((push) => push.token)).toEqual([androidToken, iosToken]);
    expect(attempts.map((push) => push.collapseId)).toEqual(["1", "1"]);
    expect(connectionCount).toBe(2);
  });
});
