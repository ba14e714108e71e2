import type { Grade, InterviewStatus, JobStatus, Source, Stage } from "@shortbell/shared";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
} from "drizzle-orm/pg-core";
import { managers, workspaces } from "./accounts";
import { defineKey, defineParentKey, defineTimestamp } from "./columns";

// A column named `changedAt` or `…ChangedAt` holds the `occurredAt` of the last change to that
// part of the record. Intake rejects an older event as stale.

export const jobs = pgTable(
  "jobs",
  {
    key: defineKey(),
    workspaceId: text()
      .notNull()
      .references(() => workspaces.id),
    id: text().notNull(),
    title: text().notNull(),
    location: text().notNull(),
    status: text().$type<JobStatus>().notNull(),
    applyUrl: text().notNull(),
    stages: jsonb().$type<Stage[]>().notNull(),
    /** Resolves the stage ids of events that arrive after the stage was removed. */
    removedStages: jsonb()
      .$type<{ id: string; replacementId: string | null }[]>()
      .notNull()
      .default([]),
    detailsChangedAt: defineTimestamp().notNull(),
    statusChangedAt: defineTimestamp().notNull(),
    updatedAt: defineTimestamp().notNull(),
  },
  (table) => [unique("jobs_id_unique").on(table.workspaceId, table.id)],
);
export type JobRow = typeof jobs.$inferSelect;

export const stageCounts = pgTable(
  "stage_counts",
  {
    jobKey: defineParentKey(() => jobs.key),
    stageId: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobKey, table.stageId] })],
);

export const candidates = pgTable(
  "candidates",
  {
    key: defineKey(),
    workspaceId: text().notNull(),
    id: text().notNull(),
    jobKey: defineParentKey(() => jobs.key),
    name: text().notNull(),
    email: text(),
    source: text().$type<Source>().notNull(),
    appliedAt: defineTimestamp().notNull(),
    stageId: text().notNull(),
    rejectReason: text(),
    fitScore: doublePrecision(),
    grade: text().$type<Grade>(),
    interviewStatus: text().$type<InterviewStatus>().notNull().default("none"),
    /** Created by a silent event, and therefore excluded from `newCount`. */
    isImported: boolean().notNull(),
    detailsChangedAt: defineTimestamp().notNull(),
    /** Null while the candidate is in the default stage and has never been moved. */
    stageChangedAt: defineTimestamp(),
    updatedAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique("candidates_id_unique").on(table.id, table.workspaceId),
    index().on(table.jobKey),
    index("candidates_new_index")
      .on(table.jobKey, table.key)
      .where(sql`not is_imported`),
  ],
);
export type CandidateRow = typeof candidates.$inferSelect;

export const stars = pgTable(
  "stars",
  {
    candidateKey: defineParentKey(() => candidates.key),
    managerKey: defineParentKey(() => managers.key),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.candidateKey, table.managerKey] })],
);

export const jobViews = pgTable(
  "job_views",
  {
    jobKey: defineParentKey(() => jobs.key),
    managerKey: defineParentKey(() => managers.key),
    /** Candidates with a larger key count as new. */
    lastCandidateKey: bigint({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobKey, table.managerKey] })],
);

export const stageChanges = pgTable(
  "stage_changes",
  {
    id: defineKey(),
    candidateKey: defineParentKey(() => candidates.key),
    fromStageId: text().notNull(),
    toStageId: text().notNull(),
    byManagerId: text(),
    at: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.candidateKey)],
);

/** A candidate's moves within the debounce interval, which are reported as one. */
export const pendingMoves = pgTable(
  "pending_moves",
  {
    candidateKey: defineParentKey(() => candidates.key).primaryKey(),
    workspaceId: text().notNull(),
    /** The stage before the first move. */
    initialStageId: text().notNull(),
    /** The stage that the web product has on record. */
    upstreamStageId: text().notNull(),
    upstreamChangedAt: defineTimestamp(),
    byManagerId: text(),
    shouldAlert: boolean().notNull(),
    dueAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);
