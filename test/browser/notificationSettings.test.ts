import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { submitSignIn } from "../support/appHost";
import { buildCandidates, buildEvaluation, buildInterview, buildJob } from "../support/events";
import { expect, test } from "./fixtures";

const getPreferences = async (server) =>
  (await server.queryRows("select preferences from managers"))[0].preferences;

test("acceptance check 9: Interview completed sends a push only while it is on", async ({
  server,
  device,
}) => {
  const finishInterview = (candidateId) =>
    server.intake.sendEvents([buildInterview({ candidateId }), buildEvaluation({ candidateId })]);
  async function setInterviewAlerts(isOn) {
    await device.getByRole("switch", "Interview completed").setChecked(isOn);
    await expect.poll(() => getPreferences(server)).toMatchObject({ interviewCompleted: isOn });
  }
  await server.intake.sendEvents(buildCandidates(2, 1, { silent: true }));
  await device.openNotifications();

  await setInterviewAlerts(false);
  await finishInterview("c1");
  expect(await server.waitForOutcomes()).toEqual([]);

  await setInterviewAlerts(true);
  await finishInterview("c2");
  await device.banners.click();
  await expect(device.getHeading("Applicant 2")).toBeVisible();
});

test("chosen jobs are saved for one kind of alert", async ({ server, device }) => {
  await server.intake.sendEvents([buildJob({ id: "j2", title: "Courier" })]);
  await device.openNotifications();
  await device.tapButton("Jobs for New applicant: All jobs");
  await device.getByRole("radio", "Chosen jobs").click();
  await device.getByRole("checkbox", "Data Analyst").uncheck();
  await device.tapButton("Done");
  await expect(device.getButton("Jobs for New applicant: 1 job")).toBeVisible();
  await expect
    .poll(() => getPreferences(server))
    .toMatchObject({ jobIds: { newApplicant: ["j2"], interviewCompleted: null } });
});

test("a toggle that cannot be saved is reverted with a message", async ({ device }) => {
  await device.openNotifications();
  await expect(device.getByRole("switch", "Stage changed")).toBeChecked();
  await device.setOffline(true);
  await device.getByRole("switch", "Stage changed").click();
  await expect(device.getText("Not saved.")).toBeVisible();
  await expect(device.getByRole("switch", "Stage changed")).toBeChecked();
});

test("the alert text choice updates its preview", async ({ server, device }) => {
  await device.openNotifications();
  await device.getByRole("radio", "Private").click();
  await expect(device.getText("A candidate finished the interview")).toBeVisible();
  await expect.poll(() => getPreferences(server)).toMatchObject({ text: "private" });
});

test("the test alert reports the gateway's refusal, and then its arrival", async ({
  server,
  device,
}) => {
  server.gateways.apns.setInterceptor(() => createApnsError(400, "BadDeviceToken"));
  await device.openNotifications();
  await device.tapButton("Send a test alert");
  await expect(device.getText("Reason: BadDeviceToken")).toBeVisible();
  server.gateways.apns.setInterceptor(null);
  await device.tapButton("Send a test alert");
  await expect(device.getText("The test alert arrived.")).toBeVisible();
});

test.describe("with push permission denied", () => {
  let device;
  test.beforeEach(async ({ openDevice }) => {
    device = await openDevice();
    await device.page.evaluate(() => localStorage.setItem("fake/push-permission", "denied"));
    await submitSignIn(device.page);
  });

  test("acceptance check 12: Notifications shows the banner and Open Settings", async ({
    server,
  }) => {
    await device.openNotifications();
    await expect(device.getText("Notifications are off")).toBeVisible();
    await expect(device.getButton("Open Settings")).toBeVisible();
    expect(await server.queryRows("select from devices")).toEqual([]);
  });

  test("granting it from the Alerts tab hides the banner and registers the device", async ({
    server,
  }) => {
    await device.openTab("Alerts");
    await device.tapButton("Open Settings");
    await device.tapButton("Allow");
    await expect(device.getText("Notifications are off")).toBeHidden();
    await expect.poll(() => server.queryRows("select from devices")).toHaveLength(1);
  });
});
