import type { ErrorBoundaryProps } from "expo-router";
import { useRuntime } from "../hooks/useRuntime";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { sessions } = useRuntime();

  function reloadScreens() {
    // Damaged cached data would fail the same render again. The action queue is not affected.
    void sessions.getScope()?.cache.queryClient.resetQueries();
    void retry();
  }

  return (
    <Screen isCentered>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        description="Shortbell could not show this screen. Your decisions are safe."
        action={{ label: "Try again", onPress: reloadScreens }}
      />
    </Screen>
  );
}
