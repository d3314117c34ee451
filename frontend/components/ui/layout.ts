import { StyleSheet } from "react-native";
import { colors } from "@/constants/colors";
import { maxWidth, radius, space, stroke } from "@/constants/spacing";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  /** Two ends of a line; the second drops below when large text leaves no room. */
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  readable: { width: "100%", maxWidth: maxWidth.content, alignSelf: "center" },
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderColor: colors.hairline,
  },
  floating: { boxShadow: `0 ${space.xs}px ${space.lg}px ${colors.shadow}` },
});
