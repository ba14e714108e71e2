import {
  createEnumSchema,
  emailSchema,
  INTERVIEW_STATUSES,
  JOB_STATUSES,
  lineSchema,
  rejectReasonSchema,
  sortStages,
  SOURCES,
  SPEAKERS,
  STAGE_KINDS,
  textSchema,
} from "@shortbell/shared";
import { z } from "zod";
import {
  allowBlank,
  allowDecimalString,
  createBoundedArraySchema,
  dateTimeSchema,
  externalIdSchema,
  millisecondsSchema,
  nameSchema,
  passwordHashSchema,
} from "./fieldSchemas";

const MAX_TRANSCRIPT_SEGMENTS = 20_000;
const MAX_LIST_LENGTH = 200;

const applyUrlSchema = textSchema
  .max(2048)
  .pipe(z.url({ protocol: /^https?$/, error: "must be an http or https URL" }));

const stagesSchema = createBoundedArraySchema(
  z.object({
    id: externalIdSchema,
    name: nameSchema,
    order: allowDecimalString(z.int()),
    kind: createEnumSchema(STAGE_KINDS),
  }),
  MAX_LIST_LENGTH,
)
  .refine(
    (stages) => new Set(stages.map(({ id }) => id)).size === stages.length,
    "must have unique ids",
  )
  .refine(
    (stages) => stages.some(({ kind }) => kind === "active"),
    "must have at least one active stage",
  )
  .refine(
    (stages) => stages.filter(({ kind }) => kind === "rejected").length === 1,
    "must have exactly one rejected stage",
  )
  .transform(sortStages);

const transcriptSchema = createBoundedArraySchema(
  z.object({
    speaker: createEnumSchema(SPEAKERS),
    startMs: millisecondsSchema,
    endMs: millisecondsSchema,
    text: textSchema,
  }),
  MAX_TRANSCRIPT_SEGMENTS,
).transform((segments) => segments.toSorted((first, second) => first.startMs - second.startMs));

const competenciesSchema = createBoundedArraySchema(
  z.object({
    name: nameSchema,
    score: allowDecimalString(z.int().min(1).max(5)),
    weight: allowDecimalString(z.number().min(0).max(1e9)),
    citations: createOptionalListSchema(
      z.object({ quote: textSchema, startMs: millisecondsSchema }),
    ),
  }),
  MAX_LIST_LENGTH,
).refine(
  (competencies) => competencies.some(({ weight }) => weight > 0),
  "must have at least one positive weight",
);

export const intakeEventSchema = z.discriminatedUnion("type", [
  createEventSchema("workspace.saved", { name: nameSchema }),
  createEventSchema("manager.saved", {
    id: externalIdSchema,
    email: emailSchema,
    displayName: nameSchema,
    passwordHash: passwordHashSchema,
    active: z.boolean().nullish(),
  }),
  createEventSchema("job.saved", {
    id: externalIdSchema,
    title: nameSchema,
    location: lineSchema.nullable().transform((location) => location ?? ""),
    status: createEnumSchema(JOB_STATUSES),
    // A draft may have no link yet.
    applyUrl: allowBlank(applyUrlSchema)
      .unwrap()
      .transform((url) => url ?? ""),
    stages: stagesSchema,
    stageMap: z.record(z.string(), externalIdSchema).nullish(),
  }),
  createEventSchema("job.status_changed", {
    id: externalIdSchema,
    status: createEnumSchema(JOB_STATUSES),
  }),
  createEventSchema("job.deleted", { id: externalIdSchema }),
  createEventSchema("candidate.saved", {
    id: externalIdSchema,
    jobId: externalIdSchema,
    name: nameSchema,
    // Not validated as an address: an applicant's typo must not reject the application.
    email: allowBlank(lineSchema.toLowerCase()),
    source: createEnumSchema(SOURCES).catch("other").optional(),
    appliedAt: dateTimeSchema,
    stageId: allowBlank(externalIdSchema),
  }),
  createEventSchema("candidate.moved", {
    id: externalIdSchema,
    stageId: externalIdSchema,
    byManagerId: allowBlank(externalIdSchema),
    rejectReason: allowBlank(rejectReasonSchema),
  }),
  createEventSchema("candidate.deleted", { id: externalIdSchema }),
  createEventSchema("interview.saved", {
    candidateId: externalIdSchema,
    status: createEnumSchema(INTERVIEW_STATUSES),
    durationMs: millisecondsSchema.nullish(),
    transcript: transcriptSchema.nullish(),
    completedAt: allowBlank(dateTimeSchema),
  }),
  createEventSchema("evaluation.saved", {
    candidateId: externalIdSchema,
    summary: textSchema,
    competencies: competenciesSchema,
  }),
  createEventSchema("report.saved", {
    candidateId: externalIdSchema,
    summary: textSchema,
    strengths: createOptionalListSchema(textSchema),
    concerns: createOptionalListSchema(textSchema),
  }),
]);

export type IntakeEvent = z.infer<typeof intakeEventSchema>;
export type EventOf<Type extends IntakeEvent["type"]> = Extract<IntakeEvent, { type: Type }>;

function createEventSchema<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  dataShape: Shape,
) {
  return z.object({
    id: externalIdSchema,
    type: z.literal(type),
    workspaceId: externalIdSchema,
    occurredAt: dateTimeSchema,
    silent: z.boolean().nullish(),
    data: z.object(dataShape),
  });
}

/** Some serializers omit an empty list, or write it as null. */
function createOptionalListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return createBoundedArraySchema(itemSchema, MAX_LIST_LENGTH)
    .nullish()
    .transform((items) => items ?? []);
}
