import { isOpen } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { OrderDetails } from "@/components/orders/OrderDetails";
import { ResumePayment } from "@/components/orders/ResumePayment";
import { LastUpdated } from "@/components/shell/LastUpdated";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useOrder } from "@/hooks/useOrder";
import { isMissing } from "@/lib/errors";

import type { ScreenProps } from "../navigation/routes";

const CARD_HEIGHT = 200;

export function OrderDetailScreen({ route, navigation }: ScreenProps<"OrderDetail">) {
  const { t } = useTranslation("orders");
  const { orderId, justPlaced = false } = route.params;
  const query = useOrder(orderId);
  const number = query.data?.number;
  const status = query.data?.status;
  const awaitsPayment = status === "pending_payment";
  const celebrates = justPlaced && (status === "confirmed" || status === "scheduled");

  useLayoutEffect(() => {
    if (number !== undefined) navigation.setOptions({ title: t("number", { number }) });
  }, [navigation, number, t]);

  // An order paid from here is placed here, and gets the same tick as one paid from the sheet.
  useLayoutEffect(() => {
    if (awaitsPayment) navigation.setParams({ justPlaced: true });
  }, [navigation, awaitsPayment]);

  function mainAction(order: Order) {
    if (order.paymentExpiresAt) return <ResumePayment order={order} expiresAt={order.paymentExpiresAt} />;
    // Without it, the only button under the good news would be the one that cancels.
    if (celebrates) return <Button label={t("actions.done")} onPress={() => navigation.goBack()} />;
    if (isOpen(order.status)) return undefined;
    const reorder = () => navigation.navigate("NewOrder", { reorderId: order.id });
    return <Button icon="repeat" label={t("actions.reorder")} onPress={reorder} needsConnection />;
  }

  if (!query.data && isMissing(query.error)) {
    const onPress = () => navigation.navigate("Tabs", { screen: "Orders" }, { pop: true });
    return (
      <Screen>
        <EmptyState
          icon="help-circle-outline"
          title={t("missing.title")}
          message={t("missing.message")}
          action={{ label: t("actions.allOrders"), onPress }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      key={orderId}
      testID="order-detail"
      onRefresh={query.refetch}
      footer={query.data && mainAction(query.data)}
    >
      <LastUpdated query={query} />
      <QueryBoundary query={query} placeholder={<Skeleton height={CARD_HEIGHT} />}>
        {(order) => <OrderDetails order={order} celebrates={celebrates} />}
      </QueryBoundary>
    </Screen>
  );
}
