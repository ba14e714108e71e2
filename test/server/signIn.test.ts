import { DAY_MS, MINUTE_MS } from "@shortbell/shared";
import { countBy, range } from "es-toolkit";
import { describe, expect } from "vitest";
import { buildManager, getCredentials, hashPassword } from "../support/events";
import { startServerForTest, test } from "../support/fixtures";
import { sendRequest } from "../support/managerClient";

const WRONG_PASSWORD = { password: "wrong" };

function postSignIn({ url }, fields = {}, forwardedFor) {
  return sendRequest(
    `${url}/auth/sign-in`,
    "POST",
    { ...getCredentials(), ...fields },
    forwardedFor ? { "x-forwarded-for": forwardedFor } : {},
  );
}

test("the email matches in any letter case and with surrounding spaces", async ({ server }) => {
  const { body } = await postSignIn(server, { email: ` ${getCredentials().email.toUpperCase()} ` });
  expect(body).toEqual({
    token: expect.any(String),
    manager: {
      id: "m1",
      workspaceId: "w1",
      displayName: "Manager m1",
      email: getCredentials().email,
      createdAt: expect.any(String),
    },
    workspace: { id: "w1", name: "Fernhill" },
  });
});

test("an unknown account is 404 and a wrong password is 401", async ({ server }) => {
  expect(await postSignIn(server, getCredentials("unknown"))).toMatchObject({ status: 404 });
  expect(await postSignIn(server, WRONG_PASSWORD)).toMatchObject({
    status: 401,
    body: { error: { code: "wrong_password" } },
  });
});

test("a malformed request names the field", async ({ server }) => {
  expect(await postSignIn(server, { email: "priya" })).toMatchObject({
    status: 400,
    body: { error: { message: "email: must be an email address" } },
  });
});

describe("session", () => {
  test("ends on a sign-out that has a JSON content type and no body", async ({
    server,
    manager,
  }) => {
    await sendRequest(`${server.url}/auth/sign-out`, "POST", undefined, {
      ...manager.headers,
      "content-type": "application/json",
    });
    expect(await manager.request("GET", "/jobs")).toMatchObject({ status: 401 });
  });

  test("its token is not stored", async ({ server, manager }) => {
    expect(JSON.stringify(await server.queryRows("select * from sessions"))).not.toContain(
      manager.token,
    );
  });

  test("expires 180 days after its last use", async ({ server, manager }) => {
    const statuses = [];
    for (const idleDays of [179, 179, 181]) {
      server.clock.advanceTime(idleDays * DAY_MS);
      statuses.push((await manager.request("GET", "/jobs")).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test.for([
    ["a name change", { displayName: "Priya" }, 200],
    ["a password change", { passwordHash: hashPassword("changed") }, 401],
    ["deactivation", { active: false }, 401],
  ])("after %s", async ([, fields, status], { server, manager }) => {
    await server.intake.sendEvents([buildManager(fields)]);
    expect(await manager.request("GET", "/jobs")).toMatchObject({ status });
  });

  test("a deactivated manager stays inactive through an edit without `active`", async ({
    server,
  }) => {
    await server.intake.sendEvents([buildManager({ active: false }), buildManager()]);
    expect(await postSignIn(server)).toMatchObject({ status: 404 });
  });
});

describe("rate limit", () => {
  test("allows exactly 10 concurrent failures across two servers", async ({ server }) => {
    const instances = [server, await server.startInstance()];
    const responses = await Promise.all(
      range(30).map((index) => postSignIn(instances[index % 2], WRONG_PASSWORD)),
    );
    expect(countBy(responses, ({ status }) => status)).toEqual({ 401: 10, 429: 20 });
  });

  test("blocks the correct password too, for 15 minutes", async ({ server }) => {
    await Promise.all(range(10).map(() => postSignIn(server, WRONG_PASSWORD)));
    expect(await postSignIn(server)).toMatchObject({ status: 429 });
    server.clock.advanceTime(15 * MINUTE_MS);
    expect(await postSignIn(server)).toMatchObject({ status: 200 });
  });

  test("does not count successes", async ({ server }) => {
    const responses = await Promise.all(range(30).map(() => postSignIn(server)));
    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 30 });
  });

  test("blocks an address after 100 failures over any emails", async ({ server }) => {
    await Promise.all(
      range(100).map((index) => postSignIn(server, getCredentials(`unknown${index}`))),
    );
    expect(await postSignIn(server)).toMatchObject({ status: 429 });
  });

  test("behind a proxy, counts the address that the proxy appended", async ({ server }) => {
    await Promise.all(
      range(10).map((index) =>
        postSignIn(server, WRONG_PASSWORD, `198.51.100.${index}, 203.0.113.7`),
      ),
    );
    expect(await postSignIn(server, {}, "203.0.113.7")).toMatchObject({ status: 429 });
    expect(await postSignIn(server, {}, "203.0.113.8")).toMatchObject({ status: 200 });
  });

  test("ignores the port that a proxy appends to the address", async ({ server }) => {
    await Promise.all(
      range(10).map((index) => postSignIn(server, WRONG_PASSWORD, `203.0.113.7:${5000 + index}`)),
    );
    expect(await postSignIn(server, {}, "203.0.113.7:6000")).toMatchObject({ status: 429 });
    expect(await postSignIn(server, {}, "203.0.113.8:6000")).toMatchObject({ status: 200 });
  });

  test("counts an IPv6 /64 as one address", async ({ server }) => {
    await Promise.all(
      range(10).map((index) => postSignIn(server, WRONG_PASSWORD, `2001:db8::${index + 1}`)),
    );
    expect(await postSignIn(server, {}, "2001:db8::ffff")).toMatchObject({ status: 429 });
  });

  test("ignores X-Forwarded-For from an untrusted peer", async () => {
    const server = await startServerForTest({ variables: { TRUST_PROXY: "192.0.2.1" } });
    await Promise.all(
      range(10).map((index) => postSignIn(server, WRONG_PASSWORD, `203.0.113.${index}`)),
    );
    expect(await postSignIn(server, {}, "203.0.113.99")).toMatchObject({ status: 429 });
  });
});
