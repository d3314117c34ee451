import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AddTaxProfileButton } from "@/components/invoices/AddTaxProfileButton";
import { InvoiceCard } from "@/components/invoices/InvoiceCard";
import { InvoiceRefusal } from "@/components/invoices/InvoiceRefusal";
import { NoTaxProfiles } from "@/components/invoices/NoTaxProfiles";
import { Button } from "@/components/ui/Button";
import { ChoiceList } from "@/components/ui/ChoiceList";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useInvoiceOfOrder, useRequestInvoice } from "@/hooks/useInvoices";
import { useTaxProfiles } from "@/hooks/useTaxProfiles";
import { errorMessage } from "@/lib/errors";

import type { ScreenProps } from "../navigation/routes";

export function RequestInvoiceScreen({ route, navigation }: ScreenProps<"RequestInvoice">) {
  const { t } = useTranslation("invoices");
  const { orderId } = route.params;
  const profiles = useTaxProfiles();
  const earlier = useInvoiceOfOrder(orderId).data;
  const request = useRequestInvoice(orderId);

  // Someone who adds a profile from here means to use it, so it wins over an earlier pick.
  const [pick, setPick] = useState({ id: "", among: profiles });
  const added = profiles.find(({ id }) => !pick.among.some((known) => known.id === id));
  const wantedId = pick.id || earlier?.taxProfileId;
  const chosen = added ?? profiles.find(({ id }) => id === wantedId) ?? profiles[0];

  // Also after a lost reply: asking again, with whichever profile, would only answer this invoice.
  if (earlier && earlier.status !== "failed") {
    return (
      <Screen>
        <InvoiceCard caption={t("list.order", { number: earlier.orderNumber })} invoice={earlier} />
      </Screen>
    );
  }
  if (!chosen) {
    return (
      <Screen>
        <NoTaxProfiles />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {request.error && <Notice tone="danger" message={errorMessage(request.error)} />}
          <Button
            variant="commit"
            label={t(earlier?.status === "failed" ? "request.resend" : "request.submit")}
            loading={request.isPending}
            needsConnection
            onPress={() => request.mutate(chosen.id, { onSuccess: () => navigation.goBack() })}
          />
        </>
      }
    >
      {earlier && <InvoiceRefusal invoice={earlier} />}
      <Text variant="heading">{t("request.choose")}</Text>
      <ChoiceList
        label={t("request.choose")}
        options={profiles.map(({ id, legalName, rfc, cfdiUse }) => ({
          value: id,
          label: legalName,
          detail: `${rfc} · ${cfdiUse}`,
        }))}
        value={chosen.id}
        onChange={(id) => setPick({ id, among: profiles })}
      />
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t("request.edit")}
        needsConnection
        onPress={() => navigation.navigate("TaxProfileEditor", { taxProfileId: chosen.id })}
      />
      <AddTaxProfileButton />
    </Screen>
  );
}
