import type { Order } from "@gas-delivery/domain/schemas/order";
import { useState } from "react";
import useLatestCallback from "use-latest-callback";

import { CheckoutContext, useCheckout } from "@/hooks/useCheckout";
import { type DraftStart, openDraft } from "@/hooks/useOrderDraft";
import { useDraftStore } from "@/lib/ordering/draftStore";

import { OrderForm } from "./OrderForm";

interface OrderFlowProps extends DraftStart {
  /** False while the sheet waits, or another screen covers it. */
  active: boolean;
  onMove: (addressId: string) => void;
  onOrder: (order: Order) => void;
}

/** One draft, from its opening to its order. The checkout is held above the form, so that neither redraws the other. */
export function OrderFlow({ active, onMove, onOrder, ...start }: OrderFlowProps) {
  const [opened] = useState(() => openDraft(start));
  const unpaidOrderId = useDraftStore((saved) =>
    saved.draft?.id === opened.draft.id ? saved.unpaidOrderId : null,
  );
  const checkout = useCheckout({ active, unpaidOrderId, onOrder });
  const move = useLatestCallback(onMove);
  return (
    <CheckoutContext value={checkout}>
      <OrderForm
        {...start}
        opened={opened}
        unpaidOrderId={unpaidOrderId}
        isBusy={checkout.isPlacing || checkout.payment.isPaying}
        onMove={move}
      />
    </CheckoutContext>
  );
}
