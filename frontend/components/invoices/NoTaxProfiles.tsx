import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

export function NoTaxProfiles() {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="card-account-details-outline"
      title={t("profiles.emptyTitle")}
      message={t("profiles.emptyMessage")}
      action={{
        label: t("profiles.add"),
        icon: "plus",
        needsConnection: true,
        onPress: () => navigation.navigate("TaxProfileEditor"),
      }}
    />
  );
}
