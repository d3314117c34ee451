import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { opacity } from "@/constants/colors";
import { touchTarget } from "@/constants/spacing";
import { pressOnSpace } from "./keyboardAccess";
import { pressOnLift } from "./pressOnLift";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  /** For a control whose answer must be instant; see `pressOnLift`. */
  actsOnLift?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, pressed and disabled looks, and the keyboard. */
export function Touchable({
  role = "button",
  onPress,
  actsOnLift,
  disabled,
  style,
  ...rest
}: TouchableProps) {
  const checkable = role === "switch" || role === "radio" || role === "checkbox";
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(checkable && !disabled ? pressOnSpace(onPress) : undefined)}
      {...(actsOnLift && !disabled ? pressOnLift(onPress) : undefined)}
      {...rest}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
