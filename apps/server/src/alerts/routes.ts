import {
  alertPageSchema,
  preferencesPatchSchema,
  preferencesSchema,
  readAlertsRequestSchema,
  sequenceIdSchema,
} from "@shortbell/shared";
import { z } from "zod";
import { getPrincipal } from "../accounts/authentication";
import type { ServerContext } from "../context";
import { runWorkspaceTransaction } from "../db/workspaceTransaction";
import type { Routes } from "../http/routes";
import { countUnreadAlerts, listAlerts, markAlertsRead } from "./inbox";
import { getPreferences, updatePreferences } from "./preferences";

const alertQuerySchema = z.object({
  before: sequenceIdSchema.or(z.literal("")).optional().describe("The previous page's `next`."),
  unreadOnly: z.stringbool().default(false),
});

export function registerAlertRoutes(routes: Routes, context: ServerContext) {
  const { database } = context;

  routes.get(
    "/alerts",
    {
      schema: {
        summary: "List alerts, newest first",
        querystring: alertQuerySchema,
        response: { 200: alertPageSchema },
      },
    },
    (request) => listAlerts(database, getPrincipal(request).managerKey, request.query),
  );

  routes.post(
    "/alerts/read",
    {
      schema: {
        summary: "Mark the alerts that match every given field as read",
        body: readAlertsRequestSchema,
        response: { 200: z.object({ unread: z.int() }) },
      },
    },
    async (request) => {
      const { workspaceId, managerKey } = getPrincipal(request);
      await runWorkspaceTransaction(context, workspaceId, (transaction) =>
        markAlertsRead(transaction, managerKey, request.body),
      );
      return { unread: await countUnreadAlerts(database, managerKey) };
    },
  );

  routes.get(
    "/prefs",
    { schema: { summary: "Get the alert preferences", response: { 200: preferencesSchema } } },
    (request) => getPreferences(database, getPrincipal(request).managerKey),
  );

  routes.put(
    "/prefs",
    {
      schema: {
        summary: "Update the given preferences",
        body: preferencesPatchSchema,
        response: { 200: preferencesSchema },
      },
    },
    (request) => {
      const { workspaceId, managerKey } = getPrincipal(request);
      return runWorkspaceTransaction(context, workspaceId, (transaction) =>
        updatePreferences(transaction, managerKey, request.body),
      );
    },
  );
}
