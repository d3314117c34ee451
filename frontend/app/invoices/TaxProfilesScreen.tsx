import { rfcKind } from "@gas-delivery/domain/rfc";
import { findRegime } from "@gas-delivery/domain/tax-catalog";

import { AddTaxProfileButton } from "@/components/invoices/AddTaxProfileButton";
import { NoTaxProfiles } from "@/components/invoices/NoTaxProfiles";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useHome } from "@/hooks/useHome";
import { useTaxProfiles } from "@/hooks/useTaxProfiles";

import type { ScreenProps } from "../navigation/routes";

export function TaxProfilesScreen({ navigation }: ScreenProps<"TaxProfiles">) {
  const profiles = useTaxProfiles();
  return (
    <Screen onRefresh={useHome().refetch}>
      {profiles.map(({ id, rfc, legalName, taxRegime }) => (
        <ListRow
          key={id}
          icon={rfcKind(rfc) === "company" ? "domain" : "account-outline"}
          title={legalName}
          details={[rfc, findRegime(taxRegime)?.name]}
          onPress={() => navigation.navigate("TaxProfileEditor", { taxProfileId: id })}
        />
      ))}
      {profiles.length > 0 ? <AddTaxProfileButton /> : <NoTaxProfiles />}
    </Screen>
  );
}
