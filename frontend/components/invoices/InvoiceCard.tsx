import type { Invoice } from "@gas-delivery/domain/schemas/invoice";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { layout } from "@/components/ui/layout";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";

import { invoicePill } from "./invoicePill";
import { InvoiceRefusal } from "./InvoiceRefusal";

interface InvoiceCardProps {
  title: string;
  invoice: Invoice;
  children?: ReactNode;
}

/** Whom an invoice is for, how it stands, and the way out of a failure. */
export function InvoiceCard({ title, invoice, children }: InvoiceCardProps) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="heading">{title}</Text>
        <Pill {...invoicePill(invoice.status)} />
      </View>
      <View>
        <Text variant="strong">{invoice.taxData.legalName}</Text>
        <Text variant="detail">{invoice.taxData.rfc}</Text>
      </View>
      {invoice.status === "requested" && <Text tone="secondary">{t("invoice.waiting")}</Text>}
      <InvoiceRefusal invoice={invoice} />
      {invoice.status === "failed" && (
        <Button
          label={t("invoice.fix")}
          icon="pencil-outline"
          needsConnection
          onPress={() => navigation.navigate("RequestInvoice", { orderId: invoice.orderId })}
        />
      )}
      {children}
    </Card>
  );
}
