import { Text as NativeText, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type ColorName, TYPOGRAPHY } from "./tokens";

type Variant = keyof typeof TYPOGRAPHY;

interface Props extends TextProps {
  readonly variant?: Variant;
  readonly color?: ColorName;
  /** Gives all digits the same width, for scores and times. */
  readonly isNumeric?: boolean;
}

/** The font scale limit for text in bars and tiles, whose size is fixed. */
export const COMPACT_FONT_SCALE = 1.3;

export function Text({ variant = "body", color = "text", isNumeric, style, ...props }: Props) {
  const isLarge = variant === "display" || variant === "title";
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : 2}
      style={[styles.text(variant, color), isNumeric && styles.numeric, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  // "left" aligns a right-to-left name with the rest of its row.
  text: (variant: Variant, color: ColorName) => ({
    ...TYPOGRAPHY[variant],
    color: colors[color],
    textAlign: "left",
    minWidth: 0,
  }),
  numeric: { fontVariant: ["tabular-nums"] },
}));
