import type { FastifyInstance } from "fastify";
import { systemClock } from "./clock";
import { createServer } from "./createServer";
import { openDatabase } from "./db/database";
import { getErrorSummary, type Logger } from "./logging";
import { startThreadedGateways } from "./push/threadedGateways";
import type { Settings } from "./settings";
import { StartupError } from "./startupError";

/** Migrates the database and listens. `configure` is passed to `createServer`. */
export async function startServer(
  settings: Settings,
  logger: Logger,
  configure?: (server: FastifyInstance) => void,
): Promise<FastifyInstance> {
  const clock = systemClock;
  const database = await openDatabase(settings.databaseUrl, logger);
  const gateways = startThreadedGateways(settings);
  const server = createServer({ settings, database, gateways, clock, logger }, configure);
  try {
    await server.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await server.close();
    throw new StartupError(
      `Cannot listen on ${settings.host}:${settings.port}: ${getErrorSummary(error)}.\n` +
        "Stop the process that uses the port, or set HOST and PORT.",
    );
  }
  return server;
}
