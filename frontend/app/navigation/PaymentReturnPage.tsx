import { useFonts } from "expo-font";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { fontAssets } from "@/constants/fontAssets";
import { loadLanguage } from "@/lib/i18n";

/** Web only: where the payment popup lands. It says nothing of the outcome, which the app asks the server for. */
export function PaymentReturnPage() {
  const { t } = useTranslation();
  useFonts(fontAssets);

  useEffect(() => {
    if (window.opener) maybeCompleteAuthSession();
    else window.location.replace("/app/");
    void loadLanguage();
  }, []);

  return (
    <Screen frame="bare">
      <EmptyState icon="credit-card-outline" title={t("paymentReturn")} />
    </Screen>
  );
}
