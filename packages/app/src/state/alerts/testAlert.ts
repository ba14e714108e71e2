import { pushDataSchema, SECOND_MS } from "@shortbell/shared";
import { withTimeout } from "es-toolkit";
import { ApiError, type PushService } from "../../ports";
import type { SessionScope } from "../session/sessionScope";

export const TEST_ALERT_STEPS = ["permission", "registration", "gateway", "arrival"] as const;
export type TestAlertStep = (typeof TEST_ALERT_STEPS)[number];

const STEP_TIMEOUT_MS = 15 * SECOND_MS;

export interface TestAlertProgress {
  /** Every earlier step has passed. */
  readonly step: TestAlertStep;
  readonly status: "running" | "passed" | "failed";
  /** The reason from the gateway or the server, when a failure has one. */
  readonly reason?: string;
}

/** Exercises the whole push path for this device, and stops at the first step that fails. */
export async function runTestAlert(
  { api, services, pushRegistration }: SessionScope,
  onProgress: (progress: TestAlertProgress) => void,
): Promise<void> {
  // Subscribed first, because the push can arrive before the server's response does.
  const arrival = subscribeToTestPush(services.push);
  let step: TestAlertStep = "permission";
  function startStep(nextStep: TestAlertStep) {
    step = nextStep;
    onProgress({ step, status: "running" });
  }

  try {
    startStep("permission");
    if (!(await pushRegistration.checkPermission({ shouldPrompt: true })))
      return onProgress({ step, status: "failed" });

    startStep("registration");
    await withTimeout(pushRegistration.registerDevice, STEP_TIMEOUT_MS);

    startStep("gateway");
    const { accepted, reason } = await api.sendTestPush();
    if (!accepted) return onProgress({ step, status: "failed", reason });

    startStep("arrival");
    await withTimeout(() => arrival.promise, STEP_TIMEOUT_MS);
    onProgress({ step, status: "passed" });
  } catch (error) {
    onProgress({ step, status: "failed", reason: getRequestFailureReason(error) });
  } finally {
    arrival.unsubscribe();
  }
}

function subscribeToTestPush(push: PushService) {
  let unsubscribe: (() => void) | undefined;
  const promise = new Promise<void>((resolve) => {
    unsubscribe = push.onReceive(({ data }) => {
      if (pushDataSchema.safeParse(data).data?.kind === "test") resolve();
    });
  });
  return { promise, unsubscribe: () => unsubscribe?.() };
}

function getRequestFailureReason(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return error.status === 429 ? "TooManyTests" : "ServerUnreachable";
}
