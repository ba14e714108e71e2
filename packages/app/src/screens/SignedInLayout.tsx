import { useValue } from "@legendapp/state/react";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import { MiniPlayer } from "../components/player/MiniPlayer";
import { SyncStatus } from "../components/shell/SyncStatus";
import { Toast } from "../components/shell/Toast";
import { SessionScopeContext, useRuntime } from "../hooks/useRuntime";
import { NoticeStack } from "../ui/Overlay";

export function SignedInLayout() {
  const scope = useValue(useRuntime().sessions.getScope);
  const animation = useReducedMotion() ? "fade" : "default";
  if (!scope) return null;

  return (
    <SessionScopeContext value={scope}>
      <QueryClientProvider client={scope.cache.queryClient}>
        {/* iOS 26 makes the back gesture full-width, where it competes with row swipes. */}
        <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <NoticeStack>
          <Toast />
          <SyncStatus />
          <MiniPlayer />
        </NoticeStack>
      </QueryClientProvider>
    </SessionScopeContext>
  );
}
