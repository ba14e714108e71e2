import type { Services } from "../ports";
import { createNavigationTargetStore } from "./alerts/navigationTarget";
import { createAppContext } from "./appContext";
import { createSessionStore } from "./session/sessionStore";

export type Runtime = ReturnType<typeof startRuntime>;

/** Creates all app state, subscribes to taps and links, and restores the stored session. */
export function startRuntime(services: Services) {
  const lifetime = new AbortController();
  const context = createAppContext(services, lifetime.signal);
  return {
    ...context,
    navigationTarget: createNavigationTargetStore(context),
    sessions: createSessionStore(context),
    stop: () => lifetime.abort(),
  };
}
