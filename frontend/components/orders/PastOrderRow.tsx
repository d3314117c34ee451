import type { Order } from "@gas-delivery/domain/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { formatShortDate } from "@/lib/dates";
import { countedPoints } from "@/lib/ordering/wording";
import { dotted, litersText, totalText } from "@/lib/orders/wording";

import { statusLooks } from "./statusLooks";

export const PastOrderRow = memo(function PastOrderRow({ order }: { order: Order }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const { icon, tone } = statusLooks[order.status];
  const { number, pointsEarned: count } = order;
  const earned = count > 0 && t("list.earned", countedPoints(count));
  const closedAt = order.timeline.at(-1)?.at ?? order.createdAt;

  return (
    <ListRow
      testID="past-order"
      icon={icon}
      tone={tone}
      title={dotted(litersText(t, order), order.address?.label)}
      amount={order.status === "cancelled" ? undefined : totalText(order)}
      details={dotted(t("number", { number }), formatShortDate(closedAt))}
      pill={{ label: dotted(t(`status.${order.status}`), earned), tone }}
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    />
  );
});
