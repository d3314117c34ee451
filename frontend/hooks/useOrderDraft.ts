import type { Home, HomeAddress } from "@gas-delivery/domain/schemas/home";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useCallback, useRef, useState } from "react";

import { type ChangeDraft, moveDraft, reorderDraft, sameChoices, usualDraft } from "@/lib/ordering/draft";
import { discardDraft, saveDraft, unfinishedDraft, useDraftStore } from "@/lib/ordering/draftStore";
import { reviewDraft } from "@/lib/ordering/review";
import { randomKey } from "@/lib/randomKey";
import { selectAddress } from "@/lib/stores/selectedAddress";

export interface DraftStart {
  home: Home;
  /** Where the order goes, unless a past order says otherwise. */
  address: HomeAddress;
  pastOrder?: Order;
}

/** The unfinished draft that fits, or else a new one. */
export function openDraft({ home, address, pastOrder }: DraftStart) {
  const id = randomKey();
  const fresh = pastOrder ? reorderDraft(id, pastOrder, address, home) : usualDraft(id, address, home);
  const saved = unfinishedDraft(useDraftStore.getState());
  const fits = pastOrder ? saved?.reorderId === pastOrder.id : saved?.addressId === address.id;
  if (!saved || !fits || !home.addresses.some((known) => known.id === saved.addressId)) {
    return { draft: fresh, isResumed: false };
  }
  return { draft: saved, isResumed: !sameChoices(saved, fresh) };
}

export interface OpenedDraft extends DraftStart {
  opened: ReturnType<typeof openDraft>;
  unpaidOrderId: string | null;
}

/** The open sheet's draft. It is saved from the first change on, so a sheet that was only looked at leaves nothing. */
export function useOrderDraft(start: OpenedDraft) {
  const { home, pastOrder, opened, unpaidOrderId } = start;
  const [draft, setDraft] = useState(opened.draft);
  const [isResumed, setResumed] = useState(opened.isResumed);
  const address = home.addresses.find(({ id }) => id === draft.addressId) ?? start.address;

  // Stable, so that a step of the amount leaves the sheet's other parts alone.
  const latest = useRef(opened.draft);
  const change = useCallback<ChangeDraft>((changes) => {
    latest.current = {
      ...latest.current,
      ...(typeof changes === "function" ? changes(latest.current) : changes),
    };
    setDraft(latest.current);
    saveDraft(latest.current);
  }, []);

  function moveTo(addressId: string) {
    const to = home.addresses.find(({ id }) => id === addressId);
    if (!to) return;
    change(moveDraft(draft, address, to, home));
    selectAddress(to.id);
  }

  function startOver() {
    change(
      pastOrder ? reorderDraft(draft.id, pastOrder, address, home) : usualDraft(draft.id, address, home),
    );
    setResumed(false);
    if (!unpaidOrderId) discardDraft();
  }

  return {
    draft,
    address,
    review: reviewDraft(draft, address, home, unpaidOrderId),
    /** The sheet opened on an unfinished order and not on the usual one, which the customer must be told. */
    isResumed,
    change,
    moveTo,
    startOver,
  };
}
