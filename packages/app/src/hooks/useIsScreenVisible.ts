import { useValue } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useRuntime } from "./useRuntime";

/** True while this screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useValue(useRuntime().isForeground$);
  return useIsFocused() && isForeground;
}
