import { useValue } from "@legendapp/state/react";
import { useSessionScope } from "../../hooks/useRuntime";
import { runInBackground } from "../../state/tasks";
import { Banner } from "../../ui/Banner";

export function PermissionBanner() {
  const { pushRegistration, services } = useSessionScope();
  const permission = useValue(pushRegistration.permission$);
  if (permission === null || permission === "granted") return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off"
      description="This phone will not tell you about new applicants or finished interviews."
      action={{
        label: "Open Settings",
        onPress: () => runInBackground("opening settings", services.system.openSettings()),
      }}
    />
  );
}
