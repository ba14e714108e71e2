import { router } from "expo-router";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function NotFoundScreen() {
  return (
    <Screen isCentered>
      <EmptyState
        icon="compass-outline"
        title="This page does not exist"
        description="The link may be old or mistyped."
        action={{ label: "Go to Jobs", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
