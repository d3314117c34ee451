import { memo } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors } from "@/constants/colors";
import { largeTypeMaxScale, textStyles, type TextVariant } from "@/constants/typography";

export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  brand: colors.brandText,
  onFill: colors.onFill,
  info: colors.info.text,
  good: colors.good.text,
  warning: colors.warning.text,
  danger: colors.danger.text,
  neutral: colors.neutral.text,
};

export type TextTone = keyof typeof textColors;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: "left" | "center" | "right";
}

const headingProps: Partial<Record<TextVariant, { role: "heading"; "aria-level": number }>> = {
  title: { role: "heading", "aria-level": 1 },
  heading: { role: "heading", "aria-level": 2 },
};

// Browsers get a class for each of these once; an inline style would be worked out on every render.
const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(textColors).map(([tone, color]) => [tone, { color }])),
);
const alignStyles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

export const Text = memo(function Text({ variant = "body", tone, align, role, style, ...rest }: TextProps) {
  const muted = variant === "detail" || variant === "caption";
  const large = variant === "title" || variant === "figure";
  const color = toneStyles[tone ?? (muted ? "secondary" : "primary")];
  return (
    <NativeText
      {...(role ? { role } : headingProps[variant])}
      maxFontSizeMultiplier={large ? largeTypeMaxScale : undefined}
      {...rest}
      style={[textStyles[variant], color, align && alignStyles[align], style]}
    />
  );
});
