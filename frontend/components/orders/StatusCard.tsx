import { groupThousands } from "@gas-delivery/domain/money";
import { isOpen, PAYMENT_MINUTES } from "@gas-delivery/domain/order-status";
import { WINDOWS, windowTimes } from "@gas-delivery/domain/schedule";
import type { Order } from "@gas-delivery/domain/schemas/order";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { IconBadge } from "@/components/ui/IconBadge";
import { layout } from "@/components/ui/layout";
import { SuccessTick } from "@/components/ui/SuccessTick";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { space } from "@/constants/spacing";
import { useHome } from "@/hooks/useHome";
import { formatTime } from "@/lib/dates";
import { dotted, litersText, totalText, windowText } from "@/lib/orders/wording";

import { statusLooks } from "./statusLooks";
import { Timeline } from "./Timeline";

/** Where the order stands, what that means, and how it got there. */
export function StatusCard({ order, celebrates }: { order: Order; celebrates: boolean }) {
  const { t } = useTranslation("orders");
  const { icon, tone } = statusLooks[order.status];
  const headline = celebrates ? t("placed") : t(`status.${order.status}`);
  const amounts = dotted(litersText(t, order), order.status !== "cancelled" && totalText(order));
  const when = windowText(t, order) ?? (isOpen(order.status) && order.status !== "en_route" && t("asap"));
  const align = celebrates ? "center" : undefined;
  // With no words of its own, dispatch's reason is only the cause's code.
  const reason = order.cancelReason !== order.cancelCause && order.cancelReason;
  const zone = useHome().data?.addresses.find((address) => address.zone?.id === order.zoneId)?.zone;
  const afterHours =
    order.status === "confirmed" && order.scheduledDate === null && zone?.deliveringNow === false;
  useAnnouncement(headline);

  return (
    <Card>
      <View style={celebrates ? styles.celebration : layout.row}>
        {celebrates ? <SuccessTick /> : <IconBadge name={icon} tone={tone === "info" ? "brand" : tone} />}
        <View role="status" testID="order-status" style={!celebrates && layout.fill}>
          <Text variant="title" aria-level={2} align={align}>
            {headline}
          </Text>
          <Text variant="strong" tone="secondary" align={align}>
            {amounts}
          </Text>
        </View>
      </View>
      <View style={styles.words}>
        {when && (
          <Text variant="strong" align={align}>
            {when}
          </Text>
        )}
        {afterHours && (
          <Text align={align}>{t("news.afterHours", { time: windowTimes(WINDOWS[0]).start })}</Text>
        )}
        <Text align={align}>{newsOf(t, order)}</Text>
        {reason && <Text variant="strong">{t("reason", { reason })}</Text>}
      </View>
      <Divider />
      <Timeline order={order} />
    </Card>
  );
}

function newsOf(t: TFunction<"orders">, order: Order): string {
  switch (order.status) {
    case "pending_payment":
      return t("news.pending_payment", { time: formatTime(order.paymentExpiresAt ?? order.createdAt) });
    case "cancelled":
      return t(`cancelCause.${order.cancelCause ?? "dispatch"}`, { minutes: PAYMENT_MINUTES });
    case "delivered": {
      const { litersRequested: requested } = order;
      const delivered = order.litersDelivered ?? requested;
      const liters = groupThousands(delivered);
      if (delivered < requested) return t("news.short", { liters, requested: groupThousands(requested) });
      if (delivered > requested)
        return t("news.long", { liters, extra: groupThousands(delivered - requested) });
      return t("news.delivered", { liters });
    }
    default:
      return t(`news.${order.status}`);
  }
}

const styles = StyleSheet.create({
  celebration: { alignItems: "center", gap: space.sm, paddingTop: space.xs },
  words: { gap: space.xxs },
});
