import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { HOUR_MS } from "@shortbell/shared";
import { and, eq, isNull, lt, or } from "drizzle-orm";
import { addMilliseconds } from "../clock";
import type { ServerContext } from "../context";
import { recordings } from "../db/schema";
import { runWorkspaceTransaction } from "../db/workspaceTransaction";
import { createCandidateEvent, requireCandidate } from "../hiring/candidates";
import { HttpError } from "../http/errors";

const MAX_AUDIO_MEGABYTES = 500;

interface Upload {
  readonly workspaceId: string;
  readonly candidateId: string;
  readonly contentType: string;
  readonly body: Readable;
}

export function checkAudioSize(byteCount: number): void {
  if (byteCount > MAX_AUDIO_MEGABYTES * 2 ** 20) {
    throw new HttpError(
      413,
      "too_large",
      `body: must be at most ${MAX_AUDIO_MEGABYTES} MB of audio`,
      { connection: "close" },
    );
  }
}

/**
 * Streams the upload to a new file, and only then replaces the candidate's recording. The row is
 * inserted first, so that the file of a crashed upload is eventually deleted as an orphan.
 */
export async function saveRecording(context: ServerContext, upload: Upload): Promise<void> {
  const { database, settings, clock } = context;
  const { workspaceId, candidateId, contentType } = upload;
  await requireCandidate(database, workspaceId, candidateId);

  const id = randomUUID();
  await database
    .insert(recordings)
    .values({ id, contentType, uploadExpiresAt: addMilliseconds(clock.getNow(), HOUR_MS) });
  try {
    const byteCount = await writeAudioFile(join(settings.mediaDirectory, id), upload.body);
    await runWorkspaceTransaction(context, workspaceId, async (transaction) => {
      const target = await requireCandidate(transaction.database, workspaceId, candidateId);
      const candidateKey = target.candidate.key;
      await transaction.database
        .update(recordings)
        .set({ candidateKey: null })
        .where(eq(recordings.candidateKey, candidateKey));
      await transaction.database
        .update(recordings)
        .set({ candidateKey, byteCount })
        .where(eq(recordings.id, id));
      transaction.liveEvents.push(createCandidateEvent(target));
    });
  } finally {
    await database.update(recordings).set({ uploadExpiresAt: null }).where(eq(recordings.id, id));
    await deleteOrphanedRecordings(context);
  }
}

/** Deletes the files of failed uploads, replaced recordings and deleted candidates. */
export async function deleteOrphanedRecordings({ database, settings, clock }: ServerContext) {
  const orphans = await database
    .select({ id: recordings.id })
    .from(recordings)
    .where(
      and(
        isNull(recordings.candidateKey),
        or(isNull(recordings.uploadExpiresAt), lt(recordings.uploadExpiresAt, clock.getNow())),
      ),
    );
  for (const { id } of orphans) {
    await rm(join(settings.mediaDirectory, id), { force: true });
    await database.delete(recordings).where(eq(recordings.id, id));
  }
}

async function writeAudioFile(path: string, body: Readable): Promise<number> {
  let byteCount = 0;
  async function* readChunks() {
    // Destroying the request would close the socket before the error response is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      checkAudioSize(byteCount);
      yield chunk;
    }
  }
  await writeFile(path, readChunks(), { mode: 0o600, flush: true });
  if (byteCount === 0) throw new HttpError(400, "invalid_request", "body: must not be empty");
  return byteCount;
}
