import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { COMPACT_FONT_SCALE, Text } from "./Text";
import { RADII, SPACING, type Tone } from "./tokens";

export function Tag({ label, tone }: { readonly label: string; readonly tone: Tone }) {
  return (
    <View style={styles.tag(tone)}>
      <Text variant="tag" color={tone} numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  tag: (tone: Tone) => ({
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.full,
    backgroundColor: colors[`${tone}Fill`],
  }),
}));
