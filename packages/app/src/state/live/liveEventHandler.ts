import { coalesceLiveEvents, type LiveEvent } from "@shortbell/shared";
import { delay, uniqBy } from "es-toolkit";
import type { SessionContext } from "../appContext";
import { ALERTS_KEY_PREFIX, CANDIDATE_KEY_PREFIX } from "../cache/queries";
import type { ServerCache } from "../cache/serverCache";

/** The pause between two batches, which bounds the request rate during a burst of events. */
const BATCH_INTERVAL_MS = 300;

/** Returns a listener that refreshes what the events name. */
export function createLiveEventHandler({ signal }: SessionContext, cache: ServerCache) {
  // Separate queues, so that the download of a large pipeline does not delay alerts.
  const addToSummaryQueue = createEventQueue(signal, (events) => refreshSummaries(cache, events));
  const addToPipelineQueue = createEventQueue(signal, (events) =>
    Promise.all(events.map((event) => refreshPipeline(cache, event))),
  );
  return function handleLiveEvent(event: LiveEvent) {
    addToSummaryQueue(event);
    addToPipelineQueue(event);
  };
}

/** Refreshes every affected query except the pipelines. */
async function refreshSummaries(
  { queries, refreshQueries }: ServerCache,
  events: readonly LiveEvent[],
) {
  const queryKeys = events.flatMap((event): (readonly unknown[])[] => {
    switch (event.type) {
      case "preferences.changed":
        return [queries.preferences.queryKey];
      case "alerts.changed":
        return [ALERTS_KEY_PREFIX];
      // An alert shows its candidate's name and grade, and its job's title.
      case "job.changed":
        return [queries.jobs.queryKey, ALERTS_KEY_PREFIX];
      case "candidate.changed":
        return [
          queries.jobs.queryKey,
          ALERTS_KEY_PREFIX,
          queries.getCandidate(event.candidateId).queryKey,
        ];
      case "pipeline.changed":
        return [queries.jobs.queryKey, ALERTS_KEY_PREFIX, CANDIDATE_KEY_PREFIX];
    }
  });
  await Promise.all(removeDuplicates(queryKeys).map((queryKey) => refreshQueries(queryKey)));
}

async function refreshPipeline(cache: ServerCache, event: LiveEvent) {
  if (event.type === "candidate.changed") await cache.refreshPipelineRow(event);
  if (event.type === "pipeline.changed")
    await cache.refreshQueries(cache.queries.getPipeline(event.jobId).queryKey);
}

/** Returns a function that queues an event. `processBatch` never runs concurrently. */
function createEventQueue(
  signal: AbortSignal,
  processBatch: (events: LiveEvent[]) => Promise<unknown>,
) {
  const pendingEvents: LiveEvent[] = [];
  let isProcessing = false;

  async function processPendingEvents() {
    isProcessing = true;
    // Lets the other events of the same server transaction join the first batch.
    await delay(0);
    while (pendingEvents.length > 0 && !signal.aborted) {
      const events = coalesceLiveEvents(removeDuplicates(pendingEvents.splice(0)));
      await processBatch(removeDuplicates(events));
      await delay(BATCH_INTERVAL_MS);
    }
    isProcessing = false;
  }

  return function addEvent(event: LiveEvent) {
    pendingEvents.push(event);
    if (!isProcessing) void processPendingEvents();
  };
}

function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return uniqBy(values, (value) => JSON.stringify(value));
}
