import type { ServerContext } from "../context";
import { matchesSecret } from "../hashing";
import { HttpError } from "../http/errors";
import { documentSecurityScheme } from "../http/openApi";
import { getBearerToken, type Routes } from "../http/routes";

/** Rejects every request to `routes` whose bearer token is not INTAKE_KEY. */
export function requireIntakeKey(routes: Routes, { settings }: ServerContext) {
  documentSecurityScheme(routes, "intakeKey");
  routes.addHook("onRequest", async (request) => {
    if (!matchesSecret(getBearerToken(request), settings.intakeKey)) {
      throw new HttpError(401, "unauthorized", "The intake key is missing or invalid.");
    }
  });
}
