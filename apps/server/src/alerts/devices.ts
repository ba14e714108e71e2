import { type DeviceRegistration, MAX_BADGE_COUNT, type Preferences } from "@shortbell/shared";
import { and, eq, lte, ne } from "drizzle-orm";
import { createUnauthorizedError } from "../accounts/sessions";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { devices, type GatewayName, sessions } from "../db/schema";
import { runLockedTransaction } from "../db/transactions";

/** A registered device and the manager who is signed in on it. */
export interface Recipient {
  readonly deviceKey: number;
  readonly token: string;
  readonly gateway: GatewayName;
  readonly disabledReason: string | null;
  readonly throttledUntil: Date | null;
  readonly managerKey: number;
  readonly managerId: string;
  readonly workspaceId: string;
  readonly preferences: Preferences;
  readonly badgeCount: number;
}

/** The device keeps its key through a new token or a new session, and so its pending pushes. */
export async function registerDevice(
  { database, clock }: ServerContext,
  sessionKey: number,
  registration: DeviceRegistration,
): Promise<void> {
  const device = {
    sessionKey,
    // APNs tokens are hexadecimal; FCM tokens are case-sensitive.
    token: registration.platform === "ios" ? registration.token.toLowerCase() : registration.token,
    gateway: getGatewayName(registration),
    disabledReason: null,
    registeredAt: clock.getNow(),
  };
  await runLockedTransaction(database, `device:${device.token}`, async (transaction) => {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.key, sessionKey))
      .for("update");
    if (!session) throw createUnauthorizedError();

    const isKnownToken = (await transaction.$count(devices, eq(devices.token, device.token))) > 0;
    if (isKnownToken) {
      await transaction
        .delete(devices)
        .where(and(eq(devices.sessionKey, sessionKey), ne(devices.token, device.token)));
    }
    await transaction
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({
        target: isKnownToken ? devices.token : devices.sessionKey,
        set: device,
      });
  });
}

export async function unregisterDevice(database: Database, sessionKey: number): Promise<void> {
  await database.delete(devices).where(eq(devices.sessionKey, sessionKey));
}

/** Deletes the device unless it has registered again since `invalidSince`. */
export async function deleteInvalidDevice(
  database: Database,
  recipient: Recipient,
  invalidSince: Date,
) {
  await database
    .delete(devices)
    .where(and(matchRegistration(recipient), lte(devices.registeredAt, invalidSince)));
}

export async function restrictDevice(
  database: Database,
  recipient: Recipient,
  restriction: { disabledReason: string } | { throttledUntil: Date },
) {
  await database.update(devices).set(restriction).where(matchRegistration(recipient));
}

// The badge subquery's `order by` makes the planner choose alerts_unread_index.
const SELECT_RECIPIENTS = `
  select devices.key as "deviceKey", token, gateway, disabled_reason as "disabledReason",
    throttled_until as "throttledUntil", managers.key as "managerKey", managers.id as "managerId",
    workspace_id as "workspaceId", preferences,
    (select count(*) from (
      select from alerts where alerts.manager_key = managers.key and read_at is null
      order by job_key limit ${MAX_BADGE_COUNT}
    ) unread) as "badgeCount"
  from devices
  join sessions on sessions.key = devices.session_key
  join managers on managers.key = sessions.manager_key
  where devices.key = any($1) and sessions.expires_at > $2 and managers.is_active`;

/** Returns the devices that still have a valid session, by device key. */
export async function loadRecipients(
  { database, clock }: ServerContext,
  deviceKeys: readonly number[],
): Promise<Map<number, Recipient>> {
  const { rows } = await database.$client.query<Recipient>({
    name: "select-recipients",
    text: SELECT_RECIPIENTS,
    values: [[...new Set(deviceKeys)], clock.getNow()],
  });
  return new Map(rows.map((recipient) => [recipient.deviceKey, recipient]));
}

export async function findSessionRecipient(context: ServerContext, sessionKey: number) {
  const [device] = await context.database
    .select()
    .from(devices)
    .where(eq(devices.sessionKey, sessionKey));
  return device && (await loadRecipients(context, [device.key])).get(device.key);
}

function matchRegistration({ token, gateway }: Recipient) {
  return and(eq(devices.token, token), eq(devices.gateway, gateway));
}

function getGatewayName({ platform, environment }: DeviceRegistration): GatewayName {
  if (platform === "android") return "fcm";
  return environment === "sandbox" ? "apns_sandbox" : "apns";
}
