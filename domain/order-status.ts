export const ORDER_STATUSES = [
  "pending_payment",
  "scheduled",
  "confirmed",
  "en_route",
  "delivered",
  "cancelled",
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const MAX_OPEN_ORDERS = 20;
export const PAYMENT_MINUTES = 15;

/** `system` is the gateway's events and timed work. */
export type Actor = "customer" | "dispatch" | "system";

/**
 * - `reprice`: a scheduled order takes the day's price
 * - `bill`: price what was delivered, credit points, capture the card, request the invoice
 * - `undo`: return the points and release the card
 */
export type Effect = "reprice" | "bill" | "undo";

interface Move {
  by: readonly Actor[];
  effect?: Effect;
}

/** An order's whole life: from which status to which, by whom, and what happens with it. */
const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, Move>>> = {
  pending_payment: {
    scheduled: { by: ["system"] },
    confirmed: { by: ["system"] },
    cancelled: { by: ["customer", "system"], effect: "undo" },
  },
  scheduled: {
    confirmed: { by: ["system"], effect: "reprice" },
    cancelled: { by: ["customer", "dispatch", "system"], effect: "undo" },
  },
  confirmed: {
    en_route: { by: ["dispatch"], effect: "reprice" },
    cancelled: { by: ["customer", "dispatch"], effect: "undo" },
  },
  en_route: {
    delivered: { by: ["dispatch"], effect: "bill" },
    cancelled: { by: ["dispatch"], effect: "undo" },
  },
  delivered: {},
  cancelled: {},
};

export function findMove(from: OrderStatus, to: OrderStatus, actor: Actor): Move | null {
  const move = MOVES[from][to];
  return move?.by.includes(actor) ? move : null;
}

export const isOpen = (status: OrderStatus): boolean => Object.keys(MOVES[status]).length > 0;

export const customerCanCancel = (status: OrderStatus): boolean =>
  findMove(status, "cancelled", "customer") !== null;

export function firstStatus(paysByCard: boolean, isScheduled: boolean): OrderStatus {
  if (paysByCard) return "pending_payment";
  return isScheduled ? "scheduled" : "confirmed";
}

/** Whether an order takes one of the customer's places for scheduled orders. */
export function takesScheduledPlace(order: { status: OrderStatus; scheduledDate: string | null }): boolean {
  return order.scheduledDate !== null && (order.status === "scheduled" || order.status === "pending_payment");
}
