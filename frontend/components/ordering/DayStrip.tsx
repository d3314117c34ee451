import { addDays, type PlainDate } from "@gas-delivery/domain/schedule";
import { ScrollView, StyleSheet } from "react-native";

import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/colors";
import { space } from "@/constants/spacing";
import { dateParts, formatLongDate } from "@/lib/dates";

const DAYS_SHOWN = 7;

interface DayStripProps {
  label: string;
  value: PlainDate;
  firstDate: PlainDate;
  onChange: (date: PlainDate) => void;
}

export function DayStrip({ label, value, firstDate, onChange }: DayStripProps) {
  const days = Array.from({ length: DAYS_SHOWN }, (_, offset) => addDays(firstDate, offset));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {days.map((date) => {
        const chosen = date === value;
        const { weekday, day, month } = dateParts(date);
        const tone = chosen ? "onFill" : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDate(date)}
            aria-checked={chosen}
            onPress={() => onChange(date)}
            style={[layout.surface, styles.day, chosen && styles.chosen]}
          >
            <Text variant="caption" tone={tone}>
              {weekday}
            </Text>
            <Text variant="heading" role="none" tone={tone}>
              {day}
            </Text>
            <Text variant="caption" tone={tone}>
              {month}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: space.sm },
  day: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: "center",
    padding: space.xs,
    borderColor: colors.neutral.border,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
});
