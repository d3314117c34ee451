import { type CSSProperties, useState } from "react";
import { View } from "react-native";

import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { radius, space, stroke, touchTarget } from "@/constants/spacing";
import { fonts, textStyles } from "@/constants/typography";

import type { DatePickerProps } from "./datePickerProps";

/** The browser's own date field, whose value is already a plain date. */
export function DatePicker({ label, value, firstDate, lastDate, onChange }: DatePickerProps) {
  // While a date is typed it passes through incomplete values, which must not reach the draft.
  const [isIncomplete, setIncomplete] = useState(false);
  return (
    <View style={layout.spread}>
      <Text variant="label">{label}</Text>
      <input
        type="date"
        aria-label={label}
        min={firstDate}
        max={lastDate}
        value={isIncomplete ? "" : value}
        onChange={({ target }) => {
          setIncomplete(target.value === "");
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setIncomplete(false)}
        style={field}
      />
    </View>
  );
}

const field: CSSProperties = {
  boxSizing: "border-box",
  maxWidth: "100%",
  minHeight: touchTarget,
  padding: `0 ${space.md}px`,
  fontFamily: fonts.regular,
  fontSize: textStyles.body.fontSize,
  color: colors.text,
  backgroundColor: colors.card,
  border: `${stroke.thin}px solid ${colors.inputBorder}`,
  borderRadius: radius.control,
};
