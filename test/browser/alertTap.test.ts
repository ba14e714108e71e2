import { MINUTE_MS } from "@shortbell/shared";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildEvaluation,
  buildInterview,
  buildJob,
  buildManager,
  buildReport,
} from "../support/events";
import { expect, test } from "./fixtures";

const GONE_MESSAGE = "This candidate is no longer available.";
const getLaunchPath = (data) => `/#${new URLSearchParams({ tap: JSON.stringify(data) })}`;

async function expectBackStack(device) {
  await device.tapButton("Back");
  await expect(device.getHeading("Data Analyst")).toBeVisible();
  await device.tapButton("Back");
  await expect(device.getHeading("Jobs")).toBeVisible();
}

/** Returns the data of a push that arrives while the app is not running. */
async function receivePushWhileClosed(server, device, events) {
  await device.page.goto("about:blank");
  await server.intake.sendEvents(events);
  await server.waitForOutcomes();
  return server.pushes.at(-1).data;
}

for (const platform of ["ios", "android"]) {
  test(`on ${platform}, a tap on a finished interview shows the grade, and Back leads to Pipeline and Jobs`, async ({
    server,
    openDevice,
  }) => {
    const device = await openDevice(`/#platform=${platform}`);
    await device.signIn();
    await server.intake.sendEvents([
      buildCandidate({}, { silent: true }),
      buildInterview(),
      buildEvaluation(),
    ]);
    await device.banners.getByText("Mai Tran finished the interview for Data Analyst").click();
    await expect(device.getHeading("Mai Tran")).toBeVisible();
    await expect(device.getByRole("img", "Grade A")).toBeVisible();
    await expectBackStack(device);
  });
}

test("a tap on an applicant opens the resume report, from any screen and over a sheet", async ({
  server,
  device,
}) => {
  await device.openNotifications();
  await device.tapButton(/^Jobs for New applicant/);
  await server.intake.sendEvents([buildCandidate(), buildReport()]);
  await device.banners.getByText("Mai Tran applied for Data Analyst").click();
  await expect(device.getText("Led a warehouse migration")).toBeVisible();
  await expectBackStack(device);
});

test("a tap closes a sheet that is open on Jobs", async ({ server, device }) => {
  await device.tapButton("Options for Data Analyst");
  await server.intake.sendEvents([buildCandidate()]);
  await device.banners.click();
  await expect(device.page.getByRole("dialog")).toHaveCount(0);
});

test("a tap that launches the app opens the candidate", async ({ server, device }) => {
  await device.launchApp(
    getLaunchPath(await receivePushWhileClosed(server, device, [buildCandidate()])),
  );
  await expect(device.getHeading("Mai Tran")).toBeVisible();
  await expectBackStack(device);
});

test("a link is held through sign-in", async ({ server, openDevice }) => {
  await server.intake.sendEvents([buildCandidate()]);
  const device = await openDevice("/jobs/j1/candidates/c1");
  await device.signIn();
  await expect(device.getHeading("Mai Tran")).toBeVisible();
  await expectBackStack(device);
});

test("ids with URL syntax open from a push and from the lists", async ({ server, device }) => {
  const id = "a/b%2F?c#d (é)";
  await server.intake.sendEvents([
    buildJob({ id, title: "Courier" }),
    buildCandidate({ id, jobId: id }),
  ]);
  await device.banners.click();
  await expect(device.getHeading("Mai Tran")).toBeVisible();
  await device.tapButton("Back");
  await device.tapButton("Back");
  await device.tapButton(/^Courier/);
  await device.tapButton(/Mai Tran/);
  await expect(device.getText("Grade pending")).toBeVisible();
});

test("a candidate opened before grading fills in by itself", async ({ server, device }) => {
  await server.intake.sendEvents([buildCandidate({}, { silent: true }), buildInterview()]);
  server.clock.advanceTime(MINUTE_MS);
  await device.banners.click();
  await expect(device.getText("is being graded")).toBeVisible();
  await server.intake.sendEvents([buildEvaluation()]);
  await expect(device.getByRole("img", "Grade A")).toBeVisible();
});

test("a prefetched candidate opens offline", async ({ server, device }) => {
  const prefetch = device.page.waitForResponse("**/api/candidates/c1");
  await server.intake.sendEvents([buildCandidate(), buildReport()]);
  await (await prefetch).finished();
  await expect(device.banners).toBeVisible();
  await device.setOffline(true);
  await device.banners.click();
  await expect(device.getText("Six years in analytics.")).toBeVisible();
});

test("an uncached candidate says that the device is offline, and loads on reconnect", async ({
  server,
  device,
}) => {
  const data = await receivePushWhileClosed(server, device, [buildCandidate()]);
  await device.setOffline(true);
  await device.launchApp(getLaunchPath(data));
  await expect(device.getText("will load this candidate as soon as you reconnect")).toBeVisible();
  await device.setOffline(false);
  await expect(device.getHeading("Mai Tran")).toBeVisible();
});

test("a finished interview never opens on the cached state from before it", async ({
  server,
  device,
}) => {
  await server.intake.sendEvents([buildCandidate()]);
  await device.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"candidate"')),
  );
  const data = await receivePushWhileClosed(server, device, [buildInterview(), buildEvaluation()]);
  await device.setOffline(true);
  await device.launchApp(getLaunchPath(data));
  await expect(device.getHeading("Mai Tran")).toBeVisible();
  await expect(device.getByRole("tab", "Interview")).toBeHidden();
  await device.setOffline(false);
  await expect(device.getText("Reasons from evidence.")).toBeVisible();
});

test("a deleted candidate is reported as no longer available", async ({ server, device }) => {
  const data = await receivePushWhileClosed(server, device, [buildCandidate()]);
  await server.intake.sendEvents([buildCandidateDeletion()]);
  await device.launchApp(getLaunchPath(data));
  await expect(device.getText(GONE_MESSAGE)).toBeVisible();
  await expectBackStack(device);
});

test("a server error offers Retry and is not reported as a deletion", async ({
  server,
  device,
}) => {
  await device.page.route("**/api/candidates/c1", (route) => route.fulfill({ status: 500 }));
  await server.intake.sendEvents([buildCandidate()]);
  await device.banners.click();
  await expect(device.getText("Could not load this candidate")).toBeVisible();
  await device.page.unroute("**/api/candidates/c1");
  await device.tapButton("Retry");
  await expect(device.getText("Grade pending")).toBeVisible();
});

test("an alert for another account opens nothing", async ({ server, device }) => {
  const data = await receivePushWhileClosed(server, device, [
    buildManager({ id: "m2" }),
    buildCandidate(),
  ]);
  await device.launchApp(getLaunchPath({ ...data, workspaceId: "w2" }));
  await expect(device.getText("That alert is for another account.")).toBeVisible();
  await expect(device.getHeading("Jobs")).toBeVisible();
});

for (const [description, path] of [
  ["payload", getLaunchPath({ candidateId: 7 })],
  ["link", "/jobs/j1/candidates/c1/extra"],
]) {
  test(`a malformed ${description} opens Jobs`, async ({ device }) => {
    await device.launchApp(path);
    await expect(device.getButton(/^Data Analyst/)).toBeVisible();
  });
}

test("the pipeline beneath a tapped alert resets the new count only when it is shown", async ({
  server,
  device,
}) => {
  const pipelineRequest = device.page.waitForResponse("**/api/jobs/j1/candidates");
  await server.intake.sendEvents([buildCandidate()]);
  await device.banners.click();
  await pipelineRequest;
  const manager = await server.signIn();
  expect(await manager.get("/jobs")).toMatchObject([{ newCount: 1 }]);
  await device.tapButton("Back");
  await expect.poll(() => manager.get("/jobs")).toMatchObject([{ newCount: 0 }]);
});
