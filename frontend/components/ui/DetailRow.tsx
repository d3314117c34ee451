import { StyleSheet, View } from "react-native";
import { layout } from "./layout";
import { Text, type TextTone } from "./Text";

interface DetailRowProps {
  label: string;
  value: string;
  /** For the line that matters most, such as a total. */
  strong?: boolean;
  tone?: TextTone;
  testID?: string;
}

export function DetailRow({ label, value, strong = false, tone, testID }: DetailRowProps) {
  const variant = strong ? "strong" : "body";
  return (
    <View accessible testID={testID} style={layout.spread}>
      <Text variant={variant} tone={strong ? "primary" : "secondary"} style={layout.shrink}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
