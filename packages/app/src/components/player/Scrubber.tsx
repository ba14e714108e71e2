import { useValue } from "@legendapp/state/react";
import Slider from "@react-native-community/slider";
import { SECOND_MS } from "@shortbell/shared";
import { useState } from "react";
import { useSessionScope } from "../../hooks/useRuntime";
import type { Track } from "../../state/playback/player";
import { Row } from "../../ui/Layout";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { TOUCH_TARGET_SIZE } from "../../ui/tokens";
import { useColors } from "../../ui/useColors";
import { formatPlaybackTime } from "../formatting";

const SLIDER_STYLE = { flex: 1, height: TOUCH_TARGET_SIZE };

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

  return (
    <Row>
      <Clock seconds={drag?.currentSeconds ?? positionSeconds} />
      <Slider
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={positionSeconds}
        aria-valuetext={formatPlaybackTime(positionSeconds * SECOND_MS)}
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
