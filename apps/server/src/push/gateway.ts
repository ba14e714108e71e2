import {
  type BackoffPolicy,
  type ChannelId,
  HOUR_MS,
  MINUTE_MS,
  type PushData,
  SECOND_MS,
} from "@shortbell/shared";
import type { GatewayName } from "../db/schema";

export const SEND_TIMEOUT_MS = 10 * SECOND_MS;

export interface PushMessage {
  readonly title: string;
  readonly body: string;
  readonly data: PushData;
  /** A message replaces a displayed one with the same value. ASCII, at most 64 bytes. */
  readonly collapseId: string;
  /** iOS groups messages with the same value. */
  readonly threadId: string;
  readonly channelId: ChannelId;
  /** Undefined leaves the app icon's badge unchanged. */
  readonly badgeCount: number | undefined;
  readonly isAudible: boolean;
  readonly expiresAt: Date;
}

export type SendResult =
  | { readonly type: "accepted" }
  /** The token is invalid since `invalidSince`, or since an unknown time when that is null. */
  | { readonly type: "unregistered"; readonly reason: string; readonly invalidSince: Date | null }
  /** The gateway refuses the token, which may be valid for another environment or app. */
  | { readonly type: "token_rejected"; readonly reason: string }
  /** The gateway refuses the request and forbids a retry. The token is not the cause. */
  | { readonly type: "request_rejected"; readonly reason: string }
  /** The server has no credentials for this gateway. */
  | { readonly type: "unconfigured"; readonly reason: string }
  | RetryableResult;

export interface RetryableResult {
  /** "throttled" applies to every push to the device; "misconfigured" requires the operator. */
  readonly type: "unavailable" | "throttled" | "misconfigured";
  readonly reason: string;
  readonly backoff: BackoffPolicy;
}

export interface PushGateway {
  /** Never rejects: a transport failure is an "unavailable" result. */
  sendPush(deviceToken: string, message: PushMessage): Promise<SendResult>;
  /** The number of concurrent requests that the current connection permits. */
  getStreamLimit(): number;
  close(): void;
}

export type Gateways = Readonly<Record<GatewayName, PushGateway>>;

export function createTransportFailure(reason: string): RetryableResult {
  return {
    type: "unavailable",
    reason,
    backoff: { initialDelayMs: SECOND_MS, maxDelayMs: 5 * MINUTE_MS },
  };
}

/** Retried, so that pending pushes are delivered once the operator corrects the setting. */
export function createConfigurationFailure(reason: string): RetryableResult {
  return {
    type: "misconfigured",
    reason,
    backoff: { initialDelayMs: MINUTE_MS, maxDelayMs: HOUR_MS },
  };
}

/** Aborts a send before the gateway has responded to it. */
export class SendError extends Error {
  readonly result: RetryableResult;

  constructor(result: RetryableResult) {
    super(result.reason);
    this.result = result;
  }
}

export function convertErrorToResult(error: unknown): SendResult {
  if (error instanceof SendError) return error.result;
  const code = error instanceof Error && "code" in error ? error.code : undefined;
  return createTransportFailure(typeof code === "string" ? code : "ConnectionFailed");
}
