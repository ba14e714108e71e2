import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { OverlaySpacer } from "./Overlay";
import { Text } from "./Text";
import { SPACING } from "./tokens";

export function Screen({
  isCentered,
  children,
}: {
  readonly isCentered?: boolean;
  readonly children: ReactNode;
}) {
  return <View style={[styles.screen, isCentered && styles.centered]}>{children}</View>;
}

/** Scrollable screen content that ends above the bottom bar and notices. */
export function ScrollContent({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView tabIndex={0}>
      <Column gap="lg" style={styles.content}>
        {children}
      </Column>
      <OverlaySpacer />
    </ScrollView>
  );
}

interface LargeHeaderProps {
  readonly title: string;
  readonly subtitle: string;
  /** Controls beside the title. */
  readonly children?: ReactNode;
}

export function LargeHeader({ title, subtitle, children }: LargeHeaderProps) {
  return (
    <View style={styles.largeHeader}>
      <Row gap="xs" style={styles.titleRow}>
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        {children}
      </Row>
      <Text color="tertiaryText" numberOfLines={1}>
        {subtitle}
      </Text>
    </View>
  );
}

export function NavigationBar({ children }: { readonly children?: ReactNode }) {
  return (
    <Row gap="xs" style={styles.navigationBar}>
      <IconButton label="Back" icon="chevron-back" onPress={() => router.back()} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  screen: {
    flex: 1,
    overflow: "hidden",
    paddingTop: runtime.insets.top,
    backgroundColor: colors.page,
  },
  centered: { justifyContent: "center", paddingBottom: 120 },
  content: { paddingHorizontal: SPACING.lg },
  largeHeader: { padding: SPACING.lg, paddingRight: SPACING.sm },
  titleRow: { minHeight: 44 },
  title: { marginRight: "auto" },
  navigationBar: { minHeight: 56, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
}));
