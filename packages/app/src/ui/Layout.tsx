import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADII, SPACING } from "./tokens";

interface Props extends ViewProps {
  readonly gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  readonly isFlexible?: boolean;
}

export function Row({
  gap = "sm",
  isFlexible,
  isWrapping,
  style,
  ...props
}: Props & { readonly isWrapping?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        styles.gap(gap),
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

export function Column({ gap, isFlexible, style, ...props }: Props) {
  return <View style={[gap && styles.gap(gap), isFlexible && styles.flexible, style]} {...props} />;
}

export function Card({ gap = "md", style, ...props }: Props) {
  return <Column gap={gap} style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1 },
  gap: (gap: keyof typeof SPACING) => ({ gap: SPACING[gap] }),
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderCurve: "continuous",
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
