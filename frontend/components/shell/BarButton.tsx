import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space } from "@/constants/spacing";
import { largeTypeMaxScale } from "@/constants/typography";

interface BarButtonProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A word to tap in a header or banner. A bar has little height to give, so its text grows less. */
export function BarButton({ label, ...rest }: BarButtonProps) {
  return (
    <Touchable aria-label={label} {...rest} style={styles.button}>
      <Text variant="strong" tone="brand" maxFontSizeMultiplier={largeTypeMaxScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
