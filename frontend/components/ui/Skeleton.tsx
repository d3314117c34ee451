import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { createShimmerPlaceholder } from "react-native-shimmer-placeholder";
import { colors } from "@/constants/colors";
import { badgeSize, maxWidth, radius, space } from "@/constants/spacing";
import { useReducedMotion } from "./useReducedMotion";

const Shimmer = createShimmerPlaceholder(LinearGradient);
const shimmerColors = [colors.control, colors.inset, colors.control];
const rowHeight = badgeSize.row + 2 * space.lg;

/** Shimmering blocks that hold the place of cards or rows on a first load. */
export function Skeleton({ rows = 3, height = rowHeight }: { rows?: number; height?: number }) {
  const { t } = useTranslation("ui");
  const still = useReducedMotion();
  const sweep = Math.min(useWindowDimensions().width, maxWidth.content);
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.stack}>
      {Array.from({ length: rows }, (_, row) => (
        <Shimmer
          key={row}
          width={sweep}
          height={height}
          shimmerColors={shimmerColors}
          stopAutoRun={still}
          isInteraction={false}
          style={styles.block}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  block: { width: "100%", borderRadius: radius.card },
});
