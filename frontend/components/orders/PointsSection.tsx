import { toCentavos } from "@gas-delivery/domain/money";
import { isOpen } from "@gas-delivery/domain/order-status";
import { pointsEarnedOn } from "@gas-delivery/domain/points";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/DetailRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { signedCount } from "@/lib/orders/wording";

/** Each line is what the order did to the balance, as the Points screen lists it. */
export function PointsSection({ order }: { order: Order }) {
  const { t } = useTranslation("orders");
  const { status, pointsRedeemed, pointsReturned, pointsEarned } = order;
  if (status === "cancelled" && pointsRedeemed === 0) return null;

  return (
    <Section caption={t("points.title")} testID="order-points">
      {pointsRedeemed > 0 && <DetailRow label={t("points.used")} value={signedCount(-pointsRedeemed)} />}
      {pointsReturned > 0 && (
        <DetailRow label={t("points.returned")} value={signedCount(pointsReturned)} tone="good" />
      )}
      {pointsReturned > 0 && status !== "cancelled" && <Text variant="detail">{t("points.unneeded")}</Text>}
      {status === "delivered" && (
        <DetailRow
          strong
          label={t("points.earned")}
          value={signedCount(pointsEarned)}
          tone={pointsEarned > 0 ? "good" : undefined}
        />
      )}
      {isOpen(status) && (
        <DetailRow label={t("points.toEarn")} value={signedCount(pointsEarnedOn(toCentavos(order.total)))} />
      )}
    </Section>
  );
}
