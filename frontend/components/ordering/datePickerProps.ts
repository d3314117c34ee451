import type { PlainDate } from "@gas-delivery/domain/schedule";

export interface DatePickerProps {
  label: string;
  value: PlainDate;
  firstDate: PlainDate;
  lastDate: PlainDate;
  onChange: (date: PlainDate) => void;
}
