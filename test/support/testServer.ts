import type { MockGatewayOptions, ReceivedPush } from "@shortbell/dev/backend/gateways/mockGateway";
import { startMockGateways } from "@shortbell/dev/backend/gateways/mockGateways";
import { createIntakeClient } from "@shortbell/dev/backend/intakeClient";
import { createServer } from "@shortbell/server/createServer";
import { openDatabase } from "@shortbell/server/db/database";
import { createLogger } from "@shortbell/server/logging";
import { createGateways } from "@shortbell/server/push/createGateways";
import { readSettings } from "@shortbell/server/settings";
import { SECOND_MS } from "@shortbell/shared";
import { createTestEnvironment } from "./environment";
import { buildJob, buildManager, buildWorkspace, WORKSPACE_ID } from "./events";
import { signInManager } from "./managerClient";
import { waitUntil } from "./waitUntil";

interface TestServerOptions {
  readonly gateway?: MockGatewayOptions;
  readonly variables?: Record<string, string | undefined>;
}

/** Real time plus an offset, so that tests skip waits of minutes or days. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs: number) => void (offsetMs += durationMs),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** An in-process server on its own database and mock gateways, with manager m1 and job j1. */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = await createTestEnvironment();
  const gateways = await startMockGateways(environment.directory, options.gateway);
  const settings = readSettings({
    ...environment.variables,
    ...gateways.variables,
    ...options.variables,
  });
  const clock = createTestClock();
  const logLines: string[] = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  const pushes: ReceivedPush[] = [];
  gateways.onPush((push) => pushes.push(push));
  const httpServers: ReturnType<typeof createServer>[] = [];

  /** Starts a further server instance on the same database. */
  async function startInstance() {
    const database = await openDatabase(settings.databaseUrl, logger);
    const context = {
      settings,
      database,
      gateways: createGateways(settings, clock),
      clock,
      logger,
    };
    const httpServer = createServer(context);
    httpServers.push(httpServer);
    const url = await httpServer.listen({ host: "127.0.0.1", port: 0 });
    return {
      context,
      httpServer,
      url,
      intake: createIntakeClient(url, settings.intakeKey, WORKSPACE_ID),
      signIn: (managerId?: string) => signInManager(url, managerId),
    };
  }

  const instance = await startInstance();
  settings.publicUrl = instance.url;
  await instance.intake.sendEvents([buildWorkspace(), buildManager(), buildJob()]);

  return {
    ...instance,
    databaseName: environment.databaseName,
    queryRows: environment.queryRows,
    settings,
    gateways,
    clock,
    logLines,
    /** Every push that a mock gateway has accepted, in order. */
    pushes,
    startInstance,
    /** Skips the move debounce interval and waits until every move has been reported. */
    async finalizeMoves() {
      clock.advanceTime(10 * SECOND_MS);
      await waitUntil(
        async () => (await environment.queryRows("select from pending_moves")).length === 0,
      );
    },
    /** Waits until no push is pending, and returns every push's outcome and reason. */
    async waitForOutcomes() {
      const selectOutcomes = () =>
        environment.queryRows("select outcome, reason from pushes order by alert_id, id");
      await waitUntil(async () =>
        (await selectOutcomes()).every(({ outcome }) => outcome !== null),
      );
      return selectOutcomes();
    },
    async dispose() {
      gateways.close();
      await Promise.all(
        httpServers.map((httpServer) => {
          const closing = httpServer.close();
          httpServer.server.closeAllConnections();
          return closing;
        }),
      );
      await environment.dispose();
    },
  };
}
