import { DAY_MS } from "@shortbell/shared";
import {
  buildCandidate,
  buildCandidateDeletion,
  buildCompetencies,
  buildEvaluation,
  buildMove,
  getPastTime,
} from "../support/events";
import { expect, test } from "./fixtures";

const ROW = /Amara|Jon|Kenji|Noor/;
const listNames = async (device) => (await device.listRows(ROW)).map((text) => ROW.exec(text)[0]);
const getServerCandidate = async (server, id) =>
  (await server.signIn()).get(`/candidates/${id}/summary`);
const buildScore = (candidateId, fitScore) =>
  buildEvaluation({ candidateId, competencies: buildCompetencies(fitScore) });

test.beforeEach(async ({ server, device }) => {
  const candidates = [
    { id: "kenji", name: "Kenji", source: "job_board" },
    { id: "amara", name: "Amara", stageId: "screen", appliedAt: getPastTime(3 * DAY_MS) },
    { id: "jon", name: "Jon", stageId: "offer", appliedAt: getPastTime(10 * DAY_MS) },
    { id: "noor", name: "Noor" },
  ];
  await server.intake.sendEvents([
    ...candidates.map((fields) => buildCandidate(fields, { silent: true })),
    buildScore("kenji", 62),
    buildScore("amara", 91),
    buildScore("jon", 78),
  ]);
  await device.tapButton(/^Data Analyst.*4 candidates/);
  await expect(device.getButton(/Amara/)).toBeVisible();
});

test("acceptance check 2: fit scores 62, 91 and 78 are listed as 91, 78, 62", async ({
  device,
}) => {
  await expect
    .poll(() => device.listRows(ROW))
    .toEqual([
      "1 A Amara Screen · Referral · 3d 91",
      "2 B Jon Offer · Referral · 10d 78",
      "3 C Kenji Applied · Job board · now 62",
      "Noor Applied · Referral · now Pending",
    ]);
});

test("acceptance check 3: a rejected candidate is hidden until Show rejected is on", async ({
  server,
  device,
}) => {
  await server.intake.sendEvents([buildMove({ id: "jon", stageId: "rejected" })]);
  await expect.poll(() => listNames(device)).toEqual(["Amara", "Kenji", "Noor"]);
  await device.getByRole("checkbox", "Show rejected").click();
  await expect.poll(() => listNames(device)).toEqual(["Amara", "Jon", "Kenji", "Noor"]);
});

test("acceptance check 4: a right swipe advances, updates the counts and records a StageChange", async ({
  server,
  device,
}) => {
  await device.swipeRow(/Amara/, 150);
  await expect(device.getButton(/Amara.*Onsite/)).toBeVisible();
  await expect
    .poll(() => server.queryRows("select from_stage_id, to_stage_id from stage_changes"))
    .toEqual([{ from_stage_id: "screen", to_stage_id: "onsite" }]);
  await device.tapButton("Back");
  await expect(device.getButton(/Applied 2 Onsite 1 Offer 1$/)).toBeVisible();
});

test("acceptance check 5: Undo within 5 seconds restores the stage and the rejected flag", async ({
  server,
  device,
}) => {
  await device.swipeRow(/Amara/, -150);
  await expect.poll(() => listNames(device)).toEqual(["Jon", "Kenji", "Noor"]);
  await device.tapButton("Undo");
  await expect(device.getButton(/Amara.*Screen/)).toBeInViewport();
  await expect.poll(() => server.queryRows("select from stage_changes")).toHaveLength(2);
  expect(await getServerCandidate(server, "amara")).toMatchObject({
    stageId: "screen",
    rejected: false,
  });
});

test("acceptance check 11: a star set in airplane mode survives a restart and is saved on reconnect", async ({
  server,
  device,
}) => {
  await device.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"pipeline"')),
  );
  await device.setOffline(true);
  await device.getByRole("checkbox", "Star Jon").click();
  await device.launchApp();
  await device.tapButton(/^Data Analyst/);
  await expect(device.getByRole("checkbox", "Star Jon")).toBeChecked();
  await expect(device.getText("Offline, 1 change waiting")).toBeVisible();
  await device.setOffline(false);
  await expect.poll(() => getServerCandidate(server, "jon")).toMatchObject({ starred: true });
});

test("a short swipe, or a right swipe in the last active stage, does nothing", async ({
  server,
  device,
}) => {
  await device.swipeRow(/Amara/, -60);
  await device.swipeRow(/Jon/, 150);
  await device.getByRole("checkbox", "Star Noor").click();
  await expect.poll(() => server.queryRows("select from stars")).toHaveLength(1);
  expect(await server.queryRows("select from stage_changes")).toEqual([]);
});

for (const [filter, role, option, expectedNames] of [
  ["Stage", "checkbox", "Applied", ["Kenji", "Noor"]],
  ["Source", "checkbox", "Job board", ["Kenji"]],
  ["Age", "radio", "≤7d", ["Amara", "Kenji", "Noor"]],
]) {
  test(`the ${filter} filter narrows the list without renumbering`, async ({ device }) => {
    await device.tapButton(filter);
    await device.getByRole(role, option).click();
    await device.tapButton(/^Show \d/);
    await expect.poll(() => listNames(device)).toEqual(expectedNames);
    await expect(device.getButton(/^3 .*Kenji/)).toBeVisible();
  });
}

test("filters that match nobody offer Clear filters", async ({ device }) => {
  await device.getByRole("checkbox", "Starred only").click();
  await expect(device.getText("No candidates match")).toBeVisible();
  await device.tapButton("Clear filters");
  await expect.poll(() => listNames(device)).toHaveLength(4);
});

test("a live change updates one row without a list download, once the pointer is released", async ({
  server,
  device,
}) => {
  await device.startSwipe(/Amara/, 50);
  const requestUrls = [];
  device.page.on("request", (request) => requestUrls.push(request.url()));
  const rowResponse = device.page.waitForResponse("**/api/candidates/noor/summary");
  await server.intake.sendEvents([buildScore("noor", 99)]);
  await rowResponse;
  await device.page.waitForTimeout(300);
  expect(await listNames(device)).toEqual(["Amara", "Jon", "Kenji", "Noor"]);

  await device.page.mouse.up();
  await expect.poll(() => listNames(device)).toEqual(["Noor", "Amara", "Jon", "Kenji"]);
  expect(requestUrls.filter((url) => url.endsWith("/jobs/j1/candidates"))).toEqual([]);
});

test("a pass that is confirmed while the pointer is on another row stays applied", async ({
  server,
  device,
}) => {
  await device.setOffline(true);
  await device.swipeRow(/Amara/, -150);
  await expect.poll(() => listNames(device)).toEqual(["Jon", "Kenji", "Noor"]);
  await device.startSwipe(/Kenji/, 50);
  await device.setOffline(false);
  await expect.poll(() => server.queryRows("select from stage_changes")).toHaveLength(1);
  await device.page.waitForTimeout(300);
  expect(await listNames(device)).toEqual(["Jon", "Kenji", "Noor"]);
});

test("offline, the candidate screen shows the pipeline's stage when that is newer", async ({
  server,
  device,
}) => {
  await device.tapButton(/Kenji/);
  await expect(device.getText("Reasons from evidence.")).toBeVisible();
  await device.tapButton("Back");
  await server.intake.sendEvents([buildMove({ id: "kenji", stageId: "onsite" })]);
  await expect(device.getButton(/Kenji.*Onsite/)).toBeVisible();
  await device.setOffline(true);
  await device.tapButton(/Kenji/);
  await expect(device.getButton("Stage: Onsite")).toBeVisible();
});

test("a refused action is reported and does not block the next one", async ({ server, device }) => {
  await device.setOffline(true);
  await device.getByRole("checkbox", "Star Jon").click();
  await device.getByRole("checkbox", "Star Kenji").click();
  await server.intake.sendEvents([buildCandidateDeletion({ id: "jon" })]);
  await device.setOffline(false);
  await expect(device.getText(/Could not star .*no longer available/)).toBeVisible();
  await expect.poll(() => getServerCandidate(server, "kenji")).toMatchObject({ starred: true });
});

test("Pass on the candidate screen saves the chosen reason", async ({ server, device }) => {
  await device.tapButton(/Amara/);
  await device.tapButton("Pass");
  await device.getByRole("radio", "Location").click();
  await device.tapButton("Pass on candidate");
  await expect(device.getButton("Advance")).toBeDisabled();
  await expect
    .poll(() => getServerCandidate(server, "amara"))
    .toMatchObject({ rejected: true, rejectReason: "Location" });
});

test("Advance stops at the last active stage, and the picker hires", async ({ server, device }) => {
  await device.tapButton(/Amara/);
  await device.tapButton("Advance");
  await device.tapButton("Advance");
  await expect(device.getButton("Advance")).toBeDisabled();
  await device.tapButton("Stage: Offer");
  await device.getByRole("radio", "Hired").click();
  await expect.poll(() => getServerCandidate(server, "amara")).toMatchObject({ stageId: "hired" });
});
