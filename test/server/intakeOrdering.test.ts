import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";
import { DAY_MS, MINUTE_MS } from "@shortbell/shared";
import { describe, expect } from "vitest";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildEvaluation,
  buildInterview,
  buildJob,
  buildJobDeletion,
  buildJobStatus,
  buildManager,
  buildMove,
  buildReport,
  buildWorkspace,
  getPastTime,
} from "../support/events";
import { test } from "../support/fixtures";

const OLDER = { occurredAt: getPastTime(MINUTE_MS) };

const postStatuses = async (server, events) =>
  (await server.intake.postBatch(events)).results.map(({ status }) => status);

describe("event ids", () => {
  test("a repeated id is a duplicate, also within one batch", async ({ server }) => {
    const event = buildCandidate({}, { id: "e1" });
    expect(await postStatuses(server, [event, event])).toEqual(["applied", "duplicate"]);
    expect(await postStatuses(server, [event])).toEqual(["duplicate"]);
  });

  test("a retry does not consume the id", async ({ server }) => {
    const event = buildCandidate({ jobId: "j2" }, { id: "e1" });
    expect(await server.intake.postBatch([event])).toMatchObject({ statusCode: 409 });
    expect(await postStatuses(server, [event, buildJob({ id: "j2" }), event])).toEqual([
      "retry",
      "applied",
      "applied",
    ]);
  });

  test("an invalid event does not stop the others, and 422 outranks 409", async ({ server }) => {
    expect(
      await server.intake.postBatch([
        buildReport(),
        buildCandidate({ name: "" }),
        buildCandidate(),
      ]),
    ).toMatchObject({
      statusCode: 422,
      results: [{ status: "retry" }, { status: "invalid" }, { status: "applied" }],
    });
  });
});

describe("events out of order", () => {
  test("a missing workspace, job, stage or candidate is a retry", async ({ server }) => {
    const statuses = await postStatuses(server, [
      buildJob({}, { workspaceId: "w2" }),
      buildManager({ id: "m2" }, { workspaceId: "w2" }),
      buildJobStatus({ id: "j2", status: "paused" }),
      buildCandidate({ stageId: "unknown" }),
      buildMove(),
      buildInterview(),
      buildEvaluation(),
    ]);
    expect(new Set(statuses)).toEqual(new Set(["retry"]));
  });

  test("an event older than the last change to the same data is stale", async ({ server }) => {
    const events = [
      buildWorkspace(),
      buildManager(),
      buildJob(),
      buildJobStatus({ status: "paused" }),
      buildCandidate(),
      buildMove(),
      buildInterview(),
      buildEvaluation(),
      buildReport(),
    ];
    await server.intake.sendEvents(events);
    const statuses = await postStatuses(
      server,
      events.map((event) => ({ ...event, ...OLDER })),
    );
    expect(new Set(statuses)).toEqual(new Set(["stale"]));
  });

  test("the parts of a candidate are compared separately", async ({ server }) => {
    const statuses = await postStatuses(server, [
      buildCandidate(),
      buildMove({}, OLDER),
      buildInterview({}, OLDER),
      buildEvaluation({}, OLDER),
      buildReport({}, OLDER),
    ]);
    expect(new Set(statuses)).toEqual(new Set(["applied"]));
  });

  test("a move older than a manager's move is stale", async ({ server, manager }) => {
    await server.intake.sendEvents([buildCandidate()]);
    await manager.moveCandidate("c1", "offer");
    expect(await postStatuses(server, [buildMove({}, OLDER)])).toEqual(["stale"]);
  });

  test("a future time counts as now", async ({ server }) => {
    await server.intake.sendEvents([buildCandidate({}, { occurredAt: getPastTime(-DAY_MS) })]);
    expect(await postStatuses(server, [buildCandidate()])).toEqual(["applied"]);
  });
});

describe("updates", () => {
  test("an absent field keeps its value and null clears it", async ({ server, manager }) => {
    await server.intake.sendEvents([
      buildCandidate({ email: "mai@example.com" }),
      buildCandidate({ source: undefined, stageId: "offer" }),
    ]);
    expect(await manager.get("/candidates/c1/summary")).toMatchObject({
      email: "mai@example.com",
      source: "referral",
      stageId: "applied",
    });
    await server.intake.sendEvents([buildCandidate({ email: null, source: null })]);
    expect(await manager.get("/candidates/c1/summary")).toMatchObject({
      email: null,
      source: "other",
    });
  });

  test("an interview update without a transcript keeps the transcript", async ({
    server,
    manager,
  }) => {
    const transcript = [{ speaker: "ai", startMs: 0, endMs: 900, text: "Hello" }];
    await server.intake.sendEvents([
      buildCandidate(),
      buildInterview({ transcript }),
      buildInterview({ durationMs: 900 }),
    ]);
    expect(await manager.get("/candidates/c1/interview")).toMatchObject({
      transcript,
      durationMs: 900,
    });
  });

  test("a job edit does not undo a pause, but can close the job", async ({ server, manager }) => {
    await manager.post("/jobs/j1/status", { status: "paused" });
    await server.intake.sendEvents([buildJob({ title: "Senior Analyst" })]);
    expect(await manager.get("/jobs")).toMatchObject([
      { title: "Senior Analyst", status: "paused" },
    ]);
    await server.intake.sendEvents([buildJob({ status: "closed" })]);
    expect(await manager.get("/jobs")).toMatchObject([{ status: "closed" }]);
  });

  test("removing an occupied stage without stageMap is invalid", async ({ server }) => {
    const { results } = await server.intake.postBatch([
      buildCandidate(),
      buildJob({ stages: SAMPLE_STAGES.slice(1) }),
    ]);
    expect(results[1]).toMatchObject({
      status: "invalid",
      error: expect.stringMatching(/^data.stageMap: .*"applied"/),
    });
  });

  test("a late application for a removed stage gets its replacement, or else the first stage", async ({
    server,
    manager,
  }) => {
    const removeStages = (...ids) => SAMPLE_STAGES.filter(({ id }) => !ids.includes(id));
    await server.intake.sendEvents([
      buildJob({ stages: removeStages("screen"), stageMap: { screen: "onsite" } }),
      buildJob({
        stages: removeStages("screen", "onsite", "hired"),
        stageMap: { onsite: "offer" },
      }),
      buildCandidate({ stageId: "screen" }),
      buildCandidate({ id: "c2", stageId: "hired" }),
    ]);
    expect(await manager.get("/jobs/j1/candidates")).toMatchObject([
      { stageId: "offer" },
      { stageId: "applied" },
    ]);
  });

  test("stageMap moves candidates and counts without an alert", async ({ server, manager }) => {
    await server.intake.sendEvents([
      buildCandidate({}, { silent: true }),
      buildMove(),
      buildMove({ stageId: "applied" }),
      buildJob({ stages: SAMPLE_STAGES.slice(1), stageMap: { applied: "onsite" } }),
    ]);
    await server.finalizeMoves();
    expect(await manager.get("/jobs")).toMatchObject([
      { candidateCount: 1, countsByStage: { onsite: 1 } },
    ]);
    expect(await manager.get("/alerts")).toMatchObject({ alerts: [] });
  });
});

describe("deletion", () => {
  test.for([
    ["candidate", buildCandidateDeletion()],
    ["job", buildJobDeletion()],
  ])(
    "deleting the %s erases everything about the candidate",
    async ([, deletion], { server, manager }) => {
      await server.intake.sendEvents([
        buildCandidate(),
        buildInterview(),
        buildEvaluation(),
        buildReport(),
      ]);
      await server.intake.uploadAudio("c1", "audio");
      await manager.put("/candidates/c1/star", { starred: true });
      await manager.moveCandidate("c1", "screen");
      await server.finalizeMoves();

      await server.intake.sendEvents([deletion]);
      const tables =
        "candidates interviews evaluations reports recordings stars stage_changes change_feed alerts pushes".split(
          " ",
        );
      expect(
        await server.queryRows(
          tables.map((table) => `select '${table}' from ${table}`).join(" union "),
        ),
      ).toEqual([]);
      expect(await postStatuses(server, [buildCandidate(), buildReport()])).toEqual([
        "stale",
        "stale",
      ]);
    },
  );

  test("a deletion that arrives first makes the creation stale", async ({ server }) => {
    expect(await postStatuses(server, [buildCandidateDeletion(), buildCandidate()])).toEqual([
      "applied",
      "stale",
    ]);
  });

  test("events for an unknown candidate of a deleted job are stale", async ({ server }) => {
    expect(
      await postStatuses(server, [
        buildJobDeletion(),
        buildJob(),
        buildCandidate(),
        buildInterview(),
      ]),
    ).toEqual(["applied", "stale", "stale", "stale"]);
  });
});
