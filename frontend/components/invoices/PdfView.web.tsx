import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";

/** The browser's own viewer. Android's browsers have none, and would start a download nobody asked for. */
export function PdfView({ uri }: { uri: string }) {
  const { t } = useTranslation("invoices");
  if (!navigator.pdfViewerEnabled) return <Notice message={t("invoice.pdfUnreadable")} />;
  return (
    <iframe title={t("invoice.pdfTitle")} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}
