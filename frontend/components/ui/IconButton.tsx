import { StyleSheet } from "react-native";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/spacing";
import { Icon, type IconName } from "./Icon";
import type { TextTone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const fills = { plain: colors.transparent, tinted: colors.control, brand: colors.brand };

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof fills;
  tone?: TextTone;
}

export function IconButton({ icon, label, variant = "plain", tone, style, ...rest }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, { backgroundColor: fills[variant] }, style]}
    >
      <Icon name={icon} tone={variant === "brand" ? "onFill" : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.control },
});
