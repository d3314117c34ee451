import { PAYMENT_MINUTES } from "@gas-delivery/domain/order-status";
import { addDays } from "@gas-delivery/domain/schedule";
import type { OrderRow } from "../../db/schema/orders";
import { later, MINUTE, startOfDay } from "../../lib/time";

type Timed = Pick<
  OrderRow,
  "status" | "createdAt" | "scheduledDate" | "timeZone" | "paymentMethod" | "amountHeld"
>;

export const lacksHold = (order: Pick<Timed, "paymentMethod" | "amountHeld">): boolean =>
  order.paymentMethod === "card" && order.amountHeld === null;

/** When an order next needs timed work: to expire, to have its saved card authorized, or to be confirmed. */
export function nextDueAt(order: Timed): Date | null {
  if (order.status === "pending_payment") return later(order.createdAt, PAYMENT_MINUTES * MINUTE);
  if (order.status !== "scheduled" || order.scheduledDate === null) return null;
  return startOfDay(addDays(order.scheduledDate, lacksHold(order) ? -1 : 0), order.timeZone);
}
