import { credentialsSchema, sessionSchema } from "@shortbell/shared";
import type { ServerContext } from "../context";
import { runWorkspaceTransaction } from "../db/workspaceTransaction";
import { NO_CONTENT, type Routes } from "../http/routes";
import { getPrincipal } from "./authentication";
import { endSession } from "./sessions";
import { signIn } from "./signIn";

export function registerSignInRoute(routes: Routes, context: ServerContext) {
  routes.post(
    "/auth/sign-in",
    {
      schema: {
        summary: "Create a session",
        body: credentialsSchema,
        response: { 200: sessionSchema },
      },
    },
    (request, reply) => {
      reply.header("cache-control", "no-store");
      return signIn(context, request.body, request.ip);
    },
  );
}

export function registerSignOutRoute(routes: Routes, context: ServerContext) {
  routes.post(
    "/auth/sign-out",
    { schema: { summary: "End the session and its device registration", response: NO_CONTENT } },
    async (request, reply) => {
      const { workspaceId, sessionKey } = getPrincipal(request);
      await runWorkspaceTransaction(context, workspaceId, (transaction) =>
        endSession(transaction, sessionKey),
      );
      return reply.code(204).send();
    },
  );
}
