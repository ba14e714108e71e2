import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { attempt, attemptAsync } from "es-toolkit";
import { jwtVerify } from "jose";
import { z } from "zod";
import { FCM_ACCOUNT, type GatewayKeys } from "./credentials";
import {
  type GatewayRequest,
  type GatewayResponse,
  type MockGatewayOptions,
  type ReceivedPush,
  startMockGateway,
} from "./mockGateway";

const MAX_DATA_BYTES = 4096;
const RESERVED_DATA_KEY = /^(from$|message_type$|gcm|google)/;

const payloadSchema = z.strictObject({
  message: z.looseObject({
    token: z.string().min(1),
    android: z.strictObject({
      priority: z.enum(["HIGH", "NORMAL"]),
      ttl: z.string().regex(/^\d+s$/),
    }),
    data: z
      .record(
        z.string().refine((key) => !RESERVED_DATA_KEY.test(key)),
        z.string(),
      )
      .refine((data) => Buffer.byteLength(Object.entries(data).flat().join("")) <= MAX_DATA_BYTES),
  }),
});

/** The FCM HTTP v1 send endpoint, and the OAuth endpoint that issues its access tokens. */
export async function startMockFcm(keys: GatewayKeys, options: MockGatewayOptions = {}) {
  const accessTokens = new Set<string>();
  const tokenServer = http.createServer(async (request, response) => {
    if (!(await isValidGrant(keys, tokenUrl, new URLSearchParams(await readText(request))))) {
      return response.writeHead(400).end(JSON.stringify({ error: "invalid_grant" }));
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return response.end(
      JSON.stringify({ access_token: accessToken, expires_in: 3599, token_type: "Bearer" }),
    );
  });
  await once(tokenServer.listen(0, "127.0.0.1"), "listening");
  const tokenUrl: string = `http://127.0.0.1:${(tokenServer.address() as AddressInfo).port}/token`;

  const gateway = await startMockGateway(async (request) => {
    if (!accessTokens.has(request.headers.authorization?.replace(/^Bearer /, "") ?? "")) {
      return { status: 401, body: { error: { status: "UNAUTHENTICATED" } } };
    }
    if (request.headers[":path"] !== `/v1/projects/${FCM_ACCOUNT.projectId}/messages:send`) {
      return { status: 404, body: { error: { status: "NOT_FOUND" } } };
    }
    return parsePush(request);
  }, options);

  return {
    ...gateway,
    tokenUrl,
    accessTokens,
    close() {
      gateway.close();
      tokenServer.close();
      tokenServer.closeAllConnections();
    },
  };
}

export function createFcmError(status: number, errorCode: string, message = ""): GatewayResponse {
  const details = [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
  return { status, body: { error: { code: status, message, details } } };
}

async function isValidGrant(
  keys: GatewayKeys,
  tokenUrl: string,
  form: URLSearchParams,
): Promise<boolean> {
  const [, assertion] = await attemptAsync(() =>
    jwtVerify(form.get("assertion") ?? "", keys.fcmPublicKey, {
      algorithms: ["RS256"],
      issuer: FCM_ACCOUNT.clientEmail,
      audience: tokenUrl,
      requiredClaims: ["iat", "exp"],
    }),
  );
  return (
    form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
    assertion?.payload.scope === "https://www.googleapis.com/auth/firebase.messaging"
  );
}

function parsePush({ headers, body }: GatewayRequest): ReceivedPush | GatewayResponse {
  const [, payload] = attempt(() => payloadSchema.parse(JSON.parse(body)));
  if (!payload) return createFcmError(400, "INVALID_ARGUMENT", "Invalid message.");
  const { token, data } = payload.message;
  const [, contentData] = attempt((): Record<string, string> => JSON.parse(data.body ?? ""));
  return {
    token,
    title: data.title ?? "",
    body: data.message ?? "",
    data: contentData ?? data,
    collapseId: data.tag ?? "",
    isAudible: data.channelId !== "coalesced",
    headers,
    payload,
  };
}
