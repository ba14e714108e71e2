import { observable } from "@legendapp/state";
import type { DeviceRegistration } from "@shortbell/shared";
import type { PushPermission } from "../../ports";
import { type SessionContext, subscribeToResume } from "../appContext";
import { createRetryTimer, disposeOnAbort, logFailure } from "../tasks";

export type PushRegistration = ReturnType<typeof startPushRegistration>;

/**
 * Registers the device at launch and sign-in, and again on every resume, token change and failure.
 * Repeating the registration also re-enables a token that a gateway rejected.
 */
export function startPushRegistration(context: SessionContext) {
  const { api, services, signal } = context;
  const { push } = services;
  const permission$ = observable<PushPermission | null>(null);
  const retryTimer = createRetryTimer(signal, () =>
    retryOnFailure(refreshRegistration({ shouldPrompt: false })),
  );
  let lastSubmission: { token: string; request: Promise<void> } | null = null;

  async function checkPermission({ shouldPrompt }: { shouldPrompt: boolean }): Promise<boolean> {
    let permission = await push.getPermission();
    if (permission === "promptable" && shouldPrompt) permission = await push.requestPermission();
    permission$.set(permission);
    return permission === "granted";
  }

  /** `push.register` also triggers the token listener. Both callers share one request. */
  function submitToken(registration: DeviceRegistration): Promise<void> {
    if (lastSubmission?.token !== registration.token) {
      lastSubmission = { token: registration.token, request: api.registerDevice(registration) };
    }
    return lastSubmission.request;
  }

  async function registerDevice() {
    lastSubmission = null;
    const registration = await push.register();
    if (!signal.aborted) await submitToken(registration);
  }

  async function refreshRegistration(options: { shouldPrompt: boolean }) {
    if ((await checkPermission(options)) && !signal.aborted) await registerDevice();
    retryTimer.reset();
  }

  function retryOnFailure(operation: Promise<void>) {
    operation.catch((error: unknown) => {
      logFailure("push registration", error);
      retryTimer.scheduleRetry();
    });
  }

  const unsubscribe = push.onTokenChange((registration) => {
    if (permission$.peek() === "granted") retryOnFailure(submitToken(registration));
  });
  disposeOnAbort(signal, unsubscribe);
  subscribeToResume(context, () => retryOnFailure(refreshRegistration({ shouldPrompt: false })));
  retryOnFailure(refreshRegistration({ shouldPrompt: true }));

  return { permission$, checkPermission, registerDevice };
}
