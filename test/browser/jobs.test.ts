import { buildCandidate, buildJobStatus } from "../support/events";
import { expect, test } from "./fixtures";

test("acceptance check 10: a confirmed Pause shows on this device and on a second one", async ({
  device,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await device.tapButton("Options for Data Analyst");
  await device.tapButton("Pause");
  await expect(secondDevice.getButton(/^Data Analyst.*Published/)).toBeVisible();
  await device.tapButton("Pause job");
  await expect(device.getButton("Publish")).toBeVisible();
  await device.tapButton("Close");
  await expect(device.getButton(/^Data Analyst.*Paused/)).toBeVisible();
  await expect(secondDevice.getButton(/^Data Analyst.*Paused/)).toBeVisible();
});

test("counts update live", async ({ server, device }) => {
  await server.intake.sendEvents([buildCandidate()]);
  await expect(device.getButton(/^Data Analyst.*1 candidate.*1 new Applied 1/)).toBeVisible();
});

test("Pause needs a connection", async ({ device }) => {
  await device.tapButton("Options for Data Analyst");
  await device.setOffline(true);
  await device.tapButton("Pause");
  await expect(device.getText("Needs connection")).toBeVisible();
  await expect(device.getButton("Pause job")).toBeDisabled();
});

test("a closed job says Manage on web", async ({ server, device }) => {
  await server.intake.sendEvents([buildJobStatus({ status: "closed" })]);
  await device.tapButton("Options for Data Analyst");
  await expect(device.getText("Manage on web")).toBeVisible();
  await expect(device.getButton(/^(Publish|Pause)$/)).toBeHidden();
});

test("Share passes the application link to the share sheet", async ({ device }) => {
  await device.tapButton("Options for Data Analyst");
  await device.tapButton("Share");
  await expect(device.getText("Share https://jobs.fernhill.example/data-analyst")).toBeVisible();
});

test("an unknown route offers a way to Jobs", async ({ device }) => {
  await device.launchApp("/unknown");
  await device.tapButton("Go to Jobs");
  await expect(device.getButton(/^Data Analyst/)).toBeVisible();
});

test("a render error shows the error screen, and Try again recovers", async ({ device }) => {
  await device.page.route("**/api/jobs", (route) =>
    route.fulfill({ json: [{ id: "j1", candidateCount: 1 }] }),
  );
  await device.launchApp();
  await expect(device.getHeading("Something went wrong")).toBeVisible();
  await device.page.unroute("**/api/jobs");
  await device.tapButton("Try again");
  await expect(device.getButton(/^Data Analyst/)).toBeVisible();
});
