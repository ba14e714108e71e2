import { partition } from "es-toolkit";
import { useUnreadAlerts } from "../../hooks/useAlerts";
import { useRuntime } from "../../hooks/useRuntime";
import { Button } from "../../ui/Button";

export function NextUnreadButton({ currentCandidateId }: { readonly currentCandidateId: string }) {
  const { navigationTarget } = useRuntime();
  const { unreadAlerts, unreadCount } = useUnreadAlerts();
  const [currentAlerts, [nextAlert]] = partition(
    unreadAlerts,
    (alert) => alert.candidateId === currentCandidateId,
  );
  if (!nextAlert || unreadCount === null) return null;
  return (
    <Button
      variant="plain"
      label={`Next unread (${unreadCount - currentAlerts.length})`}
      trailingIcon="arrow-forward"
      onPress={() => navigationTarget.openAlert(nextAlert)}
    />
  );
}
