import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { RADII, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

interface Props {
  readonly label: string;
  /** A "button" chip opens a sheet, and shows a chevron. */
  readonly role: "button" | "checkbox" | "radio";
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: Props) {
  const color = isSelected ? "brand" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
    >
      <Row gap="xs" style={styles.chip(isSelected)}>
        {role !== "button" && isSelected && <Icon name="checkmark" size={14} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {role === "button" && <Icon name="chevron-down" size={12} color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  chip: (isSelected: boolean) => ({
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: isSelected ? colors.brand : colors.line,
    backgroundColor: isSelected ? colors.brandFill : colors.card,
  }),
  label: { maxWidth: 220 },
}));
