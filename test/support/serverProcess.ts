import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import packageJson from "../../package.json" with { type: "json" };
import { waitUntil } from "./waitUntil";

export const PROJECT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

const START_ARGUMENTS = packageJson.scripts.start.replace(/^.*node /, "").split(" ");

/** Spawns the production entry point, as `npm start` does. */
export function spawnServer(variables: Record<string, string | undefined>) {
  const child = spawn(process.execPath, START_ARGUMENTS, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const exitCode = once(child, "close").then(([code]): number | null => code);
  return { child, output, exitCode };
}

export async function startServerProcess(variables: Record<string, string | undefined>) {
  const { child, output, exitCode } = spawnServer(variables);
  const findUrl = () => /listening at (http:[^"]+)"/.exec(output.stdout)?.[1];
  await waitUntil(() => findUrl() !== undefined || child.exitCode !== null);
  const url = findUrl();
  if (!url) throw new Error(`The server exited during startup: ${output.stderr}`);
  return {
    url,
    pid: Number(child.pid),
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}
