import { verify as verifyPassword } from "@node-rs/argon2";
import { type Credentials, MINUTE_MS, type Session } from "@shortbell/shared";
import { and, eq } from "drizzle-orm";
import ipaddr from "ipaddr.js";
import type { ServerContext } from "../context";
import type { Queryable } from "../db/database";
import { managers, workspaces } from "../db/schema";
import { runWorkspaceTransaction } from "../db/workspaceTransaction";
import { HttpError } from "../http/errors";
import { checkRateLimit, consumeRateLimit, type RateLimit } from "../http/rateLimits";
import { createSession } from "./sessions";

const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<Session> {
  const limits = getFailureLimits(email, clientAddress);
  const checkLimits = () => Promise.all(limits.map((limit) => checkRateLimit(context, limit)));

  await checkLimits();
  const account = await findActiveAccount(context.database, email);
  if (!account || !(await verifyPassword(account.manager.passwordHash, password))) {
    await Promise.all(limits.map((limit) => consumeRateLimit(context, limit)));
    throw account
      ? createWrongPasswordError()
      : new HttpError(404, "unknown_account", "No account has this email.");
  }
  // Concurrent guesses all pass the first check. The second hides a correct one past the limit.
  await checkLimits();

  const { manager, workspace } = account;
  const token = await runWorkspaceTransaction(context, workspace.id, async (transaction) => {
    // The password may have changed, or the account been deactivated, during verification.
    const currentAccount = await findActiveAccount(transaction.database, email);
    if (currentAccount?.manager.passwordHash !== manager.passwordHash)
      throw createWrongPasswordError();
    return createSession(transaction, manager.key);
  });

  return {
    token,
    manager: {
      id: manager.id,
      workspaceId: workspace.id,
      displayName: manager.displayName,
      email: manager.email,
      createdAt: manager.createdAt.toISOString(),
    },
    workspace: { id: workspace.id, name: workspace.name },
  };
}

async function findActiveAccount(database: Queryable, email: string) {
  const [account] = await database
    .select({ manager: managers, workspace: workspaces })
    .from(managers)
    .innerJoin(workspaces, eq(workspaces.id, managers.workspaceId))
    .where(and(eq(managers.email, email), eq(managers.isActive, true)));
  return account;
}

function createWrongPasswordError(): HttpError {
  return new HttpError(401, "wrong_password", "The password is incorrect.");
}

function getFailureLimits(email: string, clientAddress: string): RateLimit[] {
  const network = getClientNetwork(clientAddress);
  return [
    { subject: `sign-in ${network} ${email}`, maxCount: 10, windowMs: FAILURE_WINDOW_MS },
    { subject: `sign-in ${network}`, maxCount: 100, windowMs: FAILURE_WINDOW_MS },
  ];
}

/** An IPv6 client controls a whole /64, so the prefix identifies it. */
function getClientNetwork(clientAddress: string): string {
  // Some proxies write "address:port" or "[address]:port".
  const address = clientAddress.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, "$1$2");
  if (!ipaddr.isValid(address)) return "unknown";
  return ipaddr.process(address).toByteArray().slice(0, 8).join(".");
}
