import type { Session } from "@shortbell/shared";
import { createActionQueue } from "../actions/actionQueue";
import { createDecisions } from "../actions/decisions";
import { startTraySync } from "../alerts/notificationTray";
import { startPrefetching } from "../alerts/prefetch";
import { startPushRegistration } from "../alerts/pushRegistration";
import type { AppContext, SessionContext } from "../appContext";
import { restoreCache } from "../cache/persistence";
import { createServerCache } from "../cache/serverCache";
import { startLiveConnection } from "../live/liveConnection";
import { createPlayer } from "../playback/player";
import { createProgressStore } from "../playback/progressStore";
import { createRecordingCache } from "../playback/recordingCache";
import { createAccountStorage } from "../storedValue";
import { disposeOnAbort } from "../tasks";

export type SessionScope = Awaited<ReturnType<typeof openSessionScope>>;

/** Restores one manager's stored state, then starts their background tasks. */
export async function openSessionScope(
  appContext: AppContext,
  session: Session,
  onUnauthorized: () => void,
) {
  const { backend, storage } = appContext.services;
  const lifetime = new AbortController();
  const close = () => lifetime.abort();
  disposeOnAbort(appContext.signal, close);

  const context: SessionContext = {
    ...appContext,
    session,
    signal: lifetime.signal,
    api: backend.createApi(session.token, onUnauthorized),
    accountStorage: createAccountStorage(storage, session.manager),
  };
  const cache = createServerCache(context);
  const [actionQueue, progress, recordings] = await Promise.all([
    createActionQueue(context, cache),
    createProgressStore(context),
    createRecordingCache(context),
    restoreCache(context, cache.queryClient),
  ]).catch((error: unknown) => {
    close();
    throw error;
  });

  const player = createPlayer(context, progress, recordings);
  cache.onCandidateRemoved(player.discardCandidate);
  actionQueue.start();
  startLiveConnection(context, cache);
  startPrefetching(context, cache);
  startTraySync(context, cache, actionQueue);

  return {
    ...context,
    cache,
    actionQueue,
    decisions: createDecisions(context, cache, actionQueue),
    progress,
    recordings,
    player,
    pushRegistration: startPushRegistration(context),
    close,
  };
}
