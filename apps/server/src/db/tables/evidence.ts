import type { Competency, TranscriptSegment } from "@shortbell/shared";
import { bigint, boolean, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { defineParentKey, defineTimestamp } from "./columns";
import { candidates } from "./hiring";

export const interviews = pgTable("interviews", {
  candidateKey: defineParentKey(() => candidates.key).primaryKey(),
  durationMs: integer(),
  transcript: jsonb().$type<TranscriptSegment[]>().notNull().default([]),
  completedAt: defineTimestamp(),
  /** True from the first completion on, so that a later one raises no second alert. */
  hasCompleted: boolean().notNull(),
  changedAt: defineTimestamp().notNull(),
});

export const evaluations = pgTable("evaluations", {
  candidateKey: defineParentKey(() => candidates.key).primaryKey(),
  summary: text().notNull(),
  competencies: jsonb().$type<Competency[]>().notNull(),
  changedAt: defineTimestamp().notNull(),
});

export const reports = pgTable("reports", {
  candidateKey: defineParentKey(() => candidates.key).primaryKey(),
  summary: text().notNull(),
  strengths: jsonb().$type<string[]>().notNull(),
  concerns: jsonb().$type<string[]>().notNull(),
  changedAt: defineTimestamp().notNull(),
});

/** One row per file in the media directory. `id` is the file name. */
export const recordings = pgTable("recordings", {
  id: uuid().primaryKey(),
  /** Null during the upload, and after the file is replaced or its candidate is deleted. */
  candidateKey: bigint({ mode: "number" })
    .unique("recordings_candidate_key_unique")
    .references(() => candidates.key, { onDelete: "set null" }),
  contentType: text().notNull(),
  byteCount: integer().notNull().default(0),
  /** Protects an upload in progress from deletion. Null once the upload has ended. */
  uploadExpiresAt: defineTimestamp(),
});
