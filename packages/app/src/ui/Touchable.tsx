import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET_SIZE } from "./tokens";

export interface TouchableProps extends PressableProps {
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({ role = "button", style, ...props }: TouchableProps) {
  // iOS has no accessibility trait for a tab, so VoiceOver would read it as plain text.
  const platformRole = role === "tab" && Platform.OS === "ios" ? "button" : role;
  return (
    <Pressable
      role={platformRole}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
