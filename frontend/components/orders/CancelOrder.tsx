import { customerCanCancel, isOpen } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useCancelOrder } from "@/hooks/useCancelOrder";
import { errorMessage, isUnreachable, refusalOf } from "@/lib/errors";
import { countedPoints } from "@/lib/ordering/wording";
import { askToConfirm } from "@/lib/stores/dialog";

/** The cancel button while the customer may cancel, and the reason if an attempt fails. */
export function CancelOrder({ order }: { order: Order }) {
  const { t } = useTranslation(["orders", "shell"]);
  const navigation = useNavigation();
  const { mutate: cancel, isPending, error } = useCancelOrder();
  if (!isOpen(order.status)) return null;

  async function askAndCancel() {
    const count = order.pointsUsed;
    const consequences = [
      t("cancel.free"),
      order.paymentStatus === "authorized" && t("cancel.hold"),
      count > 0 && t("cancel.points", countedPoints(count)),
    ];
    const confirmed = await askToConfirm({
      title: t("cancel.question", { number: order.number }),
      message: consequences.filter(Boolean).join(" "),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
      destructive: true,
    });
    if (confirmed) cancel(order.id);
  }

  if (refusalOf(error)?.code === "not_cancellable") {
    const onPress = () => navigation.navigate("Contact", { orderId: order.id });
    return (
      <Notice
        tone="danger"
        message={t("cancel.justLeft")}
        action={{ label: t("shell:titles.Contact"), onPress }}
      />
    );
  }
  if (!customerCanCancel(order.status)) return null;
  return (
    <>
      {error && (
        <Notice tone="danger" message={isUnreachable(error) ? t("cancel.unknown") : errorMessage(error)} />
      )}
      <Button
        variant="secondary"
        icon="close-circle-outline"
        label={t("actions.cancel")}
        onPress={askAndCancel}
        loading={isPending}
        needsConnection
      />
    </>
  );
}
