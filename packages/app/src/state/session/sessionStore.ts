import { observable, when } from "@legendapp/state";
import type { Credentials, Session } from "@shortbell/shared";
import { retry } from "es-toolkit";
import type { AppContext } from "../appContext";
import { logFailure, runInBackground } from "../tasks";
import { eraseAccountData } from "./eraseAccountData";
import { createPendingSignOuts } from "./pendingSignOuts";
import { openSessionScope, type SessionScope } from "./sessionScope";
import { createStoredSession } from "./storedSession";

type SessionStatus = "restoring" | "signed_in" | "signed_out" | "expired";

/** The keychain rejects reads while the device is locked. That is not a sign-out. */
const RESTORE_RETRY_OPTIONS = { retries: 5, delay: 500 };

export function createSessionStore(context: AppContext) {
  const { services } = context;
  const status$ = observable<SessionStatus>("restoring");
  const storedSession = createStoredSession(services);
  const pendingSignOuts = createPendingSignOuts(context);
  let scope: SessionScope | null = null;
  let cleanup: Promise<unknown> = Promise.resolve();

  async function startSession(session: Session) {
    scope = await openSessionScope(context, session, () => {
      if (scope?.session === session) endSession("expired");
    });
    status$.set("signed_in");
  }

  function endSession(status: "signed_out" | "expired") {
    if (!scope) return;
    const { session, accountStorage } = scope;
    scope.close();
    scope = null;
    context.toasts.hideToast();
    status$.set(status);

    const steps = [
      storedSession.remove(),
      eraseAccountData(services, accountStorage, { shouldKeepQueue: status === "expired" }),
    ];
    if (status === "signed_out") {
      steps.push(pendingSignOuts.addToken(session.token));
      runInBackground("push unregistration", services.push.unregister());
    }
    for (const step of steps) runInBackground("session cleanup", step);
    cleanup = Promise.allSettled(steps);
  }

  async function restoreSession() {
    await when(context.isForeground$);
    const [{ token, account }] = await Promise.all([
      storedSession.read(),
      pendingSignOuts.restoreTokens(),
    ]);
    if (token && account) return startSession({ token, ...account });
    if (token) await Promise.all([pendingSignOuts.addToken(token), storedSession.remove()]);
    status$.set("signed_out");
  }

  retry(restoreSession, RESTORE_RETRY_OPTIONS).catch((error: unknown) => {
    logFailure("session restore", error);
    status$.set("signed_out");
  });

  return {
    status$,
    isSignOutDelayed$: pendingSignOuts.isDelayed$,
    getScope: () => (status$.get() === "signed_in" ? scope : null),
    async signIn(credentials: Credentials) {
      const session = await services.backend.signIn(credentials);
      await cleanup;
      await storedSession.write(session);
      await startSession(session);
    },
    signOut: () => endSession("signed_out"),
  };
}
