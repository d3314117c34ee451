import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { layout } from "@/components/ui/layout";
import { colors } from "@/constants/colors";

/** Fills the space of something whose code or first data is on its way. */
export function Starting() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t("loading")} size="large" color={colors.brand} style={layout.fill} />
  );
}
