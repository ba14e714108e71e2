import { SECOND_MS } from "@shortbell/shared";
import * as Audio from "expo-audio";
import type { AudioPlayer } from "../ports";

const STATUS_INTERVAL_MS = 250;
const LOAD_TIMEOUT_MS = 20 * SECOND_MS;

export function createAudioPlayer(): AudioPlayer {
  const player = Audio.createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
  player.shouldCorrectPitch = true;
  repeatPlayOnResume(player);
  let hasLockScreenControls = false;

  function showLockScreenControls(metadata: Audio.AudioMetadata) {
    // iOS adds another set of remote command handlers on every activation.
    if (hasLockScreenControls) player.updateLockScreenMetadata(metadata);
    else
      player.setActiveForLockScreen(true, metadata, {
        showSeekBackward: true,
        showSeekForward: true,
      });
    hasLockScreenControls = true;
  }

  return {
    async loadSource(uri, { title, subtitle }) {
      player.pause();
      player.replace({ uri });
      showLockScreenControls({ title, artist: subtitle });
      await Promise.all([
        waitUntilLoaded(player),
        Audio.setAudioModeAsync({
          shouldPlayInBackground: true,
          playsInSilentMode: true,
          interruptionMode: "doNotMix",
        }),
      ]);
      return Math.round(player.duration * SECOND_MS);
    },
    play: () => player.play(),
    pause: () => player.pause(),
    // iOS defaults to an unlimited tolerance, which can miss the start of a quote.
    seekTo: (positionMs) => player.seekTo(positionMs / SECOND_MS, 0, 0),
    setSpeed: (speed) => player.setPlaybackRate(speed, "high"),
    stop() {
      player.pause();
      if (hasLockScreenControls) player.clearLockScreenControls();
      hasLockScreenControls = false;
    },
    onStatus(listener) {
      const subscription = player.addListener("playbackStatusUpdate", (status) =>
        listener({
          positionMs: Math.round(status.currentTime * SECOND_MS),
          // While iOS rebuffers, `playing` is false although playback resumes by itself.
          isPlaying: status.playing || status.timeControlStatus === "waitingToPlayAtSpecifiedRate",
          hasFailed: Boolean(status.error),
        }),
      );
      return () => subscription.remove();
    },
  };
}

/**
 * Playback also resumes natively, after a seek, a call or Play on the lock screen. Only `play`
 * requests Android's audio focus again and restores the selected speed on iOS.
 */
function repeatPlayOnResume(player: Audio.AudioPlayer): void {
  let wasPlaying = false;
  player.addListener("playbackStatusUpdate", ({ playing, isBuffering }) => {
    const isPlaying = playing && !isBuffering;
    const hasResumed = isPlaying && !wasPlaying;
    wasPlaying = isPlaying;
    if (hasResumed && player.playing) player.play();
  });
}

function waitUntilLoaded(player: Audio.AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => finishLoading(`not loaded within ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener("playbackStatusUpdate", ({ error }) => {
      // The event's own isLoaded can still describe the previous source.
      if (error || player.isLoaded) finishLoading(error);
    });

    function finishLoading(errorMessage: string | null) {
      clearTimeout(timer);
      subscription.remove();
      if (errorMessage) reject(new Error(`Audio source failed: ${errorMessage}`));
      else resolve();
    }
  });
}
