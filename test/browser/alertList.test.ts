import { buildCandidate, buildCandidates, buildEvaluation } from "../support/events";
import { expect, test } from "./fixtures";

const getAlertsTab = (device, unreadCount) =>
  device.getByRole("tab", unreadCount ? `Alerts, ${unreadCount} unread` : "Alerts");
const hideBanners = (device) =>
  device.page.addStyleTag({ content: "[data-testid=push-banner] { display: none }" });

test("the list, the tab count and the grade update live", async ({ server, device }) => {
  await device.openTab("Alerts");
  await expect(device.getText("No alerts yet")).toBeVisible();
  await server.intake.sendEvents([buildCandidate()]);
  await expect(device.getButton(/Mai Tran.*Unread.*Applied for Data Analyst/)).toBeVisible();
  await expect(getAlertsTab(device, 1)).toBeVisible();
  await server.intake.sendEvents([buildEvaluation()]);
  await expect(device.getButton(/Grade A.*Mai Tran/)).toBeVisible();
});

test("Next unread steps through every unread candidate", async ({ server, device }) => {
  await hideBanners(device);
  await server.intake.sendEvents(buildCandidates(3));
  await device.openTab("Alerts");
  await device.tapButton(/^Applicant 3/);
  await device.tapButton("Next unread (2)");
  await expect(device.getHeading("Applicant 2")).toBeVisible();
  await device.tapButton("Next unread (1)");
  await expect(device.getHeading("Applicant 1")).toBeVisible();
  await expect(device.getButton(/Next unread/)).toBeHidden();
  await expect.poll(() => server.queryRows("select from alerts where read_at is null")).toEqual([]);
});

test("opening a candidate from the pipeline clears that alert's tray entry and badge on two devices", async ({
  server,
  device,
  openDevice,
}) => {
  const secondDevice = await openDevice("/#platform=android");
  await secondDevice.signIn();
  await hideBanners(device);
  await server.intake.sendEvents(buildCandidates(2));
  await expect(secondDevice.banners).toHaveCount(2);
  await device.openCandidate(/Applicant 1/);
  for (const { banners, page } of [device, secondDevice]) {
    await expect(banners).toHaveText([/Applicant 2/]);
    await expect(page.locator("html")).toHaveAttribute("data-badge-count", "1");
  }
});

test("Mark all read works offline, and leaves a later alert unread", async ({ server, device }) => {
  await hideBanners(device);
  await server.intake.sendEvents(buildCandidates(60));
  await device.openTab("Alerts");
  await expect(device.getButton(/^Applicant 60/)).toBeVisible();
  await device.setOffline(true);
  await device.tapButton("Mark all read");
  await expect(getAlertsTab(device, 0)).toBeVisible();

  await server.intake.sendEvents(buildCandidates(1, 61));
  await device.setOffline(false);
  await expect(getAlertsTab(device, 1)).toBeVisible();
  await expect
    .poll(() => server.queryRows("select from alerts where read_at is null"))
    .toHaveLength(1);
});

test("scrolling loads older pages", async ({ server, device }) => {
  await server.intake.sendEvents(buildCandidates(120));
  await device.openTab("Alerts");
  await device.getButton(/^Applicant 118/).hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 3000);
    await expect(device.getButton(/^Applicant 1 /)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("the app polls while the event stream is down", async ({ server, device }) => {
  await device.page.route("**/api/events", (route) => route.abort());
  await device.page.clock.install();
  await device.launchApp();
  await expect(device.getText("0 candidates")).toBeVisible();
  await server.intake.sendEvents([buildCandidate()]);
  await device.page.clock.fastForward(15_000);
  await expect(getAlertsTab(device, 1)).toBeVisible({ timeout: 5000 });
});
