import { z } from "zod";
import { GRADES, timestampSchema } from "./records";
import type { ReadAlertsRequest } from "./requests";
import { idSchema, sequenceIdSchema } from "./valueSchemas";

export const ALERT_KINDS = ["new_applicant", "interview_completed", "stage_changed"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Android notification channel ids: one per alert kind, and a silent one for coalesced pushes. */
export type ChannelId = AlertKind | "coalesced";

export const ALERT_PAGE_SIZE = 50;
export const MAX_BADGE_COUNT = 99;

const alertSchema = z.object({
  id: sequenceIdSchema,
  kind: z.enum(ALERT_KINDS),
  candidateId: z.string(),
  jobId: z.string(),
  candidateName: z.string(),
  jobTitle: z.string(),
  stageName: z.string().nullable().describe("The destination stage of a stage_changed alert."),
  grade: z.enum(GRADES).nullable(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = z.object({
  alerts: z.array(alertSchema),
  unread: z.int(),
  next: sequenceIdSchema.nullable(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;

const alertPushDataSchema = z.object({
  alertId: sequenceIdSchema,
  kind: z.enum(ALERT_KINDS),
  candidateId: idSchema,
  jobId: idSchema,
  managerId: idSchema,
  // A manager id is unique only within its workspace.
  workspaceId: idSchema,
});
export type AlertPushData = z.infer<typeof alertPushDataSchema>;

export const pushDataSchema = z.discriminatedUnion("kind", [
  alertPushDataSchema,
  z.object({ kind: z.literal("test"), managerId: idSchema }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

/** Negative when `firstId` is the older alert. */
export function compareAlertIds(firstId: string, secondId: string): number {
  return Number(firstId) - Number(secondId);
}

export function matchesReadRequest(
  alert: Pick<Alert, "id" | "candidateId">,
  { candidateId, upTo }: ReadAlertsRequest,
): boolean {
  return (
    (candidateId === undefined || alert.candidateId === candidateId) &&
    (upTo === undefined || compareAlertIds(alert.id, upTo) <= 0)
  );
}
