import { SECOND_MS } from "@shortbell/shared";
import type { FastifyInstance } from "fastify";

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

/** `close` waits for every connection, including busy keep-alive ones and paused downloads. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  server.addHook("preClose", async () => {
    const idleTimer = setInterval(() => server.server.closeIdleConnections(), 100).unref();
    const deadlineTimer = setTimeout(
      () => server.server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    ).unref();
    server.server.once("close", () => {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    });
  });
}
