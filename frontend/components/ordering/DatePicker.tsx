import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { colors } from "@/constants/colors";
import { fromPlainDate, toPlainDate } from "@/lib/dates";
import { currentLanguage } from "@/lib/i18n";

import type { DatePickerProps } from "./datePickerProps";

/** The phone's own calendar: a dialog on Android, and drawn in place on iOS. */
export function DatePicker({ label, value, firstDate, lastDate, onChange }: DatePickerProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-month-outline"
        label={label}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          locale={currentLanguage() === "es" ? "es-MX" : "en"}
          themeVariant="light"
          accentColor={colors.brand}
          value={fromPlainDate(value)}
          minimumDate={fromPlainDate(firstDate)}
          maximumDate={fromPlainDate(lastDate)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(toPlainDate(date));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
