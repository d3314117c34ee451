import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { radius, space, stroke, touchTarget } from "@/constants/spacing";

export const zoneLook = { stroke: colors.brand, fill: colors.zoneFill, width: stroke.thick } as const;

/** A mark's box, and the point in it that stands on the mark's place. */
export interface MarkBox {
  width: number;
  height: number;
  x: number;
  y: number;
}

export const markBoxes = {
  pin: { width: touchTarget, height: touchTarget, x: touchTarget / 2, y: touchTarget - 3 },
  station: { width: 28, height: 28, x: 14, y: 14 },
  name: { width: 180, height: 48, x: 90, y: -space.lg },
} satisfies Record<string, MarkBox>;

export function PinMark({ tentative }: { tentative?: boolean }) {
  return (
    <View style={styles.pin}>
      <Icon
        name={tentative ? "map-marker-outline" : "map-marker"}
        tone={tentative ? "secondary" : "danger"}
        size="lg"
      />
    </View>
  );
}

export function StationMark() {
  return (
    <View style={styles.station}>
      <Icon name="gas-station-outline" size="sm" tone="onFill" />
    </View>
  );
}

export function PlaceName({ name }: { name: string }) {
  return (
    <Text
      variant="label"
      tone="brand"
      align="center"
      numberOfLines={2}
      allowFontScaling={false}
      style={styles.name}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  pin: { width: touchTarget, height: touchTarget, alignItems: "center", justifyContent: "flex-end" },
  // Backed, so that an outline never runs through the letters.
  name: {
    alignSelf: "center",
    marginHorizontal: "auto",
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.card,
  },
  station: {
    width: markBoxes.station.width,
    height: markBoxes.station.height,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brand,
    borderRadius: radius.pill,
    borderWidth: stroke.thick,
    borderColor: colors.card,
  },
});
