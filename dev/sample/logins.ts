/** The accounts that `npm run dev` creates. No other file defines a login. */
export const SAMPLE_LOGIN = { email: "priya@fernhill.example", password: "sample-workspace" };
export const EMPTY_LOGIN = { email: "tomas@newleaf.example", password: "empty-workspace" };

/** The only email for which the in-memory backend of `npm run dev:app` reports no account. */
export const UNKNOWN_EMAIL = "nobody@fernhill.example";
