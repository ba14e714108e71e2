import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { type ColorName, RADII, SPACING } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

export function ListGroup({ children }: { readonly children: ReactNode }) {
  return (
    <View style={styles.group}>
      {Children.map(
        children,
        (child, index) => child && <View style={index > 0 && styles.divider}>{child}</View>,
      )}
    </View>
  );
}

interface ListItemProps extends TouchableProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly color?: ColorName;
  readonly value?: string;
  /** Replaces the chevron of a pressable item. */
  readonly accessory?: ReactNode;
}

export function ListItem({ label, icon, color, value, accessory, ...props }: ListItemProps) {
  const chevron = props.onPress && <Icon name="chevron-forward" size={16} color="tertiaryText" />;
  const content = (
    <Row gap="md" style={styles.item}>
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={2}
        style={value === undefined && styles.flexible}
      >
        {label}
      </Text>
      {value !== undefined && (
        <Text color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory === undefined ? chevron : accessory}
    </Row>
  );
  return props.onPress ? <Touchable {...props}>{content}</Touchable> : content;
}

interface CheckableItemProps extends ListItemProps {
  readonly isChecked: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchItem({ isChecked, ...props }: CheckableItemProps) {
  const indicator = (
    <View style={styles.switchTrack(isChecked)}>
      <View style={styles.switchThumb(isChecked)} />
    </View>
  );
  return <ListItem role="switch" aria-checked={isChecked} accessory={indicator} {...props} />;
}

export function OptionItem({ isChecked, role = "radio", ...props }: CheckableItemProps) {
  const icons =
    role === "radio"
      ? (["radio-button-on", "radio-button-off"] as const)
      : (["checkbox", "square-outline"] as const);
  const indicator = (
    <Icon name={icons[isChecked ? 0 : 1]} color={isChecked ? "brand" : "outline"} />
  );
  return <ListItem role={role} aria-checked={isChecked} accessory={indicator} {...props} />;
}

const styles = StyleSheet.create(({ colors }) => ({
  group: {
    overflow: "hidden",
    borderRadius: RADII.xl,
    borderCurve: "continuous",
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  item: { minHeight: 54, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  flexible: { flex: 1 },
  value: { flex: 1, textAlign: "right" },
  switchTrack: (isChecked: boolean) => ({
    width: 50,
    padding: 3,
    alignItems: isChecked ? "flex-end" : "flex-start",
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: isChecked ? colors.brand : colors.outline,
    backgroundColor: isChecked ? colors.brand : colors.well,
  }),
  switchThumb: (isChecked: boolean) => ({
    width: 22,
    height: 22,
    borderRadius: RADII.full,
    backgroundColor: isChecked ? colors.onBrand : colors.outline,
  }),
}));
