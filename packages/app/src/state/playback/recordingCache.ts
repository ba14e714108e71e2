import type { Recording } from "@shortbell/shared";
import { sumBy } from "es-toolkit";
import { z } from "zod";
import type { SessionContext } from "../appContext";
import { convertNotFoundToNull } from "../cache/queries";
import { createStoredValue } from "../storedValue";
import { runInBackground } from "../tasks";

const MAX_CACHE_BYTES = 300 * 2 ** 20;

/** iOS infers a local file's format from its extension. Other subtypes equal their extension. */
const EXTENSIONS_BY_SUBTYPE: Record<string, string> = {
  mpeg: "mp3",
  mp4: "m4a",
  wave: "wav",
  "vnd.wave": "wav",
};

const entrySchema = z.object({
  candidateId: z.string(),
  fileName: z.string(),
  byteCount: z.number(),
});
type Entry = z.infer<typeof entrySchema>;

export type RecordingCache = Awaited<ReturnType<typeof createRecordingCache>>;

/** Keeps played recordings on the device, and evicts the least recently played. */
export async function createRecordingCache({
  api,
  accountStorage,
  services: { fileCache },
  signal,
}: SessionContext) {
  const storedEntries = createStoredValue(accountStorage, "recordings", z.array(entrySchema));
  const activeDownloads = new Set<string>();
  let entries = (await storedEntries.readOrDiscard()) ?? [];

  const isRetained = (fileName: string) =>
    !signal.aborted && entries.some((entry) => entry.fileName === fileName);

  async function replaceEntries(nextEntries: Entry[]) {
    if (signal.aborted) return;
    const previousEntries = entries;
    entries = nextEntries;
    const removedEntries = previousEntries.filter(({ fileName }) => !isRetained(fileName));
    await Promise.all([
      storedEntries.write(entries),
      ...removedEntries.map(({ fileName }) => fileCache.deleteFile(fileName)),
    ]);
  }

  function removeRecording(candidateId: string) {
    return replaceEntries(entries.filter((entry) => entry.candidateId !== candidateId));
  }

  /** Covers a candidate who was deleted while the app was not running. */
  async function removeIfDeleted({ candidateId }: Entry) {
    const candidate = await api.getCandidateSummary(candidateId).catch(convertNotFoundToNull);
    if (!candidate) await removeRecording(candidateId);
  }
  runInBackground("recording cleanup", Promise.all(entries.map(removeIfDeleted)));

  return {
    removeRecording,
    findRecordingUri: (recording: Recording) => fileCache.findFileUri(getFileName(recording)),

    async storeRecording(candidateId: string, recording: Recording, audioUrl: string) {
      const fileName = getFileName(recording);
      if (recording.byteCount > MAX_CACHE_BYTES || activeDownloads.has(fileName)) return;
      const nextEntries = [
        ...entries.filter((entry) => entry.candidateId !== candidateId),
        { candidateId, fileName, byteCount: recording.byteCount },
      ];
      while (sumBy(nextEntries, (entry) => entry.byteCount) > MAX_CACHE_BYTES) nextEntries.shift();

      activeDownloads.add(fileName);
      try {
        await replaceEntries(nextEntries);
        if (!(await fileCache.findFileUri(fileName)))
          await fileCache.downloadFile(audioUrl, fileName);
        // A sign-out or deletion during the download could not delete the file yet.
        if (!isRetained(fileName)) await fileCache.deleteFile(fileName);
      } finally {
        activeDownloads.delete(fileName);
      }
    },
  };
}

function getFileName({ id, contentType }: Recording): string {
  const subtype = contentType.replace(/^audio\/(x-)?/, "");
  return `${id}.${EXTENSIONS_BY_SUBTYPE[subtype] ?? subtype}`;
}
