import { StyleSheet } from "react-native";

import { colors } from "@/constants/colors";
import { space, stroke } from "@/constants/spacing";

/** Below this window width the console shows one column at a time. */
export const THREE_COLUMNS_WIDTH = 1000;

export const columns = StyleSheet.create({
  all: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  side: { width: 320 },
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
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: stroke.thin,
    borderBottomColor: colors.hairline,
  },
});
