import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { runAdminQuery } from "@shortbell/dev/backend/databases";
import { startMockGateways } from "@shortbell/dev/backend/gateways/mockGateways";
import { createIntakeClient } from "@shortbell/dev/backend/intakeClient";
import { range } from "es-toolkit";
import { describe, expect, onTestFinished, test } from "vitest";
import { generateCertificate } from "../support/certificate";
import { createTestEnvironment } from "../support/environment";
import {
  buildCandidate,
  buildJob,
  buildManager,
  buildWorkspace,
  WORKSPACE_ID,
} from "../support/events";
import { signInManager } from "../support/managerClient";
import { spawnServer, startServerProcess } from "../support/serverProcess";

const BURST_SIZE = 300;

async function createEnvironment() {
  const environment = await createTestEnvironment();
  onTestFinished(environment.dispose);
  return environment;
}

async function startProcess(variables) {
  const server = await startServerProcess(variables);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

/** Returns while the server is sending BURST_SIZE pushes to a slow TLS gateway. */
async function startBurst() {
  const environment = await createEnvironment();
  const tls = await generateCertificate();
  const gateways = await startMockGateways(environment.directory, {
    tls,
    responseDelayMs: 100,
    streamLimit: 20,
  });
  onTestFinished(gateways.close);
  const variables = {
    ...environment.variables,
    ...gateways.variables,
    NODE_EXTRA_CA_CERTS: join(environment.directory, "ca.pem"),
  };
  await writeFile(variables.NODE_EXTRA_CA_CERTS, tls.cert);
  const alertIds = [];
  gateways.onPush((push) => alertIds.push(push.data.alertId));

  const server = await startProcess(variables);
  const intake = createIntakeClient(server.url, variables.INTAKE_KEY, WORKSPACE_ID);
  await intake.sendEvents([
    buildWorkspace(),
    buildManager(),
    ...range(BURST_SIZE / 5).map((id) => buildJob({ id })),
  ]);
  const manager = await signInManager(server.url);
  await manager.registerDevice();
  await intake.sendEvents(
    range(BURST_SIZE).map((id) => buildCandidate({ id, jobId: Math.floor(id / 5) })),
  );
  await expect.poll(() => alertIds.length).toBeGreaterThan(10);
  return { environment, variables, server, manager, alertIds };
}

describe("no acknowledged push is lost", () => {
  test("after SIGKILL", async () => {
    const { variables, server, alertIds } = await startBurst();
    await server.stop("SIGKILL");
    expect(alertIds.length).toBeLessThan(BURST_SIZE);
    await startProcess(variables);
    await expect.poll(() => new Set(alertIds).size).toBe(BURST_SIZE);
  });

  test("or repeated after SIGTERM with an open event stream", async () => {
    const { environment, variables, server, manager, alertIds } = await startBurst();
    await fetch(`${server.url}/events`, { headers: manager.headers });
    expect(await server.stop("SIGTERM")).toBe(0);
    await startProcess(variables);
    await expect
      .poll(() => environment.queryRows("select from pushes where outcome is null"))
      .toEqual([]);
    expect(alertIds).toHaveLength(BURST_SIZE);
  });

  test("after the database drops every connection and refuses new ones", async () => {
    const { environment, server, alertIds } = await startBurst();
    const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;
    await runAdminQuery(`alter database ${environment.databaseName} allow_connections false`);
    await runAdminQuery(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1",
      [environment.databaseName],
    );
    await expect.poll(getHealthStatus).toBe(503);

    await runAdminQuery(`alter database ${environment.databaseName} allow_connections true`);
    await expect.poll(() => new Set(alertIds).size).toBe(BURST_SIZE);
    expect(await getHealthStatus()).toBe(200);
  });
});

describe("startup", () => {
  test("two processes migrate an empty database together, and it has no records", async () => {
    const { variables, queryRows } = await createEnvironment();
    await Promise.all([startProcess(variables), startProcess(variables)]);
    expect(await queryRows("select from workspaces union all select from managers")).toEqual([]);
  });

  test.for([
    [
      "a missing setting",
      { INTAKE_KEY: "", PUBLIC_URL: "" },
      /^PUBLIC_URL must be .*\nAlso set INTAKE_KEY.*\n$/,
    ],
    [
      "a partial APNs configuration",
      { APNS_TOPIC: "app" },
      /^Set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID,.*\n$/,
    ],
    [
      "an unreadable key file",
      { FCM_CREDENTIALS_FILE: "missing.json" },
      /^FCM_CREDENTIALS_FILE must be .*ENOENT.*\n$/,
    ],
    [
      "an unreachable database",
      { DATABASE_URL: "postgres://127.0.0.1:1/none" },
      /^Cannot open .*\n.*DATABASE_URL.*\n$/,
    ],
  ])("%s ends in a short instruction", async ([, overrides, expectedOutput]) => {
    const { output, exitCode } = spawnServer({
      ...(await createEnvironment()).variables,
      ...overrides,
    });
    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(expectedOutput);
  });

  test("a port in use ends in a short instruction", async () => {
    const { variables } = await createEnvironment();
    const { url } = await startProcess(variables);
    const { output, exitCode } = spawnServer({ ...variables, PORT: new URL(url).port });
    expect(await exitCode).toBe(1);
    expect(output.stderr).toMatch(/^Cannot listen .*EADDRINUSE.*\n.*PORT.*\n$/);
  });
});
