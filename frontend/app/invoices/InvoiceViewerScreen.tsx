import { useTranslation } from "react-i18next";

import { InvoiceCard } from "@/components/invoices/InvoiceCard";
import { IssuedInvoice } from "@/components/invoices/IssuedInvoice";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { useInvoice } from "@/hooks/useInvoices";

import type { ScreenProps } from "../navigation/routes";

export function InvoiceViewerScreen({ route }: ScreenProps<"InvoiceViewer">) {
  const { t } = useTranslation("invoices");
  const query = useInvoice(route.params.invoiceId);
  if (query.data?.status === "issued") return <IssuedInvoice invoice={query.data} />;
  return (
    <Screen onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {(invoice) => (
          <InvoiceCard title={t("list.order", { number: invoice.orderNumber })} invoice={invoice} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
