import { and, eq, inArray } from "drizzle-orm";
import { idempotencyKeys } from "./schema";
import type { WorkspaceTransaction } from "./workspaceTransaction";

type Scope = (typeof idempotencyKeys.$inferSelect)["scope"];

/** Records `ids` as used, and returns those that were not used before. */
export async function reserveIdempotencyKeys(
  { database, workspaceId, now }: WorkspaceTransaction,
  scope: Scope,
  ids: readonly string[],
): Promise<Set<string>> {
  const { rows } = await database.$client.query<{ id: string }>({
    name: "reserve-idempotency-keys",
    text: `insert into idempotency_keys (workspace_id, scope, id, created_at)
           select $1, $2, unnest($3::text[]), $4
           on conflict do nothing
           returning id`,
    values: [workspaceId, scope, ids, now],
  });
  return new Set(rows.map((row) => row.id));
}

export async function releaseIdempotencyKeys(
  { database, workspaceId }: WorkspaceTransaction,
  scope: Scope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await database
    .delete(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.workspaceId, workspaceId),
        eq(idempotencyKeys.scope, scope),
        inArray(idempotencyKeys.id, ids),
      ),
    );
}
