import { formatPesos } from "@gas-delivery/domain/money";
import type { Invoice, InvoiceFormat } from "@gas-delivery/domain/schemas/invoice";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { space } from "@/constants/spacing";
import { useHandOverInvoice, useInvoicePdf } from "@/hooks/useInvoices";
import { handOverKind } from "@/lib/privateFiles";

import { canShowPdf, PdfView } from "./PdfView";

export function IssuedInvoice({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation("invoices");
  const pdf = useInvoicePdf(invoice, canShowPdf);
  return (
    <Screen
      // The viewer scrolls by itself.
      scroll={!pdf.data}
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <FileButton invoice={invoice} format="pdf" />
          <FileButton invoice={invoice} format="xml" />
        </ButtonRow>
      }
    >
      <ListRow
        title={t("list.order", { number: invoice.orderNumber })}
        amount={formatPesos(invoice.total)}
        details={[invoice.taxData.rfc, `${t("invoice.uuid")}: ${invoice.uuid}`]}
      />
      {canShowPdf ? (
        <QueryBoundary query={pdf}>{(uri) => <PdfView uri={uri} />}</QueryBoundary>
      ) : (
        <EmptyState
          icon="file-document-outline"
          tone="good"
          title={t("invoice.ready")}
          message={t("invoice.downloadToRead")}
        />
      )}
    </Screen>
  );
}

function FileButton({ invoice, format }: { invoice: Invoice; format: InvoiceFormat }) {
  const { t } = useTranslation("invoices");
  const { mutate, isPending } = useHandOverInvoice(invoice, format);
  return (
    <Button
      variant="secondary"
      label={t(`invoice.${handOverKind}.${format}`)}
      loading={isPending}
      needsConnection
      onPress={() => mutate()}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
});
