import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import type { Checkout } from "@/hooks/useCheckout";
import type { Draft } from "@/lib/ordering/draft";

interface CheckoutNoticeProps {
  checkout: Checkout;
  draft: Draft;
  hasUnpaidOrder: boolean;
  /** Why the total moved by itself; empty if it did not. */
  changedTerms: string;
}

/** The one thing to know about the last Confirm, most pressing first. */
export function CheckoutNotice({ checkout, draft, hasUnpaidOrder, changedTerms }: CheckoutNoticeProps) {
  const { t } = useTranslation("ordering");
  const { payment, lost } = checkout;
  // A refusal is about the draft that was sent, so any change answers it.
  const refusal = checkout.sentDraft === draft ? checkout.refusal : null;

  if (checkout.isPlacing) return null;
  if (payment.isPaying) return <Notice icon="credit-card-outline" message={t("payment.waiting")} />;
  if (lost === "checking") return <Notice tone="warning" icon="timer-sand" message={t("lost.checking")} />;
  if (changedTerms) return <Notice tone="danger" message={`${changedTerms} ${t("changed.again")}`} />;
  if (refusal) return <Notice tone="danger" message={refusal.message} />;
  if (lost === "not_placed") return <Notice tone="danger" message={t("lost.notPlaced")} />;
  if (payment.isBlocked) return <Notice tone="warning" message={t("payment.blocked")} />;
  if (!hasUnpaidOrder) return null;
  return (
    <Notice
      tone="danger"
      title={payment.problem ?? t("payment.notCompleted")}
      message={t("payment.tryAgain")}
    />
  );
}
