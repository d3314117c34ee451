import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { iconSize, radius, space, stroke } from "@/constants/spacing";
import { formatDayAndTime } from "@/lib/dates";
import { type Step, stepsOf } from "@/lib/orders/steps";

/** What has happened to an order and when, then the steps to come. */
export function Timeline({ order }: { order: Order }) {
  const { t } = useTranslation("orders");
  const steps = stepsOf(order);
  return (
    <View role="list" aria-label={t("timeline")}>
      {steps.map((step, index) => {
        const next = steps[index + 1];
        // On an order that was paid since, "Awaiting payment" would read as a debt.
        const waitIsOver = step.status === "pending_payment" && order.status !== step.status;
        const label = waitIsOver ? t("received") : t(`status.${step.status}`);
        const when = step.at ? formatDayAndTime(step.at) : t("toCome");
        return (
          <View
            key={step.status}
            accessible
            role="listitem"
            aria-label={`${label}: ${when}`}
            style={styles.step}
          >
            <View style={styles.rail}>
              <Marker step={step} waiting={order.status === "pending_payment"} />
              {next && <View style={[styles.line, next.at ? styles.passed : null]} />}
            </View>
            <View style={[layout.fill, layout.spread, next && styles.apart]}>
              <Text
                variant={step.status === order.status ? "strong" : "body"}
                tone={step.at ? "primary" : "secondary"}
                style={layout.shrink}
              >
                {label}
              </Text>
              {step.at && <Text variant="detail">{when}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

function Marker({ step, waiting }: { step: Step; waiting: boolean }) {
  if (!step.at) return <View style={[styles.marker, styles.toCome]} />;
  const cancelled = step.status === "cancelled";
  const icon = waiting ? "timer-sand" : "check";
  return (
    <View style={[styles.marker, cancelled ? styles.stopped : styles.passed]}>
      <Icon name={cancelled ? "close" : icon} size="sm" tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  marker: {
    width: iconSize.md,
    height: iconSize.md,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  line: { flexGrow: 1, width: stroke.thick, backgroundColor: colors.neutral.border },
  passed: { backgroundColor: colors.brand },
  stopped: { backgroundColor: colors.neutral.text },
  toCome: { borderWidth: stroke.thick, borderColor: colors.inputBorder },
  apart: { paddingBottom: space.lg },
});
