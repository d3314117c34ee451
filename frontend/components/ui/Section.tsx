import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/spacing";
import { Card } from "./Card";
import { SectionCaption } from "./SectionCaption";

interface SectionProps {
  caption: string;
  children: ReactNode;
  testID?: string;
}

/** A captioned card of short lines. */
export function Section({ caption, children, testID }: SectionProps) {
  return (
    <View style={styles.tight}>
      <SectionCaption>{caption}</SectionCaption>
      <Card testID={testID} style={styles.tight}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.sm },
});
