import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { lazyComponent } from "@/components/shell/lazyComponent";
import { layout } from "@/components/ui/layout";
import { colors } from "@/constants/colors";

import type { MapProps } from "./mapProps";

const Canvas = lazyComponent(async () => (await import("./MapCanvas")).MapCanvas);

const HEIGHT = 220;
const NO_ZONES = [] as const;

interface ZoneMapProps extends Omit<MapProps, "zones"> {
  /** Undefined until they have loaded. */
  zones: MapProps["zones"] | undefined;
  children?: ReactNode;
}

/** The covered areas on a map, whose code is fetched when first shown. Children float over it. */
export function ZoneMap({ zones = NO_ZONES, children, ...map }: ZoneMapProps) {
  return (
    <View style={[layout.surface, styles.frame]}>
      <Canvas zones={zones} {...map} />
      {children}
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
});
