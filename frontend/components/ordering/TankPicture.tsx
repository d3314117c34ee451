import { SAFE_FILL_PERCENT } from "@gas-delivery/domain/liters";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";

interface TankPictureProps {
  /** Percent of the tank that is full now, and that the order adds. */
  level: number;
  rise: number;
  isOver: boolean;
}

const WIDTH = 104;
const HEIGHT = 48;

/** A stationary tank from the side, with a mark at the safe level. The text beside it says the same. */
export function TankPicture({ level, rise, isOver }: TankPictureProps) {
  const added = Math.min(rise, 100 - level);
  return (
    <View aria-hidden style={styles.picture}>
      {valve}
      <View style={styles.body}>
        <View style={[styles.added, isOver && styles.over, { height: `${added}%` }]} />
        <View style={[styles.present, { height: `${level}%` }]} />
        {safeMark}
      </View>
      {legs}
    </View>
  );
}

const steel = colors.textSecondary;

const styles = StyleSheet.create({
  picture: { width: WIDTH, alignItems: "center" },
  valve: {
    width: space.lg,
    height: space.sm - stroke.thick,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: steel,
  },
  body: {
    width: WIDTH,
    height: HEIGHT,
    justifyContent: "flex-end",
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: stroke.thick,
    borderColor: steel,
  },
  added: { backgroundColor: colors.info.border },
  over: { backgroundColor: colors.danger.border },
  present: { backgroundColor: colors.brand },
  mark: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: `${SAFE_FILL_PERCENT}%`,
    flexDirection: "row",
    gap: space.xs,
  },
  dash: { flex: 1, height: stroke.thin, backgroundColor: steel },
  legs: { flexDirection: "row", gap: WIDTH / 3 },
  leg: {
    width: space.sm,
    height: space.xs,
    borderBottomLeftRadius: stroke.thick,
    borderBottomRightRadius: stroke.thick,
    backgroundColor: steel,
  },
});

// Made once, so that a step of the amount redraws only the gas.
const valve = <View style={styles.valve} />;
const safeMark = (
  <View style={styles.mark}>
    {Array.from({ length: 10 }, (_, dash) => (
      <View key={dash} style={styles.dash} />
    ))}
  </View>
);
const legs = (
  <View style={styles.legs}>
    <View style={styles.leg} />
    <View style={styles.leg} />
  </View>
);
