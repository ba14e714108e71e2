import { DAY_MS } from "@shortbell/shared";
import type { IntakeEvent } from "./eventSchemas";

const MAX_ALERT_AGE_MS = 3 * DAY_MS;

/** `changedAt` is the time of the last change to the same data. Equal times apply in order. */
export function isStale(event: IntakeEvent, changedAt: Date | null | undefined): boolean {
  return changedAt instanceof Date && event.occurredAt < changedAt;
}

export function shouldAlert(event: IntakeEvent, happenedAt: Date, now: Date): boolean {
  return !event.silent && now.getTime() - happenedAt.getTime() <= MAX_ALERT_AGE_MS;
}
