import type { TaxProfile } from "@gas-delivery/domain/schemas/invoice";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceList } from "@/components/ui/ChoiceList";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ChangeDraft } from "@/lib/ordering/draft";

interface InvoiceSwitchProps {
  profiles: TaxProfile[];
  chosen: TaxProfile | null;
  onChange: ChangeDraft;
}

export const InvoiceSwitch = memo(function InvoiceSwitch({ profiles, chosen, onChange }: InvoiceSwitchProps) {
  const { t } = useTranslation("ordering");
  const navigation = useNavigation();
  const hasChoice = profiles.length > 1;

  function toggle(wantsInvoice: boolean) {
    // With no profile yet, the switch comes on by itself once the editor has saved one.
    onChange({ wantsInvoice, taxProfileId: wantsInvoice ? (profiles[0]?.id ?? null) : null });
    if (profiles.length === 0) navigation.navigate("TaxProfileEditor");
  }
  const named = chosen && !hasChoice ? `RFC ${chosen.rfc}` : undefined;
  return (
    <>
      <SwitchRow
        icon="receipt-text-outline"
        label={t("invoice.use")}
        detail={profiles.length === 0 ? t("invoice.needsProfile") : named}
        value={chosen !== null}
        onChange={toggle}
      />
      {chosen && hasChoice && (
        <ChoiceList
          label={t("invoice.profile")}
          options={profiles.map(({ id, legalName, rfc }) => ({ value: id, label: legalName, detail: rfc }))}
          value={chosen.id}
          onChange={(taxProfileId) => onChange({ taxProfileId })}
        />
      )}
    </>
  );
});
