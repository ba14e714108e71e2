import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { COMPACT_FONT_SCALE, Text } from "./Text";
import { RADII, SPACING, type Tone } from "./tokens";

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 88;
const RETURN_DURATION_MS = 160;

export interface SwipeAction {
  readonly label: string;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly onTrigger: () => void;
}

interface Props {
  /** Null disables that direction. */
  readonly rightSwipeAction: SwipeAction | null;
  readonly leftSwipeAction: SwipeAction | null;
  readonly onSwipingChange: (isSwiping: boolean) => void;
  readonly children: ReactNode;
}

/** Triggers an action when released beyond TRIGGER_DISTANCE. A short, fast flick does not. */
export function SwipeRow({ rightSwipeAction, leftSwipeAction, onSwipingChange, children }: Props) {
  const offset = useSharedValue(0);
  const [direction, setDirection] = useState(0);
  const minOffset = leftSwipeAction ? -Infinity : 0;
  const maxOffset = rightSwipeAction ? Infinity : 0;
  const getAction = (sign: number) => (sign > 0 ? rightSwipeAction : leftSwipeAction);

  function finishSwipe(distance: number) {
    if (Math.abs(distance) >= TRIGGER_DISTANCE) getAction(distance)?.onTrigger();
    onSwipingChange(false);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationX }) => {
      const nextOffset = Math.min(Math.max(translationX, minOffset), maxOffset);
      if (Math.sign(nextOffset) !== Math.sign(offset.get()))
        scheduleOnRN(setDirection, Math.sign(nextOffset));
      offset.set(nextOffset);
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishSwipe, isCompleted ? offset.get() : 0);
      offset.set(
        withTiming(0, { duration: RETURN_DURATION_MS }, () => scheduleOnRN(setDirection, 0)),
      );
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const revealedAction = direction === 0 ? null : getAction(direction);

  return (
    <View>
      {revealedAction && (
        <Row aria-hidden gap="xs" style={styles.underlay(revealedAction.tone, direction)}>
          <Icon name={revealedAction.icon} size={18} color={revealedAction.tone} />
          <Text
            variant="captionStrong"
            color={revealedAction.tone}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {revealedAction.label}
          </Text>
        </Row>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  underlay: (tone: Tone, direction: number) => ({
    position: "absolute",
    inset: 0,
    justifyContent: direction > 0 ? "flex-start" : "flex-end",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: colors[`${tone}Fill`],
  }),
}));
