import { StyleSheet, View } from "react-native";
import { colors, type Tone } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "neutral", icon }: PillProps) {
  // The outer row keeps the pill as wide as its text in a column, without changing its alignment in a row.
  return (
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: colors[tone].fill, borderColor: colors[tone].border }]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="label" tone={tone} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    // Round on one line, and still clear of text that takes two.
    borderRadius: radius.card,
    borderWidth: stroke.thin,
  },
});
