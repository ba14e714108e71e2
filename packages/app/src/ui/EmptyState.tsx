import { StyleSheet } from "react-native-unistyles";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Tile } from "./Tile";
import { SPACING, type Tone } from "./tokens";

interface Props {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly description: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function EmptyState({ icon, tone = "brand", title, description, action }: Props) {
  return (
    <Column gap="lg" style={styles.container}>
      <Tile tone={tone} size={64}>
        <Icon name={icon} size={28} color={tone} />
      </Tile>
      <Column gap="xs">
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="secondaryText" style={styles.centered}>
          {description}
        </Text>
      </Column>
      {action && <Button variant="tinted" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: SPACING.xl, paddingTop: 48 },
  centered: { textAlign: "center" },
});
