import { createHash, timingSafeEqual } from "node:crypto";

/** Returns 43 base64url characters. */
export function hashSha256(value: string): string {
  return createHash("sha256").update(value).digest("base64url");
}

/** Constant-time comparison of strings of any length. */
export function matchesSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSha256(actual)), Buffer.from(hashSha256(expected)));
}
