import { useValue } from "@legendapp/state/react";
import Slider from "@react-native-community/slider";
import { SECOND_MS } from "@shortbell/shared";
import { useState } from "react";
import type { AccessibilityActionEvent } from "react-native";
import { useSessionScope } from "../../hooks/useRuntime";
import type { Track } from "../../state/playback/player";
import { Column, Row } from "../../ui/Layout";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { TOUCH_TARGET_SIZE } from "../../ui/tokens";
import { useColors } from "../../ui/useColors";
import { formatPlaybackTime } from "../formatting";

export const SKIP_SECONDS = 15;
const SLIDER_STYLE = { minHeight: TOUCH_TARGET_SIZE };
const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function Scrubber({ track }: { readonly track: Track }) {
  const { player, progress } = useSessionScope();
  const colors = useColors();
  const durationSeconds = useValue(() => Math.floor(player.getDurationMs(track) / SECOND_MS));
  const positionSeconds = useValue(() =>
    Math.floor(progress.getProgress(track.candidateId).positionMs / SECOND_MS),
  );
  // During a drag, the slider's `value` stays fixed so that playback does not move the thumb.
  const [drag, setDrag] = useState<{ startSeconds: number; currentSeconds: number } | null>(null);

  function finishDrag(seconds: number) {
    player.seekTo(track, seconds * SECOND_MS);
    setDrag(null);
  }

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent) {
    const offsetSeconds = nativeEvent.actionName === "increment" ? SKIP_SECONDS : -SKIP_SECONDS;
    player.seekTo(track, (positionSeconds + offsetSeconds) * SECOND_MS);
  }

  return (
    <Row>
      <Clock seconds={drag?.currentSeconds ?? positionSeconds} />
      {/* The native slider reports no completed drag for a screen reader's adjustment. */}
      <Column
        isFlexible
        accessible
        role="slider"
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={adjustPosition}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={positionSeconds}
        aria-valuetext={formatPlaybackTime(positionSeconds * SECOND_MS)}
      >
        <Slider
          aria-hidden
          value={drag?.startSeconds ?? positionSeconds}
          maximumValue={Math.max(durationSeconds, 1)}
          step={1}
          tapToSeek
          disabled={durationSeconds === 0}
          onSlidingStart={() =>
            setDrag({ startSeconds: positionSeconds, currentSeconds: positionSeconds })
          }
          onValueChange={(currentSeconds) =>
            setDrag((activeDrag) => activeDrag && { ...activeDrag, currentSeconds })
          }
          onSlidingComplete={finishDrag}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.brand}
          style={SLIDER_STYLE}
        />
      </Column>
      <Clock seconds={durationSeconds} />
    </Row>
  );
}

function Clock({ seconds }: { readonly seconds: number }) {
  return (
    <Text variant="tag" color="secondaryText" isNumeric maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {formatPlaybackTime(seconds * SECOND_MS)}
    </Text>
  );
}
