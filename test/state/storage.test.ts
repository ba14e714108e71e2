import { MAX_TOTAL_BYTES, MAX_VALUE_BYTES } from "@shortbell/app/state/cache/storageBudget";
import { delay, range, sum } from "es-toolkit";
import { expect } from "vitest";
import { buildCandidate, buildEvaluation } from "../support/events";
import { test } from "../support/fixtures";
import { createFakeDevice } from "./fakeDevice";

const ACCOUNT_PREFIX = "accounts/w1/m1/";

async function launchOfflineDevice(server) {
  await server.intake.sendEvents([buildCandidate(), buildEvaluation()]);
  const device = createFakeDevice(server);
  await device.launchApp();
  await device.fetchPipeline();
  device.setOnline(false);
  return device;
}

function cacheLargePipeline(device, jobId, candidateCount) {
  const template = { ...device.getCandidate(), jobId, name: "候補者".repeat(10) };
  const candidates = range(candidateCount).map((index) => ({
    ...template,
    id: `c${index}`,
    fitScore: index / 1000,
  }));
  device.scope.cache.queryClient.setQueryData(["pipeline", jobId], {
    candidates,
    isTruncated: false,
  });
  device.saveCache();
}

test.for(["{", '{"version":1,"data":7}', '{"version":99,"data":[]}'])(
  "the damaged cache value %s is discarded and the queue is kept",
  async (damagedValue, { server }) => {
    const device = await launchOfflineDevice(server);
    device.scope.decisions.toggleStar(device.getCandidate());
    device.saveCache();
    for (const key of device.storedValues.keys())
      if (key.includes("/cache/")) device.storedValues.set(key, damagedValue);
    await device.launchApp();
    expect([device.getPipeline(), device.getActions().length]).toEqual([undefined, 1]);
  },
);

test("a job too large for storage keeps its highest-ranked candidates", async ({ server }) => {
  const device = await launchOfflineDevice(server);
  cacheLargePipeline(device, "large", 20_000);
  await device.launchApp();
  const { candidates, isTruncated } = device.getPipeline("large");
  expect([isTruncated, candidates[0].id]).toEqual([true, "c19999"]);
  expect(Buffer.byteLength(JSON.stringify(candidates))).toBeCloseTo(MAX_VALUE_BYTES, -4);
});

test("the least recently opened job is evicted to stay within the budget", async ({ server }) => {
  const device = await launchOfflineDevice(server);
  const jobIds = ["oldest", "older", "newest"];
  for (const jobId of jobIds) {
    cacheLargePipeline(device, jobId, 4000);
    await delay(2);
  }
  await device.launchApp();
  expect(jobIds.filter((jobId) => device.getPipeline(jobId))).toEqual(["older", "newest"]);
  expect(
    sum([...device.storedValues.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(MAX_TOTAL_BYTES);
});

test("a query that is reset before its save is not restored", async ({ server }) => {
  const device = await launchOfflineDevice(server);
  await device.scope.cache.queryClient.resetQueries();
  device.saveCache();
  await device.launchApp();
  expect(device.getPipeline()).toBeUndefined();
});

test("a restored list stays stale after one of its rows is updated", async ({ server }) => {
  const device = await launchOfflineDevice(server);
  device.saveCache();
  await device.launchApp();
  device.scope.cache.commitAction({ type: "star", jobId: "j1", candidateId: "c1", starred: true });
  expect(device.scope.cache.queryClient.getQueryState(["pipeline", "j1"]).isInvalidated).toBe(true);
});

// These literals are what released versions wrote. Do not update them when the format changes.
test("storage format 1 restores the session, the queue and the playback state", async () => {
  const actions = [
    {
      type: "move",
      actionId: "a1",
      jobId: "j1",
      candidateId: "c1",
      fromStageId: "applied",
      assignment: { stageId: "rejected", rejected: true, rejectReason: "Skills" },
      readUpTo: "3",
    },
    { type: "star", jobId: "j1", candidateId: "c1", starred: true },
    { type: "read", candidateId: "c1", upTo: "3", readAt: "2027-01-09T10:00:00.000Z" },
  ];
  const playbackState = { candidateId: "c1", positionMs: 42_000, speed: 1.5 };
  const manager = {
    id: "m1",
    workspaceId: "w1",
    displayName: "Priya",
    email: "m1@example.com",
    createdAt: "2027-01-09T10:00:00.000Z",
  };
  const serialize = (data) => JSON.stringify({ version: 1, data });
  const device = createFakeDevice({ url: "http://127.0.0.1" });
  device.isOnline = false;
  device.keychain.set("session-token", serialize("token"));
  device.storedValues.set(
    "account",
    serialize({ manager, workspace: { id: "w1", name: "Fernhill" } }),
  );
  device.storedValues.set(`${ACCOUNT_PREFIX}action-queue`, serialize(actions));
  device.storedValues.set(`${ACCOUNT_PREFIX}playback`, serialize([playbackState]));

  await device.launchApp();
  expect(device.scope.session).toMatchObject({ token: "token", manager });
  expect(device.getActions()).toEqual(actions);
  expect(device.scope.progress.getProgress("c1")).toEqual(playbackState);
});
