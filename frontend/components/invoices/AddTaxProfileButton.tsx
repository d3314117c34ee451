import { MAX_TAX_PROFILES } from "@gas-delivery/domain/schemas/tax-profile";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useTaxProfiles } from "@/hooks/useTaxProfiles";

/** At the limit it says so, before anything has been typed. */
export function AddTaxProfileButton() {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  if (useTaxProfiles().length >= MAX_TAX_PROFILES)
    return <Notice message={t("profiles.limit", { max: MAX_TAX_PROFILES })} />;
  return (
    <Button
      variant="secondary"
      icon="plus"
      label={t("profiles.add")}
      needsConnection
      onPress={() => navigation.navigate("TaxProfileEditor")}
    />
  );
}
