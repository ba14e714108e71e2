import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "./tokens";
import { useColors } from "./useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

export function Icon({ name, size = 22, color = "text" }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
