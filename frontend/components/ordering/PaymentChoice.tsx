import type { PaymentMethod } from "@gas-delivery/domain/schemas/order";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { paymentIcons } from "@/components/orders/paymentIcons";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { ChangeDraft } from "@/lib/ordering/draft";

import { Remark } from "./Remark";

interface PaymentChoiceProps {
  offered: PaymentMethod[];
  method: PaymentMethod;
  isScheduled: boolean;
  onChange: ChangeDraft;
}

export const PaymentChoice = memo(function PaymentChoice({
  offered,
  method,
  isScheduled,
  onChange,
}: PaymentChoiceProps) {
  const { t } = useTranslation("ordering");
  return (
    <>
      <SegmentedControl
        label={t("payment.title")}
        options={offered.map((value) => ({
          value,
          label: t(`payment.methods.${value}`),
          icon: paymentIcons[value],
        }))}
        value={method}
        onChange={(paymentMethod) => onChange({ paymentMethod })}
      />
      {method !== "cash" && (
        <Remark
          icon="information-outline"
          text={t(`payment.hints.${method === "card" && isScheduled ? "scheduledCard" : method}`)}
        />
      )}
    </>
  );
});
