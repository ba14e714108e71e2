import { randomUUID } from "node:crypto";
import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";
import { SECOND_MS } from "@shortbell/shared";
import { countBy, pickBy, range } from "es-toolkit";
import { describe, expect } from "vitest";
import {
  buildCandidate,
  buildCandidates,
  buildJob,
  buildManager,
  buildMove,
  buildWorkspace,
  getPastTime,
} from "../support/events";
import { test } from "../support/fixtures";

async function getFinalizedChanges(server) {
  await server.finalizeMoves();
  return (await server.intake.getChanges()).changes;
}

test.beforeEach(({ server }) =>
  server.intake.sendEvents([buildManager({ id: "m2" }), buildCandidate()]),
);

test("a replayed action neither moves the candidate again nor adds a StageChange", async ({
  server,
  manager,
}) => {
  const actionId = randomUUID();
  await manager.moveCandidate("c1", "screen", { actionId });
  await (await server.signIn("m2")).moveCandidate("c1", "offer");
  expect(
    await manager.moveCandidate("c1", "screen", { actionId: actionId.toUpperCase() }),
  ).toMatchObject({ stageId: "offer" });
  expect(
    await server.queryRows(
      "select from_stage_id, to_stage_id, by_manager_id from stage_changes order by id",
    ),
  ).toEqual([
    { from_stage_id: "applied", to_stage_id: "screen", by_manager_id: "m1" },
    { from_stage_id: "screen", to_stage_id: "offer", by_manager_id: "m2" },
  ]);
});

test("stage counts match the candidates after concurrent moves on two servers", async ({
  server,
  manager,
}) => {
  await server.intake.sendEvents(buildCandidates(5));
  const managers = [manager, await (await server.startInstance()).signIn("m2")];
  await Promise.all(
    range(70).map((index) =>
      managers[index % 2].moveCandidate(`c${(index % 5) + 1}`, SAMPLE_STAGES[index % 6].id),
    ),
  );
  const [job] = await manager.get("/jobs");
  const candidates = await manager.get("/jobs/j1/candidates");
  expect(pickBy(job.countsByStage, (count) => count !== 0)).toEqual(
    countBy(candidates, ({ stageId }) => stageId),
  );
});

test("a star is private to its manager", async ({ server, manager }) => {
  await manager.put("/candidates/c1/star", { starred: true });
  expect(await manager.get("/jobs/j1/candidates")).toMatchObject([{ starred: true }]);
  expect(await (await server.signIn("m2")).get("/jobs/j1/candidates")).toMatchObject([
    { starred: false },
  ]);
});

test("newCount is per manager and excludes imports", async ({ server, manager }) => {
  await manager.post("/jobs/j1/seen");
  await server.intake.sendEvents([
    buildCandidate({ id: "c2" }),
    buildCandidate({ id: "c3" }, { silent: true }),
  ]);
  expect(await manager.get("/jobs")).toMatchObject([{ newCount: 1, candidateCount: 3 }]);
  expect(await (await server.signIn("m2")).get("/jobs")).toMatchObject([{ newCount: 2 }]);
});

describe("change feed", () => {
  test("a pass appears only after the debounce interval", async ({ server, manager }) => {
    await manager.moveCandidate("c1", "rejected", { rejectReason: " skills" });
    expect(await server.intake.getChanges()).toEqual({ changes: [], next: "0" });
    expect(await getFinalizedChanges(server)).toMatchObject([
      {
        type: "candidate.moved",
        workspaceId: "w1",
        data: { id: "c1", stageId: "rejected", byManagerId: "m1", rejectReason: "Skills" },
      },
    ]);
  });

  test("an undone pass never appears", async ({ server, manager }) => {
    await manager.moveCandidate("c1", "rejected");
    server.clock.advanceTime(5 * SECOND_MS);
    await manager.moveCandidate("c1", "applied");
    expect(await getFinalizedChanges(server)).toEqual([]);
  });

  test("an undone move does not make the web product's delayed move stale", async ({
    server,
    manager,
  }) => {
    const delayedMove = buildMove({}, { occurredAt: getPastTime(SECOND_MS) });
    await manager.moveCandidate("c1", "rejected");
    await manager.moveCandidate("c1", "applied");
    await server.finalizeMoves();
    expect((await server.intake.postBatch([delayedMove])).results).toMatchObject([
      { status: "applied" },
    ]);
  });

  test("a delayed move that loses to a pending undo is corrected through the feed", async ({
    server,
    manager,
  }) => {
    await manager.moveCandidate("c1", "rejected");
    await manager.moveCandidate("c1", "applied");
    await server.intake.sendEvents([buildMove({}, { occurredAt: getPastTime(5 * SECOND_MS) })]);
    expect(await getFinalizedChanges(server)).toMatchObject([{ data: { stageId: "applied" } }]);
  });

  test("the web product's own move is not sent back", async ({ server }) => {
    await server.intake.sendEvents([buildMove()]);
    expect(await getFinalizedChanges(server)).toEqual([]);
  });

  test("a manager's immediate reversal of the web product's move appears", async ({
    server,
    manager,
  }) => {
    await server.intake.sendEvents([buildMove()]);
    await manager.moveCandidate("c1", "applied");
    expect(await getFinalizedChanges(server)).toMatchObject([{ data: { stageId: "applied" } }]);
  });

  test("a reader skips nothing while four workspaces write concurrently", async ({ server }) => {
    const writers = range(4).map(async (index) => {
      const envelope = { workspaceId: `workspace${index}` };
      await server.intake.sendEvents([
        buildWorkspace({}, envelope),
        buildManager({ id: `writer${index}` }, envelope),
        buildJob({}, envelope),
      ]);
      const writer = await server.signIn(`writer${index}`);
      for (const step of range(25))
        await writer.post("/jobs/j1/status", { status: step % 2 ? "published" : "paused" });
    });
    let cursor = "";
    let changeCount = 0;
    async function readChanges() {
      const { changes, next } = await server.intake.getChanges(cursor);
      cursor = next;
      return (changeCount += changes.length);
    }
    await Promise.all([...writers, expect.poll(readChanges, { interval: 1 }).toBe(100)]);
  });
});
