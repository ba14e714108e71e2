import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@shortbell/shared";
import { z } from "zod";
import { createConfigurationFailure, type SendResult } from "./gateway";
import type { Http2Response } from "./http2Client";

const errorDetailSchema = z.object({
  "@type": z.string().default(""),
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const errorBodySchema = z.object({
  error: z.object({
    message: z.string().default(""),
    status: z.string().optional(),
    details: z.array(errorDetailSchema).default([]),
  }),
});

export function parseFcmError({ status, errorBody }: Http2Response) {
  const error = errorBodySchema.safeParse(errorBody).data?.error;
  const details = error?.details ?? [];
  const errorCode = details.find((detail) => detail["@type"].endsWith("FcmError"))?.errorCode;
  const violations = details.flatMap((detail) => detail.fieldViolations);
  return {
    reason: errorCode ?? error?.status ?? `HTTP ${status}`,
    isTokenError:
      /registration token/i.test(error?.message ?? "") ||
      violations.some((violation) => violation.field === "message.token"),
  };
}

export function classifyFcmResponse(response: Http2Response, now: Date): SendResult {
  const { status } = response;
  if (status === 200) return { type: "accepted" };
  const { reason, isTokenError } = parseFcmError(response);

  if (reason === "UNREGISTERED") return { type: "unregistered", reason, invalidSince: null };
  if (reason === "SENDER_ID_MISMATCH") return { type: "token_rejected", reason };
  if (status === 400 && isTokenError) return { type: "token_rejected", reason };
  // A 404 without UNREGISTERED means a wrong project id or FCM_URL.
  if (status === 401 || status === 403 || status === 404) return createConfigurationFailure(reason);
  if (status !== 429 && status < 500) return { type: "request_rejected", reason };

  const retryAfterMs = parseRetryAfterMs(response.headers["retry-after"], now);
  const defaultDelayMs = status === 429 ? MINUTE_MS : 10 * SECOND_MS;
  const initialDelayMs = Math.max(retryAfterMs ?? defaultDelayMs, SECOND_MS);
  return {
    type: status === 429 ? "throttled" : "unavailable",
    reason,
    backoff: { initialDelayMs, maxDelayMs: Math.max(initialDelayMs, HOUR_MS) },
  };
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | undefined, now: Date): number | null {
  if (header === undefined) return null;
  const delayMs = /^\d{1,9}$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - now.getTime();
  return Number.isNaN(delayMs) ? null : delayMs;
}
