import type { FastifyRequest } from "fastify";
import type { ServerContext } from "../context";
import { documentSecurityScheme } from "../http/openApi";
import { getBearerToken, type Routes } from "../http/routes";
import { authenticateSession, type Principal } from "./sessions";

/** Rejects every request to `routes` that has no valid session token. */
export function requireSession(routes: Routes, context: ServerContext) {
  documentSecurityScheme(routes, "session");
  routes.decorateRequest("principal", null);
  routes.addHook("onRequest", async (request, reply) => {
    // Keeps candidate data out of the device's HTTP cache, which sign-out does not clear.
    reply.header("cache-control", "no-store");
    request.setDecorator("principal", await authenticateSession(context, getBearerToken(request)));
  });
}

export function getPrincipal(request: FastifyRequest): Principal {
  return request.getDecorator<Principal>("principal");
}
