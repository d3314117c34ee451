import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { lazyComponent } from "@/components/shell/lazyComponent";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { space } from "@/constants/spacing";

import type { MapProps } from "./mapProps";

const Canvas = lazyComponent(async () => (await import("./MapCanvas")).MapCanvas, MapMissing);

const HEIGHT = 220;
const NO_ZONES = [] as const;

interface ZoneMapProps extends Omit<MapProps, "zones"> {
  /** Undefined until they have loaded. */
  zones: MapProps["zones"] | undefined;
}

/** The covered areas on a map, whose code is fetched when first shown. */
export function ZoneMap({ zones = NO_ZONES, ...map }: ZoneMapProps) {
  return (
    <View style={[layout.surface, styles.frame]}>
      <Canvas zones={zones} {...map} />
    </View>
  );
}

function MapMissing({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(["addresses", "ui"]);
  return (
    <View style={styles.missing}>
      <Text tone="secondary" align="center">
        {t("map.missing")}
      </Text>
      <Button variant="secondary" icon="refresh" label={t("ui:retry")} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    overflow: "hidden",
    backgroundColor: colors.control,
    borderColor: colors.neutral.border,
  },
  missing: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.lg },
});
