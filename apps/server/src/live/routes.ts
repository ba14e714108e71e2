import { finished, PassThrough } from "node:stream";
import { HEARTBEAT_INTERVAL_MS, type LiveEvent } from "@shortbell/shared";
import { getPrincipal } from "../accounts/authentication";
import { authenticateSession, type Principal } from "../accounts/sessions";
import type { ServerContext } from "../context";
import type { NotificationEmitter } from "../db/notifications";
import { HttpError } from "../http/errors";
import { getBearerToken, type Routes } from "../http/routes";

const MAX_STREAMS_PER_MANAGER = 20;
const MAX_BUFFERED_BYTES = 2 ** 20;
const HEARTBEAT = ":\n\n";

export function registerEventStreamRoute(
  routes: Routes,
  context: ServerContext,
  notifications: NotificationEmitter,
) {
  const openStreams = new Set<PassThrough>();
  function endAllStreams() {
    for (const stream of openStreams) stream.end();
  }
  // Events published while LISTEN was disconnected are lost. Clients refetch when they reconnect.
  notifications.on("connected", endAllStreams);
  routes.addHook("preClose", async () => endAllStreams());

  routes.get(
    "/events",
    {
      schema: {
        summary: "Stream changes as server-sent events",
        description: "Each event's data is a JSON object with a `type` and the ids it concerns.",
      },
      compress: false,
    },
    async (request, reply) => {
      const principal = getPrincipal(request);
      if (
        notifications.listenerCount(`manager:${principal.managerKey}`) >= MAX_STREAMS_PER_MANAGER
      ) {
        throw new HttpError(
          429,
          "too_many_streams",
          `A manager can have at most ${MAX_STREAMS_PER_MANAGER} open event streams.`,
        );
      }
      const stream = createEventStream(notifications, principal);
      openStreams.add(stream);
      stream.on("close", () => openStreams.delete(stream));
      finished(reply.raw, () => stream.destroy());

      // The session may have ended between authentication and the subscription above.
      await authenticateSession(context, getBearerToken(request));
      return reply.type("text/event-stream").header("x-accel-buffering", "no").send(stream);
    },
  );
}

function createEventStream(notifications: NotificationEmitter, principal: Principal): PassThrough {
  const stream = new PassThrough();

  function writeChunk(chunk: string) {
    if (stream.writableLength > MAX_BUFFERED_BYTES) stream.destroy();
    if (stream.writable) stream.write(chunk);
  }
  const writeEvent = (event?: LiveEvent) => writeChunk(`data: ${JSON.stringify(event)}\n\n`);
  const subscriptions = [
    [`workspace:${principal.workspaceId}`, writeEvent],
    [`manager:${principal.managerKey}`, writeEvent],
    [`session-ended:${principal.sessionKey}`, () => stream.end()],
  ] as const;

  for (const [topic, listener] of subscriptions) notifications.on(topic, listener);
  const heartbeatTimer = setInterval(() => writeChunk(HEARTBEAT), HEARTBEAT_INTERVAL_MS);
  stream.on("close", () => {
    clearInterval(heartbeatTimer);
    for (const [topic, listener] of subscriptions) notifications.off(topic, listener);
  });

  // The first chunk flushes the response headers.
  writeChunk(HEARTBEAT);
  return stream;
}
