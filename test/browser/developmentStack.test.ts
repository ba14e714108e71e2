import { spawn } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { SAMPLE_LOGIN } from "@shortbell/dev/sample/logins";
import getPort from "get-port";
import { submitSignIn } from "../support/appHost";
import { createTestEnvironment } from "../support/environment";
import { PROJECT_DIRECTORY } from "../support/serverProcess";
import { waitUntil } from "../support/waitUntil";

const STARTUP_TIMEOUT_MS = 600_000;

// One worker, so that the tests share one `npm run dev`.
test.describe.configure({ mode: "default" });

let environment;
let devProcess;
let consoleUrl;

test.beforeAll(async () => {
  test.setTimeout(STARTUP_TIMEOUT_MS);
  environment = await createTestEnvironment();
  devProcess = spawn("npm", ["run", "dev"], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: environment.variables.DATABASE_URL,
      PORT: await getPort(),
      APP_PORT: await getPort(),
    },
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
  });
  devProcess.stdout.on("data", (chunk) => (consoleUrl ??= /Open (http\S+)/.exec(chunk)?.[1]));
  await waitUntil(
    () => consoleUrl !== undefined || devProcess.exitCode !== null,
    STARTUP_TIMEOUT_MS,
  );
});

test.afterAll(async () => {
  // Ctrl-C signals the whole process group.
  process.kill(-devProcess.pid, "SIGINT");
  await once(devProcess, "close");
  await environment.dispose();
  await rm(join(PROJECT_DIRECTORY, ".cache", environment.databaseName), { recursive: true });
});

async function openSignedInApp(page) {
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto(consoleUrl);
  const app = page.frameLocator("iframe");
  await Promise.all([page.waitForResponse("**/devices"), submitSignIn(app, SAMPLE_LOGIN)]);
  return app;
}

for (const [action, expectedText] of [
  ["Finish an interview", "fit score"],
  ["Someone applies", "Strengths"],
]) {
  test(`npm run dev: "${action}" shows a banner that opens the candidate`, async ({ page }) => {
    const app = await openSignedInApp(page);
    await page.getByRole("button", { name: action }).click();
    await app.getByTestId("push-banner").click();
    await expect(app.getByText(expectedText)).toBeVisible();
    for (const name of ["Backend Engineer", "Jobs"]) {
      await app.getByRole("button", { name: "Back", exact: true }).click();
      await expect(app.getByRole("heading", { name })).toBeVisible();
    }
  });
}

test('npm run dev: "Expire the session" returns to Sign-in', async ({ page }) => {
  const app = await openSignedInApp(page);
  await page.getByRole("button", { name: "Expire the session" }).click();
  await expect(app.getByText("Your session has ended")).toBeVisible();
});
