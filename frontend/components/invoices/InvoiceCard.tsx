import type { Invoice } from "@gas-delivery/domain/schemas/invoice";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Pill } from "@/components/ui/Pill";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

import { invoicePill } from "./invoicePill";
import { InvoiceRefusal } from "./InvoiceRefusal";

/** Whom an invoice is for, how it stands, and what to do next. */
export function InvoiceCard({ caption, invoice }: { caption: string; invoice: Invoice }) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const { id, orderId, status, taxData } = invoice;
  return (
    <Section caption={caption}>
      <Text variant="strong">{taxData.legalName}</Text>
      <View style={layout.spread}>
        <Text variant="detail">{taxData.rfc}</Text>
        <Pill {...invoicePill(status)} />
      </View>
      {status === "requested" && <Text tone="secondary">{t("invoice.waiting")}</Text>}
      <InvoiceRefusal invoice={invoice} />
      {status === "failed" && (
        <Button
          label={t("invoice.fix")}
          icon="pencil-outline"
          needsConnection
          onPress={() => navigation.navigate("RequestInvoice", { orderId })}
        />
      )}
      {status === "issued" && (
        <Button
          variant="secondary"
          icon="file-document-outline"
          label={t("invoice.open")}
          needsConnection
          onPress={() => navigation.navigate("InvoiceViewer", { invoiceId: id })}
        />
      )}
    </Section>
  );
}
