import { type Session, sessionSchema } from "@shortbell/shared";
import { z } from "zod";
import type { Services } from "../../ports";
import { createStoredValue } from "../storedValue";

/** Keeps the token in secure storage and the rest of the session in plain storage. */
export function createStoredSession({ storage, secureStorage }: Services) {
  const storedToken = createStoredValue(secureStorage, "session-token", z.string());
  const storedAccount = createStoredValue(storage, "account", sessionSchema.omit({ token: true }));

  return {
    /** After a reinstall on iOS, `token` remains in the keychain while `account` is null. */
    async read() {
      const [token, account] = await Promise.all([storedToken.read(), storedAccount.read()]);
      return { token, account };
    },
    async write({ token, ...account }: Session) {
      // In this order, an interrupted write never pairs a token with another manager's account.
      await storedAccount.remove();
      await storedToken.write(token);
      await storedAccount.write(account);
    },
    async remove() {
      await storedAccount.remove();
      await storedToken.remove();
    },
  };
}
