import { ActivityIndicator } from "react-native";
import type { ColorName } from "./tokens";
import { useColors } from "./useColors";

export function Spinner({ color = "brand" }: { readonly color?: ColorName }) {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} />;
}
