import type { Preferences } from "@shortbell/shared";
import { boolean, index, integer, jsonb, pgTable, text, unique } from "drizzle-orm/pg-core";
import { defineKey, defineParentKey, defineTimestamp } from "./columns";

export const GATEWAY_NAMES = ["apns", "apns_sandbox", "fcm"] as const;
export type GatewayName = (typeof GATEWAY_NAMES)[number];

export const workspaces = pgTable("workspaces", {
  id: text().primaryKey(),
  name: text().notNull(),
  changedAt: defineTimestamp().notNull(),
});

export const managers = pgTable(
  "managers",
  {
    key: defineKey(),
    workspaceId: text()
      .notNull()
      .references(() => workspaces.id),
    id: text().notNull(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    isActive: boolean().notNull(),
    preferences: jsonb().$type<Preferences>().notNull(),
    createdAt: defineTimestamp().notNull(),
    changedAt: defineTimestamp().notNull(),
  },
  (table) => [unique("managers_id_unique").on(table.workspaceId, table.id)],
);

export const sessions = pgTable(
  "sessions",
  {
    key: defineKey(),
    managerKey: defineParentKey(() => managers.key),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.managerKey)],
);

export const devices = pgTable("devices", {
  key: defineKey(),
  sessionKey: defineParentKey(() => sessions.key).unique("devices_session_key_unique"),
  token: text().notNull().unique(),
  gateway: text({ enum: GATEWAY_NAMES }).notNull(),
  /** The gateway's reason for rejecting the token. Cleared by the next registration. */
  disabledReason: text(),
  throttledUntil: defineTimestamp(),
  registeredAt: defineTimestamp().notNull(),
});

export const rateLimitCounters = pgTable("rate_limit_counters", {
  subjectHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});
