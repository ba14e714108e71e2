import { SECOND_MS } from "@shortbell/shared";
import { and, eq, gt, sql } from "drizzle-orm";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { rateLimitCounters } from "../db/schema";
import { hashSha256 } from "../hashing";
import { HttpError } from "./errors";

/** A fixed-window limit. Its counter is in PostgreSQL, so all server processes share it. */
export interface RateLimit {
  readonly subject: string;
  readonly maxCount: number;
  readonly windowMs: number;
}

/** Throws a 429 error if the limit is exhausted. Does not count as an attempt. */
export async function checkRateLimit({ database, clock }: ServerContext, limit: RateLimit) {
  const now = clock.getNow();
  const [counter] = await database
    .select()
    .from(rateLimitCounters)
    .where(
      and(
        eq(rateLimitCounters.subjectHash, hashSha256(limit.subject)),
        gt(rateLimitCounters.expiresAt, now),
      ),
    );
  if (counter && counter.count >= limit.maxCount)
    throw createRateLimitError(counter.expiresAt, now);
}

/** Counts one attempt, and throws a 429 error if it exceeds the limit. */
export async function consumeRateLimit({ database, clock }: ServerContext, limit: RateLimit) {
  const now = clock.getNow();
  const isExpired = sql`${rateLimitCounters.expiresAt} <= ${now}`;
  const [counter] = await database
    .insert(rateLimitCounters)
    .values({
      subjectHash: hashSha256(limit.subject),
      count: 1,
      expiresAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimitCounters.subjectHash,
      set: {
        count: sql`case when ${isExpired} then 1 else ${rateLimitCounters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at
                       else ${rateLimitCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.count > limit.maxCount) throw createRateLimitError(counter.expiresAt, now);
}

function createRateLimitError(expiresAt: Date, now: Date): HttpError {
  const seconds = Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS);
  return new HttpError(429, "rate_limited", `Too many attempts. Retry in ${seconds} seconds.`, {
    "retry-after": String(seconds),
  });
}
