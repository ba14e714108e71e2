import { type ReactNode, useEffect } from "react";
import { type DimensionValue, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Card, Column, Row } from "./Layout";
import { Tile } from "./Tile";
import { RADII, SPACING } from "./tokens";

const PULSE_DURATION_MS = 700;

/** Placeholders for list rows that have a tile and two lines. */
export function RowsSkeleton() {
  return (
    <Pulse>
      {[0, 1, 2, 3, 4].map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Tile tone="neutral" />
            <Column gap="sm" isFlexible>
              <View style={styles.line("55%")} />
              <View style={styles.line("80%")} />
            </Column>
          </Row>
        </Card>
      ))}
    </Pulse>
  );
}

/** Placeholders for cards that have a heading and a paragraph. */
export function CardsSkeleton() {
  return (
    <Pulse>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={styles.line("50%")} />
          <View style={styles.line("100%")} />
          <View style={styles.line("100%")} />
          <View style={styles.line("70%")} />
        </Card>
      ))}
    </Pulse>
  );
}

/** Reanimated skips the animation when the system asks for reduced motion. */
function Pulse({ children }: { readonly children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <Column gap="sm" style={styles.list}>
        {children}
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  list: { paddingHorizontal: SPACING.lg },
  line: (width: DimensionValue) => ({
    width,
    height: 14,
    borderRadius: RADII.sm,
    backgroundColor: colors.well,
  }),
}));
