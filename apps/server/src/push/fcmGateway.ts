import type { Clock } from "../clock";
import { fetchAccessToken, type ServiceAccount } from "./fcmAccessToken";
import { classifyFcmResponse, parseFcmError } from "./fcmResponses";
import { convertErrorToResult, type PushGateway } from "./gateway";
import { createHttp2Client } from "./http2Client";
import { serializeFcmPayload } from "./payloads";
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
      const body = serializeFcmPayload(deviceToken, message, clock.getNow());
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
