import type { Order } from "@gas-delivery/domain/schemas/order";

import { createAccountStore } from "@/lib/stores/createAccountStore";

import type { Draft } from "./draft";

const HOUR_MS = 3_600_000;
/** Long enough to go and read the gauge; short enough that "Order gas" never opens on last week's whim. */
const KEEP_EDITED_MS = HOUR_MS;
/** A draft that was confirmed and failed is wanted for sure, and the connection may take a while to return. */
const KEEP_CONFIRMED_MS = 24 * HOUR_MS;

interface Attempt {
  key: string;
  draftId: string;
  at: number;
  /** A post went out with this key and no answer came, so an order may exist. */
  inDoubt: boolean;
}

interface DraftState {
  draft: Draft | null;
  keepUntil: number;
  /** Outlives its draft: only a stored order ends a key, so no edit or fresh start can double an order. */
  attempt: Attempt | null;
  /** The card order that the draft became and that was never paid. Confirming again replaces it. */
  unpaidOrderId: string | null;
}

const noDraft = { draft: null, keepUntil: 0, unpaidOrderId: null };

export const useDraftStore = createAccountStore<DraftState>("order-draft", { ...noDraft, attempt: null });

export const unfinishedDraft = ({ draft, keepUntil }: DraftState, now = Date.now()) =>
  now < keepUntil ? draft : null;

export function saveDraft(draft: Draft, keepFor = KEEP_EDITED_MS) {
  const saved = useDraftStore.getState();
  const { keepUntil, unpaidOrderId } = saved.draft?.id === draft.id ? saved : noDraft;
  useDraftStore.setState({ draft, unpaidOrderId, keepUntil: Math.max(keepUntil, Date.now() + keepFor) });
}

export const discardDraft = () => useDraftStore.setState(noDraft);

/** Notes that a post is about to go out. `newKey` is used only if the last key has ended. */
export function beginAttempt(draft: Draft, newKey: string) {
  const earlier = useDraftStore.getState().attempt;
  const key = earlier?.key ?? newKey;
  saveDraft(draft, KEEP_CONFIRMED_MS);
  useDraftStore.setState({ attempt: { key, draftId: draft.id, at: Date.now(), inDoubt: true } });
  return { key, wasInDoubt: earlier?.inDoubt ?? false };
}

/** The server refused the only post that could have used the key, so there is nothing to look for. */
export function clearDoubt() {
  useDraftStore.setState(({ attempt }) => ({ attempt: attempt && { ...attempt, inDoubt: false } }));
}

/** An order was stored under the key. Its draft ends too, unless the order still needs paying. */
export function settleAttempt(key: string, order: Order) {
  const { attempt, draft } = useDraftStore.getState();
  if (attempt?.key !== key) return;
  const outcome = isUnpaid(order) ? { unpaidOrderId: order.id } : noDraft;
  useDraftStore.setState({ attempt: null, ...(draft?.id === attempt.draftId && outcome) });
}

/** A card order that is waiting for its approval, or that ran out of time waiting. */
export const isUnpaid = ({ status, cancelCause }: Order) =>
  status === "pending_payment" || cancelCause === "payment_expired" || cancelCause === "replaced";
