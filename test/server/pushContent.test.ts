import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";
import { DAY_MS, SECOND_MS } from "@shortbell/shared";
import { expect } from "vitest";
import {
  buildCandidate,
  buildCandidates,
  buildEvaluation,
  buildInterview,
  buildJob,
  buildManager,
  buildMove,
  buildWorkspace,
  getCredentials,
} from "../support/events";
import { test } from "../support/fixtures";

const EXPECTED_DATA = {
  alertId: "1",
  kind: "new_applicant",
  candidateId: "c1",
  jobId: "j1",
  managerId: "m1",
  workspaceId: "w1",
};

test("an APNs push has the ids in a top-level body object", async ({ server, manager }) => {
  const token = await manager.registerDevice({ token: "AB12".repeat(16) });
  await server.intake.sendEvents([buildCandidate()]);
  await server.waitForOutcomes();
  const [push] = server.pushes;
  expect(push.token).toBe(token.toLowerCase());
  expect(push.headers).toMatchObject({ "apns-priority": "10", "apns-collapse-id": "1" });
  expect(Number(push.headers["apns-expiration"])).toBeCloseTo(
    (Date.now() + DAY_MS) / SECOND_MS,
    -2,
  );
  expect(push.payload).toEqual({
    aps: {
      alert: { title: "New applicant", body: "Mai Tran applied for Data Analyst" },
      sound: "default",
      badge: 1,
      "thread-id": "j1",
      "interruption-level": "active",
    },
    body: EXPECTED_DATA,
  });
});

test("an FCM push is data-only, with the ids in a JSON string", async ({ server, manager }) => {
  const token = await manager.registerDevice({
    platform: "android",
    token: "Case:Sensitive_token",
  });
  await server.intake.sendEvents([buildCandidate()]);
  await server.waitForOutcomes();
  expect(server.pushes[0].payload).toEqual({
    message: {
      token,
      android: { priority: "HIGH", ttl: expect.stringMatching(/^86[34]\d\ds$/) },
      data: {
        title: "New applicant",
        message: "Mai Tran applied for Data Analyst",
        body: JSON.stringify(EXPECTED_DATA),
        channelId: "new_applicant",
        tag: "1",
      },
    },
  });
});

test("the badge is the unread count", async ({ server, manager }) => {
  await server.intake.sendEvents(buildCandidates(4));
  await server.waitForOutcomes();
  await manager.post("/alerts/read", { upTo: "3" });
  await server.intake.sendEvents(buildCandidates(1, 5));
  await server.waitForOutcomes();
  expect(server.pushes.at(-1).payload.aps.badge).toBe(2);
});

test("the badge is at most 99", async ({ server, manager }) => {
  await server.intake.sendEvents(buildCandidates(100));
  await expect.poll(() => server.pushes.at(-1)?.payload.aps.badge).toBe(99);
  expect(await manager.get("/alerts")).toMatchObject({ unread: 100 });
});

test("private text puts no name, job title or grade in any push", async ({ server, manager }) => {
  await manager.put("/prefs", { text: "private" });
  await server.intake.sendEvents([...buildCandidates(7), buildEvaluation(), buildInterview()]);
  await server.waitForOutcomes();
  expect(new Set(server.pushes.map((push) => push.body))).toEqual(
    new Set(["A candidate applied", "7 candidates applied", "A candidate finished the interview"]),
  );
  expect(JSON.stringify(server.pushes.map((push) => push.payload))).not.toMatch(
    /Applicant \d|Analyst|Grade/,
  );
});

test.for(
  ["ios", "android"].flatMap((platform) => [
    [platform, "👩‍👩‍👧"],
    [platform, '"'],
    [platform, "𠮷"],
  ]),
)(
  "the longest names and ids fit an %s payload when made of %s",
  async ([platform, grapheme], { server }) => {
    const codePointCount = Array.from(grapheme).length;
    const name = grapheme.repeat(500 / codePointCount);
    const id = grapheme.repeat(128 / codePointCount);
    const envelope = { workspaceId: id };
    await server.intake.sendEvents([
      buildWorkspace({}, envelope),
      buildManager({ id, email: getCredentials("long").email }, envelope),
      buildJob(
        { id, title: name, stages: SAMPLE_STAGES.map((stage) => ({ ...stage, name })) },
        envelope,
      ),
      buildCandidate({ id, jobId: id, name }, { ...envelope, silent: true }),
      buildEvaluation({ candidateId: id }, envelope),
      buildMove({ id }, envelope),
    ]);
    const manager = await server.signIn("long");
    await manager.put("/prefs", { text: "grades" });
    await manager.registerDevice({ platform });
    server.clock.advanceTime(10 * SECOND_MS);

    await expect.poll(() => server.pushes).toHaveLength(1);
    expect(server.pushes[0].data).toMatchObject({ candidateId: id, jobId: id, managerId: id });
    expect(server.pushes[0].body.replaceAll(grapheme, "")).toBe(
      "… moved to … for …. Grade A, fit 91",
    );
  },
);
