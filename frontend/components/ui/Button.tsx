import { memo } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import { useOnline } from "@/hooks/useOnline";
import { Icon, type IconName } from "./Icon";
import { Text, textColors, type TextTone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const looks = {
  commit: { fill: colors.commit, border: colors.commit, tone: "onFill" },
  brand: { fill: colors.brand, border: colors.brand, tone: "onFill" },
  secondary: { fill: colors.card, border: colors.neutral.border, tone: "brand" },
  quiet: { fill: colors.transparent, border: colors.transparent, tone: "brand" },
  danger: { fill: colors.danger.fill, border: colors.danger.border, tone: "danger" },
} satisfies Record<string, { fill: string; border: string; tone: TextTone }>;

const unavailableLook = { fill: colors.control, border: colors.control, tone: "secondary" } as const;

interface ButtonProps extends Pick<TouchableProps, "actsOnLift"> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while the phone is offline. */
  needsConnection?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** What a message (notice, empty state) offers as its next step. */
export type Action = Pick<
  ButtonProps,
  "label" | "onPress" | "icon" | "loading" | "disabled" | "needsConnection"
>;

export const Button = memo(function Button({
  label,
  variant = "brand",
  icon,
  loading = false,
  disabled = false,
  needsConnection = false,
  style,
  ...rest
}: ButtonProps) {
  const online = useOnline();
  const unavailable = disabled || (needsConnection && !online);
  const { fill, border, tone } = unavailable && !loading ? unavailableLook : looks[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={unavailable || loading}
      {...rest}
      style={[
        styles.button,
        variant !== "quiet" && { backgroundColor: fill, borderColor: border },
        (unavailable || loading) && styles.legible,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={textColors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: stroke.thin,
    borderColor: colors.transparent,
  },
  // A grey fill says "unavailable" and, unlike fading, can still be read in the sun.
  legible: { opacity: 1 },
  label: { flexShrink: 1, minWidth: 0 },
});
