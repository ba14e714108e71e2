import { randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { when } from "@legendapp/state";
import { ApiError } from "@shortbell/app/ports";
import { createHttpBackend } from "@shortbell/app/services/httpBackend";
import { applyActionsToCandidate } from "@shortbell/app/state/actions/actions";
import { startRuntime } from "@shortbell/app/state/runtime";
import { mapValues, noop } from "es-toolkit";
import { onTestFinished, vi } from "vitest";
import { getCredentials } from "../support/events";

// Node warns about an AbortSignal with over 10 listeners. React Native has no such limit.
setMaxListeners(0);

function createMemoryStorage(values) {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** The app's state layer and real HTTP adapter, without screens, against the server at `url`. */
export function createFakeDevice({ url }) {
  const subscribe = () => noop;
  const device = {
    storedValues: new Map(),
    keychain: new Map(),
    isOnline: true,
    runtime: null,
    scope: null,
    /** Wraps every API call. `sendRequest` performs the real one. */
    interceptRequest: (_methodName, sendRequest) => sendRequest(),

    /** Terminates the running app, starts it again and signs in if necessary. */
    async launchApp() {
      device.runtime?.stop();
      device.runtime = startRuntime(services);
      const { sessions } = device.runtime;
      await when(() => sessions.status$.get() !== "restoring");
      if (!sessions.getScope()) await sessions.signIn(getCredentials());
      device.scope = sessions.getScope();
    },

    setOnline(isOnline) {
      device.isOnline = isOnline;
      device.runtime.isOnline$.set(isOnline);
    },

    /** Entering the background saves the cache at once. */
    saveCache() {
      device.runtime.isForeground$.set(false);
      device.runtime.isForeground$.set(true);
    },

    fetchPipeline: (jobId = "j1") =>
      device.scope.cache.queryClient.fetchQuery(device.scope.cache.queries.getPipeline(jobId)),
    getPipeline: (jobId = "j1") => device.scope.cache.queryClient.getQueryData(["pipeline", jobId]),
    getActions: () => device.scope.actionQueue.actions$.peek(),

    /** The candidate as a screen shows it. */
    getCandidate: (candidateId = "c1") =>
      applyActionsToCandidate(
        device.scope.cache.findCandidate({ jobId: "j1", candidateId }),
        device.getActions(),
      ),
  };

  const backend = createHttpBackend(url, fetch);
  const services = {
    backend: {
      ...backend,
      createApi: (...apiArguments) =>
        mapValues(backend.createApi(...apiArguments), (method, methodName) => async (...args) => {
          if (!device.isOnline) throw new ApiError(null, "offline");
          return device.interceptRequest(methodName, () => method(...args));
        }),
    },
    storage: createMemoryStorage(device.storedValues),
    secureStorage: createMemoryStorage(device.keychain),
    push: {
      getPermission: async () => "denied",
      onOpen: subscribe,
      onTokenChange: subscribe,
      listPresented: async () => [],
      setBadgeCount: vi.fn(),
    },
    audio: { onStatus: subscribe, stop: noop },
    fileCache: { deleteAllFiles: vi.fn() },
    system: {
      onOnlineChange(listener) {
        listener(device.isOnline);
        return noop;
      },
      onForegroundChange: subscribe,
      onLinkOpen: subscribe,
      createUuid: randomUUID,
    },
  };
  onTestFinished(() => device.runtime?.stop());
  return device;
}
