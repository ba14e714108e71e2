import type { KeyObject } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@shortbell/shared";
import { SignJWT } from "jose";
import { addMilliseconds, type Clock } from "../clock";
import { classifyApnsResponse, parseApnsError, requiresNewConnection } from "./apnsResponses";
import { convertErrorToResult, type PushGateway, type PushMessage } from "./gateway";
import { createHttp2Client } from "./http2Client";
import { serializeApnsPayload } from "./payloads";
import { type BearerToken, createTokenCache } from "./tokenCache";

/** Apple requires renewal between 20 and 60 minutes after a token is issued. */
const TOKEN_RENEWAL_AGE_MS = 45 * MINUTE_MS;

export interface ApnsSettings {
  readonly origin: string;
  readonly privateKey: KeyObject;
  readonly keyId: string;
  readonly teamId: string;
  readonly topic: string;
}

export function createApnsGateway(settings: ApnsSettings, clock: Clock): PushGateway {
  const client = createHttp2Client(settings.origin);
  const tokenCache = createTokenCache(clock, () => signProviderToken(settings, clock.getNow()));

  function postMessage(providerToken: string, deviceToken: string, message: PushMessage) {
    const headers = {
      ":path": `/3/device/${encodeURIComponent(deviceToken)}`,
      authorization: `bearer ${providerToken}`,
      "apns-topic": settings.topic,
      "apns-push-type": "alert",
      "apns-priority": 10,
      "apns-expiration": Math.floor(message.expiresAt.getTime() / SECOND_MS),
      "apns-collapse-id": message.collapseId,
    };
    return client.postRequest(headers, serializeApnsPayload(message));
  }

  return {
    async sendPush(deviceToken, message) {
      try {
        const response = await tokenCache.sendAuthorized(
          (providerToken) => postMessage(providerToken, deviceToken, message),
          (firstResponse) =>
            firstResponse.status === 403 &&
            parseApnsError(firstResponse).reason === "ExpiredProviderToken",
        );
        const result = classifyApnsResponse(response);
        if (result.type === "unavailable" && requiresNewConnection(result.reason)) client.close();
        return result;
      } catch (error) {
        return convertErrorToResult(error);
      }
    },
    getStreamLimit: client.getStreamLimit,
    close: client.close,
  };
}

async function signProviderToken(settings: ApnsSettings, now: Date): Promise<BearerToken> {
  const value = await new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setIssuedAt(now)
    .sign(settings.privateKey);
  return { value, renewAt: addMilliseconds(now, TOKEN_RENEWAL_AGE_MS) };
}
