import { deviceRegistrationSchema, testPushResultSchema } from "@shortbell/shared";
import { getPrincipal } from "../accounts/authentication";
import type { ServerContext } from "../context";
import { NO_CONTENT, type Routes } from "../http/routes";
import { registerDevice, unregisterDevice } from "./devices";
import { sendTestPush } from "./testPush";

export function registerDeviceRoutes(routes: Routes, context: ServerContext) {
  routes.put(
    "/devices",
    {
      schema: {
        summary: "Register this session's device",
        body: deviceRegistrationSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await registerDevice(context, getPrincipal(request).sessionKey, request.body);
      return reply.code(204).send();
    },
  );

  routes.delete(
    "/devices",
    { schema: { summary: "Unregister this session's device", response: NO_CONTENT } },
    async (request, reply) => {
      await unregisterDevice(context.database, getPrincipal(request).sessionKey);
      return reply.code(204).send();
    },
  );

  routes.post(
    "/devices/test",
    {
      schema: {
        summary: "Send a test push to this session's device",
        response: { 200: testPushResultSchema },
      },
    },
    (request) => sendTestPush(context, getPrincipal(request)),
  );
}
