import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Tone, TOUCH_TARGET_SIZE } from "./tokens";

interface Props extends ViewProps {
  readonly tone: Tone;
  readonly size?: number;
}

/** A tinted rounded square around a letter or an icon. */
export function Tile({ tone, size = TOUCH_TARGET_SIZE, ...props }: Props) {
  return <View style={styles.tile(tone, size)} {...props} />;
}

const styles = StyleSheet.create(({ colors }) => ({
  tile: (tone: Tone, size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Math.round(size * 0.28),
    borderCurve: "continuous",
    backgroundColor: colors[`${tone}Fill`],
  }),
}));
