import { EventEmitter, once } from "node:events";
import http2, {
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from "node:http2";
import type { AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";

/** A push that a mock gateway accepted, decoded as expo-notifications would decode it. */
export interface ReceivedPush {
  readonly token: string;
  readonly title: string;
  readonly body: string;
  readonly data: Record<string, string>;
  readonly collapseId: string;
  readonly isAudible: boolean;
  readonly headers: IncomingHttpHeaders;
  readonly payload: unknown;
}

export interface GatewayRequest {
  readonly headers: IncomingHttpHeaders;
  readonly body: string;
}

export interface GatewayResponse {
  readonly status: number;
  readonly body?: unknown;
  readonly headers?: OutgoingHttpHeaders;
}

export interface MockGatewayOptions {
  readonly responseDelayMs?: number;
  /** The stream limit after a connection's first valid request. Until then it is 1, as at APNs. */
  readonly streamLimit?: number;
  readonly tls?: { readonly key: string; readonly cert: string };
}

/** Overrides the response to a valid request. Undefined accepts the push. */
type Interceptor = (push: ReceivedPush) => GatewayResponse | "no-response" | undefined;

export type MockGateway = Awaited<ReturnType<typeof startMockGateway>>;

/** An HTTP/2 server on loopback. `parseRequest` implements one gateway's validation. */
export async function startMockGateway(
  parseRequest: (request: GatewayRequest) => Promise<ReceivedPush | GatewayResponse>,
  { responseDelayMs = 0, streamLimit = 1000, tls }: MockGatewayOptions,
) {
  const events = new EventEmitter<{ push: [ReceivedPush]; connection: [] }>().setMaxListeners(0);
  const sessions = new Set<ServerHttp2Session>();
  const authenticatedSessions = new WeakSet<object>();
  const serverOptions = { settings: { maxConcurrentStreams: 1 }, maxSessionMemory: 100 };
  const server = tls
    ? http2.createSecureServer({ ...serverOptions, ...tls })
    : http2.createServer(serverOptions);
  let interceptor: Interceptor | null = null;

  async function handleRequest(stream: ServerHttp2Stream, request: GatewayRequest) {
    const push = await parseRequest(request);
    if ("status" in push) return sendResponse(stream, push);

    const { session } = stream;
    if (session && !session.destroyed && !authenticatedSessions.has(session)) {
      authenticatedSessions.add(session);
      session.settings({ maxConcurrentStreams: streamLimit });
    }
    const response = interceptor?.(push) ?? { status: 200 };
    if (response === "no-response") return;
    if (response.status === 200) events.emit("push", push);
    if (responseDelayMs > 0) await delay(responseDelayMs);
    sendResponse(stream, response);
  }

  server.on("session", (session: ServerHttp2Session) => {
    sessions.add(session);
    session.on("close", () => sessions.delete(session));
    events.emit("connection");
  });
  server.on("stream", (stream: ServerHttp2Stream, headers: IncomingHttpHeaders) => {
    let body = "";
    stream.setEncoding("utf8");
    stream.on("data", (chunk: string) => (body += chunk));
    stream.on("end", () => void handleRequest(stream, { headers, body }));
    stream.on("error", () => stream.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function dropConnections() {
    for (const session of sessions) session.destroy();
  }

  return {
    origin: `${tls ? "https" : "http"}://127.0.0.1:${(server.address() as AddressInfo).port}`,
    events,
    dropConnections,
    setInterceptor(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
    sendGoaway() {
      for (const session of sessions) session.close();
    },
    close() {
      dropConnections();
      server.close();
    },
  };
}

function sendResponse(stream: ServerHttp2Stream, { status, headers, body }: GatewayResponse) {
  if (stream.destroyed || stream.closed) return;
  stream.respond({ ":status": status, ...headers });
  stream.end(JSON.stringify(body));
}
