import type { ServerContext } from "../context";
import { runWorkspaceTransaction } from "../db/workspaceTransaction";
import { deleteOrphanedRecordings } from "../media/recordings";
import { applyEvents } from "./applyEvents";
import { createBatcher } from "./batcher";
import type { EventResult } from "./eventResults";
import type { IntakeEvent } from "./eventSchemas";
import { parseEvent } from "./parseEvent";
import { splitIntoRuns } from "./runs";

/** Bounds how long an import holds the workspace lock while live events wait for it. */
const MAX_EVENTS_PER_TRANSACTION = 100;

/**
 * Returns a function that applies one request's events in order and resolves, once they are
 * committed, to a result for each. Concurrent requests for a workspace share transactions.
 */
export function createEventProcessor(context: ServerContext) {
  const submitEvent = createBatcher(
    MAX_EVENTS_PER_TRANSACTION,
    async (workspaceId, events: IntakeEvent[]) => {
      const results = await runWorkspaceTransaction(context, workspaceId, (transaction) =>
        applyEvents(transaction, events),
      );
      if (events.some(({ type }) => type.endsWith(".deleted")))
        await deleteOrphanedRecordings(context);
      return results;
    },
  );

  return async function processEvents(inputs: readonly unknown[]): Promise<EventResult[]> {
    const now = context.clock.getNow();
    const parsedItems = inputs.map((input) => parseEvent(input, now));
    const chunks = splitIntoRuns(
      parsedItems,
      (chunk, item) =>
        chunk.length < MAX_EVENTS_PER_TRANSACTION &&
        getWorkspaceId(item) === getWorkspaceId(chunk[0]),
    );
    const results: EventResult[] = [];
    for (const chunk of chunks) {
      const chunkResults = chunk.map(async (item) =>
        "status" in item ? item : submitEvent(item.workspaceId, item),
      );
      results.push(...(await Promise.all(chunkResults)));
    }
    return results;
  };
}

function getWorkspaceId(item: IntakeEvent | EventResult): string | null {
  return "status" in item ? null : item.workspaceId;
}
