import { observable } from "@legendapp/state";
import { z } from "zod";
import { getErrorStatus } from "../../ports";
import { type AppContext, subscribeToResume } from "../appContext";
import { createStoredValue } from "../storedValue";
import { createRetryTimer, logFailure } from "../tasks";

/** Tokens of sessions that ended on this device and that the server still has to end. */
export function createPendingSignOuts(context: AppContext) {
  const { backend, secureStorage } = context.services;
  const storedTokens = createStoredValue(secureStorage, "pending-sign-outs", z.array(z.string()));
  const isDelayed$ = observable(false);
  const retryTimer = createRetryTimer(context.signal, sendSignOuts);
  let tokens: string[] = [];

  async function sendSignOut(token: string) {
    try {
      await backend.signOut(token);
    } catch (error) {
      const hasAlreadyEnded = getErrorStatus(error) === 401;
      if (!hasAlreadyEnded) throw error;
    }
    tokens = tokens.filter((pendingToken) => pendingToken !== token);
    await storedTokens.write(tokens);
  }

  async function sendSignOuts() {
    try {
      await Promise.all(tokens.map(sendSignOut));
      isDelayed$.set(false);
      retryTimer.reset();
    } catch (error) {
      logFailure("sign-out request", error);
      isDelayed$.set(true);
      retryTimer.scheduleRetry();
    }
  }
  subscribeToResume(context, sendSignOuts);

  return {
    /** True from a failed request until the server has ended every session. */
    isDelayed$,
    async restoreTokens() {
      tokens = (await storedTokens.read()) ?? [];
      void sendSignOuts();
    },
    async addToken(token: string) {
      tokens = [...tokens, token];
      void sendSignOuts();
      await storedTokens.write(tokens);
    },
  };
}
