import { PassThrough } from "node:stream";
import Fastify from "fastify";
import type { MockGateways } from "./gateways/mockGateways";

/** Relays every push that a mock gateway accepts to browsers, as server-sent events on /pushes. */
export function createPushRelay(gateways: MockGateways) {
  const server = Fastify({ forceCloseConnections: true });
  server.get("/pushes", (_request, reply) => {
    const stream = new PassThrough();
    stream.on(
      "close",
      gateways.onPush(({ token, title, body, data, collapseId }) =>
        stream.write(`data: ${JSON.stringify({ token, title, body, data, collapseId })}\n\n`),
      ),
    );
    stream.write("retry: 500\n\n");
    return reply.type("text/event-stream").send(stream);
  });
  return server;
}
