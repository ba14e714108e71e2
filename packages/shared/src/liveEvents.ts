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

/** Above this count, one download of a job's list is cheaper than a request per candidate. */
const MAX_CANDIDATE_EVENTS = 20;

/** Replaces the candidate events of a large batch with events for their jobs. */
export function coalesceLiveEvents(events: LiveEvent[]): LiveEvent[] {
  if (events.length <= MAX_CANDIDATE_EVENTS) return events;
  return events.map((event) =>
    event.type === "candidate.changed" ? { type: "pipeline.changed", jobId: event.jobId } : event,
  );
}
