import type { Invoice } from "@gas-delivery/domain/schemas/invoice";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";

export function InvoiceRefusal({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation("invoices");
  return invoice.error ? <Notice tone="danger" title={t("invoice.refused")} message={invoice.error} /> : null;
}
