import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "./Layout";
import { RADII, SPACING } from "./tokens";

// From the bottom edge up, a screen is overlaid by its bar and then by the app's notices.

const BAR_HEIGHT = 64;
const focusedBarCount$ = observable(0);
const noticesHeight$ = observable(0);

function getBarOffset(): number {
  return focusedBarCount$.get() > 0 ? BAR_HEIGHT + SPACING.sm : 0;
}

/** A screen's floating bar, such as the tabs. */
export function BottomBar(props: ViewProps) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    focusedBarCount$.set((count) => count + 1);
    return () => focusedBarCount$.set((count) => count - 1);
  }, [isFocused]);
  return <Row gap="xs" style={[styles.surface, styles.anchor(0), styles.bar]} {...props} />;
}

/** Mounted once, above the navigator. */
export function NoticeStack({ children }: { readonly children: ReactNode }) {
  const barOffset = useValue(getBarOffset);
  return (
    <View
      pointerEvents="box-none"
      style={[styles.anchor(barOffset), styles.notices]}
      onLayout={({ nativeEvent }) => noticesHeight$.set(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

export function Notice({ style, ...props }: ViewProps) {
  return <Row style={[styles.surface, style]} {...props} />;
}

/** Ends scrollable content, so that its last row can scroll clear of the overlays. */
export function OverlaySpacer() {
  const overlayHeight = useValue(() => getBarOffset() + noticesHeight$.get());
  return (
    <View style={styles.spacer}>
      <View style={{ height: overlayHeight }} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  anchor: (offset: number) => ({
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: runtime.insets.bottom + SPACING.sm + offset,
  }),
  surface: {
    borderRadius: RADII.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  bar: { height: BAR_HEIGHT, paddingHorizontal: SPACING.sm },
  notices: { gap: SPACING.sm },
  spacer: { paddingBottom: runtime.insets.bottom + SPACING.xl },
}));
