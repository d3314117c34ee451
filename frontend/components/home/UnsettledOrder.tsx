import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useHome } from "@/hooks/useHome";
import { useLostOrder, useUnpaidOrder } from "@/hooks/useUnsettledOrder";
import { unfinishedDraft, useDraftStore } from "@/lib/ordering/draftStore";
import { foundNews } from "@/lib/ordering/wording";
import { raiseToast } from "@/lib/stores/toast";

/** Follows up an order whose reply was lost or whose card was left unpaid, once the sheet is no longer doing so. */
export function UnsettledOrder() {
  const { t } = useTranslation(["home", "ordering"]);
  const navigation = useNavigation();
  const active = useIsFocused();
  const addresses = useHome().data?.addresses;
  const wantedAt = useDraftStore((saved) => {
    const draft = unfinishedDraft(saved);
    return draft?.id === saved.attempt?.draftId ? draft?.addressId : undefined;
  });

  useUnpaidOrder(active);
  const lost = useLostOrder(active, (order) =>
    raiseToast({
      tone: "info",
      message: foundNews(order),
      onPress: () => navigation.navigate("OrderDetail", { orderId: order.id }),
    }),
  );

  if (!active) return null;
  if (lost === "checking")
    return <Notice tone="warning" icon="timer-sand" message={t("ordering:lost.checking")} />;
  if (!lost || !addresses?.some(({ id }) => id === wantedAt)) return null;
  const onPress = () => navigation.navigate("NewOrder", { addressId: wantedAt });
  return (
    <Notice
      tone="warning"
      message={t("notPlaced")}
      action={{ label: t("openLost"), onPress, needsConnection: true }}
    />
  );
}
