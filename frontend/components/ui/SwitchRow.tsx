import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { colors, opacity } from "@/constants/colors";
import { iconSize, radius, space, touchTarget } from "@/constants/spacing";
import { describedBy } from "./FieldMessage";
import { Icon, type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface SwitchRowProps extends Pick<TouchableProps, "disabled" | "style" | "testID"> {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its track is drawn, since a real `Switch` inside would be a second control. */
export function SwitchRow({ label, detail, icon, value, onChange, style, ...rest }: SwitchRowProps) {
  const detailId = useId();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      {...describedBy(detailId, detail)}
      onPress={() => onChange(!value)}
      {...rest}
      style={[layout.row, styles.row, rest.disabled && styles.legible, style]}
    >
      {icon && <IconBadge name={icon} />}
      <View style={layout.fill}>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text id={detailId} variant="detail">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn, rest.disabled && styles.unavailable]}>
        <View style={styles.thumb}>{value && <Icon name="check" size="sm" />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xxs, borderRadius: radius.control },
  // Only the track fades, since the words say why the switch is unavailable.
  legible: { opacity: 1 },
  unavailable: { opacity: opacity.disabled },
  track: {
    width: touchTarget,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.brand },
  thumb: {
    width: iconSize.md,
    height: iconSize.md,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
