import { groupThousands, formatPesos } from "@gas-delivery/domain/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Review } from "@/lib/ordering/review";

/**
 * Says why the total moved when the customer did not move it, whether a refresh or a refusal brought the news.
 * `accept` makes the terms on screen the ones to compare with.
 */
export function useChangedTerms(addressId: string, usePoints: boolean, { supply, pointsAvailable }: Review) {
  const { t } = useTranslation("ordering");
  const now = { addressId, usePoints, price: supply.price, points: pointsAvailable };
  const [seen, setSeen] = useState(now);
  if (seen.addressId !== addressId) setSeen(now);
  else if (seen.usePoints !== usePoints) setSeen({ ...now, price: seen.price });

  const reasons: string[] = [];
  if (seen.price !== now.price) {
    reasons.push(t("changed.price", { before: formatPesos(seen.price), after: formatPesos(now.price) }));
  }
  if (usePoints && seen.points !== now.points) {
    reasons.push(
      t("changed.points", { before: groupThousands(seen.points), after: groupThousands(now.points) }),
    );
  }
  return { reason: reasons.join(" "), accept: () => setSeen(now) };
}
