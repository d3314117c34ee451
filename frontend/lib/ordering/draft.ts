import { suggestedLiters } from "@gas-delivery/domain/liters";
import type { PlainDate, DeliveryWindow } from "@gas-delivery/domain/schedule";
import type { Home, HomeAddress } from "@gas-delivery/domain/schemas/home";
import type { Order, PaymentMethod } from "@gas-delivery/domain/schemas/order";

export const AMOUNT_MODES = ["liters", "pesos", "gauge"] as const;
export type AmountMode = (typeof AMOUNT_MODES)[number];

export interface Schedule {
  date: PlainDate;
  window: DeliveryWindow;
}

/** What the customer has chosen so far, with amounts as they were typed. */
export interface Draft {
  id: string;
  addressId: string;
  /** The past order that this one repeats. */
  reorderId: string | null;
  mode: AmountMode;
  typed: Record<AmountMode, string>;
  schedule: Schedule | null;
  paymentMethod: PaymentMethod;
  usePoints: boolean;
  wantsInvoice: boolean;
  /** Null stands for the first profile, which may not have been saved yet. */
  taxProfileId: string | null;
}

/** Takes the changes, or a function that works them out from the draft as it is by then. */
export type ChangeDraft = (changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

type Habits = Pick<Draft, "paymentMethod" | "wantsInvoice" | "taxProfileId">;

/** An earlier order's payment and invoice, as far as they are still possible. */
function habitsOf(earlier: Pick<Order, "paymentMethod" | "taxProfileId"> | null, home: Home): Habits {
  const profile = home.invoicing
    ? home.taxProfiles.find(({ id }) => id === earlier?.taxProfileId)
    : undefined;
  return {
    paymentMethod: home.paymentMethods.find((method) => method === earlier?.paymentMethod) ?? "cash",
    wantsInvoice: profile !== undefined,
    taxProfileId: profile?.id ?? null,
  };
}

const typedLiters = (liters: number) => ({ liters: String(liters), pesos: "", gauge: "" });

/** The order that an address usually gets, ready to confirm. */
export function usualDraft(id: string, address: HomeAddress, home: Home): Draft {
  return {
    id,
    addressId: address.id,
    reorderId: null,
    mode: "liters",
    typed: typedLiters(suggestedLiters(address.lastOrder?.liters ?? null, address.tankCapacityL)),
    schedule: null,
    usePoints: false,
    ...habitsOf(address.lastOrder, home),
  };
}

/** A past order again. If its address was deleted, it goes to `fallback`. */
export function reorderDraft(id: string, order: Order, fallback: HomeAddress, home: Home): Draft {
  const address = home.addresses.find((saved) => saved.id === order.addressId) ?? fallback;
  return {
    ...usualDraft(id, address, home),
    reorderId: order.id,
    typed: typedLiters(order.litersRequested),
    ...habitsOf(order, home),
  };
}

/** Moves a draft to another address. What the customer chose stays; what they left alone becomes that address's usual. */
export function moveDraft(draft: Draft, from: HomeAddress, to: HomeAddress, home: Home): Draft {
  const before = usualDraft(draft.id, from, home);
  const after = usualDraft(draft.id, to, home);
  const leftAlone = (isSame: boolean) => isSame && draft.reorderId === null;

  // A gauge reading describes one tank only.
  const newAmount =
    draft.mode === "gauge" ||
    leftAlone(draft.mode === "liters" && draft.typed.liters === before.typed.liters);
  const newPayment = leftAlone(draft.paymentMethod === before.paymentMethod);
  const newInvoice = leftAlone(
    draft.wantsInvoice === before.wantsInvoice && draft.taxProfileId === before.taxProfileId,
  );
  return {
    ...draft,
    addressId: to.id,
    typed: { ...draft.typed, gauge: "" },
    ...(newAmount && { mode: after.mode, typed: after.typed }),
    ...(newPayment && { paymentMethod: after.paymentMethod }),
    ...(newInvoice && { wantsInvoice: after.wantsInvoice, taxProfileId: after.taxProfileId }),
  };
}

const choicesOf = ({ mode, typed, schedule, paymentMethod, usePoints, wantsInvoice, taxProfileId }: Draft) =>
  JSON.stringify([mode, typed[mode], schedule, paymentMethod, usePoints, wantsInvoice && taxProfileId]);

/** Whether two drafts would order the same thing, wherever it goes. */
export const sameChoices = (one: Draft, other: Draft) => choicesOf(one) === choicesOf(other);
