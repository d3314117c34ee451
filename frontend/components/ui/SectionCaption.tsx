import { StyleSheet } from "react-native";
import { space } from "@/constants/spacing";
import { Text } from "./Text";

/** The heading over a run of cards or rows. */
export function SectionCaption({ children }: { children: string }) {
  return (
    <Text variant="caption" role="heading" aria-level={2} style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: space.xs, paddingHorizontal: space.xs },
});
