import { batch, observable } from "@legendapp/state";
import { MINUTE_MS, type Recording } from "@shortbell/shared";
import { clamp } from "es-toolkit";
import { ApiError, type AudioStatus } from "../../ports";
import type { SessionContext } from "../appContext";
import type { CandidateIds } from "../cache/queries";
import { disposeOnAbort, logFailure, runInBackground } from "../tasks";
import type { ProgressStore } from "./progressStore";
import type { RecordingCache } from "./recordingCache";

/** Play restarts from the beginning when the position is this close to the end. */
const END_TOLERANCE_MS = 500;
/** A failure this soon after a retry is reported instead of being retried again. */
const MIN_RETRY_INTERVAL_MS = MINUTE_MS;

export interface Track extends CandidateIds {
  readonly candidateName: string;
  readonly jobTitle: string;
  readonly recording: Recording;
  readonly audioUrl: string;
  /** 0 when unknown. Replaced by the file's own duration once it has loaded. */
  readonly durationMs: number;
}

export type PlayerStatus = "idle" | "loading" | "playing" | "paused" | "failed";

/** The app's single audio player. */
export function createPlayer(
  { api, services: { audio }, isOnline$, signal }: SessionContext,
  progress: ProgressStore,
  recordings: RecordingCache,
) {
  const track$ = observable<Track | null>(null);
  const status$ = observable<PlayerStatus>("idle");
  const isDismissed$ = observable(false);
  /** Identifies the current load. An asynchronous step of an earlier one does nothing. */
  let currentLoadId = 0;
  let retriedAtMs = 0;
  let pendingSeekCount = 0;

  const isLoaded = () => status$.peek() === "playing" || status$.peek() === "paused";
  const isLoadedTrack = (track: Track) =>
    isLoaded() && track$.peek()?.recording.id === track.recording.id;

  async function seekAudio(positionMs: number) {
    pendingSeekCount += 1;
    await audio.seekTo(positionMs).finally(() => (pendingSeekCount -= 1));
  }

  async function loadAndPlay(track: Track, uri: string, loadId: number) {
    if (loadId !== currentLoadId) return;
    const durationMs = await audio.loadSource(uri, {
      title: track.candidateName,
      subtitle: track.jobTitle,
    });
    if (loadId !== currentLoadId) return;
    const positionMs = Math.min(
      progress.getProgress(track.candidateId).positionMs,
      durationMs || Infinity,
    );
    await seekAudio(positionMs);
    if (loadId !== currentLoadId) return;

    track$.set({ ...track, durationMs: durationMs || track.durationMs });
    audio.setSpeed(progress.getProgress(track.candidateId).speed);
    resumeAudio(track);
    runInBackground(
      "recording download",
      recordings.storeRecording(track.candidateId, track.recording, track.audioUrl),
    );
  }

  async function loadFromCacheOrUrl(track: Track, loadId: number) {
    const cachedUri = await recordings.findRecordingUri(track.recording);
    if (!cachedUri && !isOnline$.peek())
      throw new ApiError(null, "The device is offline and the recording is not cached");
    await loadAndPlay(track, cachedUri ?? track.audioUrl, loadId);
  }

  async function loadFromNewUrl(track: Track, loadId: number) {
    const { audioUrl, recording } = await api.getInterview(track.candidateId);
    if (!audioUrl || !recording) throw new Error("The interview has no audioUrl");
    await loadAndPlay({ ...track, audioUrl, recording }, audioUrl, loadId);
  }

  async function startLoad(track: Track, loadTrack: typeof loadFromNewUrl) {
    const loadId = ++currentLoadId;
    batch(() => {
      status$.set("loading");
      track$.set(track);
    });
    audio.pause();
    try {
      await loadTrack(track, loadId);
    } catch (error) {
      logFailure("audio load", error);
      if (loadId === currentLoadId) handleFailure(track);
    }
  }

  /**
   * Retries once. Online, any failure may be an expired URL, since the player does not expose the
   * HTTP status. Offline, the download may have completed since streaming began.
   */
  function handleFailure(track: Track) {
    if (Date.now() - retriedAtMs < MIN_RETRY_INTERVAL_MS) return status$.set("failed");
    retriedAtMs = Date.now();
    void startLoad(track, isOnline$.peek() ? loadFromNewUrl : loadFromCacheOrUrl);
  }

  function handleStatus({ positionMs, isPlaying, hasFailed }: AudioStatus) {
    const track = track$.peek();
    // The lock-screen controls can start a source whose load was cancelled.
    if (!track && isPlaying) audio.pause();
    if (!track || !isLoaded()) return;
    if (hasFailed) return handleFailure(track);
    if (pendingSeekCount > 0) return;
    status$.set(isPlaying ? "playing" : "paused");
    progress.updateProgress(track.candidateId, { positionMs });
  }

  function getDurationMs(track: Track): number {
    const currentTrack = track$.get();
    return currentTrack?.recording.id === track.recording.id
      ? currentTrack.durationMs
      : track.durationMs;
  }

  function isAtEnd(track: Track): boolean {
    const durationMs = getDurationMs(track);
    return (
      durationMs > 0 &&
      progress.getProgress(track.candidateId).positionMs >= durationMs - END_TOLERANCE_MS
    );
  }

  function resumeAudio(track: Track) {
    if (isAtEnd(track)) return status$.set("paused");
    audio.play();
    status$.set("playing");
  }

  function seekTo(track: Track, requestedPositionMs: number) {
    const positionMs = clamp(Math.round(requestedPositionMs), 0, getDurationMs(track) || Infinity);
    progress.updateProgress(track.candidateId, { positionMs });
    if (isLoadedTrack(track)) runInBackground("audio seek", seekAudio(positionMs));
  }

  function unloadTrack() {
    currentLoadId += 1;
    status$.set("idle");
    track$.set(null);
  }

  function pause() {
    audio.pause();
    if (isLoaded()) status$.set("paused");
    else unloadTrack();
  }

  function stop() {
    unloadTrack();
    audio.stop();
  }

  disposeOnAbort(signal, audio.onStatus(handleStatus), stop);

  return {
    /** The track that the mini player shows. */
    getVisibleTrack: () => (isDismissed$.get() && status$.get() === "paused" ? null : track$.get()),
    getDurationMs,
    seekTo,
    pause,
    getStatus: (track: Track): PlayerStatus =>
      track$.get()?.recording.id === track.recording.id ? status$.get() : "idle",

    /** Plays from `startMs`, or else from the candidate's stored position. */
    play(track: Track, startMs?: number) {
      if (startMs !== undefined || isAtEnd(track)) seekTo(track, startMs ?? 0);
      retriedAtMs = 0;
      isDismissed$.set(false);
      if (isLoadedTrack(track)) resumeAudio(track);
      else void startLoad(track, loadFromCacheOrUrl);
    },

    /** Pauses and hides the mini player. Play on the lock screen shows it again. */
    dismiss() {
      pause();
      isDismissed$.set(true);
    },

    setSpeed(track: Track, speed: number) {
      progress.updateProgress(track.candidateId, { speed });
      if (isLoadedTrack(track)) audio.setSpeed(speed);
    },

    discardCandidate(candidateId: string) {
      if (track$.peek()?.candidateId === candidateId) stop();
      runInBackground("recording removal", recordings.removeRecording(candidateId));
    },
  };
}
