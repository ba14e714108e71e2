import { useValue } from "@legendapp/state/react";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useRuntime } from "../hooks/useRuntime";
import { useAppFonts } from "../ui/useAppFonts";
import { useColors } from "../ui/useColors";

export function RootLayout() {
  const sessionStatus = useValue(useRuntime().sessions.status$);
  const isReady = useAppFonts() && sessionStatus !== "restoring";
  const colors = useColors();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider
          value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
        >
          <StatusBar />
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={sessionStatus === "signed_in"}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={sessionStatus !== "signed_in"}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
