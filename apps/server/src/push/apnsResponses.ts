import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@shortbell/shared";
import { z } from "zod";
import { createConfigurationFailure, createTransportFailure, type SendResult } from "./gateway";
import type { Http2Response } from "./http2Client";

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.number().optional() });

/** Apple asks providers to wait 15 minutes after a 5xx response. */
const SERVER_ERROR_BACKOFF = { initialDelayMs: 15 * MINUTE_MS, maxDelayMs: HOUR_MS };
const DEVICE_THROTTLE_BACKOFF = { initialDelayMs: 5 * SECOND_MS, maxDelayMs: 15 * MINUTE_MS };
const TOKEN_THROTTLE_BACKOFF = { initialDelayMs: MINUTE_MS, maxDelayMs: 20 * MINUTE_MS };

export function parseApnsError({
  status,
  errorBody,
}: Http2Response): z.infer<typeof errorBodySchema> {
  return errorBodySchema.safeParse(errorBody).data ?? { reason: `HTTP ${status}` };
}

export function requiresNewConnection(reason: string): boolean {
  return reason === "IdleTimeout" || reason === "UnrelatedKeyIdInToken";
}

export function classifyApnsResponse(response: Http2Response): SendResult {
  const { status } = response;
  if (status === 200) return { type: "accepted" };
  const { reason, timestamp } = parseApnsError(response);
  if (requiresNewConnection(reason)) return createTransportFailure(reason);

  switch (reason) {
    case "Unregistered":
    case "ExpiredToken":
      return {
        type: "unregistered",
        reason,
        invalidSince: timestamp === undefined ? null : new Date(timestamp),
      };
    case "BadDeviceToken":
    case "DeviceTokenNotForTopic":
      return { type: "token_rejected", reason };
    case "BadTopic":
    case "TopicDisallowed":
      return createConfigurationFailure(reason);
    case "Forbidden":
      return { type: "request_rejected", reason };
    case "TooManyProviderTokenUpdates":
      return { type: "unavailable", reason, backoff: TOKEN_THROTTLE_BACKOFF };
  }

  if (status === 403) return createConfigurationFailure(reason);
  if (status === 429) return { type: "throttled", reason, backoff: DEVICE_THROTTLE_BACKOFF };
  if (status >= 500) return { type: "unavailable", reason, backoff: SERVER_ERROR_BACKOFF };
  return { type: "request_rejected", reason };
}
