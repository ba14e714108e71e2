import { generateKeyPairSync } from "node:crypto";
import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { createGateways } from "@shortbell/server/push/createGateways";
import { MINUTE_MS } from "@shortbell/shared";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { generateCertificate } from "../support/certificate";
import { startServerForTest } from "../support/fixtures";

const MESSAGE = {
  title: "Title",
  body: "Body",
  data: { kind: "test" },
  collapseId: "1",
  threadId: "1",
  channelId: "new_applicant",
  expiresAt: new Date(),
};

async function connectGateways(gatewayOptions = {}, changeSettings = (settings) => settings) {
  const {
    settings,
    clock,
    gateways: mocks,
    pushes,
  } = await startServerForTest({ gateway: gatewayOptions });
  const gateways = createGateways(changeSettings(settings), clock);
  onTestFinished(() => Object.values(gateways).forEach((gateway) => gateway.close()));
  return {
    clock,
    mocks,
    pushes,
    sendPushes: (name, count) =>
      Promise.all(range(count).map(() => gateways[name].sendPush("ab12", MESSAGE))),
    countBearerTokens: () => new Set(pushes.map((push) => push.headers.authorization)).size,
  };
}

test("100 APNs sends share one JWT, and 20 concurrent expiries create one more", async () => {
  const { mocks, pushes, sendPushes, countBearerTokens } = await connectGateways();
  await sendPushes("apns", 100);
  expect(countBearerTokens()).toBe(1);

  const expiredToken = pushes[0].headers.authorization;
  mocks.apns.setInterceptor(({ headers }) =>
    headers.authorization === expiredToken
      ? createApnsError(403, "ExpiredProviderToken")
      : undefined,
  );
  await sendPushes("apns", 20);
  expect([pushes.length, countBearerTokens()]).toEqual([120, 2]);
});

test.for(["apns", "fcm"])(
  "the %s bearer token is renewed between 20 and 60 minutes",
  async (name) => {
    const { clock, sendPushes, countBearerTokens } = await connectGateways();
    await sendPushes(name, 1);
    clock.advanceTime(21 * MINUTE_MS);
    await sendPushes(name, 1);
    expect(countBearerTokens()).toBe(1);
    clock.advanceTime(35 * MINUTE_MS);
    await sendPushes(name, 10);
    expect(countBearerTokens()).toBe(2);
  },
);

test("a revoked FCM access token is renewed once for all concurrent sends", async () => {
  const { mocks, pushes, sendPushes } = await connectGateways();
  await sendPushes("fcm", 1);
  mocks.fcm.accessTokens.clear();
  await sendPushes("fcm", 20);
  expect([pushes.length, mocks.fcm.accessTokens.size]).toEqual([21, 1]);
});

test("a wrong FCM key is a configuration failure", async () => {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const { sendPushes } = await connectGateways({}, (settings) => ({
    ...settings,
    fcm: { ...settings.fcm, privateKey },
  }));
  expect(await sendPushes("fcm", 1)).toMatchObject([
    { type: "misconfigured", reason: "OAuth HTTP 400" },
  ]);
});

test("GOAWAY during a burst loses and repeats nothing", async () => {
  const { mocks, pushes, sendPushes } = await connectGateways({
    streamLimit: 20,
    responseDelayMs: 5,
  });
  mocks.apns.events.on("push", () => pushes.length === 50 && mocks.apns.sendGoaway());
  const results = await sendPushes("apns", 200);
  expect(results.filter(({ type }) => type !== "accepted")).toEqual([]);
  expect(pushes).toHaveLength(200);
});

test("a dropped connection fails its sends with a 1 second backoff, and the next send reconnects", async () => {
  const { mocks, sendPushes } = await connectGateways();
  mocks.apns.events.once("push", () => mocks.apns.dropConnections());
  expect(await sendPushes("apns", 1)).toMatchObject([
    { type: "unavailable", backoff: { initialDelayMs: 1000 } },
  ]);
  await expect.poll(() => sendPushes("apns", 1)).toEqual([{ type: "accepted" }]);
});

test("a refused connection is reported with its error code", async () => {
  const { mocks, sendPushes } = await connectGateways();
  mocks.apns.close();
  expect(await sendPushes("apns", 1)).toMatchObject([
    { type: "unavailable", reason: "ECONNREFUSED" },
  ]);
});

test("nothing is sent to a gateway with an untrusted certificate", async () => {
  const { sendPushes } = await connectGateways({ tls: await generateCertificate() });
  expect(await sendPushes("apns", 1)).toMatchObject([{ reason: "DEPTH_ZERO_SELF_SIGNED_CERT" }]);
});
