import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";

import { Notice } from "@/components/ui/Notice";
import { colors } from "@/constants/colors";

export const canShowPdf: boolean = true;

export function PdfView({ uri }: { uri: string }) {
  const { t } = useTranslation("invoices");
  const [failed, setFailed] = useState(false);
  if (failed) return <Notice tone="warning" message={t("invoice.pdfUnreadable")} />;
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={0}
      maxScale={5}
      trustAllCerts={false}
      onError={() => setFailed(true)}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: colors.page } });
