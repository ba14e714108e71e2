import type { Services } from "../ports";
import { createNavigationTargetStore } from "./alerts/navigationTarget";
import { createAppContext } from "./appContext";
import { createSessionStore } from "./session/sessionStore";

export type Runtime = ReturnType<typeof startRuntime>;

/** Creates all app state, subscribes to taps and links, and restores the stored session. */
export function startRuntime(services: Services) {
  const lifetime = new AbortController();
  const context = createAppContext(services, lifetime.signal);
  const navigationTarget = createNavigationTargetStore(context);
  const sessions = createSessionStore(context);

  // At a launch from a tap, this request runs while the fonts load and the navigator mounts.
  sessions.status$.onChange(() => {
    const cache = sessions.getScope()?.cache;
    const candidateId = navigationTarget.target$.peek()?.candidate?.candidateId;
    if (cache && candidateId)
      void cache.queryClient.prefetchQuery(cache.queries.getCandidate(candidateId));
  });

  return { ...context, navigationTarget, sessions, stop: () => lifetime.abort() };
}
