import { coalesceLiveEvents, type LiveEvent } from "@shortbell/shared";
import type { QueryKey } from "@tanstack/react-query";
import { delay, uniqBy } from "es-toolkit";
import type { SessionContext } from "../appContext";
import { ALERTS_KEY_PREFIX, CANDIDATE_KEY_PREFIX } from "../cache/queries";
import type { ServerCache } from "../cache/serverCache";
import { logFailure } from "../tasks";

/** The pause between two batches, which bounds the request rate during a burst of events. */
const BATCH_INTERVAL_MS = 300;

/** Returns a listener that refreshes what the events name, one batch at a time. */
export function createLiveEventHandler({ signal }: SessionContext, cache: ServerCache) {
  const { queries } = cache;
  const pendingEvents: LiveEvent[] = [];
  let isProcessing = false;

  function listAffectedQueries(event: LiveEvent): QueryKey[] {
    switch (event.type) {
      case "preferences.changed":
        return [queries.preferences.queryKey];
      case "alerts.changed":
        return [ALERTS_KEY_PREFIX];
      // An alert shows its candidate's name and grade, and its job's title.
      case "candidate.changed":
      case "job.changed":
        return [queries.jobs.queryKey, ALERTS_KEY_PREFIX];
      case "pipeline.changed":
        return [
          queries.jobs.queryKey,
          ALERTS_KEY_PREFIX,
          queries.getPipeline(event.jobId).queryKey,
          CANDIDATE_KEY_PREFIX,
        ];
    }
  }

  async function applyEvents(events: readonly LiveEvent[]) {
    const rowRefreshes = events
      .filter((event) => event.type === "candidate.changed")
      .map((event) =>
        cache.refreshCandidate(event).catch((error: unknown) => {
          logFailure("candidate refresh", error);
          return cache.refreshQueries(queries.getPipeline(event.jobId).queryKey);
        }),
      );
    const queryKeys = removeDuplicates(events.flatMap(listAffectedQueries));
    await Promise.all([
      ...rowRefreshes,
      ...queryKeys.map((queryKey) => cache.refreshQueries(queryKey)),
    ]);
  }

  async function processPendingEvents() {
    isProcessing = true;
    // Lets the other events of the same server transaction join the first batch.
    await delay(0);
    while (pendingEvents.length > 0 && !signal.aborted) {
      await applyEvents(coalesceLiveEvents(removeDuplicates(pendingEvents.splice(0))));
      await delay(BATCH_INTERVAL_MS);
    }
    isProcessing = false;
  }

  return function handleLiveEvent(event: LiveEvent) {
    pendingEvents.push(event);
    if (!isProcessing) void processPendingEvents();
  };
}

function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return uniqBy(values, (value) => JSON.stringify(value));
}
