import { isOpen } from "@gas-delivery/domain/order-status";
import type { Order, OrderInput } from "@gas-delivery/domain/schemas/order";
import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { refusalOf } from "@/lib/errors";
import { recordOrderChange } from "@/lib/orderCache";
import type { Draft } from "@/lib/ordering/draft";
import { placeOrder } from "@/lib/ordering/place";
import { foundNews } from "@/lib/ordering/wording";
import { queryKeys } from "@/lib/queryKeys";
import { raiseToast } from "@/lib/stores/toast";

import { useCardPayment } from "./useCardPayment";
import { PLACING, useLostOrder, useUnpaidOrder } from "./useUnsettledOrder";

interface CheckoutOptions {
  /** False while another screen covers the sheet. */
  active: boolean;
  unpaidOrderId: string | null;
  /** Called at most once, with the order that the draft became. */
  onOrder: (order: Order) => void;
}

/** Everything between a tap on Confirm and the order's own screen. */
export function useCheckout({ active, unpaidOrderId, onOrder }: CheckoutOptions) {
  const { t } = useTranslation("ordering");
  const queries = useQueryClient();
  const payment = useCardPayment();
  const isPlacing = useIsMutating({ mutationKey: PLACING }) > 0;

  const isShowing = useRef(true);
  useEffect(() => {
    isShowing.current = true;
    return () => void (isShowing.current = false);
  }, []);
  function finish(order: Order, news?: string) {
    if (news) raiseToast({ message: news, tone: "info" });
    if (isShowing.current) onOrder(order);
    isShowing.current = false;
  }

  const placing = useMutation({
    mutationKey: PLACING,
    mutationFn: ({ draft, request }: { draft: Draft; request: OrderInput }) => placeOrder(draft, request),
    // These run even if the sheet was closed during the request.
    onSuccess({ order, from }) {
      recordOrderChange(queries, order);
      const { number } = order;
      const needsPaying = order.status === "pending_payment";
      if (from === "earlier") finish(order, t("lost.foundAsSent", { number }));
      else if (!isOpen(order.status)) finish(order, foundNews(order));
      else if (!isShowing.current) finish(order, t(needsPaying ? "awaitsPayment" : "placed", { number }));
      else if (needsPaying) void payment.pay(order.id);
      else finish(order);
    },
    async onError(error) {
      const refusal = refusalOf(error);
      if (!refusal) return;
      if (!isShowing.current)
        raiseToast({ message: t("notPlaced", { reason: refusal.message }), tone: "danger" });
      // The sheet judged the order by older facts than the server's.
      await queries.invalidateQueries({ queryKey: queryKeys.home });
    },
  });

  const lost = useLostOrder(active, (order) => finish(order, foundNews(order)));
  useUnpaidOrder(active && unpaidOrderId !== null && !isPlacing, finish);

  return {
    confirm(draft: Draft, request: OrderInput) {
      if (queries.isMutating({ mutationKey: PLACING }) > 0) return;
      payment.reset();
      placing.mutate({ draft, request });
    },
    continueToPayment: () => void (unpaidOrderId && payment.pay(unpaidOrderId)),
    /** The draft of the last Confirm, and the server's reason if it refused it. */
    sentDraft: placing.variables?.draft,
    refusal: refusalOf(placing.error),
    isPlacing,
    lost,
    payment,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;

export const CheckoutContext = createContext<Checkout | null>(null);
