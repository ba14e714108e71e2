import { ApiError } from "@shortbell/app/ports";
import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";
import { delay, pick } from "es-toolkit";
import fc from "fast-check";
import { expect } from "vitest";
import { buildCandidates } from "../support/events";
import { test } from "../support/fixtures";
import { createFakeDevice } from "./fakeDevice";

const CANDIDATE_IDS = ["c1", "c2", "c3"];
const DECISION_FIELDS = ["stageId", "rejected", "rejectReason", "starred"];

async function launchDevice(server) {
  const device = createFakeDevice(server);
  await device.launchApp();
  await device.fetchPipeline();
  return device;
}

test.beforeEach(({ server }) => server.intake.sendEvents(buildCandidates(3)));

test.for([null, 408, 429, 500, 503])(
  "an action that fails with status %s is kept and retried",
  async (status, { server }) => {
    const device = await launchDevice(server);
    let attemptCount = 0;
    device.interceptRequest = (name, sendRequest) =>
      name === "setStar" && ++attemptCount === 1
        ? Promise.reject(new ApiError(status, "failed"))
        : sendRequest();
    device.scope.decisions.toggleStar(device.getCandidate());
    await expect.poll(() => server.queryRows("select from stars")).toHaveLength(1);
  },
);

test.for([403, 409, 422])(
  "an action that fails with status %i is dropped and reported",
  async (status, { server }) => {
    const device = await launchDevice(server);
    device.interceptRequest = (name, sendRequest) =>
      name === "moveCandidate" ? Promise.reject(new ApiError(status, "refused")) : sendRequest();
    device.scope.decisions.moveCandidate(device.getCandidate(), SAMPLE_STAGES[1]);
    await expect.poll(device.getActions).toEqual([]);
    expect(device.getCandidate().stageId).toBe("applied");
    expect(device.runtime.toasts.toast$.peek().message).toBe(
      "Could not move Applicant 1: the change was not allowed.",
    );
  },
);

test("a slow refetch does not revert a move that was confirmed meanwhile", async ({ server }) => {
  const device = await launchDevice(server);
  device.interceptRequest = async (name, sendRequest) => {
    if (name === "streamEvents") throw new ApiError(503, "down");
    const response = await sendRequest();
    if (name !== "listCandidates") return response;
    device.scope.decisions.moveCandidate(device.getCandidate(), SAMPLE_STAGES[1]);
    await expect.poll(device.getActions).toEqual([]);
    return response;
  };
  device.saveCache();
  await device.launchApp();
  await device.fetchPipeline();
  expect(device.getCandidate().stageId).toBe("screen");
});

const steps = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("move"),
      id: fc.constantFrom(...CANDIDATE_IDS),
      stage: fc.constantFrom(...SAMPLE_STAGES),
      isUndone: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("star"), id: fc.constantFrom(...CANDIDATE_IDS) }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom("toggleNetwork", "loseResponse", "failRequest", "restart", "wait"),
    }),
  },
);

test("any mix of actions, outages, lost responses and restarts ends as the manager left it", async ({
  server,
  manager,
}) => {
  const fetchServerState = () =>
    Promise.all(
      CANDIDATE_IDS.map(async (id) =>
        pick(await manager.get(`/candidates/${id}/summary`), DECISION_FIELDS),
      ),
    );

  const property = fc.asyncProperty(
    fc.array(steps, { minLength: 15, maxLength: 30 }),
    async (scenario) => {
      await server.queryRows("delete from stage_changes");
      const device = await launchDevice(server);
      const expectedState = await fetchServerState();
      const faults = [];
      const activeWrites = [];
      let expectedMoveCount = 0;

      device.interceptRequest = async (name, sendRequest) => {
        if (name !== "moveCandidate" && name !== "setStar") return sendRequest();
        const fault = faults.shift();
        if (fault === "failRequest") throw new ApiError(503, "unavailable");
        const request = sendRequest();
        activeWrites.push(request);
        return fault
          ? request.then(() => Promise.reject(new ApiError(null, "response lost")))
          : request;
      };

      for (const { type, id, stage, isUndone } of scenario) {
        const expected = expectedState[CANDIDATE_IDS.indexOf(id)];
        if (type === "move" && stage.id !== expected.stageId) {
          device.scope.decisions.moveCandidate(device.getCandidate(id), stage, "Skills");
          const rejected = stage.id === "rejected";
          if (isUndone) device.runtime.toasts.runUndo();
          else
            Object.assign(expected, {
              stageId: stage.id,
              rejected,
              rejectReason: rejected ? "Skills" : null,
            });
          expectedMoveCount += isUndone ? 2 : 1;
        } else if (type === "star") {
          device.scope.decisions.toggleStar(device.getCandidate(id));
          expected.starred = !expected.starred;
        } else if (type === "restart") {
          device.saveCache();
          device.runtime.stop();
          // The terminated app's request reaches the server, but its response is never processed.
          await Promise.all(activeWrites);
          await device.launchApp();
        } else if (type === "toggleNetwork") {
          device.setOnline(!device.isOnline);
        } else if (type === "loseResponse" || type === "failRequest") {
          faults.push(type);
        }
        await delay(type === "wait" ? 40 : 2);
        expect(
          CANDIDATE_IDS.map((candidateId) =>
            pick(device.getCandidate(candidateId), DECISION_FIELDS),
          ),
        ).toEqual(expectedState);
      }

      // A reconnect retries at once, which skips the backoff.
      function reconnectAndListActions() {
        device.setOnline(false);
        device.setOnline(true);
        return device.getActions();
      }
      await expect.poll(reconnectAndListActions, { interval: 50 }).toEqual([]);
      device.runtime.stop();
      expect(await fetchServerState()).toEqual(expectedState);
      expect(await server.queryRows("select from stage_changes")).toHaveLength(expectedMoveCount);
    },
  );
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
});
