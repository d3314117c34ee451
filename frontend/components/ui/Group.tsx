import { Children, createContext, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";
import { layout } from "./layout";
import { SectionCaption } from "./SectionCaption";

/** Tells a row that the group already draws the card around it. */
export const InGroup = createContext(false);

/** A white card of rows with a hairline between each direct child and the next. */
export function Group({ caption, children }: { caption?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {caption ? <SectionCaption>{caption}</SectionCaption> : null}
      <View style={[layout.surface, styles.card]}>
        <InGroup value>
          {rows.map((row, index) => (
            <View key={row.key} style={[styles.row, index > 0 && styles.divided]}>
              {row}
            </View>
          ))}
        </InGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { paddingHorizontal: space.md },
  row: { paddingVertical: space.sm },
  divided: { borderTopWidth: stroke.thin, borderTopColor: colors.hairline },
});
