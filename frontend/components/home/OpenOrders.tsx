import type { OrderStatus } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";

import { OpenOrderCard } from "@/components/orders/OpenOrderCard";
import { Button } from "@/components/ui/Button";

const MOST_SHOWN = 2;
const MOST_PRESSING_FIRST: OrderStatus[] = ["pending_payment", "en_route", "confirmed", "scheduled"];

const byUrgency = (one: Order, other: Order) =>
  MOST_PRESSING_FIRST.indexOf(one.status) - MOST_PRESSING_FIRST.indexOf(other.status) ||
  (one.scheduledFor ?? "").localeCompare(other.scheduledFor ?? "");

/** The open orders of every address: a truck at the shop matters while Home shows the house. */
export function OpenOrders({ orders, onShowAll }: { orders: Order[]; onShowAll: () => void }) {
  const { t } = useTranslation("home");
  const hidden = orders.length - MOST_SHOWN;
  return (
    <>
      {[...orders]
        .sort(byUrgency)
        .slice(0, MOST_SHOWN)
        .map((order) => (
          <OpenOrderCard key={order.id} order={order} />
        ))}
      {hidden > 0 && (
        <Button variant="quiet" label={t("moreOrders", { count: hidden })} onPress={onShowAll} />
      )}
    </>
  );
}
