import { formatPesos } from "@gas-delivery/domain/money";
import type { Invoice } from "@gas-delivery/domain/schemas/invoice";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { invoicePill } from "@/components/invoices/invoicePill";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { useInvoices } from "@/hooks/useInvoices";
import { formatDayAndTime } from "@/lib/dates";

import type { ScreenProps } from "../navigation/routes";

export function InvoicesScreen({ navigation }: ScreenProps<"Invoices">) {
  const { t } = useTranslation("invoices");
  const invoices = useInvoices();
  const renderInvoice = useCallback(
    (invoice: Invoice) => (
      <ListRow
        icon="receipt-text-outline"
        title={t("list.order", { number: invoice.orderNumber })}
        amount={formatPesos(invoice.total)}
        details={[invoice.taxData.legalName, formatDayAndTime(invoice.createdAt)]}
        pill={invoicePill(invoice.status)}
        onPress={() => navigation.navigate("InvoiceViewer", { invoiceId: invoice.id })}
      />
    ),
    [navigation, t],
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={invoices}
        renderItem={renderInvoice}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
            action={{
              label: t("list.seeOrders"),
              onPress: () => navigation.navigate("Tabs", { screen: "Orders" }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
