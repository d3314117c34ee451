import { StyleSheet, View } from "react-native";
import { colors, type Tone } from "@/constants/colors";
import { badgeSize, radius } from "@/constants/spacing";
import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  name: IconName;
  tone?: Tone | "brand";
  size?: keyof typeof badgeSize;
}

export function IconBadge({ name, tone = "brand", size = "row" }: IconBadgeProps) {
  const backgroundColor = tone === "brand" ? colors.brandTint : colors[tone].fill;
  return (
    <View style={[styles.disc, { backgroundColor, width: badgeSize[size], height: badgeSize[size] }]}>
      <Icon name={name} tone={tone} size={size === "hero" ? "lg" : "md"} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
