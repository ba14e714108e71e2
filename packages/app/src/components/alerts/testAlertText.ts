import type { TestAlertProgress, TestAlertStep } from "../../state/alerts/testAlert";

export const STEP_LABELS: Record<TestAlertStep, string> = {
  permission: "Permission on this phone",
  registration: "Registration with Shortbell",
  gateway: "Hand-over to Apple or Google",
  arrival: "Arrival on this phone",
};

const STEP_FAILURES: Record<TestAlertStep, string> = {
  permission: "Notifications are off for Shortbell. Turn them on in Settings.",
  registration:
    "This phone could not sign up for notifications. Check your connection and try again.",
  gateway:
    "The push service did not take the alert. If this keeps happening, tell whoever runs your Shortbell server.",
  arrival:
    "The alert was sent but has not arrived. Check your connection, Do Not Disturb and battery saving.",
};

const REASON_FAILURES: Record<string, string> = {
  ServerUnreachable: "Cannot reach Shortbell. Check your connection and try again.",
  TooManyTests: "That is a lot of tests. Try again in a minute.",
  GatewayNotConfigured:
    "Your Shortbell server is not set up to send to this kind of phone. Alerts still appear in the Alerts tab.",
};

export function describeTestResult({ step, status, reason }: TestAlertProgress): string | null {
  if (status === "running") return null;
  if (status === "passed") return "The test alert arrived. Alerts work on this phone.";
  if (reason === undefined) return STEP_FAILURES[step];
  return REASON_FAILURES[reason] ?? `${STEP_FAILURES[step]} Reason: ${reason}.`;
}
