import { observable } from "@legendapp/state";
import { SECOND_MS } from "@shortbell/shared";
import { z } from "zod";
import { createSaveScheduler, type SessionContext } from "../appContext";
import { createStoredValue } from "../storedValue";
import { runInBackground } from "../tasks";

const MAX_STORED_STATES = 500;
const SAVE_DELAY_MS = SECOND_MS;

const playbackStateSchema = z.object({
  candidateId: z.string(),
  positionMs: z.number(),
  speed: z.number(),
});
type PlaybackState = z.infer<typeof playbackStateSchema>;

export type ProgressStore = Awaited<ReturnType<typeof createProgressStore>>;

/** The playback position and speed of each candidate's interview. */
export async function createProgressStore(context: SessionContext) {
  const storedStates = createStoredValue(
    context.accountStorage,
    "playback",
    z.array(playbackStateSchema),
  );
  const restoredStates = (await storedStates.readOrDiscard()) ?? [];
  const states = new Map(restoredStates.map((state) => [state.candidateId, state]));
  const revision$ = observable(0);
  const scheduleSave = createSaveScheduler(context, SAVE_DELAY_MS, () =>
    runInBackground(
      "playback state write",
      storedStates.write([...states.values()].slice(-MAX_STORED_STATES)),
    ),
  );

  /** Reactive: a selector that calls it is evaluated again after every update. */
  function getProgress(candidateId: string): PlaybackState {
    revision$.get();
    return states.get(candidateId) ?? { candidateId, positionMs: 0, speed: 1 };
  }

  return {
    getProgress,
    updateProgress(candidateId: string, change: { positionMs: number } | { speed: number }) {
      const state = { ...getProgress(candidateId), ...change };
      // Reinserting keeps the map in order of last use.
      states.delete(candidateId);
      states.set(candidateId, state);
      revision$.set((revision) => revision + 1);
      scheduleSave();
    },
  };
}
