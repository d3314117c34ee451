import { useId, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors } from "@/constants/colors";
import { radius, space, stroke, touchTarget } from "@/constants/spacing";
import { fonts, largeTypeMaxScale, textStyles } from "@/constants/typography";
import { describedBy, FieldMessage } from "./FieldMessage";
import { Input, type InputProps } from "./Input";
import { StepButton } from "./StepButton";
import { Text } from "./Text";

/** Below this width, in points of unscaled text, the buttons move under the input. */
const oneLineWidth = 350;
/** Longer values take smaller type to stay whole between the buttons. */
const largeDigits = 5;

interface StepperProps extends Omit<InputProps, "children"> {
  /** The caption, and the input's accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onStep: (delta: number) => void;
  /** Smallest first; each gets a minus button on the left and a plus button on the right. */
  steps?: readonly number[];
  /** Lets buttons drop to a second line, for large text that a browser does not report. */
  wraps?: boolean;
  canDecrease?: boolean;
  canIncrease?: boolean;
  hint?: string;
  error?: string;
  /** Drawn inside the cell, under the hint. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  onStep,
  steps = [10, 50],
  wraps = false,
  canDecrease = true,
  canIncrease = true,
  hint,
  error,
  children,
  ...rest
}: StepperProps) {
  const messageId = useId();
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < oneLineWidth;
  const { fontSize } = value.length > largeDigits && !stacked ? textStyles.heading : textStyles.title;

  const input = (
    <Input
      aria-label={label}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      maxFontSizeMultiplier={largeTypeMaxScale}
      value={value}
      {...describedBy(messageId, hint, error)}
      {...rest}
      style={[styles.input, !stacked && styles.betweenButtons, { fontSize }]}
    />
  );
  return (
    <View style={styles.cell}>
      <Text variant="caption" align="center">
        {label}
      </Text>
      {stacked && input}
      <View style={[styles.controls, (stacked || wraps) && styles.wrapping]}>
        {[...steps].reverse().map((step) => (
          <StepButton key={step} delta={-step} onStep={onStep} disabled={!canDecrease} />
        ))}
        {!stacked && input}
        {steps.map((step) => (
          <StepButton key={step} delta={step} onStep={onStep} disabled={!canIncrease} />
        ))}
      </View>
      <FieldMessage id={messageId} hint={hint} error={error} align="center" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.inset,
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderColor: colors.hairline,
  },
  controls: { flexDirection: "row", gap: space.xs },
  wrapping: { flexWrap: "wrap" },
  input: { fontFamily: fonts.bold, textAlign: "center", padding: 0, minHeight: touchTarget + space.xs },
  betweenButtons: { flexGrow: 2, flexShrink: 1, width: 2 * touchTarget, minWidth: touchTarget },
});
