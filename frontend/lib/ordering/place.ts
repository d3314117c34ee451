import type { Order, OrderInput } from "@gas-delivery/domain/schemas/order";

import { findOrderByKey, postOrder } from "@/lib/api/ordering";
import { fetchOrder } from "@/lib/api/orders";
import { refusalOf } from "@/lib/errors";
import { randomKey } from "@/lib/randomKey";
import { useSessionStore } from "@/lib/stores/session";

import type { Draft } from "./draft";
import { beginAttempt, clearDoubt, discardDraft, settleAttempt } from "./draftStore";

interface Placed {
  order: Order;
  /** `earlier`: a post whose reply was lost had stored this order, before the draft was changed. */
  from: "this_tap" | "earlier" | "paid_meanwhile";
}

/** Posts a draft once. Rejects with the server's refusal, or as unreachable with the key left in doubt. */
export async function placeOrder(draft: Draft, request: OrderInput): Promise<Placed> {
  const { key, wasInDoubt } = beginAttempt(draft, randomKey());
  // If the app dies during the post, the key must already be on disk.
  await useSessionStore.getState().storage?.flush();
  try {
    const order = await postOrder(request, key);
    settleAttempt(key, order);
    return { order, from: "this_tap" };
  } catch (error) {
    const code = refusalOf(error)?.code;
    if (code === "idempotency_mismatch") {
      const order = await findOrderByKey(key);
      if (!order) throw error;
      settleAttempt(key, order);
      return { order, from: "earlier" };
    }
    if (code && !wasInDoubt) clearDoubt();
    if (code === "not_replaceable" && request.replacesOrderId) {
      const order = await fetchOrder(request.replacesOrderId);
      discardDraft();
      return { order, from: "paid_meanwhile" };
    }
    throw error;
  }
}
