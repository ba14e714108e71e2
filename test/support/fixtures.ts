import { onTestFinished, test as baseTest } from "vitest";
import type { ManagerClient } from "./managerClient";
import { startTestServer, type TestServer } from "./testServer";

/** Starts a server that is disposed when the current test finishes. */
export async function startServerForTest(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(server.dispose);
  return server;
}

/** `manager` is m1, signed in, with an iOS device registered. */
export const test = baseTest.extend<{ server: TestServer; manager: ManagerClient }>({
  // oxlint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.dispose();
  },
  manager: async ({ server }, provide) => {
    const manager = await server.signIn();
    await manager.registerDevice();
    await provide(manager);
  },
});
