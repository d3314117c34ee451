import { streetLine } from "@gas-delivery/domain/address-text";
import { groupThousands } from "@gas-delivery/domain/money";
import { formatPhone } from "@gas-delivery/domain/phone";
import type { ConversationDetail } from "@gas-delivery/domain/schemas/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { statusLooks } from "@/components/orders/statusLooks";
import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { LinkedOrder } from "@/hooks/useThread";
import { formatDayAndTime } from "@/lib/dates";
import { litersText, totalText, windowText } from "@/lib/orders/wording";

interface CustomerPanelProps {
  conversation: ConversationDetail;
  onLink: (order: LinkedOrder) => void;
}

export function CustomerPanel({ conversation: { customer, orders }, onLink }: CustomerPanelProps) {
  const { t } = useTranslation("console");
  const { t: ofOrders } = useTranslation("orders");

  return (
    <>
      <Text variant="heading">{t("customer")}</Text>
      <Card>
        <View>
          {customer.name && <Text variant="strong">{customer.name}</Text>}
          <Text selectable>{customer.email}</Text>
        </View>
        {customer.phone && <DetailRow label={t("phone")} value={formatPhone(customer.phone)} />}
        <DetailRow label={t("points")} value={groupThousands(customer.pointsBalance)} />
      </Card>

      <Text variant="heading">{t("lastOrders")}</Text>
      <Text variant="detail">{t(orders.length > 0 ? "linkHint" : "noOrders")}</Text>
      {orders.map((order) => (
        <ListRow
          key={order.id}
          title={ofOrders("number", { number: order.number })}
          amount={totalText(order)}
          details={[
            [
              litersText(ofOrders, order),
              ofOrders(`payment.method.${order.paymentMethod}`),
              formatDayAndTime(order.createdAt),
            ].join(" · "),
            order.address && streetLine(order.address),
            windowText(ofOrders, order),
          ]}
          pill={{ label: ofOrders(`status.${order.status}`), tone: statusLooks[order.status].tone }}
          trailingIcon="link-variant"
          onPress={() => onLink(order)}
        />
      ))}
    </>
  );
}
