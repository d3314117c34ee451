import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";
import { layout } from "./layout";

interface FooterProps {
  children: ReactNode;
  /** Turn off where something else, such as the tab bar, already clears the home bar. */
  safeBottom?: boolean;
}

export function Footer({ children, safeBottom = true }: FooterProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(space.md, safeBottom ? bottom : 0) }]}>
      <View style={[layout.readable, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: stroke.thin,
    borderTopColor: colors.hairline,
    paddingTop: space.md,
  },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
