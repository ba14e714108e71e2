import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { COMPACT_FONT_SCALE, Text } from "./Text";
import { type ColorName, RADII, SPACING } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onBrand", background: "brand" },
  secondary: { foreground: "text", background: "well" },
  tinted: { foreground: "brand", background: "brandFill" },
  danger: { foreground: "danger", background: "dangerFill" },
  plain: { foreground: "brand", background: null },
} as const;

interface Props extends TouchableProps {
  readonly label: string;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly isBusy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  trailingIcon,
  isBusy,
  onPress,
  style,
  ...props
}: Props) {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button(background), style]}
      {...props}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text
        variant="bodyStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  readonly label: string;
  readonly icon: IconName;
  readonly color?: ColorName;
}

export function IconButton({ label, icon, color, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  button: (background: ColorName | null) => ({
    flexDirection: "row",
    alignItems: "center",
    flexShrink: background ? 0 : 1,
    gap: 6,
    paddingHorizontal: background ? SPACING.lg : SPACING.md,
    paddingVertical: background ? SPACING.md : 0,
    borderRadius: RADII.full,
    backgroundColor: background ? colors[background] : "transparent",
  }),
  label: { flexShrink: 1 },
  iconButton: { alignItems: "center" },
}));
