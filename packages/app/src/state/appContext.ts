import { observable } from "@legendapp/state";
import type { Session } from "@shortbell/shared";
import type { KeyValueStorage, ManagerApi, Services } from "../ports";
import { disposeOnAbort } from "./tasks";
import { createToastStore } from "./toastStore";

/** The state that exists whether or not a manager is signed in. */
export type AppContext = ReturnType<typeof createAppContext>;

/** The dependencies of all state that belongs to one signed-in session. */
export interface SessionContext extends AppContext {
  readonly session: Session;
  readonly api: ManagerApi;
  readonly accountStorage: KeyValueStorage;
  /** Aborted when the session ends. Nothing may be written to `accountStorage` afterwards. */
  readonly signal: AbortSignal;
}

export function createAppContext(services: Services, signal: AbortSignal) {
  const isOnline$ = observable(true);
  const isForeground$ = observable(true);
  disposeOnAbort(
    signal,
    services.system.onOnlineChange((isOnline) => isOnline$.set(isOnline)),
    services.system.onForegroundChange((isForeground) => isForeground$.set(isForeground)),
  );
  return { services, signal, isOnline$, isForeground$, toasts: createToastStore() };
}

/** Calls `listener` when the device reconnects and when the app returns to the foreground. */
export function subscribeToResume(
  { isOnline$, isForeground$, signal }: AppContext,
  listener: () => void,
): void {
  function handleChange({ value }: { value: boolean }) {
    if (value) listener();
  }
  disposeOnAbort(signal, isOnline$.onChange(handleChange), isForeground$.onChange(handleChange));
}

/**
 * Returns a function that calls `save` within `delayMs`, once for any number of calls. A pending
 * save runs at once when the app enters the background, where it can be terminated.
 */
export function createSaveScheduler(
  { isForeground$, signal }: AppContext,
  delayMs: number,
  save: () => void,
) {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function flushSave() {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    if (!signal.aborted) save();
  }
  disposeOnAbort(signal, isForeground$.onChange(flushSave), flushSave);

  return function scheduleSave() {
    timer ??= setTimeout(flushSave, delayMs);
  };
}
