import { SECOND_MS } from "@shortbell/shared";
import { type SessionContext, subscribeToResume } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import { createRetryTimer, disposeOnAbort, logFailure } from "../tasks";
import { createLiveEventHandler } from "./liveEventHandler";

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the event stream open while the app is online and visible, and polls while it is down. */
export function startLiveConnection(context: SessionContext, cache: ServerCache): void {
  const { api, isOnline$, isForeground$, signal } = context;
  const onEvent = createLiveEventHandler(context, cache);
  const retryTimer = createRetryTimer(signal, restartStream);
  let activeStream: AbortController | null = null;
  let isStreamOpen = false;

  const shouldConnect = () => isOnline$.peek() && isForeground$.peek() && !signal.aborted;

  function refreshAll() {
    if (shouldConnect()) void cache.refreshQueries();
  }

  function onOpen() {
    isStreamOpen = true;
    retryTimer.reset();
    // The server does not replay the events that were missed.
    refreshAll();
  }

  async function restartStream() {
    activeStream?.abort();
    isStreamOpen = false;
    if (!shouldConnect()) return;

    const stream = new AbortController();
    activeStream = stream;
    await api
      .streamEvents({ signal: stream.signal, onOpen, onEvent })
      .catch((error: unknown) => logFailure("event stream", error));
    if (stream.signal.aborted) return;
    isStreamOpen = false;
    retryTimer.scheduleRetry();
  }

  function pollServer() {
    if (!isStreamOpen) refreshAll();
    // No further event announces a change whose refetch failed.
    else
      void cache.queryClient.refetchQueries({
        type: "active",
        fetchStatus: "idle",
        predicate: ({ state }) => state.status === "error" || state.isInvalidated,
      });
  }

  const pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
  disposeOnAbort(
    signal,
    isOnline$.onChange(restartStream),
    isForeground$.onChange(restartStream),
    () => clearInterval(pollTimer),
    () => activeStream?.abort(),
  );
  subscribeToResume(context, refreshAll);
  void restartStream();
}
