import { useState, type ElementType, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { colors } from "@/constants/colors";
import { radius, stroke, touchTarget } from "@/constants/spacing";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Stands in for `TextInput`, as a bottom sheet's own input must. */
  inputComponent?: ElementType;
  "aria-invalid"?: boolean;
}

/** The bare box that `TextField` and `Stepper` share. */
export function Input({ inputComponent: Box = TextInput, onFocus, onBlur, style, ...rest }: InputProps) {
  const [focused, setFocused] = useState(false);
  const focusEvents: TextInputProps = {
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return (
    <Box
      placeholderTextColor={colors.placeholder}
      {...rest}
      {...focusEvents}
      style={[
        styles.box,
        focused && styles.focused,
        rest["aria-invalid"] && styles.invalid,
        rest.editable === false && styles.readOnly,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: touchTarget,
    color: colors.text,
    backgroundColor: colors.card,
    borderRadius: radius.control,
    borderWidth: stroke.thin,
    borderColor: colors.inputBorder,
  },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: "solid",
    outlineWidth: stroke.thick,
  },
  invalid: { borderColor: colors.danger.text, outlineColor: colors.danger.text },
  readOnly: { backgroundColor: colors.control, color: colors.textSecondary },
});
