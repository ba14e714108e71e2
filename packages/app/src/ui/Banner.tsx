import { StyleSheet } from "react-native-unistyles";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { RADII, SPACING, type Tone } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

interface Props {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly title: string;
  readonly description?: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Banner({ tone, icon, title, description, action }: Props) {
  useAnnouncement(title);
  return (
    <Column role="alert" gap="md" style={styles.banner(tone)}>
      <Row gap="md" style={styles.content}>
        <Icon name={icon} size={20} color={tone} />
        <Column isFlexible>
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color={tone}>
              {description}
            </Text>
          )}
        </Column>
      </Row>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  banner: (tone: Tone) => ({
    padding: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: colors[`${tone}Fill`],
  }),
  content: { alignItems: "flex-start" },
}));
