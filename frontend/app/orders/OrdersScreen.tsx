import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";

import { FirstOrderPrompt } from "@/components/orders/FirstOrderPrompt";
import { OpenOrderCard } from "@/components/orders/OpenOrderCard";
import { PastOrderRow } from "@/components/orders/PastOrderRow";
import { LastUpdated } from "@/components/shell/LastUpdated";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SectionCaption } from "@/components/ui/SectionCaption";
import { Text } from "@/components/ui/Text";
import { useOrderList } from "@/hooks/useOrderList";

const renderPast = (order: Order) => <PastOrderRow order={order} />;

export function OrdersScreen() {
  const { t } = useTranslation(["orders", "shell"]);
  const { active, scheduled, past, refresh } = useOrderList();
  const hasOpen = active.length + scheduled.length > 0;
  const hasPast = past.data?.pages.some((page) => page.items.length > 0);

  return (
    <Screen frame="tab" scroll={false}>
      <PagedList
        testID="orders"
        query={past}
        onRefresh={refresh}
        renderItem={renderPast}
        header={
          <>
            <Text variant="title">{t("shell:titles.Orders")}</Text>
            <LastUpdated query={past} />
            <OpenOrders caption={t("list.active")} orders={active} />
            <OpenOrders caption={t("list.scheduled")} orders={scheduled} />
            {hasPast && <SectionCaption>{t("list.past")}</SectionCaption>}
          </>
        }
        empty={
          !hasOpen && (
            <FirstOrderPrompt
              icon="clipboard-list-outline"
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}

function OpenOrders({ caption, orders }: { caption: string; orders: Order[] }) {
  if (orders.length === 0) return null;
  return (
    <>
      <SectionCaption>{caption}</SectionCaption>
      {orders.map((order) => (
        <OpenOrderCard key={order.id} order={order} />
      ))}
    </>
  );
}
