import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import { space } from "@/constants/spacing";
import type { ChoiceProps, ChoiceValue } from "./choice";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function ChoiceList<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[layout.surface, layout.row, styles.option, chosen && styles.chosen]}
          >
            <Icon
              name={chosen ? "radiobox-marked" : "radiobox-blank"}
              tone={chosen ? "brand" : "secondary"}
            />
            <View style={layout.fill}>
              <Text variant="strong">{option.label}</Text>
              {option.detail ? <Text variant="detail">{option.detail}</Text> : null}
            </View>
            {option.icon && <Icon name={option.icon} tone="secondary" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  option: { paddingHorizontal: space.md, paddingVertical: space.sm },
  chosen: { backgroundColor: colors.info.fill, borderColor: colors.brand },
});
