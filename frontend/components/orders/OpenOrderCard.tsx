import type { Order } from "@gas-delivery/domain/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { formatTime } from "@/lib/dates";
import { dotted, litersText, totalText, windowText } from "@/lib/orders/wording";

import { ProgressDots } from "./ProgressDots";
import { statusLooks } from "./statusLooks";

/** An order in progress at a glance. It opens the order's detail. */
export function OpenOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const { icon, tone } = statusLooks[order.status];
  const when = windowText(t, order);

  return (
    <Card testID="open-order" onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}>
      <View style={layout.row}>
        <IconBadge name={icon} tone={tone === "info" ? "brand" : tone} />
        <View style={layout.fill}>
          <Text variant="strong">{dotted(t(`status.${order.status}`), litersText(t, order))}</Text>
          {when && <Text variant="detail">{when}</Text>}
          <Text variant="detail">{dotted(t("number", { number: order.number }), order.address?.label)}</Text>
        </View>
        <Icon name="chevron-right" tone="secondary" />
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          {order.paymentExpiresAt ? (
            <Text variant="label" tone="warning">
              {t("payBy", { time: formatTime(order.paymentExpiresAt) })}
            </Text>
          ) : (
            <ProgressDots order={order} />
          )}
        </View>
        <Text variant="strong">{totalText(order)}</Text>
      </View>
    </Card>
  );
}
