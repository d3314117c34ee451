import { groupThousands } from "@gas-delivery/domain/money";
import type { MovementType, PointsMovement } from "@gas-delivery/domain/schemas/points";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import type { Tone } from "@/constants/colors";
import { formatShortDate } from "@/lib/dates";
import { dotted, signedCount } from "@/lib/orders/wording";

const looks: Record<MovementType, { icon: IconName; tone: Tone }> = {
  earn: { icon: "star-outline", tone: "good" },
  redeem: { icon: "tag-outline", tone: "info" },
  reverse: { icon: "undo", tone: "good" },
  expire: { icon: "clock-outline", tone: "neutral" },
};

export const MovementRow = memo(function MovementRow({ movement }: { movement: PointsMovement }) {
  const { t } = useTranslation(["points", "orders"]);
  const navigation = useNavigation();
  const { cause, points, balanceAfter, orderId, orderNumber: number } = movement;
  const balances = { before: groupThousands(balanceAfter - points), after: groupThousands(balanceAfter) };

  return (
    <ListRow
      testID="movement"
      {...looks[movement.type]}
      title={t(`cause.${cause}`)}
      amount={signedCount(points)}
      amountTone={points > 0 ? "good" : "primary"}
      details={[
        cause !== "delivered" && cause !== "ordered" && t(`why.${cause}`),
        dotted(number !== null && t("orders:number", { number }), formatShortDate(movement.createdAt)),
      ]}
      pill={{ label: t("beforeAfter", balances) }}
      onPress={orderId ? () => navigation.navigate("OrderDetail", { orderId }) : undefined}
    />
  );
});
