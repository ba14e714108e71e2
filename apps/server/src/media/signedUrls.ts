import { createHmac } from "node:crypto";
import { HOUR_MS, SECOND_MS } from "@shortbell/shared";
import type { ServerContext } from "../context";
import { matchesSecret } from "../hashing";

const URL_LIFETIME_MS = HOUR_MS;

export function createSignedUrl({ settings, clock }: ServerContext, recordingId: string): string {
  const expires = String(Math.floor((clock.getNow().getTime() + URL_LIFETIME_MS) / SECOND_MS));
  const signature = computeSignature(settings.mediaSigningKey, recordingId, expires);
  return `${settings.publicUrl}/media/${recordingId}?${new URLSearchParams({ expires, signature })}`;
}

export function isValidSignedUrl(
  { settings, clock }: ServerContext,
  recordingId: string,
  { expires, signature }: { expires: string; signature: string },
): boolean {
  return (
    matchesSecret(signature, computeSignature(settings.mediaSigningKey, recordingId, expires)) &&
    Number(expires) * SECOND_MS > clock.getNow().getTime()
  );
}

function computeSignature(key: string, recordingId: string, expires: string): string {
  return createHmac("sha256", key)
    .update(JSON.stringify([recordingId, expires]))
    .digest("base64url");
}
