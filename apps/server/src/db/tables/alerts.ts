import type { AlertKind } from "@shortbell/shared";
import { sql } from "drizzle-orm";
import { bigint, boolean, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { devices, GATEWAY_NAMES } from "./accounts";
import { defineKey, defineParentKey, defineTimestamp } from "./columns";
import { candidates, jobs } from "./hiring";

export const alerts = pgTable(
  "alerts",
  {
    id: defineKey(),
    /** Not a foreign key: managers are never deleted, and the check slows every insert. */
    managerKey: bigint({ mode: "number" }).notNull(),
    candidateKey: defineParentKey(() => candidates.key),
    /** Copied from the candidate for `alerts_unread_index`. */
    jobKey: bigint({ mode: "number" }).notNull(),
    kind: text().$type<AlertKind>().notNull(),
    stageName: text(),
    createdAt: defineTimestamp().notNull(),
    readAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.managerKey, table.id),
    index().on(table.candidateKey),
    index().using("brin", table.createdAt),
    index("alerts_unread_index")
      .on(table.managerKey, table.jobKey, table.kind, table.createdAt)
      .where(sql`read_at is null`),
  ],
);

export const pushes = pgTable(
  "pushes",
  {
    id: defineKey(),
    alertId: defineParentKey(() => alerts.id),
    /** Not a foreign key, so that the outcome remains after the device is deleted. */
    deviceKey: bigint({ mode: "number" }).notNull(),
    gateway: text({ enum: GATEWAY_NAMES }).notNull(),
    isCoalesced: boolean().notNull(),
    /** The time of the next attempt. While a sender has claimed the push, the lease's expiry. */
    dueAt: defineTimestamp().notNull(),
    attemptCount: integer().notNull().default(0),
    /** Null while the push is pending. */
    outcome: text({ enum: ["accepted", "dropped", "failed", "expired"] }),
    reason: text(),
    finishedAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.alertId),
    index("pushes_pending_index")
      .on(table.gateway, table.dueAt)
      .where(sql`outcome is null`),
  ],
);
export type PushOutcome = NonNullable<(typeof pushes.$inferSelect)["outcome"]>;

/** Rate-limits the coalesced pushes of one device, job and alert kind. */
export const coalescingWindows = pgTable(
  "coalescing_windows",
  {
    deviceKey: defineParentKey(() => devices.key),
    jobKey: defineParentKey(() => jobs.key),
    kind: text().$type<AlertKind>().notNull(),
    nextSendAt: defineTimestamp().notNull(),
    /** The newest alert that an accepted coalesced push counted. */
    coveredAlertId: bigint({ mode: "number" }).notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.deviceKey, table.jobKey, table.kind] })],
);
