import { useValue } from "@legendapp/state/react";
import { SECOND_MS } from "@shortbell/shared";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline, useSessionScope } from "../../hooks/useRuntime";
import type { Track } from "../../state/playback/player";
import { runInBackground } from "../../state/tasks";
import { Banner } from "../../ui/Banner";
import { Icon } from "../../ui/Icon";
import { Card, Row } from "../../ui/Layout";
import { ListGroup, OptionItem } from "../../ui/ListGroup";
import { Sheet } from "../../ui/Sheet";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { expandedCandidateId$ } from "./MiniPlayer";
import { PlayButton } from "./PlayButton";
import { Scrubber, SKIP_SECONDS } from "./Scrubber";

const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];

interface Props {
  readonly track: Track;
}

export function PlayerCard({ track }: Props) {
  const { player } = useSessionScope();
  const hasFailed = useValue(() => player.getStatus(track) === "failed");
  const needsConnection = useNeedsConnection(track);
  useHideMiniPlayer(track.candidateId);

  if (needsConnection) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="Connect to play"
        description="An interview stays on this phone once you have played it."
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="The audio could not be loaded"
        action={{ label: "Retry", onPress: () => player.play(track) }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Scrubber track={track} />
      <Row style={styles.controls}>
        <View style={styles.sideControl} />
        <SkipButton track={track} direction="back" />
        <PlayButton track={track} />
        <SkipButton track={track} direction="forward" />
        <SpeedPicker track={track} />
      </Row>
    </Card>
  );
}

/** True offline, unless the recording is cached or is still playing from the player's buffer. */
function useNeedsConnection(track: Track): boolean {
  const { player, recordings } = useSessionScope();
  const isOnline = useIsOnline();
  const isUnloaded = useValue(() => ["idle", "failed"].includes(player.getStatus(track)));
  const [isCached, setIsCached] = useState(true);
  useEffect(() => {
    if (isOnline) return;
    runInBackground(
      "recording lookup",
      recordings.findRecordingUri(track.recording).then((uri) => setIsCached(uri !== null)),
    );
  }, [recordings, track.recording, isOnline]);
  return !isOnline && isUnloaded && !isCached;
}

function useHideMiniPlayer(candidateId: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    expandedCandidateId$.set(candidateId);
    return () => expandedCandidateId$.set(null);
  }, [candidateId, isFocused]);
}

function SkipButton({ track, direction }: Props & { readonly direction: "back" | "forward" }) {
  const { player, progress } = useSessionScope();
  const offsetMs = (direction === "back" ? -SKIP_SECONDS : SKIP_SECONDS) * SECOND_MS;
  return (
    <Touchable
      aria-label={`Skip ${direction} ${SKIP_SECONDS} seconds`}
      onPress={() =>
        player.seekTo(track, progress.getProgress(track.candidateId).positionMs + offsetMs)
      }
      style={styles.skipButton}
    >
      <Icon name={`play-${direction}`} size={18} />
      <Text variant="tag" color="secondaryText" allowFontScaling={false}>
        {SKIP_SECONDS}s
      </Text>
    </Touchable>
  );
}

function SpeedPicker({ track }: Props) {
  const { player, progress } = useSessionScope();
  const currentSpeed = useValue(() => progress.getProgress(track.candidateId).speed);
  const [isOpen, setIsOpen] = useState(false);

  function selectSpeed(speed: number) {
    player.setSpeed(track, speed);
    setIsOpen(false);
  }

  return (
    <View style={styles.sideControl}>
      <Touchable
        aria-label={`Speed: ${currentSpeed}×`}
        onPress={() => setIsOpen(true)}
        style={styles.speedButton}
      >
        <Tag tone="brand" label={`${currentSpeed}×`} />
      </Touchable>
      {isOpen && (
        <Sheet title="Playback speed" onClose={() => setIsOpen(false)}>
          <ListGroup>
            {SPEEDS.map((speed) => (
              <OptionItem
                key={speed}
                label={`${speed}×`}
                isChecked={speed === currentSpeed}
                onPress={() => selectSpeed(speed)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  controls: { justifyContent: "space-between", gap: 0 },
  sideControl: { width: 60 },
  skipButton: { alignItems: "center" },
  speedButton: { alignItems: "flex-end" },
});
