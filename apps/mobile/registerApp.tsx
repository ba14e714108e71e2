// Both must be evaluated first: Fast Refresh before React, and the themes before any style sheet.
import "@expo/metro-runtime";
import "@shortbell/app/ui/configureStyles";
import { RuntimeContext } from "@shortbell/app/hooks/useRuntime";
import type { Services } from "@shortbell/app/ports";
import { startRuntime } from "@shortbell/app/state/runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

const routeModules = require.context("./app");

export function registerApp(services: Services): void {
  // RootLayout hides the splash screen once the fonts and the stored session are loaded.
  void SplashScreen.preventAutoHideAsync();
  // Started before the first render, so that the tap that launched the app is not missed.
  const runtime = startRuntime(services);

  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeModules} />
    </RuntimeContext>
  ));
}
