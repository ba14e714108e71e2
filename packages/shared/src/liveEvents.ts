import { z } from "zod";

/** An event on `GET /events`. It identifies what changed; the client fetches the new value. */
export const liveEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("candidate.changed"), jobId: z.string(), candidateId: z.string() }),
  z.object({ type: z.literal("pipeline.changed"), jobId: z.string() }),
  z.object({ type: z.literal("job.changed"), jobId: z.string() }),
  z.object({ type: z.literal("alerts.changed") }),
  z.object({ type: z.literal("preferences.changed") }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

export const HEARTBEAT_INTERVAL_MS = 20_000;
