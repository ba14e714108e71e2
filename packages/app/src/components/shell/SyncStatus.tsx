import { useValue } from "@legendapp/state/react";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline, useSessionScope } from "../../hooks/useRuntime";
import { countDecisions } from "../../state/actions/actions";
import { Icon, type IconName } from "../../ui/Icon";
import { Notice } from "../../ui/Overlay";
import { COMPACT_FONT_SCALE, Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { useAnnouncement } from "../../ui/useAnnouncement";
import { formatCount } from "../formatting";

/** An action that is confirmed sooner never shows as waiting. */
const WAITING_DISPLAY_DELAY_MS = 2000;

export function SyncStatus() {
  const { actionQueue, cache } = useSessionScope();
  const isOnline = useIsOnline();
  const { isRefetchError } = useQuery(cache.queries.jobs);
  const waitingCount = useValue(() => countDecisions(actionQueue.actions$.get()));
  const waitingText = `${formatCount(waitingCount, "change")} waiting`;

  if (!isOnline)
    return (
      <StatusPill
        icon="cloud-offline-outline"
        message={waitingCount > 0 ? `Offline, ${waitingText}` : "Offline"}
      />
    );
  if (waitingCount > 0) return <DelayedStatusPill message={waitingText} />;
  return (
    isRefetchError && <StatusPill icon="alert-circle-outline" message="Cannot refresh right now" />
  );
}

function DelayedStatusPill({ message }: { readonly message: string }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), WAITING_DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <StatusPill icon="sync-outline" message={message} />;
}

function StatusPill({ icon, message }: { readonly icon: IconName; readonly message: string }) {
  useAnnouncement(message);
  return (
    <Notice role="status" style={styles.pill}>
      <Icon name={icon} size={16} color="warning" />
      <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {message}
      </Text>
    </Notice>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  pill: {
    alignSelf: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: colors.warningFill,
  },
}));
