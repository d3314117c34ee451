import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import type { ChoiceProps, ChoiceValue } from "./choice";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? "brand" : "secondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size="sm" tone={tone} />}
              <Text variant="strong" tone={tone} align="center" style={layout.shrink}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments move to a second line rather than break a word.
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: colors.control,
    borderRadius: radius.card,
  },
  segment: { flexGrow: 1, maxWidth: "100%", padding: space.xxs, borderRadius: radius.card },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: stroke.thin,
    borderColor: colors.transparent,
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.brand },
});
