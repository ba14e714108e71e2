import { randomUUID } from "node:crypto";
import { chunk } from "es-toolkit";

const MAX_BATCH_SIZE = 500;

export interface EventInput {
  readonly type: string;
  readonly data: object;
  readonly id?: string;
  readonly workspaceId?: string;
  readonly occurredAt?: string;
  readonly silent?: boolean;
}

interface BatchResponse {
  readonly results: { id: string; status: string; error?: string }[];
}

interface ChangesResponse {
  readonly changes: { type: string; workspaceId: string; data: Record<string, string> }[];
  readonly next: string;
}

export type IntakeClient = ReturnType<typeof createIntakeClient>;

/** The web product's side of the intake API, for one workspace. */
export function createIntakeClient(serverUrl: string, intakeKey: string, workspaceId: string) {
  const authorization = `Bearer ${intakeKey}`;

  /** Posts one batch. Missing envelope fields get defaults. */
  async function postBatch(events: readonly EventInput[]) {
    const occurredAt = new Date().toISOString();
    const response = await fetch(`${serverUrl}/intake/events`, {
      method: "POST",
      headers: { authorization, "content-type": "application/json" },
      body: JSON.stringify({
        events: events.map((event) => ({ id: randomUUID(), workspaceId, occurredAt, ...event })),
      }),
    });
    return { statusCode: response.status, ...((await response.json()) as BatchResponse) };
  }

  return {
    postBatch,

    /** Posts any number of events, and throws unless every batch gets status 200. */
    async sendEvents(events: readonly EventInput[]) {
      for (const batch of chunk(events, MAX_BATCH_SIZE)) {
        const response = await postBatch(batch);
        if (response.statusCode === 200) continue;
        const failure = response.results?.find((result) => result.error) ?? response;
        throw new Error(`POST /intake/events failed: ${JSON.stringify(failure)}`);
      }
    },

    uploadAudio(candidateId: string, body: RequestInit["body"], contentType = "audio/mpeg") {
      const path = `workspaces/${encodeURIComponent(workspaceId)}/candidates/${encodeURIComponent(candidateId)}`;
      return fetch(`${serverUrl}/intake/${path}/audio`, {
        method: "PUT",
        headers: { authorization, "content-type": contentType },
        body,
        duplex: "half",
      });
    },

    async getChanges(after = "") {
      const response = await fetch(`${serverUrl}/intake/changes?after=${after}`, {
        headers: { authorization },
      });
      if (!response.ok) throw new Error(`GET /intake/changes returned status ${response.status}`);
      return (await response.json()) as ChangesResponse;
    },
  };
}
