import { mergePreferences, type Preferences, type PreferencesPatch } from "@shortbell/shared";
import { eq } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { managers } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { createNotFoundError } from "../http/errors";

export async function getPreferences(
  database: Queryable,
  managerKey: number,
): Promise<Preferences> {
  const [manager] = await database
    .select({ preferences: managers.preferences })
    .from(managers)
    .where(eq(managers.key, managerKey));
  if (!manager) throw createNotFoundError("manager");
  return manager.preferences;
}

export async function updatePreferences(
  { database, notifications }: WorkspaceTransaction,
  managerKey: number,
  patch: PreferencesPatch,
): Promise<Preferences> {
  const preferences = mergePreferences(await getPreferences(database, managerKey), patch);
  await database.update(managers).set({ preferences }).where(eq(managers.key, managerKey));
  notifications.push({ topic: `manager:${managerKey}`, event: { type: "preferences.changed" } });
  return preferences;
}
