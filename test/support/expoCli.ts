import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI_PATH, EXPO_VARIABLES } from "@shortbell/dev/backend/expoProcess";
import { PROJECT_DIRECTORY } from "./serverProcess";

export const WEB_BUNDLE_DIRECTORY = join(PROJECT_DIRECTORY, "dev/dist");

export function runExpo(
  projectDirectory: string,
  args: string[],
  variables: Record<string, string> = {},
) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXPO_VARIABLES,
      NODE_ENV: "production",
      EXPO_NO_DOTENV: "1",
      ...variables,
    },
  });
}

/** Builds the dev entry in production mode. */
export default async function exportWebBundle(): Promise<void> {
  await runExpo(join(PROJECT_DIRECTORY, "dev"), ["export", "--platform", "web"]);
}
