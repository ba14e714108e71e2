import { JOB_STATUSES, sequenceIdSchema, timestampSchema } from "@shortbell/shared";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import type { ServerContext } from "../context";
import { listChanges } from "../hiring/changeFeed";
import type { Routes } from "../http/routes";
import { createEventProcessor } from "./eventProcessor";
import { EVENT_STATUSES, type EventResult } from "./eventResults";
import { intakeEventSchema } from "./eventSchemas";
import { getRawEventId } from "./parseEvent";

const MAX_EVENTS_PER_REQUEST = 500;
const MAX_REQUEST_BYTES = 10 * 2 ** 20;

const resultsSchema = z.object({
  results: z.array(
    z.object({
      id: z.union([z.string(), z.number()]).nullable(),
      status: z.enum(EVENT_STATUSES),
      error: z.string().optional(),
    }),
  ),
});

const changeEnvelopeSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  occurredAt: timestampSchema,
});

const changeSchema = z.discriminatedUnion("type", [
  changeEnvelopeSchema.extend({
    type: z.literal("candidate.moved"),
    data: z.object({
      id: z.string(),
      stageId: z.string(),
      byManagerId: z.string().nullable(),
      rejectReason: z.string().nullable(),
    }),
  }),
  changeEnvelopeSchema.extend({
    type: z.literal("job.status_changed"),
    data: z.object({ id: z.string(), status: z.enum(JOB_STATUSES), byManagerId: z.string() }),
  }),
]);

export function registerIntakeRoutes(routes: Routes, context: ServerContext) {
  const processEvents = createEventProcessor(context);

  routes.post(
    "/intake/events",
    {
      bodyLimit: MAX_REQUEST_BYTES,
      schema: {
        summary: "Apply the web product's events in order",
        body: createBatchSchema(intakeEventSchema),
        response: { 200: resultsSchema, 409: resultsSchema, 422: resultsSchema },
      },
      // Events are validated one by one later, so that an invalid one does not fail the batch.
      validatorCompiler: (route) =>
        validatorCompiler({ ...route, schema: createBatchSchema(z.unknown()) }),
    },
    async (request, reply) => {
      const { events } = request.body;
      const results = await processEvents(events);
      return reply.code(getBatchStatusCode(results)).send({
        results: results.map((result, index) => ({ id: getRawEventId(events[index]), ...result })),
      });
    },
  );

  routes.get(
    "/intake/changes",
    {
      schema: {
        summary: "List the decisions that managers made in the app",
        querystring: z.object({ after: sequenceIdSchema.or(z.literal("")).optional() }),
        response: { 200: z.object({ changes: z.array(changeSchema), next: z.string() }) },
      },
    },
    (request) => listChanges(context.database, Number(request.query.after ?? 0)),
  );
}

function createBatchSchema(eventSchema: z.ZodType) {
  return z.object({
    events: z
      .array(eventSchema)
      .max(MAX_EVENTS_PER_REQUEST, `must have at most ${MAX_EVENTS_PER_REQUEST} events`),
  });
}

function getBatchStatusCode(results: readonly EventResult[]) {
  if (results.some(({ status }) => status === "invalid")) return 422;
  return results.some(({ status }) => status === "retry") ? 409 : 200;
}
