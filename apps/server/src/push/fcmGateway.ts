import { SECOND_MS } from "@shortbell/shared";
import type { Clock } from "../clock";
import { fetchAccessToken, type ServiceAccount } from "./fcmAccessToken";
import { classifyFcmResponse, parseFcmError } from "./fcmResponses";
import { convertErrorToResult, type PushGateway, type PushMessage } from "./gateway";
import { createHttp2Client } from "./http2Client";
import { createTokenCache } from "./tokenCache";

export interface FcmSettings extends ServiceAccount {
  readonly origin: string;
  readonly projectId: string;
}

export function createFcmGateway(settings: FcmSettings, clock: Clock): PushGateway {
  const client = createHttp2Client(settings.origin);
  const tokenCache = createTokenCache(clock, () => fetchAccessToken(settings, clock.getNow()));
  const headers = {
    ":path": `/v1/projects/${encodeURIComponent(settings.projectId)}/messages:send`,
    "content-type": "application/json; charset=utf-8",
  };

  return {
    async sendPush(deviceToken, message) {
      const body = serializePayload(deviceToken, message, clock.getNow());
      try {
        const response = await tokenCache.sendAuthorized(
          (accessToken) =>
            client.postRequest({ ...headers, authorization: `Bearer ${accessToken}` }, body),
          (firstResponse) =>
            firstResponse.status === 401 &&
            parseFcmError(firstResponse).reason !== "THIRD_PARTY_AUTH_ERROR",
        );
        return classifyFcmResponse(response, clock.getNow());
      } catch (error) {
        return convertErrorToResult(error);
      }
    },
    getStreamLimit: client.getStreamLimit,
    close: client.close,
  };
}

/**
 * A data-only message, which expo-notifications displays itself. With a `notification` block,
 * FCM stores only the last message for an offline device, and Expo SDK 57 loses some taps.
 */
function serializePayload(deviceToken: string, message: PushMessage, now: Date): string {
  const ttlSeconds = Math.max(
    0,
    Math.ceil((message.expiresAt.getTime() - now.getTime()) / SECOND_MS),
  );
  return JSON.stringify({
    message: {
      token: deviceToken,
      android: { priority: "HIGH", ttl: `${ttlSeconds}s` },
      data: {
        title: message.title,
        message: message.body,
        // expo-notifications parses `body` as JSON and exposes it as `content.data`.
        body: JSON.stringify(message.data),
        channelId: message.channelId,
        tag: message.collapseId,
      },
    },
  });
}
