import type { JobStatus } from "@shortbell/shared";
import { bigint, index, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { defineKey, defineParentKey, defineTimestamp } from "./columns";
import { candidates, jobs } from "./hiring";

/** Ids of applied intake events and app actions. */
export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    workspaceId: text().notNull(),
    scope: text({ enum: ["event", "action"] }).notNull(),
    id: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.workspaceId, table.scope] }),
    index().on(table.createdAt),
  ],
);

export const tombstones = pgTable(
  "tombstones",
  {
    workspaceId: text().notNull(),
    entity: text({ enum: ["job", "candidate"] }).notNull(),
    id: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.workspaceId, table.entity] })],
);

export type Change =
  | {
      type: "candidate.moved";
      data: {
        id: string;
        stageId: string;
        byManagerId: string | null;
        rejectReason: string | null;
      };
    }
  | { type: "job.status_changed"; data: { id: string; status: JobStatus; byManagerId: string } };

/** Managers' decisions, in the order that the web product reads them. */
export const changeFeed = pgTable(
  "change_feed",
  {
    id: defineKey(),
    workspaceId: text().notNull(),
    jobKey: defineParentKey(() => jobs.key),
    candidateKey: bigint({ mode: "number" }).references(() => candidates.key, {
      onDelete: "cascade",
    }),
    change: jsonb().$type<Change>().notNull(),
    occurredAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.jobKey), index().on(table.candidateKey)],
);
