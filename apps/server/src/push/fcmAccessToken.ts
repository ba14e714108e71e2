import type { KeyObject } from "node:crypto";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@shortbell/shared";
import { SignJWT } from "jose";
import { z } from "zod";
import { addMilliseconds } from "../clock";
import {
  createConfigurationFailure,
  createTransportFailure,
  SEND_TIMEOUT_MS,
  SendError,
} from "./gateway";
import type { BearerToken } from "./tokenCache";

const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface ServiceAccount {
  readonly clientEmail: string;
  readonly privateKey: KeyObject;
  readonly tokenUrl: string;
}

/** Exchanges a signed assertion for an OAuth 2.0 access token (RFC 7523). */
export async function fetchAccessToken(account: ServiceAccount, now: Date): Promise<BearerToken> {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, HOUR_MS))
    .sign(account.privateKey);

  const response = await fetch(account.tokenUrl, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    const reason = `OAuth HTTP ${response.status}`;
    const isTransient = response.status === 429 || response.status >= 500;
    throw new SendError(
      isTransient ? createTransportFailure(reason) : createConfigurationFailure(reason),
    );
  }

  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    renewAt: addMilliseconds(now, token.expires_in * SECOND_MS - RENEWAL_MARGIN_MS),
  };
}
