import { withTimeout } from "es-toolkit";
import { z } from "zod";
import { getPushBacklog } from "./alerts/pushQueue";
import type { ServerContext } from "./context";
import { HttpError } from "./http/errors";
import type { Routes } from "./http/routes";

const DATABASE_TIMEOUT_MS = 3000;

const healthSchema = z.object({
  oldestOverduePushAgeMs: z.int().describe("How long the oldest due push has waited; 0 if none."),
  pendingPushCount: z.int(),
  retryingPushCount: z.int().describe("Pending pushes whose last attempt failed."),
});

export function registerHealthRoute(routes: Routes, { database, clock, logger }: ServerContext) {
  routes.get(
    "/health",
    {
      schema: {
        summary: "Database connectivity and push backlog",
        response: { 200: healthSchema },
      },
    },
    async () => {
      try {
        return await withTimeout(
          () => getPushBacklog(database, clock.getNow()),
          DATABASE_TIMEOUT_MS,
        );
      } catch (err) {
        logger.error({ err }, "health check failed");
        throw new HttpError(503, "database_unavailable", "The database is not responding.");
      }
    },
  );
}
