import { formatPesos, toCentavos } from "@gas-delivery/domain/money";
import { isOpen } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";

import { OrderInvoiceSection } from "@/components/invoices/OrderInvoiceSection";
import { Notice } from "@/components/ui/Notice";
import { useOnline } from "@/hooks/useOnline";

import { AddressSection } from "./AddressSection";
import { BillSection } from "./BillSection";
import { CancelOrder } from "./CancelOrder";
import { OrderHelp } from "./OrderHelp";
import { PaymentSection } from "./PaymentSection";
import { PointsSection } from "./PointsSection";
import { StatusCard } from "./StatusCard";

export function OrderDetails({ order, celebrates }: { order: Order; celebrates: boolean }) {
  const { t } = useTranslation("orders");
  const online = useOnline();
  // This customer is still without gas and cannot fix it alone, so the way to reach us comes first.
  const leftWithoutGas = order.cancelCause === "dispatch";

  return (
    <>
      {toCentavos(order.amountDue) > 0 && (
        <Notice
          tone="warning"
          icon="cash"
          title={t("payment.due", { amount: formatPesos(order.amountDue) })}
          message={t("payment.dueWhy")}
        />
      )}
      <StatusCard order={order} celebrates={celebrates} />
      <CancelOrder order={order} />
      {leftWithoutGas && <OrderHelp order={order} withChannels />}
      <BillSection order={order} />
      <PaymentSection order={order} />
      <PointsSection order={order} />
      <OrderInvoiceSection order={order} />
      {order.address && <AddressSection address={order.address} />}
      {!leftWithoutGas && <OrderHelp order={order} withChannels={isOpen(order.status) || !online} />}
    </>
  );
}
