import { StyleSheet } from "react-native";
import { colors } from "@/constants/colors";
import { space, stroke, touchTarget } from "@/constants/spacing";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is one radio of a group; left out, it is a button. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps) {
  const tone = selected ? "onFill" : "brand";
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant="strong" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderRadius: touchTarget / 2,
    borderWidth: stroke.thin,
    borderColor: colors.neutral.border,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
});
