import { useTranslation } from "react-i18next";

const LETTER_PAGE = "8.5 / 11";

/** Phone browsers have no viewer, or one that leaves a frame blank or cropped. */
export const canShowPdf = navigator.pdfViewerEnabled && !matchMedia("(pointer: coarse)").matches;

/** The browser's own viewer, no taller than the page, since it paints the rest black. */
export function PdfView({ uri }: { uri: string }) {
  const { t } = useTranslation("invoices");
  return (
    <iframe
      title={t("invoice.pdfTitle")}
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ width: "100%", minHeight: 0, aspectRatio: LETTER_PAGE, border: 0 }}
    />
  );
}
