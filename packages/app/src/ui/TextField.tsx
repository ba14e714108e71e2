import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Column } from "./Layout";
import { Text } from "./Text";
import { type ColorName, FONTS, RADII, SPACING, TOUCH_TARGET_SIZE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

interface Props extends TextInputProps {
  readonly label: string;
  readonly error?: string;
  readonly accessory?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function TextField({ label, error, accessory, ...props }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? "brand" : "outline";
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input(error === undefined ? validBorderColor : "danger")}
          {...props}
        />
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  field: { justifyContent: "center" },
  input: (borderColor: ColorName) => ({
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: TOUCH_TARGET_SIZE + SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors[borderColor],
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  }),
  accessory: { position: "absolute", right: SPACING.xs },
}));
