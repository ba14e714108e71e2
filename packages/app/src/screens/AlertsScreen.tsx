import { router } from "expo-router";
import { AlertRow } from "../components/alerts/AlertRow";
import { PermissionBanner } from "../components/alerts/PermissionBanner";
import { QueryFallback } from "../components/QueryFallback";
import { useAlerts, useUnreadAlerts } from "../hooks/useAlerts";
import { useNowMs } from "../hooks/useNowMs";
import { useSessionScope } from "../hooks/useRuntime";
import { Button, IconButton } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { LargeHeader, Screen } from "../ui/Screen";
import { RowsSkeleton } from "../ui/Skeleton";

export function AlertsScreen() {
  const { cache, decisions } = useSessionScope();
  const { query, alerts } = useAlerts();
  const { unreadCount } = useUnreadAlerts();
  const nowMs = useNowMs();
  const newestAlert = alerts?.[0];

  function loadOlderAlerts() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const olderAlertsButton = (
    <Button
      variant="secondary"
      label={query.isFetchNextPageError ? "Could not load. Try again" : "Load older alerts"}
      isBusy={query.isFetchingNextPage}
      onPress={loadOlderAlerts}
    />
  );

  return (
    <Screen>
      <LargeHeader title="Alerts" subtitle={describeUnreadCount(unreadCount)}>
        {newestAlert && Boolean(unreadCount) && (
          <Button
            variant="plain"
            label="Mark all read"
            onPress={() => decisions.markAllRead(newestAlert.id)}
          />
        )}
        <IconButton
          label="Notification settings"
          icon="settings-outline"
          onPress={() => router.navigate("/notifications")}
        />
      </LargeHeader>
      {alerts ? (
        <List
          items={alerts.map((alert, index) => ({
            alert,
            previousCreatedAt: alerts[index - 1]?.createdAt,
            nowMs,
          }))}
          getKey={(row) => row.alert.id}
          renderItem={(row) => <AlertRow {...row} />}
          estimatedItemHeight={78}
          header={<PermissionBanner />}
          footer={query.hasNextPage ? olderAlertsButton : undefined}
          emptyState={
            <EmptyState
              icon="notifications-outline"
              title="No alerts yet"
              description="New applicants, finished interviews and stage changes appear here."
            />
          }
          onRefresh={() => cache.refreshQueries()}
          onEndReached={loadOlderAlerts}
        />
      ) : (
        <QueryFallback query={query} subject="your alerts" skeleton={<RowsSkeleton />} />
      )}
    </Screen>
  );
}

function describeUnreadCount(unreadCount: number | null): string {
  if (unreadCount === null) return "Newest first";
  return unreadCount === 0 ? "All caught up" : `${unreadCount} unread`;
}
