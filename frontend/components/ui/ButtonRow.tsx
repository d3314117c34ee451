import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/spacing";

/** Buttons side by side, which stack when their labels don't fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={styles.slot}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  // The minimum makes two short labels equally wide.
  slot: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
