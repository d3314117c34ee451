import type { Order } from "@gas-delivery/domain/schemas/order";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/components/ui/layout";
import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import { plannedSteps } from "@/lib/orders/steps";

/** Decorative: the status is written beside it. */
export function ProgressDots({ order }: { order: Order }) {
  const steps = plannedSteps(order);
  const reached = steps.indexOf(order.status);
  return (
    <View aria-hidden style={styles.track}>
      {steps.map((status, index) => (
        <Fragment key={status}>
          {index > 0 && <View style={[layout.fill, styles.line, index <= reached && styles.reached]} />}
          <View style={[styles.dot, index <= reached && styles.reached]} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", alignItems: "center", gap: space.xs },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: radius.pill,
    borderWidth: stroke.thick,
    borderColor: colors.inputBorder,
  },
  line: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.control },
  reached: { backgroundColor: colors.brand, borderColor: colors.brand },
});
