import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import { StartupError } from "@shortbell/server/startupError";
import { attemptAsync } from "es-toolkit";

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
export const EXPO_VARIABLES = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  BROWSER: "none",
};

export const APP_PORT = Number(process.env.APP_PORT || 8081);
export const APP_URL = `http://localhost:${APP_PORT}`;

/** Expo would prompt for another port, which the printed address could not follow. */
export async function checkAppPort(): Promise<void> {
  const probe = createServer();
  const [error] = await attemptAsync(() => once(probe.listen(APP_PORT), "listening"));
  if (error)
    throw new StartupError(
      `Cannot use port ${APP_PORT} for the app. Stop the process that uses it, or set APP_PORT.`,
    );
  await once(probe.close(), "close");
}

/** Starts Metro for the Expo project in `directory`, and resolves once the web bundle is built. */
export async function startExpo(
  directory: URL,
  variables: Record<string, string> = {},
): Promise<void> {
  console.log("Bundling the app. The first run takes about a minute.");
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", "--localhost", "--port", String(APP_PORT)],
    {
      cwd: directory,
      env: { ...process.env, ...EXPO_VARIABLES, ...variables },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  process.on("exit", () => metro.kill());
  metro.on("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(0));

  for (;;) {
    const [, html] = await attemptAsync(async () => (await fetch(APP_URL)).text());
    const bundlePath = /<script src="([^"]+)"/.exec(html ?? "")?.[1];
    if (bundlePath) return void (await (await fetch(new URL(bundlePath, APP_URL))).arrayBuffer());
    await delay(500);
  }
}
