import { formatPesos } from "@gas-delivery/domain/money";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useCardPayment } from "@/hooks/useCardPayment";
import { useMinutesLeft } from "@/hooks/useMinutesLeft";

/** Takes an order that awaits payment back to the gateway's page. */
export function ResumePayment({ order, expiresAt }: { order: Order; expiresAt: string }) {
  const { t } = useTranslation(["orders", "ordering"]);
  const { pay, isPaying, isBlocked, problem } = useCardPayment();
  const minutes = useMinutesLeft(expiresAt);
  // A scheduled order only saves the card, so its button names no amount.
  const paysNow = order.scheduledDate === null && !isBlocked;

  return (
    <>
      {problem && <Notice tone="danger" message={problem} />}
      {isBlocked && <Notice tone="warning" message={t("ordering:payment.blocked")} />}
      {isPaying && <Notice message={t("ordering:payment.waiting")} />}
      {minutes !== undefined && (
        <Text variant="label" tone="warning" align="center">
          {t("minutesLeft", { count: minutes })}
        </Text>
      )}
      <Button
        variant="commit"
        icon="credit-card-outline"
        label={
          paysNow ? t("actions.pay", { amount: formatPesos(order.total) }) : t("ordering:payment.continue")
        }
        onPress={() => pay(order.id)}
        loading={isPaying}
        needsConnection
      />
    </>
  );
}
