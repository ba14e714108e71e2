import { useValue } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

const RENDER_DELAY_MS = 1000;

/**
 * False at first for a screen that is mounted beneath another, so that the top screen appears
 * sooner. It turns true after a delay, because the iOS back gesture reveals the screen unfocused.
 */
export function useDeferredRender(): boolean {
  const { target$ } = useRuntime().navigationTarget;
  const isAboutToBeCovered = useValue(() => Boolean(target$.get()?.candidate));
  const isOnTop = useIsFocused() && !isAboutToBeCovered;
  const [shouldRender, setShouldRender] = useState(isOnTop);
  if (isOnTop && !shouldRender) setShouldRender(true);
  useEffect(() => {
    const timer = setTimeout(() => setShouldRender(true), RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return shouldRender;
}
