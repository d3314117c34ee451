import { groupThousands, formatPesos } from "@gas-delivery/domain/money";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";

import { Collapsible } from "@/components/ui/Collapsible";
import { DetailRow } from "@/components/ui/DetailRow";
import { Divider } from "@/components/ui/Divider";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { countedPoints } from "@/lib/ordering/wording";
import { type Bill, deliveredBill, orderedBill } from "@/lib/orders/bill";

export function BillSection({ order }: { order: Order }) {
  const { t } = useTranslation("orders");
  const ordered = orderedBill(order);
  const delivered = deliveredBill(order);
  const price = formatPesos(order.pricePerLiter);
  const repriced = order.pricePerLiter !== order.quotedPricePerLiter;
  const mayChange = order.scheduledDate !== null && ["pending_payment", "scheduled"].includes(order.status);
  const openTotal = mayChange ? t("bill.estimate") : t("bill.total");
  const liters = (bill: Bill) => t("liters", { liters: groupThousands(bill.liters) });

  return (
    <Section caption={t("bill.title")} testID="order-bill">
      <DetailRow label={t("bill.ordered")} value={liters(ordered)} />
      {delivered && <DetailRow label={t("bill.delivered")} value={liters(delivered)} />}
      {repriced && <DetailRow label={t("bill.quotedPrice")} value={formatPesos(order.quotedPricePerLiter)} />}
      <DetailRow label={t(repriced ? "bill.dayPrice" : "bill.price")} value={price} />
      <Divider />
      <Sum
        bill={delivered ?? ordered}
        price={price}
        totalLabel={order.status === "cancelled" ? t("bill.notCharged") : openTotal}
      />
      {mayChange && <Notice message={t("bill.mayChange")} />}
      {delivered && delivered.liters !== ordered.liters && (
        <Collapsible title={t("bill.asOrdered")} summary={formatPesos(ordered.total)}>
          <Sum bill={ordered} price={price} totalLabel={t("bill.total")} />
        </Collapsible>
      )}
    </Section>
  );
}

function Sum({ bill, price, totalLabel }: { bill: Bill; price: string; totalLabel: string }) {
  const { t } = useTranslation("orders");
  return (
    <>
      <DetailRow
        label={t("bill.gas", { liters: groupThousands(bill.liters), price })}
        value={formatPesos(bill.gas)}
      />
      {bill.discount > 0 && (
        <DetailRow
          label={t("bill.discount", countedPoints(bill.points))}
          value={`−${formatPesos(bill.discount)}`}
          tone="good"
        />
      )}
      <DetailRow strong label={totalLabel} value={formatPesos(bill.total)} />
    </>
  );
}
