import { formatPesos, toCentavos } from "@gas-delivery/domain/money";
import { splitCardPayment } from "@gas-delivery/domain/quote";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailRow } from "@/components/ui/DetailRow";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Pill } from "@/components/ui/Pill";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/constants/colors";
import { space } from "@/constants/spacing";
import { type PaymentState, paymentState } from "@/lib/orders/payment";

import { paymentIcons } from "./paymentIcons";

const tones: Record<PaymentState, Tone> = {
  cash: "info",
  terminal: "info",
  paid: "good",
  free: "neutral",
  awaited: "warning",
  notCompleted: "warning",
  saved: "info",
  held: "good",
  charging: "good",
  charged: "good",
  refused: "danger",
  releasing: "neutral",
  released: "neutral",
};

export function PaymentSection({ order }: { order: Order }) {
  const { t } = useTranslation("orders");
  const state = paymentState(order);
  const speaksForItself = state === "paid" || state === "free" || state === "charged";
  const owed = toCentavos(order.finalTotal ?? order.total);
  // Repricing can outgrow the hold before delivery, and the customer should have the difference ready.
  const due =
    state === "held" && order.amountHeld
      ? splitCardPayment(owed, toCentavos(order.amountHeld)).amountDue
      : toCentavos(order.amountDue);

  return (
    <Section caption={t("payment.title")} testID="order-payment">
      <View style={[layout.spread, styles.head]}>
        <View style={[layout.row, layout.shrink]}>
          <Icon name={paymentIcons[order.paymentMethod]} />
          <Text variant="strong" style={layout.shrink}>
            {t(`payment.method.${order.paymentMethod}`)}
          </Text>
        </View>
        <Pill label={t(`payment.state.${state}`)} tone={tones[state]} />
      </View>
      {!speaksForItself && <Text variant="detail">{t(`payment.about.${state}`)}</Text>}
      {(state === "charged" || state === "charging") && (
        <DetailRow label={t("payment.onCard")} value={formatPesos(owed - due)} />
      )}
      {due > 0 && <DetailRow strong label={t("payment.atDoor")} value={formatPesos(due)} tone="warning" />}
      {state === "charged" && due === 0 && owed < toCentavos(order.total) && (
        <Text variant="detail">{t("payment.restReleased")}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { rowGap: space.sm },
});
