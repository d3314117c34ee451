import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { requestApprovalUrl } from "@/lib/api/ordering";
import { fetchOrder } from "@/lib/api/orders";
import { errorMessage, refusalOf } from "@/lib/errors";
import { recordOrderChange } from "@/lib/orderCache";
import { showApprovalPage } from "@/lib/ordering/approval";

type Progress =
  | { step: "idle" | "paying" }
  | { step: "blocked"; orderId: string; url: string }
  | { step: "stopped"; problem: string };

/** Takes a `pending_payment` order through the gateway's page, and stores what the server then says of it. */
export function useCardPayment() {
  const { t } = useTranslation("ordering");
  const queries = useQueryClient();
  const [progress, setProgress] = useState<Progress>({ step: "idle" });
  const underWay = useRef(false);

  async function attempt(orderId: string): Promise<Progress> {
    try {
      // A browser opens a popup only straight after a tap, so a blocked page is reopened with no request first.
      const ready = progress.step === "blocked" && progress.orderId === orderId;
      const url = ready ? progress.url : await requestApprovalUrl(orderId);
      if ((await showApprovalPage(url)) === "blocked") return { step: "blocked", orderId, url };
    } catch (error) {
      const paidOrExpired = refusalOf(error)?.code === "not_payable";
      if (!paidOrExpired) return { step: "stopped", problem: errorMessage(error) };
    }
    const order = await fetchOrder(orderId).catch(() => undefined);
    if (!order) {
      void queries.invalidateQueries();
      return { step: "stopped", problem: t("payment.unknown") };
    }
    recordOrderChange(queries, order);
    const unpaid = order.status === "pending_payment" || order.status === "cancelled";
    // A paid order stays "paying" until its screen moves on, or it would look unpaid for a frame.
    return unpaid ? { step: "stopped", problem: t("payment.notCompleted") } : { step: "paying" };
  }

  /** Never rejects. */
  async function pay(orderId: string) {
    if (underWay.current) return;
    underWay.current = true;
    setProgress({ step: "paying" });
    setProgress(await attempt(orderId));
    underWay.current = false;
  }

  return {
    pay,
    reset: () => setProgress({ step: "idle" }),
    isPaying: progress.step === "paying",
    /** The browser blocked the popup: offer "Continue to payment" (`ordering:payment.continue`), which calls `pay` again. */
    isBlocked: progress.step === "blocked",
    /** Fit to show, such as "Payment not completed". */
    problem: progress.step === "stopped" ? progress.problem : undefined,
  };
}
