import { z } from "zod";
import { JOB_STATUSES, REJECT_REASONS } from "./records";
import {
  createEnumSchema,
  emailSchema,
  findEnumValue,
  idSchema,
  lineSchema,
  sequenceIdSchema,
} from "./valueSchemas";

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "must not be empty").max(1024, "must be at most 1024 characters"),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const jobStatusRequestSchema = z.object({ status: createEnumSchema(JOB_STATUSES) });

/**
 * One of REJECT_REASONS in any letter case, or free text: the web product has its own reasons,
 * and Undo in the app restores them.
 */
export const rejectReasonSchema = lineSchema.overwrite(
  (reason) => findEnumValue(REJECT_REASONS, reason) ?? reason,
);

export const moveRequestSchema = z.object({
  actionId: z.guid("must be a UUID").toLowerCase(),
  stageId: idSchema,
  rejectReason: rejectReasonSchema.nullish(),
  readUpTo: sequenceIdSchema
    .optional()
    .describe("A move marks the candidate's alerts as read. Alerts after this id stay unread."),
});
export type MoveRequest = z.infer<typeof moveRequestSchema>;

export const starRequestSchema = z.object({ starred: z.boolean() });

export const deviceRegistrationSchema = z.object({
  token: z
    .string()
    .trim()
    .regex(/^[\x21-\x7e]{1,2048}$/, "must be 1 to 2048 printable ASCII characters"),
  platform: createEnumSchema(["ios", "android"]),
  environment: createEnumSchema(["production", "sandbox"]).nullish(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const testPushResultSchema = z.object({
  accepted: z.boolean(),
  reason: z.string().optional(),
});
export type TestPushResult = z.infer<typeof testPushResultSchema>;

export const readAlertsRequestSchema = z
  .object({ candidateId: idSchema.optional(), upTo: sequenceIdSchema.optional() })
  .refine(
    (request) => request.candidateId !== undefined || request.upTo !== undefined,
    "must have candidateId, upTo or both",
  );
export type ReadAlertsRequest = z.infer<typeof readAlertsRequestSchema>;
