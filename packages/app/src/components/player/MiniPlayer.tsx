import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline, useRuntime, useSessionScope } from "../../hooks/useRuntime";
import type { Track } from "../../state/playback/player";
import { IconButton } from "../../ui/Button";
import { Notice } from "../../ui/Overlay";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { formatPlaybackTime, joinDetails } from "../formatting";
import { PlayButton } from "./PlayButton";

/** The candidate whose full player is on screen. The mini player does not duplicate it. */
export const expandedCandidateId$ = observable<string | null>(null);

export function MiniPlayer() {
  const { navigationTarget } = useRuntime();
  const { player } = useSessionScope();
  const track = useValue(player.getVisibleTrack);
  const expandedCandidateId = useValue(expandedCandidateId$);
  if (!track || track.candidateId === expandedCandidateId) return null;

  return (
    <Notice role="toolbar" aria-label="Mini player" style={styles.player}>
      <PlayButton track={track} />
      <Touchable
        aria-label={`Open the interview of ${track.candidateName}`}
        onPress={() => navigationTarget.openInterview(track)}
        style={styles.text}
      >
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {track.candidateName}
        </Text>
        <StatusLine track={track} />
      </Touchable>
      <IconButton
        label="Close player"
        icon="close"
        color="secondaryText"
        onPress={player.dismiss}
      />
    </Notice>
  );
}

function StatusLine({ track }: { readonly track: Track }) {
  const { player, progress } = useSessionScope();
  const failureText = useIsOnline() ? "Could not load the audio" : "Connect to play";
  const hasFailed = useValue(() => player.getStatus(track) === "failed");
  const time = useValue(() =>
    formatPlaybackTime(progress.getProgress(track.candidateId).positionMs),
  );
  return (
    <Text
      variant="caption"
      color={hasFailed ? "danger" : "secondaryText"}
      isNumeric
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {hasFailed ? failureText : joinDetails(time, track.jobTitle)}
    </Text>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  text: { flex: 1 },
});
