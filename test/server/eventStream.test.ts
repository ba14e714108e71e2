import { once } from "node:events";
import http from "node:http";
import { createInterface } from "node:readline";
import { range } from "es-toolkit";
import { expect, onTestFinished } from "vitest";
import {
  buildCandidate,
  buildCandidates,
  buildJob,
  buildManager,
  buildWorkspace,
} from "../support/events";
import { test } from "../support/fixtures";

const JOB_CHANGED = { type: "job.changed", jobId: "j1" };

async function openStream({ url }, { headers }) {
  const [response] = await once(http.get(`${url}/events`, { headers }), "response");
  const stream = {
    status: response.statusCode,
    events: [],
    isClosed: false,
    close: () => response.destroy(),
  };
  createInterface(response)
    .on(
      "line",
      (line) => line.startsWith("data: ") && stream.events.push(JSON.parse(line.slice(6))),
    )
    .on("error", stream.close);
  response.on("close", () => (stream.isClosed = true));
  onTestFinished(stream.close);
  return stream;
}

test("a change on one server reaches a stream on another, as ids only", async ({
  server,
  manager,
}) => {
  const stream = await openStream(server, manager);
  await (await server.startInstance()).intake.sendEvents([buildCandidate()]);
  await expect
    .poll(() => stream.events)
    .toEqual([
      { type: "alerts.changed" },
      { type: "candidate.changed", jobId: "j1", candidateId: "c1" },
    ]);
});

test("a stream has nothing from another workspace or another manager's star", async ({
  server,
  manager,
}) => {
  await server.intake.sendEvents([buildManager({ id: "m2" }), buildCandidate()]);
  const otherManager = await server.signIn("m2");
  const stream = await openStream(server, manager);
  await otherManager.put("/candidates/c1/star", { starred: true });
  await server.intake.sendEvents([
    buildWorkspace({}, { workspaceId: "w2" }),
    buildJob({ id: "secret" }, { workspaceId: "w2" }),
    buildJob(),
  ]);
  await expect.poll(() => stream.events).toEqual([JOB_CHANGED]);
});

test("an import sends one event per job, not per candidate", async ({ server, manager }) => {
  const stream = await openStream(server, manager);
  await server.intake.sendEvents(buildCandidates(100, 1, { silent: true }));
  await expect.poll(() => stream.events).toEqual([{ type: "pipeline.changed", jobId: "j1" }]);
});

test("sign-out closes that session's stream only", async ({ server, manager }) => {
  const stream = await openStream(server, manager);
  const otherStream = await openStream(server, await server.signIn());
  await manager.post("/auth/sign-out");
  await server.intake.sendEvents([buildJob()]);
  await expect.poll(() => otherStream.events).toEqual([JOB_CHANGED]);
  await expect.poll(() => stream).toMatchObject({ isClosed: true, events: [] });
});

test("streams are closed after the LISTEN connection is lost, so that clients refetch", async ({
  server,
  manager,
}) => {
  const stream = await openStream(server, manager);
  await server.queryRows(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'",
  );
  await expect.poll(() => stream.isClosed).toBe(true);

  const newStream = await openStream(server, manager);
  await server.intake.sendEvents([buildJob()]);
  await expect.poll(() => newStream.events).toEqual([JOB_CHANGED]);
});

test("a manager's 21st stream is refused until one closes", async ({ server, manager }) => {
  const streams = await Promise.all(range(20).map(() => openStream(server, manager)));
  expect(await openStream(server, manager)).toMatchObject({ status: 429 });
  streams[0].close();
  await expect.poll(() => openStream(server, manager)).toMatchObject({ status: 200 });
});
