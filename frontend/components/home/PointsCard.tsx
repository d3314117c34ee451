import { formatPesos } from "@gas-delivery/domain/money";
import { pointsWorth, SPEND_PER_POINT } from "@gas-delivery/domain/points";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { formatShortDate } from "@/lib/dates";
import { countedPoints } from "@/lib/ordering/wording";

interface PointsCardProps {
  balance: number;
  expireOn: string | null;
  onPress: () => void;
}

export function PointsCard({ balance, expireOn, onPress }: PointsCardProps) {
  const { t } = useTranslation("home");
  const details =
    balance === 0
      ? t("points.howToEarn", { amount: formatPesos(SPEND_PER_POINT) })
      : [
          t("points.worth", { amount: formatPesos(pointsWorth(balance)) }),
          expireOn && t("points.expire", { date: formatShortDate(expireOn) }),
        ];
  return (
    <ListRow
      testID="points-card"
      icon="star-outline"
      title={t("points.balance", countedPoints(balance))}
      details={details}
      onPress={onPress}
    />
  );
}
