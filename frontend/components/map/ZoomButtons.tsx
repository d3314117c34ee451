import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { space } from "@/constants/spacing";

/** `onZoom` gets 1 to come twice as close, and -1 to go twice as far. */
export function ZoomButtons({ onZoom }: { onZoom: (levels: 1 | -1) => void }) {
  const { t } = useTranslation("addresses");
  return (
    <View style={[layout.surface, styles.corner]}>
      <IconButton icon="plus" label={t("map.zoomIn")} onPress={() => onZoom(1)} />
      <IconButton icon="minus" label={t("map.zoomOut")} onPress={() => onZoom(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: space.sm, right: space.sm },
});
