import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Column } from "./Layout";
import { Text } from "./Text";
import { SPACING } from "./tokens";

interface Props {
  readonly title: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

export function Section({ title, footnote, children }: Props) {
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="tertiaryText" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

export function SectionHeading({ title }: { readonly title: string }) {
  return (
    <Text role="heading" variant="tag" color="tertiaryText" style={[styles.inset, styles.heading]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  heading: { paddingTop: SPACING.sm, textTransform: "uppercase", letterSpacing: 0.8 },
});
