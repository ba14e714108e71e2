import { EventEmitter } from "node:events";
import { type LiveEvent, SECOND_MS } from "@shortbell/shared";
import pg from "pg";
import type { Logger } from "../logging";
import { startPollingWorker } from "../pollingWorker";
import type { Database, Queryable } from "./database";
import type { GatewayName } from "./schema";

const CHANNEL = "shortbell";

/** A message to every server process. Its JSON must stay under NOTIFY's limit of 8,000 bytes. */
export type Notification =
  | { readonly topic: `workspace:${string}` | `manager:${number}`; readonly event: LiveEvent }
  | {
      readonly topic: `session-ended:${number}` | `pushes-due:${GatewayName}`;
      readonly event?: undefined;
    };

/** Emits each notification under its topic, and "connected" after every (re)connection. */
export type NotificationEmitter = EventEmitter<
  Record<Notification["topic"] | "connected", [event?: LiveEvent]>
>;

/** Inside a transaction, PostgreSQL delivers the notifications only if it commits. */
export async function publishNotifications(
  database: Queryable,
  notifications: readonly Notification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const payloads = new Set(notifications.map((notification) => JSON.stringify(notification)));
  await database.$client.query("select pg_notify($1, payload) from unnest($2::text[]) payload", [
    CHANNEL,
    [...payloads],
  ]);
}

export function createNotificationEmitter(): NotificationEmitter {
  const emitter: NotificationEmitter = new EventEmitter();
  return emitter.setMaxListeners(0);
}

/** Keeps one LISTEN connection open and forwards its notifications to `emitter`. */
export function startNotificationListener(
  database: Database,
  emitter: NotificationEmitter,
  logger: Logger,
) {
  let activeClient: pg.Client | null = null;

  async function connectClient() {
    const client = new pg.Client(database.$client.options);
    client.on("error", (err) => logger.warn({ err }, "LISTEN connection lost"));
    client.on("end", () => {
      if (activeClient === client) activeClient = null;
    });
    client.on("notification", ({ payload = "{}" }) => {
      const { topic, event } = JSON.parse(payload) as Notification;
      emitter.emit(topic, event);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    activeClient = client;
    emitter.emit("connected");
  }

  const worker = startPollingWorker({
    name: "notification listener",
    intervalMs: SECOND_MS,
    logger,
    async runTask() {
      if (!activeClient) await connectClient();
      return false;
    },
  });

  return {
    async stop() {
      await worker.stop();
      await activeClient?.end();
    },
  };
}
