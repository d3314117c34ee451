import { groupThousands, formatPesos } from "@gas-delivery/domain/money";
import { MAX_DISCOUNT_PERCENT, pointsWorth } from "@gas-delivery/domain/points";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ChangeDraft } from "@/lib/ordering/draft";
import { countedPoints } from "@/lib/ordering/wording";

interface PointsSwitchProps {
  isOn: boolean;
  available: number;
  /** How many this order can spend; null while it has no amount. */
  usable: number | null;
  onChange: ChangeDraft;
}

export const PointsSwitch = memo(function PointsSwitch({
  isOn,
  available,
  usable,
  onChange,
}: PointsSwitchProps) {
  const { t } = useTranslation("ordering");

  function detail() {
    if (available === 0) return t("points.none");
    if (usable === null) return t("points.balance", countedPoints(available));
    const lines: string[] = [
      t("points.saves", { ...countedPoints(usable), amount: formatPesos(pointsWorth(usable)) }),
    ];
    if (isOn)
      lines.push(
        t("points.beforeAfter", {
          before: groupThousands(available),
          after: groupThousands(available - usable),
        }),
      );
    if (usable < available) lines.push(t("points.capped", { percent: MAX_DISCOUNT_PERCENT }));
    return lines.join("\n");
  }
  return (
    <SwitchRow
      icon="star-outline"
      label={t("points.use")}
      detail={detail()}
      value={isOn && available > 0}
      disabled={available === 0}
      onChange={(usePoints) => onChange({ usePoints })}
    />
  );
});
