import { findEnumValue } from "@shortbell/shared";
import { isPlainObject } from "es-toolkit";
import { createInvalidResult, type EventResult } from "./eventResults";
import { type IntakeEvent, intakeEventSchema } from "./eventSchemas";

const EVENT_TYPES = intakeEventSchema.options.map((schema) => schema.shape.type.value);

/** Returns the normalized event, or an "invalid" result that names the first invalid field. */
export function parseEvent(input: unknown, now: Date): IntakeEvent | EventResult {
  if (!isPlainObject(input)) return createInvalidResult("event", "must be an object");
  const type = findEnumValue(EVENT_TYPES, input.type);
  if (!type) return createInvalidResult("type", `must be one of ${EVENT_TYPES.join(", ")}`);

  const { data: event, error } = intakeEventSchema.safeParse({ ...input, type });
  if (error) {
    const [issue] = error.issues;
    return createInvalidResult(issue?.path.join(".") ?? "event", issue?.message ?? error.message);
  }
  // A future time would make every later event stale, or the application's age negative.
  if (event.occurredAt > now) event.occurredAt = now;
  if (event.type === "candidate.saved" && event.data.appliedAt > now) event.data.appliedAt = now;
  return event;
}

/** The event's id as the sender wrote it, for the response. */
export function getRawEventId(input: unknown): string | number | null {
  const id: unknown = isPlainObject(input) ? input.id : null;
  return typeof id === "string" || typeof id === "number" ? id : null;
}
