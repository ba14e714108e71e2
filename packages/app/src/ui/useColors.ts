import { useColorScheme } from "react-native";
import { THEMES } from "./tokens";

/** The current theme's colors, for props that cannot take a themed style sheet. */
export function useColors() {
  return THEMES[useColorScheme() === "dark" ? "dark" : "light"].colors;
}
