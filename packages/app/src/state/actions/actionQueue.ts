import { observable } from "@legendapp/state";
import { z } from "zod";
import { getErrorStatus } from "../../ports";
import { type SessionContext, subscribeToResume } from "../appContext";
import type { ServerCache } from "../cache/serverCache";
import { createStoredValue } from "../storedValue";
import { createRetryTimer, logFailure } from "../tasks";
import { type Action, actionSchema } from "./actions";
import { reportRejectedAction, sendAction } from "./sendAction";

export const ACTION_QUEUE_KEY = "action-queue";

export type ActionQueue = Awaited<ReturnType<typeof createActionQueue>>;

/** A stored first-in, first-out queue. One action is in flight at a time. */
export async function createActionQueue(context: SessionContext, cache: ServerCache) {
  const { accountStorage, isOnline$, signal, toasts } = context;
  // A damaged entry becomes null, so that the other actions are kept.
  const storedActions = createStoredValue(
    accountStorage,
    ACTION_QUEUE_KEY,
    z.array(actionSchema.nullable().catch(null)),
  );
  const restoredActions = (await storedActions.read()) ?? [];
  const actions$ = observable(restoredActions.filter((action) => action !== null));
  const retryTimer = createRetryTimer(signal, drainQueue);
  let isDraining = false;

  async function replaceActions(actions: Action[]) {
    if (signal.aborted) return;
    actions$.set(actions);
    try {
      await storedActions.write(actions);
    } catch (error) {
      logFailure("action queue write", error);
      toasts.showToast(
        "This phone could not store your change. Keep Shortbell open until it is sent.",
      );
    }
  }

  /** Returns false when `action` must stay in the queue. */
  async function processAction(action: Action): Promise<boolean> {
    try {
      await sendAction(context, cache, action);
    } catch (error) {
      const status = getErrorStatus(error);
      if (status === 401) return false;
      if (status === null || status === 408 || status === 429 || status >= 500) {
        logFailure("action request", error);
        retryTimer.scheduleRetry();
        return false;
      }
      reportRejectedAction(context, cache, action, status);
    }
    retryTimer.reset();
    return true;
  }

  async function drainQueue() {
    if (isDraining) return;
    isDraining = true;
    while (isOnline$.peek() && !signal.aborted) {
      const [action] = actions$.peek();
      if (!action || !(await processAction(action))) break;
      await replaceActions(actions$.peek().slice(1));
    }
    isDraining = false;
  }

  return {
    actions$,
    start() {
      subscribeToResume(context, drainQueue);
      void drainQueue();
    },
    enqueueAction(action: Action) {
      void replaceActions([...actions$.peek(), action]).then(drainQueue);
    },
  };
}
