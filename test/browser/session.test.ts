import { signInOnPage, submitSignIn } from "../support/appHost";
import {
  buildCandidate,
  buildJobDeletion,
  buildManager,
  getCredentials,
  hashPassword,
} from "../support/events";
import { expect, test } from "./fixtures";

const listStoredValues = (page) =>
  page.evaluate(() => JSON.stringify(Object.entries(localStorage)));

test("acceptance check 1: a workspace without jobs shows the empty state", async ({
  server,
  openDevice,
}) => {
  await server.intake.sendEvents([buildJobDeletion()]);
  const device = await openDevice();
  await signInOnPage(device.page);
  await expect(device.getText("No jobs yet; create one on the web.")).toBeVisible();
});

for (const [situation, fields, message] of [
  ["a malformed email", { email: "priya" }, "Enter a valid email address."],
  ["an empty password", { password: "" }, "Enter your password."],
  [
    "an unknown account",
    getCredentials("unknown"),
    "No hiring-manager account found; set one up on the web.",
  ],
  ["a wrong password", { password: "wrong" }, "Wrong password."],
]) {
  test(`sign-in with ${situation} explains it and keeps the typed email`, async ({
    openDevice,
  }) => {
    const device = await openDevice();
    const credentials = { ...getCredentials(), ...fields };
    await submitSignIn(device.page, credentials);
    await expect(device.getText(message)).toBeVisible();
    await expect(device.page.getByLabel("Email")).toHaveValue(credentials.email);
  });
}

test("offline, sign-in shows a banner and is disabled", async ({ openDevice }) => {
  const device = await openDevice();
  await expect(device.getButton("Sign in")).toBeEnabled();
  await device.setOffline(true);
  await expect(device.getText("You are offline")).toBeVisible();
  await expect(device.getButton("Sign in")).toBeDisabled();
});

test("sign-out removes the registration, the session and the cached data", async ({
  server,
  device,
}) => {
  await server.intake.sendEvents([buildCandidate()]);
  await expect.poll(() => listStoredValues(device.page)).toContain("Mai Tran");
  await device.openTab("Account");
  await device.tapButton("Sign out");
  await expect
    .poll(() => server.queryRows("select from devices union all select from sessions"))
    .toEqual([]);
  await expect(device.banners).toHaveCount(0);
  expect(await listStoredValues(device.page)).not.toMatch(/Mai Tran|Data Analyst|Manager m1/);
});

test("an offline sign-out reaches the server after a restart and a reconnect", async ({
  server,
  device,
}) => {
  await device.setOffline(true);
  await device.openTab("Account");
  await device.tapButton("Sign out");
  await device.launchApp();
  await expect(device.getText("Signed out on this phone")).toBeVisible();
  await device.setOffline(false);
  await expect(device.getText("Signed out on this phone")).toBeHidden();
  expect(await server.queryRows("select from sessions")).toEqual([]);
});

test.describe("with a star queued offline", () => {
  test.beforeEach(async ({ server, device }) => {
    await server.intake.sendEvents([
      buildManager({ id: "m2" }),
      buildCandidate({}, { silent: true }),
    ]);
    await device.tapButton(/^Data Analyst/);
    await expect(device.getButton(/Mai Tran/)).toBeVisible();
    await device.setOffline(true);
    await device.getByRole("checkbox", "Star Mai Tran").click();
    await device.tapButton("Back");
  });

  test("sign-out asks first", async ({ device }) => {
    await device.openTab("Account");
    await device.tapButton("Sign out");
    await expect(device.getText("1 change not sent yet")).toBeVisible();
    await device.tapButton("Sign out anyway");
    await expect(device.getButton("Sign in")).toBeVisible();
  });

  test("an expired session keeps the star for its own manager only", async ({ server, device }) => {
    await server.intake.sendEvents([
      buildManager({ passwordHash: hashPassword(getCredentials().password) }),
    ]);
    await device.setOffline(false);
    await expect(device.getText("Your session has ended")).toBeVisible();
    await device.signIn("m2");
    await device.openTab("Account");
    await device.tapButton("Sign out");
    expect(await server.queryRows("select from stars")).toEqual([]);

    await device.signIn("m1");
    await expect
      .poll(() => server.queryRows("select id from stars join managers on key = manager_key"))
      .toEqual([{ id: "m1" }]);
  });
});
