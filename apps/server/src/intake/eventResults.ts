export const EVENT_STATUSES = ["applied", "duplicate", "stale", "retry", "invalid"] as const;

/** A handler that returns "retry" or "invalid" must not have written anything. */
export interface EventResult {
  readonly status: (typeof EVENT_STATUSES)[number];
  readonly error?: string;
}

export const APPLIED: EventResult = { status: "applied" };
export const DUPLICATE: EventResult = { status: "duplicate" };
export const STALE: EventResult = { status: "stale" };

export function createRetryResult(field: string, entity: string): EventResult {
  return { status: "retry", error: `${field}: the ${entity} has not been received yet` };
}

export function createInvalidResult(field: string, cause: string): EventResult {
  return { status: "invalid", error: `${field}: ${cause}` };
}

/** False when the sender may use the event's id again. */
export function consumesEventId({ status }: EventResult): boolean {
  return status !== "retry" && status !== "invalid";
}
