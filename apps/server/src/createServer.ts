import compress from "@fastify/compress";
import { MINUTE_MS } from "@shortbell/shared";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { requireSession } from "./accounts/authentication";
import { registerSignInRoute, registerSignOutRoute } from "./accounts/routes";
import { registerDeviceRoutes } from "./alerts/deviceRoutes";
import { registerAlertRoutes } from "./alerts/routes";
import type { ServerContext } from "./context";
import { createNotificationEmitter } from "./db/notifications";
import { registerHealthRoute } from "./health";
import { registerHiringRoutes } from "./hiring/routes";
import { drainConnectionsOnClose } from "./http/connections";
import { handleError, handleUnknownRoute } from "./http/errors";
import { registerJsonParser } from "./http/jsonParser";
import { registerOpenApi } from "./http/openApi";
import { requireIntakeKey } from "./intake/authentication";
import { registerIntakeRoutes } from "./intake/routes";
import { registerEventStreamRoute } from "./live/routes";
import { registerAudioUploadRoute, registerMediaRoute } from "./media/routes";
import { startWorkers } from "./workers";

/**
 * Builds the HTTP server. Its workers start when it is ready, and `close` releases `context`.
 * Hooks that `configure` adds run before authentication.
 */
export function createServer(
  context: ServerContext,
  configure?: (server: FastifyInstance) => void,
): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = Fastify({
    loggerInstance,
    // The default request log contains the URL, and a media URL contains its signature.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.isTrustedProxy,
    requestTimeout: 30 * MINUTE_MS,
    // Leaves the id length check to the route schemas, whose errors name the field.
    routerOptions: { maxParamLength: 16_384 },
    frameworkErrors: handleError,
    exposeHeadRoutes: false,
  });
  const notifications = createNotificationEmitter();

  server.setValidatorCompiler(validatorCompiler);
  // Response schemas type and document the routes. Validating 50,000 rows again would be slow.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  registerJsonParser(server);
  registerOpenApi(server);
  drainConnectionsOnClose(server);
  configure?.(server);

  server.register(async (routes) => {
    registerHealthRoute(routes, context);
    registerSignInRoute(routes, context);
    registerMediaRoute(routes, context);
  });
  server.register(async (routes) => {
    requireSession(routes, context);
    registerSignOutRoute(routes, context);
    registerHiringRoutes(routes, context);
    registerAlertRoutes(routes, context);
    registerDeviceRoutes(routes, context);
    registerEventStreamRoute(routes, context, notifications);
  });
  server.register(async (routes) => {
    requireIntakeKey(routes, context);
    registerIntakeRoutes(routes, context);
    routes.register(async (uploadRoutes) => registerAudioUploadRoute(uploadRoutes, context));
  });

  let stopWorkers: (() => Promise<void>) | undefined;
  server.addHook("onReady", async () => {
    stopWorkers = startWorkers(context, notifications);
  });
  server.addHook("onClose", async () => {
    await stopWorkers?.();
    for (const gateway of Object.values(context.gateways)) gateway.close();
    await context.database.$client.end();
  });
  return server;
}
