import { DAY_MS } from "@shortbell/shared";
import { sql } from "drizzle-orm";
import { addMilliseconds } from "./clock";
import type { ServerContext } from "./context";
import { alerts, idempotencyKeys, rateLimitCounters, sessions } from "./db/schema";
import { deleteOrphanedRecordings } from "./media/recordings";

const DELETE_BATCH_SIZE = 5000;

const RETENTION_POLICIES = [
  { column: alerts.createdAt, retentionMs: 90 * DAY_MS },
  // Longer than a session lasts, so that an action queued on a device is never applied twice.
  { column: idempotencyKeys.createdAt, retentionMs: 365 * DAY_MS },
  { column: sessions.expiresAt, retentionMs: 0 },
  { column: rateLimitCounters.expiresAt, retentionMs: 0 },
];

/** Deletes one batch per table. Returns true when more expired rows may remain. */
export async function deleteExpiredRecords(context: ServerContext): Promise<boolean> {
  let hasMoreRows = false;
  for (const { column, retentionMs } of RETENTION_POLICIES) {
    const cutoff = addMilliseconds(context.clock.getNow(), -retentionMs);
    const { rowCount } = await context.database.execute(sql`
      delete from ${column.table} where ctid = any(array(
        select ctid from ${column.table} where ${column} < ${cutoff}
        limit ${DELETE_BATCH_SIZE} for update skip locked))`);
    hasMoreRows ||= rowCount === DELETE_BATCH_SIZE;
  }
  await deleteOrphanedRecordings(context);
  return hasMoreRows;
}
