import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "@/constants/spacing";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...rest }: CardProps) {
  const look = [layout.surface, styles.card, style];
  if (onPress) return <Touchable onPress={onPress} style={look} {...rest} />;
  return <View role={rest["aria-label"] ? "group" : undefined} style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
});
