import { HEARTBEAT_INTERVAL_MS, liveEventSchema } from "@shortbell/shared";
import { debounce } from "es-toolkit";
import { createParser } from "eventsource-parser";
import { ApiError, type EventSubscriber } from "../ports";

/** A connection that misses two heartbeats is half-open, as after a change of network. */
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export type StreamingFetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export async function readEventStream(
  streamingFetch: StreamingFetch,
  url: string,
  headers: Record<string, string>,
  { signal, onOpen, onEvent }: EventSubscriber,
): Promise<void> {
  const connection = new AbortController();
  const closeConnection = () => connection.abort();
  const restartIdleTimer = debounce(closeConnection, IDLE_TIMEOUT_MS, {
    signal: connection.signal,
  });
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      // A newer server can send event types that this version does not know.
      const event = liveEventSchema.safeParse(JSON.parse(data)).data;
      if (event) onEvent(event);
    },
  });

  signal.addEventListener("abort", closeConnection);
  try {
    restartIdleTimer();
    const { status, body } = await streamingFetch(url, {
      headers: { ...headers, accept: "text/event-stream" },
      signal: connection.signal,
    });
    if (status !== 200 || !body)
      throw new ApiError(status, `GET /events returned status ${status}`);
    onOpen();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(null, `GET /events failed: ${String(error)}`);
  } finally {
    signal.removeEventListener("abort", closeConnection);
    closeConnection();
  }
}
