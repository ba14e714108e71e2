import { and, eq } from "drizzle-orm";
import { tombstones, workspaces } from "../../db/schema";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import { createRetryResult, type EventResult, STALE } from "../eventResults";

type Entity = (typeof tombstones.$inferSelect)["entity"];

export const MISSING_WORKSPACE = createRetryResult("workspaceId", "workspace");

export async function hasWorkspace({
  database,
  workspaceId,
}: WorkspaceTransaction): Promise<boolean> {
  return (await database.$count(workspaces, eq(workspaces.id, workspaceId))) > 0;
}

export async function isDeleted(
  { database, workspaceId }: WorkspaceTransaction,
  entity: Entity,
  id: string,
): Promise<boolean> {
  const tombstoneCount = await database.$count(
    tombstones,
    and(
      eq(tombstones.workspaceId, workspaceId),
      eq(tombstones.entity, entity),
      eq(tombstones.id, id),
    ),
  );
  return tombstoneCount > 0;
}

/** Returns false when the id already had a tombstone. */
export async function insertTombstone(
  { database, workspaceId }: WorkspaceTransaction,
  entity: Entity,
  id: string,
): Promise<boolean> {
  const { rowCount } = await database
    .insert(tombstones)
    .values({ workspaceId, entity, id })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** The result for an event whose `field` refers to a record that does not exist. */
export async function resolveMissingRecord(
  transaction: WorkspaceTransaction,
  entity: Entity,
  id: string,
  field: string,
): Promise<EventResult> {
  return (await isDeleted(transaction, entity, id)) ? STALE : createRetryResult(field, entity);
}
