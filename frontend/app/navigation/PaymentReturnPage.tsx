import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

/** Web only: where the payment popup lands. It says nothing of the outcome, which the app asks the server for. */
export function PaymentReturnPage() {
  const { t } = useTranslation();

  useEffect(() => {
    if (window.opener) maybeCompleteAuthSession();
    else window.location.replace("/app/");
  }, []);

  return (
    <Screen frame="bare">
      <EmptyState icon="credit-card-outline" title={t("paymentReturn")} />
    </Screen>
  );
}
