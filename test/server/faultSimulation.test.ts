import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { DAY_MS, MINUTE_MS } from "@shortbell/shared";
import { chunk } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildEvaluation,
  buildInterview,
  buildJob,
  getPastTime,
} from "../support/events";
import { startTestServer } from "../support/testServer";

const histories = fc.array(
  fc.record({
    origin: fc.constantFrom("live", "live", "live", "silent", "old"),
    isInterviewed: fc.boolean(),
    isEvaluated: fc.boolean(),
    isDeleted: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 20, maxLength: 30 },
);

const gatewayFaults = fc.array(
  fc.constantFrom(
    "accept",
    "dropConnections",
    "sendGoaway",
    createApnsError(500, "InternalServerError"),
    createApnsError(429, "TooManyRequests"),
    createApnsError(403, "ExpiredProviderToken"),
  ),
  { minLength: 10, maxLength: 15 },
);

/** Every event is sent twice, in a random order. */
const scenarios = histories.chain((candidates) => {
  const events = candidates.flatMap(buildHistoryEvents);
  return fc.record({
    candidates: fc.constant(candidates),
    events: fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
    faults: gatewayFaults,
    restartBatchIndexes: fc.uniqueArray(fc.nat(10), { minLength: 1, maxLength: 3 }),
  });
});

function buildHistoryEvents({ origin, isInterviewed, isEvaluated, isDeleted }, index) {
  const id = `c${index}`;
  const events = [
    buildCandidate(
      {
        id,
        jobId: `j${(index % 2) + 1}`,
        appliedAt: getPastTime(origin === "old" ? 5 * DAY_MS : 0),
      },
      { silent: origin === "silent" },
    ),
    buildInterview({ candidateId: id, status: "in_progress" }),
    isInterviewed && buildInterview({ candidateId: id }),
    isEvaluated && buildEvaluation({ candidateId: id }),
    isDeleted && buildCandidateDeletion({ id }),
  ];
  return events.filter(Boolean).map((event, step) => ({
    ...event,
    id: `${id}-${step}`,
    occurredAt: getPastTime((10 - step) * MINUTE_MS),
  }));
}

function listExpectedAlerts(candidates) {
  return candidates.flatMap(({ origin, isInterviewed, isDeleted }, index) =>
    isDeleted
      ? []
      : [
          origin === "live" && `c${index} new_applicant`,
          isInterviewed && `c${index} interview_completed`,
        ].filter(Boolean),
  );
}

function injectFaults(gateway, faults) {
  const remainingFaults = [...faults];
  gateway.setInterceptor(() => {
    const fault = remainingFaults.shift() ?? "accept";
    if (typeof fault === "object") return fault;
    if (fault !== "accept") gateway[fault]();
    return fault === "dropConnections" ? "no-response" : undefined;
  });
}

async function sendWithRestarts(server, events, restartBatchIndexes) {
  let instance = server;
  const batches = chunk(events, 15);
  for (const [batchIndex, batch] of batches.entries()) {
    if (restartBatchIndexes.includes(batchIndex)) {
      await instance.httpServer.close();
      instance = await server.startInstance();
    }
    const { results } = await instance.intake.postBatch(batch);
    const retries = batch.filter((_, index) => results[index].status === "retry");
    if (retries.length > 0) batches.push(retries);
  }
}

function isDelivered(alert, pushes) {
  return pushes.some(({ data, isAudible }) =>
    isAudible
      ? Number(data.alertId) === alert.id
      : data.jobId === alert.job_id && data.kind === alert.kind && Number(data.alertId) >= alert.id,
  );
}

test(
  "repeated and reordered events, gateway faults and restarts give exactly the expected alerts",
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      scenarios,
      async ({ candidates, events, faults, restartBatchIndexes }) => {
        const server = await startTestServer();
        try {
          await server.intake.sendEvents([buildJob({ id: "j2" })]);
          await (await server.signIn()).registerDevice();
          injectFaults(server.gateways.apns, faults);
          await sendWithRestarts(server, events, restartBatchIndexes);
          const advanceAndListPending = () => {
            server.clock.advanceTime(20 * MINUTE_MS);
            return server.queryRows(
              "select reason from pushes where outcome is distinct from 'accepted'",
            );
          };
          await expect.poll(advanceAndListPending, { interval: 300 }).toEqual([]);

          const alerts = await server.queryRows(`
        select alerts.id, kind, candidates.id as candidate_id, jobs.id as job_id from alerts
        join candidates on candidates.key = candidate_key join jobs on jobs.key = alerts.job_key`);
          expect(alerts.map((alert) => `${alert.candidate_id} ${alert.kind}`).toSorted()).toEqual(
            listExpectedAlerts(candidates).toSorted(),
          );
          expect(alerts.filter((alert) => !isDelivered(alert, server.pushes))).toEqual([]);
        } finally {
          await server.dispose();
        }
      },
    );
    await fc.assert(property, { numRuns: 5, endOnFailure: true });
  },
);
