import { isOpen } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type Action, Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useInvoiceOfOrder } from "@/hooks/useInvoices";

import { InvoiceCard } from "./InvoiceCard";

/** An order's invoice and what can be done about it. Draws nothing when there is nothing to say. */
export function OrderInvoiceSection({ order }: { order: Order }) {
  const { t } = useTranslation("invoices");
  if (order.invoiceableUntil)
    return <DeliveredOrderInvoice orderId={order.id} until={order.invoiceableUntil} />;
  return order.wantsInvoice && isOpen(order.status) ? <NoInvoice message={t("invoice.onDelivery")} /> : null;
}

function DeliveredOrderInvoice({ orderId, until }: { orderId: string; until: string }) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const offered = useHome().data?.invoicing;
  const { data: invoice, isError, refetch } = useInvoiceOfOrder(orderId);
  const [openedAt] = useState(Date.now);

  if (invoice) return <InvoiceCard caption={t("invoice.title")} invoice={invoice} />;
  if (!offered) return null;
  if (invoice === undefined) {
    const retry = { label: t("retry", { ns: "ui" }), onPress: () => void refetch() };
    return isError ? <NoInvoice message={t("invoice.unknown")} action={retry} /> : <Skeleton rows={1} />;
  }
  if (openedAt >= Date.parse(until)) return <NoInvoice message={t("invoice.tooLate")} />;
  return (
    <NoInvoice
      message={t("invoice.canRequest")}
      action={{
        label: t("request.submit"),
        icon: "receipt-text-outline",
        needsConnection: true,
        onPress: () => navigation.navigate("RequestInvoice", { orderId }),
      }}
    />
  );
}

function NoInvoice({ message, action }: { message: string; action?: Action }) {
  const { t } = useTranslation("invoices");
  return (
    <Section caption={t("invoice.title")}>
      <Text tone="secondary">{message}</Text>
      {action && <Button variant="secondary" {...action} />}
    </Section>
  );
}
