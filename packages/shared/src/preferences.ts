import { z } from "zod";
import type { AlertKind } from "./alerts";
import { createEnumSchema, idSchema } from "./valueSchemas";

export const ALERT_TEXT_MODES = ["names", "grades", "private"] as const;
export type AlertTextMode = (typeof ALERT_TEXT_MODES)[number];

const jobScopeSchema = z
  .array(idSchema)
  .max(1000, "must have at most 1000 job ids")
  .nullable()
  .describe("null selects all jobs, including future ones; an empty list selects none.");

const jobScopesSchema = z.object({
  newApplicant: jobScopeSchema,
  interviewCompleted: jobScopeSchema,
  stageChanged: jobScopeSchema,
});

export const preferencesSchema = z.object({
  newApplicant: z.boolean(),
  interviewCompleted: z.boolean(),
  stageChanged: z.boolean(),
  jobIds: jobScopesSchema,
  text: createEnumSchema(ALERT_TEXT_MODES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesPatchSchema = preferencesSchema
  .extend({ jobIds: jobScopesSchema.partial() })
  .partial();
export type PreferencesPatch = z.infer<typeof preferencesPatchSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  newApplicant: true,
  interviewCompleted: true,
  stageChanged: true,
  jobIds: { newApplicant: null, interviewCompleted: null, stageChanged: null },
  text: "names",
};

export const PREFERENCE_FIELDS = {
  new_applicant: "newApplicant",
  interview_completed: "interviewCompleted",
  stage_changed: "stageChanged",
} as const satisfies Record<AlertKind, keyof Preferences>;

export function mergePreferences(current: Preferences, patch: PreferencesPatch): Preferences {
  return { ...current, ...patch, jobIds: { ...current.jobIds, ...patch.jobIds } };
}

export function isAlertEnabled(preferences: Preferences, kind: AlertKind, jobId: string): boolean {
  const field = PREFERENCE_FIELDS[kind];
  const jobIds = preferences.jobIds[field];
  return preferences[field] && (jobIds === null || jobIds.includes(jobId));
}
