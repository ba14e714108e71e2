import { randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@shortbell/shared";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { managers, sessions } from "../db/schema";
import type { WorkspaceTransaction } from "../db/workspaceTransaction";
import { hashSha256 } from "../hashing";
import { HttpError } from "../http/errors";

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const EXPIRY_UPDATE_INTERVAL_MS = HOUR_MS;

/** The authenticated manager of a request. */
export interface Principal {
  readonly sessionKey: number;
  readonly managerKey: number;
  readonly managerId: string;
  readonly workspaceId: string;
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession({ database, now }: WorkspaceTransaction, managerKey: number) {
  const token = randomBytes(32).toString("base64url");
  await database.insert(sessions).values({
    managerKey,
    tokenHash: hashSha256(token),
    expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
  });
  return token;
}

/** Resolves `token` and extends the session's expiry. Throws a 401 error if it has ended. */
export async function authenticateSession(
  { database, clock }: ServerContext,
  token: string,
): Promise<Principal> {
  const now = clock.getNow();
  const [session] = await database
    .select({
      sessionKey: sessions.key,
      expiresAt: sessions.expiresAt,
      managerKey: managers.key,
      managerId: managers.id,
      workspaceId: managers.workspaceId,
    })
    .from(sessions)
    .innerJoin(managers, eq(managers.key, sessions.managerKey))
    .where(and(eq(sessions.tokenHash, hashSha256(token)), gt(sessions.expiresAt, now)));
  if (!session) throw createUnauthorizedError();

  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() > EXPIRY_UPDATE_INTERVAL_MS) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.key, session.sessionKey));
  }
  return session;
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, "unauthorized", "The session token is missing, invalid or expired.");
}

export function endSession(transaction: WorkspaceTransaction, sessionKey: number) {
  return deleteSessions(transaction, eq(sessions.key, sessionKey));
}

export function endManagerSessions(transaction: WorkspaceTransaction, managerKey: number) {
  return deleteSessions(transaction, eq(sessions.managerKey, managerKey));
}

/** Also deletes the sessions' devices (by cascade) and closes their event streams. */
async function deleteSessions({ database, notifications }: WorkspaceTransaction, condition: SQL) {
  const deletedSessions = await database.delete(sessions).where(condition).returning();
  for (const { key } of deletedSessions) notifications.push({ topic: `session-ended:${key}` });
}
