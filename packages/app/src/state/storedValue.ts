import type { Manager } from "@shortbell/shared";
import { attempt } from "es-toolkit";
import { z } from "zod";
import type { KeyValueStorage, Services } from "../ports";
import { logFailure } from "./tasks";

/** Increasing this requires a migration of the previous format in `read`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** A JSON value under `key`, stored as `{ version, data }`. */
export function createStoredValue<Value>(
  storage: Services["secureStorage"],
  key: string,
  schema: z.ZodType<Value>,
) {
  /** Resolves to null when the value is missing or damaged. Rejects when the storage fails. */
  async function read(): Promise<Value | null> {
    const json = await storage.getItem(key);
    if (json === null) return null;
    const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(json)));
    return schema.safeParse(envelope?.data).data ?? null;
  }

  return {
    read,
    /** For a value that the app can do without: a storage failure also resolves to null. */
    readOrDiscard: () =>
      read().catch((error: unknown) => {
        logFailure("storage read", error);
        return null;
      }),
    write: (data: Value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data })),
    remove: () => storage.removeItem(key),
  };
}

/** A view of `storage` that contains only the keys of `manager`. */
export function createAccountStorage(storage: KeyValueStorage, manager: Manager): KeyValueStorage {
  const prefix = `accounts/${encodeURIComponent(manager.workspaceId)}/${encodeURIComponent(manager.id)}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
