import { useValue } from "@legendapp/state/react";
import { StyleSheet } from "react-native-unistyles";
import { useRuntime } from "../../hooks/useRuntime";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Overlay";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { useAnnouncement } from "../../ui/useAnnouncement";

export function Toast() {
  const { toasts } = useRuntime();
  const toast = useValue(toasts.toast$);
  useAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <Notice role="alert" style={styles.toast}>
      <Text variant="captionStrong" numberOfLines={3} style={styles.message}>
        {toast.message}
      </Text>
      {toast.canUndo && <Button variant="plain" label="Undo" onPress={toasts.runUndo} />}
    </Notice>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  toast: {
    minHeight: 48,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: colors.brand,
  },
  message: { flex: 1, marginVertical: SPACING.sm },
}));
