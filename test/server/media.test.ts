import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import http from "node:http";
import { HOUR_MS } from "@shortbell/shared";
import { expect } from "vitest";
import { buildCandidate, buildCandidateDeletion, buildInterview } from "../support/events";
import { test } from "../support/fixtures";

const AUDIO = randomBytes(100_000);

const getAudioUrl = async (manager) => (await manager.get("/candidates/c1/interview")).audioUrl;
const downloadAudio = async (manager) =>
  Buffer.from(await (await fetch(await getAudioUrl(manager))).arrayBuffer());
const listFiles = (server) => readdir(server.settings.mediaDirectory);

function startUpload(server, contentLength) {
  const request = http.request(`${server.url}/intake/workspaces/w1/candidates/c1/audio`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${server.settings.intakeKey}`,
      "content-type": "audio/mpeg",
      "content-length": contentLength,
    },
  });
  request.write("partial");
  return request;
}

test.beforeEach(async ({ server }) => {
  await server.intake.sendEvents([buildCandidate(), buildInterview()]);
  await server.intake.uploadAudio("c1", AUDIO);
});

test("a range request returns exactly those bytes", async ({ manager }) => {
  const response = await fetch(await getAudioUrl(manager), { headers: { range: "bytes=10-19" } });
  expect([
    response.status,
    response.headers.get("content-range"),
    response.headers.get("content-type"),
  ]).toEqual([206, "bytes 10-19/100000", "audio/mpeg"]);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(AUDIO.subarray(10, 20));
});

test.for([
  ["signature", (url) => `${url}x`],
  ["expiry", (url) => url.replace("expires=", "expires=9")],
  ["path", (url) => url.replace("/media/", "/media/..%2F")],
  ["query", (url) => url.split("?")[0]],
])("a URL with an altered %s is 403", async ([, alterUrl], { manager }) => {
  expect((await fetch(alterUrl(await getAudioUrl(manager)))).status).toBe(403);
});

test("a URL is 403 after an hour, and a new one works", async ({ server, manager }) => {
  const url = await getAudioUrl(manager);
  server.clock.advanceTime(HOUR_MS);
  expect((await fetch(url)).status).toBe(403);
  expect((await downloadAudio(manager)).equals(AUDIO)).toBe(true);
});

test("a second upload replaces the file", async ({ server, manager }) => {
  await server.intake.uploadAudio("c1", "replacement");
  expect(String(await downloadAudio(manager))).toBe("replacement");
  expect(await listFiles(server)).toHaveLength(1);
});

test("an interrupted upload leaves the earlier audio and no partial file", async ({
  server,
  manager,
}) => {
  const request = startUpload(server, 1000);
  await expect.poll(() => listFiles(server)).toHaveLength(2);
  request.destroy();
  await once(request, "error");
  await expect.poll(() => listFiles(server)).toHaveLength(1);
  expect((await downloadAudio(manager)).equals(AUDIO)).toBe(true);
});

test("an upload over 500 MB is rejected before its body is read", async ({ server }) => {
  const request = startUpload(server, 501 * 2 ** 20);
  const [response] = await once(request, "response");
  expect(response.statusCode).toBe(413);
});

test.for([
  ["another content type", ["c1", "{}", "application/json"], 415],
  ["an empty body", ["c1", ""], 400],
  ["an unknown candidate", ["c2", "audio"], 404],
])("an upload with %s is rejected", async ([, upload, expectedStatus], { server }) => {
  expect((await server.intake.uploadAudio(...upload)).status).toBe(expectedStatus);
  expect(await listFiles(server)).toHaveLength(1);
});

test("a candidate id does not influence the file name", async ({ server }) => {
  await server.intake.sendEvents([buildCandidate({ id: "../outside" })]);
  await server.intake.uploadAudio("../outside", "audio");
  const uuid = expect.stringMatching(/^[\da-f-]{36}$/);
  expect(await listFiles(server)).toEqual([uuid, uuid]);
});

test("deleting the candidate deletes the file", async ({ server, manager }) => {
  const url = await getAudioUrl(manager);
  await server.intake.sendEvents([buildCandidateDeletion()]);
  expect(await listFiles(server)).toEqual([]);
  expect((await fetch(url)).status).toBe(404);
});
