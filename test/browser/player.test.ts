import { HOUR_MS } from "@shortbell/shared";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildEvaluation,
  buildInterview,
} from "../support/events";
import { expect, importInterviewedCandidate, test } from "./fixtures";

/** Exposes the playing audio element and the Media Session handlers, which have no getters. */
function instrumentAudio() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    Object.assign(window, { audioElement: this });
    return play.call(this);
  };
  window.mediaActions = {};
  navigator.mediaSession.setActionHandler = (action, handler) =>
    (window.mediaActions[action] = handler);
}

const getAudioProperty = (device, name) =>
  device.page.evaluate((property) => window.audioElement?.[property], name);
const runMediaAction = (device, name) =>
  device.page.evaluate((action) => window.mediaActions[action]({}), name);
const getCurrentSegment = (device) => device.getByRole("radio", undefined, { checked: true });
const countCachedRecordings = (device) =>
  device.page.evaluate(async () => (await (await caches.open("recordings")).keys()).length);

async function startPlayback(device) {
  await device.openTab("Interview");
  await device.tapButton("Play");
  await expect.poll(() => getAudioProperty(device, "currentTime")).toBeGreaterThan(0.3);
}

test.beforeEach(async ({ server, device }) => {
  await device.page.addInitScript(instrumentAudio);
  await device.page.evaluate(instrumentAudio);
  await importInterviewedCandidate(server);
  await device.openCandidate();
  await expect(device.getText("Problem solving")).toBeVisible();
});

test("acceptance check 6: the Media Session has the candidate's name, and its skip and pause work", async ({
  device,
}) => {
  await startPlayback(device);
  expect(
    await device.page.evaluate(() => [
      navigator.mediaSession.metadata.title,
      navigator.mediaSession.metadata.artist,
    ]),
  ).toEqual(["Mai Tran", "Data Analyst"]);
  await runMediaAction(device, "seekforward");
  await runMediaAction(device, "pause");
  await expect(device.getButton("Play")).toBeVisible();
  expect(await getAudioProperty(device, "currentTime")).toBeGreaterThan(10);
});

test("acceptance check 7: 1.5× speeds playback up, and persists for that candidate only", async ({
  server,
  device,
}) => {
  await importInterviewedCandidate(server, { id: "c2", name: "Jon" });
  await startPlayback(device);
  await device.tapButton("Speed: 1×");
  await device.getByRole("radio", "1.5×").click();
  expect(await getAudioProperty(device, "playbackRate")).toBe(1.5);

  await device.page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"speed":1.5')),
  );
  await device.launchApp("/jobs/j1/candidates/c1");
  await startPlayback(device);
  expect(await getAudioProperty(device, "playbackRate")).toBe(1.5);
  await device.tapButton("Back");
  await device.tapButton(/Jon/);
  await device.openTab("Interview");
  await expect(device.getButton("Speed: 1×")).toBeVisible();
});

test("acceptance check 8: a quote at 42000 ms seeks to 0:42 and highlights its segment", async ({
  device,
}) => {
  await device.tapButton(/^Play from 0:42/);
  await expect(getCurrentSegment(device)).toContainText("We split the queue in two");
  await expect(getCurrentSegment(device)).toBeInViewport();
  await expect
    .poll(() =>
      device.page.evaluate(
        () => window.audioElement?.played.length && window.audioElement.played.start(0),
      ),
    )
    .toBeCloseTo(42, 0);
});

test("the skip buttons move 15 seconds, and the transcript follows", async ({ device }) => {
  await device.openTab("Interview");
  for (const direction of ["forward", "forward", "forward", "forward", "forward", "back"])
    await device.tapButton(`Skip ${direction} 15 seconds`);
  await expect(device.getByRole("slider", "Position")).toHaveAttribute("aria-valuenow", "60");
  await expect(getCurrentSegment(device)).toContainText("I forgot to warn");
  await expect(getCurrentSegment(device)).toBeInViewport({ ratio: 0.9 });
});

test("the transcript does not follow while the manager scrolls", async ({ device }) => {
  await device.openTab("Interview");
  await getCurrentSegment(device).hover();
  await device.page.waitForTimeout(1100);
  await device.page.mouse.wheel(0, 2000);
  await expect(device.getText("all of my questions")).toBeInViewport();
  await device.tapButton("Skip forward 15 seconds");
  await device.page.waitForTimeout(700);
  await expect(device.getText("all of my questions")).toBeInViewport();
});

test("the scrubber seeks", async ({ device }) => {
  await startPlayback(device);
  await device.getByRole("slider", "Position").click();
  await expect(getCurrentSegment(device)).toContainText("We split the queue in two");
});

test("the mini player stays on other screens until sign-out stops playback", async ({ device }) => {
  await startPlayback(device);
  await device.tapButton("Back");
  await device.tapButton("Back");
  await device.openTab("Account");
  await expect(device.getByRole("toolbar", "Mini player")).toContainText("Mai Tran");
  expect(await getAudioProperty(device, "paused")).toBe(false);
  await device.tapButton("Sign out");
  expect(await getAudioProperty(device, "paused")).toBe(true);
  await expect.poll(() => countCachedRecordings(device)).toBe(0);
});

test("an expired link is fetched again and the position is kept", async ({ server, device }) => {
  await device.page.waitForTimeout(1000);
  server.clock.advanceTime(2 * HOUR_MS);
  const refresh = device.page.waitForResponse("**/api/candidates/c1/interview");
  await device.tapButton(/^Play from 0:42/);
  await refresh;
  await expect.poll(() => getAudioProperty(device, "currentTime")).toBeGreaterThan(42);
});

test("a load error fetches one new link and then offers Retry", async ({ device }) => {
  const refreshes = [];
  device.page.on(
    "request",
    (request) => request.url().endsWith("/interview") && refreshes.push(request),
  );
  await device.page.route("**/api/media/**", (route) => route.fulfill({ status: 403 }));
  await device.tapButton(/^Play from 0:42/);
  await expect(device.getText("The audio could not be loaded")).toBeVisible();
  expect(refreshes).toHaveLength(1);
  await device.page.unroute("**/api/media/**");
  await device.tapButton("Retry");
  await expect.poll(() => getAudioProperty(device, "currentTime")).toBeGreaterThan(42);
});

test("offline, uncached audio says Connect to play", async ({ device }) => {
  await device.setOffline(true);
  await device.openTab("Interview");
  await expect(device.getText("Connect to play")).toBeVisible();
  await device.setOffline(false);
  await expect(device.getButton("Play")).toBeVisible();
});

test("a played interview plays offline after a restart", async ({ device }) => {
  await startPlayback(device);
  await expect.poll(() => countCachedRecordings(device)).toBe(1);
  await device.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"candidate"')),
  );
  await device.setOffline(true);
  await device.launchApp("/jobs/j1/candidates/c1");
  await startPlayback(device);
  await expect(device.getButton("Pause")).toBeVisible();
});

test("deleting the candidate stops playback and removes the cached audio", async ({
  server,
  device,
}) => {
  await startPlayback(device);
  await expect.poll(() => countCachedRecordings(device)).toBe(1);
  await server.intake.sendEvents([buildCandidateDeletion()]);
  await expect(device.getText("This candidate is no longer available.")).toBeVisible();
  expect(await getAudioProperty(device, "paused")).toBe(true);
  await expect.poll(() => countCachedRecordings(device)).toBe(0);
});

test("a quote past the end stops at the end", async ({ server, device }) => {
  const citations = [{ quote: "Later", startMs: 600_000 }];
  await server.intake.sendEvents([
    buildEvaluation({ competencies: [{ name: "Focus", score: 3, weight: 1, citations }] }),
  ]);
  await device.tapButton(/^Play from 10:00/);
  await expect(getCurrentSegment(device)).toContainText("all of my questions");
  await expect(device.getButton("Play")).toBeVisible();
});

test("missing evidence has its own states", async ({ server, device }) => {
  await server.intake.sendEvents([buildCandidate({ id: "c2" }, { silent: true })]);
  await device.launchApp("/jobs/j1/candidates/c2");
  await device.openTab("Resume report");
  await expect(device.getText("No resume report yet")).toBeVisible();
  await device.openTab("Interview");
  await expect(device.getText("Interview not completed")).toBeVisible();
  await server.intake.sendEvents([buildInterview({ candidateId: "c2" })]);
  await expect(device.getText("The audio has not arrived yet")).toBeVisible();
  await expect(device.getText("No transcript")).toBeVisible();
});
