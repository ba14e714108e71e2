import { DAY_MS, MINUTE_MS, SECOND_MS } from "@shortbell/shared";
import { delay } from "es-toolkit";
import { describe, expect } from "vitest";
import {
  buildCandidate,
  buildCandidates,
  buildCompetencies,
  buildEvaluation,
  buildInterview,
  buildJob,
  buildManager,
  buildMove,
  buildWorkspace,
  getPastTime,
} from "../support/events";
import { test } from "../support/fixtures";

/** Long enough for every worker to poll at least once. */
const POLL_WAIT_MS = 700;

const listKinds = async (manager) =>
  (await manager.get("/alerts")).alerts.map((alert) => alert.kind);

describe("new applicant", () => {
  test("alerts every active manager of the workspace and nobody else", async ({ server }) => {
    await server.intake.sendEvents([
      buildManager({ id: "m2" }),
      buildManager({ id: "inactive", active: false }),
      buildWorkspace({}, { workspaceId: "w2" }),
      buildManager({ id: "outsider" }, { workspaceId: "w2" }),
      buildCandidate(),
    ]);
    const recipients = await server.queryRows(
      "select managers.id from alerts join managers on key = manager_key order by 1",
    );
    expect(recipients).toEqual([{ id: "m1" }, { id: "m2" }]);
  });

  test("an edit raises no second alert", async ({ server, manager }) => {
    await server.intake.sendEvents([buildCandidate(), buildCandidate({ name: "Mai T. Tran" })]);
    expect((await manager.get("/alerts")).alerts).toMatchObject([{ candidateName: "Mai T. Tran" }]);
  });

  test("a silent event raises nothing", async ({ server, manager }) => {
    const events = [buildCandidate(), buildInterview(), buildMove()];
    await server.intake.sendEvents(events.map((event) => ({ ...event, silent: true })));
    await server.finalizeMoves();
    expect(await listKinds(manager)).toEqual([]);
  });

  test("an application raises an alert only within 3 days of appliedAt", async ({
    server,
    manager,
  }) => {
    await server.intake.sendEvents([
      buildCandidate({ id: "old", appliedAt: getPastTime(3 * DAY_MS + MINUTE_MS) }),
      buildCandidate({ id: "recent", appliedAt: getPastTime(3 * DAY_MS - MINUTE_MS) }),
    ]);
    expect((await manager.get("/alerts")).alerts).toMatchObject([{ candidateId: "recent" }]);
  });

  test("the job scope applies to its own alert kind only", async ({ server, manager }) => {
    await manager.put("/prefs", { jobIds: { newApplicant: ["j2"] } });
    await server.intake.sendEvents([
      buildJob({ id: "j2" }),
      buildCandidate(),
      buildCandidate({ id: "c2", jobId: "j2" }),
      buildInterview(),
    ]);
    expect((await manager.get("/alerts")).alerts).toMatchObject([
      { kind: "interview_completed", jobId: "j1" },
      { kind: "new_applicant", jobId: "j2" },
    ]);
  });

  test("one event posted to two servers at once gives one alert and one push", async ({
    server,
    manager,
  }) => {
    const secondInstance = await server.startInstance();
    const event = buildCandidate({}, { id: "event-1" });
    const responses = await Promise.all([
      server.intake.postBatch([event]),
      secondInstance.intake.postBatch([event]),
    ]);
    await server.waitForOutcomes();
    expect(responses.map(({ results }) => results[0].status).toSorted()).toEqual([
      "applied",
      "duplicate",
    ]);
    expect(await listKinds(manager)).toEqual(["new_applicant"]);
    expect(server.pushes).toHaveLength(1);
  });
});

describe("with an imported candidate", () => {
  test.beforeEach(async ({ server, manager }) => {
    await manager.put("/prefs", { text: "grades" });
    await server.intake.sendEvents([buildCandidate({}, { silent: true })]);
  });

  describe("interview completed", () => {
    test("the alert appears at once and the push waits for the evaluation", async ({
      server,
      manager,
    }) => {
      await server.intake.sendEvents([buildInterview()]);
      await delay(POLL_WAIT_MS);
      expect(await listKinds(manager)).toEqual(["interview_completed"]);
      expect(server.pushes).toEqual([]);

      await server.intake.sendEvents([buildEvaluation()]);
      await server.waitForOutcomes();
      expect(server.pushes).toMatchObject([
        {
          title: "Interview completed",
          body: "Mai Tran finished the interview for Data Analyst. Grade A, fit 91",
        },
      ]);
    });

    test("without an evaluation the push is sent after 60 seconds", async ({ server }) => {
      await server.intake.sendEvents([buildInterview()]);
      server.clock.advanceTime(MINUTE_MS);
      await server.waitForOutcomes();
      expect(server.pushes).toMatchObject([
        { body: "Mai Tran finished the interview for Data Analyst" },
      ]);
    });

    test("an evaluation that arrived first does not delay the push", async ({ server }) => {
      await server.intake.sendEvents([buildEvaluation(), buildInterview()]);
      expect(await server.waitForOutcomes()).toMatchObject([{ outcome: "accepted" }]);
    });

    test("a second completion and a regrade raise nothing", async ({ server, manager }) => {
      await server.intake.sendEvents([
        buildInterview(),
        buildEvaluation(),
        buildInterview({ status: "failed" }),
        buildInterview(),
        buildEvaluation({ competencies: buildCompetencies(40) }),
      ]);
      expect(await listKinds(manager)).toEqual(["interview_completed"]);
    });

    test("an unfinished interview, or one completed over 3 days ago, raises nothing", async ({
      server,
      manager,
    }) => {
      await server.intake.sendEvents([
        buildInterview({ status: "in_progress" }),
        buildInterview({ completedAt: getPastTime(4 * DAY_MS) }),
      ]);
      expect(await listKinds(manager)).toEqual([]);
    });
  });

  describe("stage changed", () => {
    test("moves within 10 seconds raise one alert, after the last", async ({ server, manager }) => {
      await server.intake.sendEvents([buildMove()]);
      server.clock.advanceTime(6 * SECOND_MS);
      await server.intake.sendEvents([buildMove({ stageId: "offer" })]);
      server.clock.advanceTime(5 * SECOND_MS);
      await delay(POLL_WAIT_MS);
      expect(await listKinds(manager)).toEqual([]);

      await server.finalizeMoves();
      await server.waitForOutcomes();
      expect(server.pushes).toMatchObject([
        { title: "Stage changed", body: "Mai Tran moved to Offer for Data Analyst" },
      ]);
    });

    test("moves that end in the initial stage raise nothing", async ({ server, manager }) => {
      await server.intake.sendEvents([buildMove(), buildMove({ stageId: "applied" })]);
      await server.finalizeMoves();
      expect(await listKinds(manager)).toEqual([]);
    });

    test("the manager who made the last move is not alerted", async ({ server, manager }) => {
      await server.intake.sendEvents([
        buildManager({ id: "m2" }),
        buildMove({ byManagerId: "m2" }),
      ]);
      await manager.moveCandidate("c1", "offer");
      await server.finalizeMoves();
      expect(await listKinds(manager)).toEqual([]);
      expect(await listKinds(await server.signIn("m2"))).toEqual(["stage_changed"]);
    });

    test("a move that occurred over 3 days ago raises nothing", async ({ server, manager }) => {
      await server.intake.sendEvents([buildMove({}, { occurredAt: getPastTime(4 * DAY_MS) })]);
      await server.finalizeMoves();
      expect(await manager.get("/candidates/c1/summary")).toMatchObject({ stageId: "screen" });
      expect(await listKinds(manager)).toEqual([]);
    });
  });
});

describe("alert list", () => {
  test("pages through all alerts, newest first", async ({ server, manager }) => {
    await server.intake.sendEvents(buildCandidates(100));
    const firstPage = await manager.get("/alerts");
    const secondPage = await manager.get(`/alerts?before=${firstPage.next}`);
    expect([...firstPage.alerts, ...secondPage.alerts].map((alert) => alert.candidateId)).toEqual(
      Array.from({ length: 100 }, (_, index) => `c${100 - index}`),
    );
    expect(secondPage).toMatchObject({ unread: 100, next: null });
  });

  test("alerts stay unread after the gateway accepts their pushes", async ({ server, manager }) => {
    await server.intake.sendEvents(buildCandidates(10));
    await server.waitForOutcomes();
    expect(await manager.get("/alerts")).toMatchObject({ unread: 10 });
  });

  test("upTo leaves newer alerts unread", async ({ server, manager }) => {
    await server.intake.sendEvents([buildCandidate()]);
    const { alerts } = await manager.get("/alerts");
    await server.intake.sendEvents([buildInterview()]);
    expect(await manager.post("/alerts/read", { candidateId: "c1", upTo: alerts[0].id })).toEqual({
      unread: 1,
    });
    expect((await manager.get("/alerts?unreadOnly=true")).alerts).toMatchObject([
      { kind: "interview_completed" },
    ]);
  });

  test("a move marks only the deciding manager's alerts as read", async ({ server, manager }) => {
    await server.intake.sendEvents([buildManager({ id: "m2" }), buildCandidate()]);
    await manager.moveCandidate("c1", "screen");
    expect(await manager.get("/alerts")).toMatchObject({ unread: 0 });
    expect(await (await server.signIn("m2")).get("/alerts")).toMatchObject({ unread: 1 });
  });
});

test("PUT /prefs keeps the fields that it does not name", async ({ manager }) => {
  await manager.put("/prefs", { stageChanged: false, jobIds: { newApplicant: [] } });
  await manager.put("/prefs", { text: " Private ", jobIds: { stageChanged: ["j1"] } });
  expect(await manager.get("/prefs")).toEqual({
    newApplicant: true,
    interviewCompleted: true,
    stageChanged: false,
    jobIds: { newApplicant: [], interviewCompleted: null, stageChanged: ["j1"] },
    text: "private",
  });
});
