import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

export type { Logger };

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** A one-line description of `error` that contains no query parameters. */
export function getErrorSummary(error: unknown): string {
  const { message, code } = serializeError(error);
  return message || String(code);
}

/**
 * Copies an allowlist of fields. A DrizzleQueryError's message has the query parameters and a pg
 * error's `detail` has row values, and either can contain names, tokens or transcripts.
 */
function serializeError(error: unknown): {
  message: string;
  code?: unknown;
  stack?: string;
} {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  return {
    message: cause.message,
    code: "code" in cause ? cause.code : undefined,
    stack: cause.stack,
  };
}
