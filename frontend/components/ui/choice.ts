import type { IconName } from "./Icon";

export type ChoiceValue = string | number;

interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** A second line, shown by `ChoiceList` only. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** What every pick-one control takes, so that one can replace another. */
export interface ChoiceProps<Value extends ChoiceValue> {
  /** The group's accessible name; it is not drawn. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
