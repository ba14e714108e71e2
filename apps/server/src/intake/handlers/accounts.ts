import { DEFAULT_PREFERENCES } from "@shortbell/shared";
import { and, eq, lte } from "drizzle-orm";
import { endManagerSessions } from "../../accounts/sessions";
import { managers, workspaces } from "../../db/schema";
import { acquireLock } from "../../db/transactions";
import type { WorkspaceTransaction } from "../../db/workspaceTransaction";
import { APPLIED, createInvalidResult, type EventResult, STALE } from "../eventResults";
import type { EventOf } from "../eventSchemas";
import { isStale } from "../eventTiming";
import { hasWorkspace, MISSING_WORKSPACE } from "./missingRecords";

export async function handleWorkspaceSaved(
  { database, workspaceId }: WorkspaceTransaction,
  { data, occurredAt }: EventOf<"workspace.saved">,
): Promise<EventResult> {
  const fields = { name: data.name, changedAt: occurredAt };
  const { rowCount } = await database
    .insert(workspaces)
    .values({ id: workspaceId, ...fields })
    .onConflictDoUpdate({
      target: workspaces.id,
      set: fields,
      setWhere: lte(workspaces.changedAt, occurredAt),
    });
  return rowCount ? APPLIED : STALE;
}

export async function handleManagerSaved(
  transaction: WorkspaceTransaction,
  event: EventOf<"manager.saved">,
): Promise<EventResult> {
  const { database, workspaceId, now } = transaction;
  const { id, email, displayName, passwordHash, active } = event.data;
  if (!(await hasWorkspace(transaction))) return MISSING_WORKSPACE;

  const [manager] = await database
    .select()
    .from(managers)
    .where(and(eq(managers.workspaceId, workspaceId), eq(managers.id, id)));
  if (isStale(event, manager?.changedAt)) return STALE;

  // Emails are unique across workspaces, which the workspace lock does not serialize.
  await acquireLock(database, "manager-emails");
  const [emailOwner] = await database.select().from(managers).where(eq(managers.email, email));
  if (emailOwner && emailOwner.key !== manager?.key)
    return createInvalidResult("data.email", "belongs to another manager");

  const isActive = (active === undefined ? manager?.isActive : active) ?? true;
  const fields = { email, displayName, passwordHash, isActive, changedAt: event.occurredAt };
  if (!manager) {
    await database
      .insert(managers)
      .values({ workspaceId, id, ...fields, preferences: DEFAULT_PREFERENCES, createdAt: now });
    return APPLIED;
  }
  await database.update(managers).set(fields).where(eq(managers.key, manager.key));
  if (!isActive || passwordHash !== manager.passwordHash)
    await endManagerSessions(transaction, manager.key);
  return APPLIED;
}
