import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";

interface WebHeaderProps {
  title?: string;
  left: ReactNode;
  right: ReactNode;
}

/** Stands in for the phones' own header. It lines up with the page's column, and a long title wraps. */
export function WebHeader({ title, left, right }: WebHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[layout.readable, styles.line]}>
        {left}
        <Text variant="heading" aria-level={1} style={layout.fill}>
          {title}
        </Text>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: stroke.thin, borderBottomColor: colors.hairline },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs, padding: space.xs },
});
