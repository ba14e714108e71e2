import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";
import { dateTimeSchema } from "@shortbell/server/intake/fieldSchemas";
import { describe, expect } from "vitest";
import {
  buildCandidate,
  buildCandidates,
  buildEvaluation,
  buildInterview,
  buildJob,
  buildManager,
  buildWorkspace,
  getPastTime,
} from "../support/events";
import { test } from "../support/fixtures";

async function postRawBody(server, body) {
  const response = await fetch(`${server.url}/intake/events`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${server.settings.intakeKey}`,
      "content-type": "application/json; charset=UTF-8",
    },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

describe("equivalent input", () => {
  test.for([
    "2027-01-08T23:59:59Z",
    " 2027-01-08t23:59:59z ",
    "2027-01-08 23:59:59+00",
    "2027-01-08T23:59:59.000000123Z",
    "2027-01-08T23:59:60Z",
    "2027-01-09T05:29:59+05:30",
    "2027-01-08T18:59:59.0-0500",
    "2027-01-09 00:59:59 +0100",
  ])("%j is the same instant", (input) => {
    expect(dateTimeSchema.parse(input).toISOString()).toBe("2027-01-08T23:59:59.000Z");
  });

  test("integer ids, letter case, spaces and unknown fields are normalized", async ({
    server,
    manager,
  }) => {
    await server.intake.sendEvents([
      buildJob({ id: 7, status: " PUBLISHED " }),
      buildCandidate(
        {
          id: 81,
          jobId: "7",
          name: " Mai  Tran\n",
          email: " Mai@Example.COM",
          source: "Job Board",
          phone: "555",
        },
        { id: 1, type: " Candidate.Saved" },
      ),
    ]);
    expect(await manager.get("/jobs/7/candidates")).toMatchObject([
      { id: "81", name: "Mai Tran", email: "mai@example.com", source: "job_board" },
    ]);
  });

  test("decimal strings and omitted empty lists are accepted", async ({ server, manager }) => {
    await server.intake.sendEvents([
      buildCandidate(),
      buildEvaluation({ competencies: [{ name: "Focus", score: "4", weight: "0.35" }] }),
    ]);
    expect(await manager.get("/candidates/c1")).toMatchObject({
      candidate: { fitScore: 75 },
      evaluation: { competencies: [{ citations: [] }] },
    });
  });

  test("a draft needs no location or link", async ({ server, manager }) => {
    await server.intake.sendEvents([buildJob({ status: "draft", location: null, applyUrl: "" })]);
    expect(await manager.get("/jobs")).toMatchObject([{ location: "", applyUrl: "" }]);
  });

  test("an unknown source is other", async ({ server, manager }) => {
    await server.intake.sendEvents([buildCandidate({ source: "billboard" })]);
    expect(await manager.get("/candidates/c1/summary")).toMatchObject({ source: "other" });
  });

  test("a byte-order mark and CRLF line ends are ignored", async ({ server }) => {
    const events = [buildCandidate({}, { id: 5, workspaceId: "w1", occurredAt: getPastTime(0) })];
    const body = `\uFEFF${JSON.stringify({ events }, null, 2).replaceAll("\n", "\r\n")}`;
    expect(await postRawBody(server, body)).toEqual({
      status: 200,
      results: [{ id: 5, status: "applied" }],
    });
  });

  test.for([
    "a/b?c#d%2F",
    "'; drop table candidates; --",
    "__proto__",
    "候補者 😀",
    "../../etc/passwd",
    "NULL",
    '{"a\\"}',
  ])("the id %j stays opaque", async (id, { server, manager }) => {
    const stages = [{ ...SAMPLE_STAGES[0], id }, SAMPLE_STAGES.at(-1)];
    await server.intake.sendEvents([
      buildJob({ id, stages }),
      buildCandidate({ id, jobId: id, name: id }, { id }),
    ]);
    expect(await manager.get(`/candidates/${encodeURIComponent(id)}/summary`)).toMatchObject({
      id,
      jobId: id,
      name: id,
    });
    expect(Object.entries((await manager.get("/jobs"))[0].countsByStage)).toContainEqual([id, 1]);
  });
});

test("an invalid event's error names the field and the cause", async ({ server }) => {
  await server.intake.sendEvents([
    buildWorkspace({}, { workspaceId: "w2" }),
    buildJob({ id: "j2" }),
    buildCandidate(),
  ]);
  const cases = [
    [buildCandidate({ appliedAt: "2027-01-09T10:00:00" }), /^data.appliedAt: .*with a zone/],
    [buildCandidate({ appliedAt: "2027-02-30T10:00:00Z" }), /^data.appliedAt: /],
    [buildCandidate({ id: "x".repeat(129) }), /^data.id: .*128/],
    [buildCandidate({ id: 2 ** 60 }), /^data.id: /],
    [buildCandidate({ name: "x".repeat(501) }), /^data.name: .*500/],
    [buildCandidate({ jobId: "j2" }), /^data.jobId: cannot change/],
    [buildCandidate({}, { type: "candidate.hired" }), /^type: must be one of/],
    [buildJob({ stages: SAMPLE_STAGES.slice(0, 2) }), /^data.stages: .*one rejected stage/],
    [buildJob({ applyUrl: "javascript:alert(1)" }), /^data.applyUrl: /],
    [buildManager({ passwordHash: "$2b$10$bcrypt" }), /^data.passwordHash: .*Argon2id/],
    [buildManager({}, { workspaceId: "w2" }), /^data.email: belongs to another manager/],
    [buildEvaluation({ competencies: [] }), /^data.competencies: .*positive weight/],
    [
      buildInterview({ transcript: Array.from({ length: 20_001 }, () => ({})) }),
      /^data.transcript: .*20000/,
    ],
  ];
  const { results } = await server.intake.postBatch(cases.map(([event]) => event));
  expect(results).toMatchObject(
    cases.map(([, pattern]) => ({ status: "invalid", error: expect.stringMatching(pattern) })),
  );
});

describe("limits", () => {
  test("a batch of 501 events is rejected and stores nothing", async ({ server }) => {
    expect(await server.intake.postBatch(buildCandidates(501))).toMatchObject({
      statusCode: 400,
      error: { message: "events: must have at most 500 events" },
    });
    expect(await server.queryRows("select from candidates")).toEqual([]);
  });

  test("a body over 10 MB is rejected", async ({ server }) => {
    const response = await server.httpServer.inject({
      method: "POST",
      url: "/intake/events",
      headers: { authorization: `Bearer ${server.settings.intakeKey}` },
      payload: { events: [], padding: "x".repeat(10 * 2 ** 20) },
    });
    expect([response.statusCode, response.json().error.message]).toEqual([
      413,
      "body: must be at most 10 MB",
    ]);
  });

  test("the 50,001st candidate of a job is invalid", async ({ server }) => {
    await server.intake.sendEvents([buildCandidate()]);
    await server.queryRows("update stage_counts set count = 49999");
    expect((await server.intake.postBatch(buildCandidates(2, 2))).results).toMatchObject([
      { status: "applied" },
      { status: "invalid", error: "data.jobId: a job can have at most 50000 candidates" },
    ]);
  });
});
