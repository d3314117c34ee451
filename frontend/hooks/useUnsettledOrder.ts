import type { Order } from "@gas-delivery/domain/schemas/order";
import { useIsMutating, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { findOrderByKey } from "@/lib/api/ordering";
import { recordOrderChange } from "@/lib/orderCache";
import { discardDraft, isUnpaid, settleAttempt, useDraftStore } from "@/lib/ordering/draftStore";

import { useLiveEvent } from "./useLive";
import { useOrder } from "./useOrder";

export const PLACING = ["place-order"];
const LOOK_AGAIN_MS = 5_000;

/**
 * Looks for the order of a post that got no answer: at once, on every reconnect and after a restart.
 * It only ever reads. `active` lets one screen at a time act on what it finds.
 */
export function useLostOrder(active: boolean, onFound: (order: Order) => void) {
  const queries = useQueryClient();
  const attempt = useDraftStore((saved) => saved.attempt);
  const isPosting = useIsMutating({ mutationKey: PLACING }) > 0;
  const key = attempt?.inDoubt && !isPosting ? attempt.key : null;
  const enabled = active && key !== null;

  const { data: order, refetch } = useQuery({
    queryKey: ["order-by-key", key, attempt?.at],
    queryFn: () => (key === null ? null : findOrderByKey(key)),
    enabled,
    refetchInterval: ({ state }) => state.status === "error" && LOOK_AGAIN_MS,
  });
  // A slow server may store the order after it was looked for.
  useLiveEvent("order:changed", () => enabled && void refetch());

  const found = useEffectEvent(onFound);
  useEffect(() => {
    if (!enabled || !order) return;
    settleAttempt(key, order);
    recordOrderChange(queries, order);
    found(order);
  }, [enabled, key, order, queries]);

  if (key === null) return null;
  return order === null ? "not_placed" : "checking";
}

/** Ends the draft once its unpaid card order is paid or cancelled, by whatever way and however late. */
export function useUnpaidOrder(active: boolean, onSettled?: (order: Order) => void) {
  const orderId = useDraftStore((saved) => saved.unpaidOrderId);
  const enabled = active && orderId !== null;
  const { data: order } = useOrder(enabled ? orderId : undefined);

  const settled = useEffectEvent((paid: Order) => onSettled?.(paid));
  useEffect(() => {
    if (!enabled || !order || isUnpaid(order)) return;
    discardDraft();
    settled(order);
  }, [enabled, order]);
}
