import { gt } from "drizzle-orm";
import type { Database } from "../db/database";
import { changeFeed } from "../db/schema";
import { acquireLock } from "../db/transactions";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";

const CHANGE_PAGE_SIZE = 500;

export async function appendChange(
  { database, workspaceId }: WorkspaceTransaction,
  entry: Omit<typeof changeFeed.$inferInsert, "workspaceId">,
): Promise<void> {
  // Makes id order equal commit order across workspaces, so that a cursor skips no entry.
  await acquireLock(database, "change-feed");
  await database.insert(changeFeed).values({ ...entry, workspaceId });
}

export async function listChanges(database: Database, afterId: number) {
  const rows = await database
    .select()
    .from(changeFeed)
    .where(gt(changeFeed.id, afterId))
    .orderBy(changeFeed.id)
    .limit(CHANGE_PAGE_SIZE);
  return {
    changes: rows.map(({ id, workspaceId, occurredAt, change }) => ({
      id: `shortbell-${id}`,
      workspaceId,
      occurredAt: occurredAt.toISOString(),
      ...change,
    })),
    next: String(rows.at(-1)?.id ?? afterId),
  };
}
