import { StyleSheet } from "react-native";

import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";

/** The console's three columns. The side ones give way first in a narrow window. */
export const columns = StyleSheet.create({
  all: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  side: { width: 340, maxWidth: "30%" },
  middle: {
    flex: 1,
    borderLeftWidth: stroke.thin,
    borderRightWidth: stroke.thin,
    borderColor: colors.hairline,
  },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: stroke.thin,
    borderBottomColor: colors.hairline,
  },
});
