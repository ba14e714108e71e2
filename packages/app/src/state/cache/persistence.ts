import { SECOND_MS } from "@shortbell/shared";
import type { Query, QueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { createSaveScheduler, type SessionContext } from "../appContext";
import { createStoredValue } from "../storedValue";
import { disposeOnAbort, runInBackground } from "../tasks";
import { CANDIDATE_KEY_PREFIX, PIPELINE_KEY_PREFIX } from "./queries";
import { prepareForStorage, selectWithinBudget } from "./storageBudget";

const SAVE_DELAY_MS = SECOND_MS;
const DATA_KEY_PREFIX = "cache/";

const indexEntrySchema = z.object({
  queryKey: z.array(z.string()),
  byteCount: z.number(),
  openedAtMs: z.number(),
});
type IndexEntry = z.infer<typeof indexEntrySchema>;

/** Checks the outline of each query's data. Validating every row would delay the launch. */
const rowsSchema = z.custom<unknown[]>(Array.isArray);
const DATA_SCHEMAS: Record<string, z.ZodType> = {
  jobs: rowsSchema,
  preferences: z.looseObject({ jobIds: z.looseObject({}) }),
  alerts: z.union([z.looseObject({ pages: rowsSchema }), z.looseObject({ alerts: rowsSchema })]),
  pipeline: z.looseObject({ candidates: rowsSchema }),
  candidate: z.looseObject({ candidate: z.looseObject({}) }),
};

/** Loads the stored queries as stale data, then stores each query again whenever it changes. */
export async function restoreCache(
  context: SessionContext,
  queryClient: QueryClient,
): Promise<void> {
  const { accountStorage } = context;
  const indexEntries = (await getStoredIndex(context).readOrDiscard()) ?? [];
  const restoredEntries = new Map<string, IndexEntry>();
  await Promise.all(
    indexEntries.map(async (entry) => {
      const data = await getStoredData(context, entry).readOrDiscard();
      if (data === null) return;
      queryClient.setQueryData(entry.queryKey, data);
      restoredEntries.set(getStorageKey(entry), entry);
    }),
  );
  await queryClient.invalidateQueries();

  for (const key of await accountStorage.getAllKeys()) {
    if (key.startsWith(DATA_KEY_PREFIX) && !restoredEntries.has(key))
      runInBackground("cache cleanup", accountStorage.removeItem(key));
  }
  startSaving(context, queryClient, restoredEntries);
}

function startSaving(
  context: SessionContext,
  queryClient: QueryClient,
  restoredEntries: Map<string, IndexEntry>,
) {
  let storedEntries = restoredEntries;
  const changedQueries = new Set<Query>();
  const savedData = new Map(
    queryClient
      .getQueryCache()
      .getAll()
      .map((query) => [query, query.state.data]),
  );
  const openTimesMs = new Map<string, number>();

  function saveChanges() {
    const entries = new Map(storedEntries);
    const changedData = new Map<string, unknown>();
    for (const query of changedQueries) {
      const key = getStorageKey(query);
      // A refetch that returns equal data keeps the same reference.
      if (entries.has(key) && savedData.get(query) === query.state.data) continue;
      savedData.set(query, query.state.data);
      const { data, byteCount } = prepareForStorage(query.state.data ?? null);
      const openedAtMs = entries.get(key)?.openedAtMs ?? getOpenTimeMs(query);
      entries.set(key, { queryKey: query.queryKey.map(String), byteCount, openedAtMs });
      changedData.set(key, data);
    }
    changedQueries.clear();

    const index = selectWithinBudget(
      [...entries].map(([key, entry]) => ({
        ...entry,
        openedAtMs: openTimesMs.get(key) ?? entry.openedAtMs,
      })),
    );
    storedEntries = new Map(index.map((entry) => [getStorageKey(entry), entry]));

    // Removals are issued first, so that the writes never exceed the budget.
    const removals = [...entries.keys()]
      .filter((key) => !storedEntries.has(key))
      .map((key) => context.accountStorage.removeItem(key));
    const writes = [...storedEntries]
      .filter(([key]) => changedData.has(key))
      .map(([key, entry]) => getStoredData(context, entry).write(changedData.get(key)));
    runInBackground(
      "cache write",
      Promise.all([...removals, ...writes, getStoredIndex(context).write(index)]),
    );
  }

  const scheduleSave = createSaveScheduler(context, SAVE_DELAY_MS, saveChanges);
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success")
      changedQueries.add(event.query);
    else if (event.type === "observerAdded")
      openTimesMs.set(getStorageKey(event.query), getOpenTimeMs(event.query));
    else return;
    scheduleSave();
  });
  disposeOnAbort(context.signal, unsubscribe);
}

/** Jobs, alerts and preferences are needed on every launch, so they are evicted last. */
function getOpenTimeMs({ queryKey: [name] }: Query): number {
  return name === PIPELINE_KEY_PREFIX[0] || name === CANDIDATE_KEY_PREFIX[0]
    ? Date.now()
    : Number.MAX_SAFE_INTEGER;
}

function getStorageKey({ queryKey }: { queryKey: readonly unknown[] }): string {
  return DATA_KEY_PREFIX + JSON.stringify(queryKey);
}

function getStoredIndex({ accountStorage }: SessionContext) {
  return createStoredValue(accountStorage, "cache-index", z.array(indexEntrySchema));
}

function getStoredData({ accountStorage }: SessionContext, entry: IndexEntry) {
  return createStoredValue(
    accountStorage,
    getStorageKey(entry),
    DATA_SCHEMAS[entry.queryKey[0] ?? ""] ?? z.never(),
  );
}
