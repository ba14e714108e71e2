import { attempt, memoize } from "es-toolkit";
import { jwtVerify } from "jose";
import { z } from "zod";
import { APNS_ACCOUNT, type GatewayKeys } from "./credentials";
import {
  type GatewayRequest,
  type GatewayResponse,
  type MockGatewayOptions,
  type ReceivedPush,
  startMockGateway,
} from "./mockGateway";

const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

const payloadSchema = z.looseObject({
  aps: z.looseObject({
    alert: z.object({ title: z.string(), body: z.string() }),
    sound: z.string().optional(),
  }),
  body: z.record(z.string(), z.string()).catch({}),
});

export function startMockApns(keys: GatewayKeys, options: MockGatewayOptions = {}) {
  const isValidProviderToken = memoize((token: string) =>
    jwtVerify(token, keys.apnsPublicKey, {
      algorithms: ["ES256"],
      issuer: APNS_ACCOUNT.teamId,
      requiredClaims: ["iat"],
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === APNS_ACCOUNT.keyId,
      () => false,
    ),
  );

  return startMockGateway(async (request) => {
    const providerToken = /^bearer (.+)$/.exec(request.headers.authorization ?? "")?.[1];
    if (!providerToken) return createApnsError(403, "MissingProviderToken");
    if (!(await isValidProviderToken(providerToken)))
      return createApnsError(403, "InvalidProviderToken");
    return findHeaderError(request) ?? parsePush(request);
  }, options);
}

export function createApnsError(
  status: number,
  reason: string,
  timestamp?: number,
): GatewayResponse {
  return { status, body: { reason, timestamp } };
}

function findHeaderError({ headers }: GatewayRequest): GatewayResponse | null {
  const readHeader = (name: string, defaultValue = "") => String(headers[name] ?? defaultValue);
  if (readHeader(":method") !== "POST") return createApnsError(405, "MethodNotAllowed");
  if (!readHeader(":path").startsWith("/3/device/")) return createApnsError(404, "BadPath");
  if (readHeader("apns-topic") === "") return createApnsError(400, "MissingTopic");
  if (readHeader("apns-topic") !== APNS_ACCOUNT.topic)
    return createApnsError(400, "TopicDisallowed");
  if (readHeader("apns-push-type") !== "alert") return createApnsError(400, "InvalidPushType");
  if (!/^(1|5|10)$/.test(readHeader("apns-priority", "10")))
    return createApnsError(400, "BadPriority");
  if (!/^\d{1,10}$/.test(readHeader("apns-expiration", "0")))
    return createApnsError(400, "BadExpirationDate");
  if (Buffer.byteLength(readHeader("apns-collapse-id")) > MAX_COLLAPSE_ID_BYTES)
    return createApnsError(400, "BadCollapseId");
  return null;
}

function parsePush({ headers, body }: GatewayRequest): ReceivedPush | GatewayResponse {
  const token = /^\/3\/device\/((?:[\da-f]{2})+)$/i.exec(headers[":path"] ?? "")?.[1];
  if (!token) return createApnsError(400, "BadDeviceToken");
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return createApnsError(413, "PayloadTooLarge");
  const [, payload] = attempt(() => payloadSchema.parse(JSON.parse(body)));
  if (!payload) return createApnsError(400, "PayloadEmpty");
  return {
    token,
    ...payload.aps.alert,
    data: payload.body,
    collapseId: String(headers["apns-collapse-id"]),
    isAudible: payload.aps.sound !== undefined,
    headers,
    payload,
  };
}
