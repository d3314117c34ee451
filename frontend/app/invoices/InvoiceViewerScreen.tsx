import { useTranslation } from "react-i18next";

import { InvoiceCard } from "@/components/invoices/InvoiceCard";
import { IssuedInvoice } from "@/components/invoices/IssuedInvoice";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { useInvoice } from "@/hooks/useInvoices";
import { isMissing } from "@/lib/errors";

import type { ScreenProps } from "../navigation/routes";

export function InvoiceViewerScreen({ route, navigation }: ScreenProps<"InvoiceViewer">) {
  const { t } = useTranslation("invoices");
  const query = useInvoice(route.params.invoiceId);
  if (query.data?.status === "issued") return <IssuedInvoice invoice={query.data} />;

  if (isMissing(query.error)) {
    return (
      <Screen>
        <EmptyState
          icon="help-circle-outline"
          title={t("invoice.missing")}
          action={{ label: t("invoice.seeAll"), onPress: () => navigation.popTo("Invoices") }}
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {(invoice) => (
          <InvoiceCard caption={t("list.order", { number: invoice.orderNumber })} invoice={invoice} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
