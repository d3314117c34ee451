import type { Effect } from "@gas-delivery/domain/order-status";
import { billDelivery, quoteOrder, splitCardPayment } from "@gas-delivery/domain/quote";
import type { PlainDate } from "@gas-delivery/domain/schedule";
import type { MovementCause } from "@gas-delivery/domain/schemas/points";
import type { Context } from "../../context";
import type { Reader, Tx } from "../../db/database";
import type { OrderRow } from "../../db/schema/orders";
import { startOfNextMonth, wallClock } from "../../lib/time";
import { priceOn } from "../coverage/prices";
import { requestInvoiceOnDelivery } from "../invoices/requests";
import { closeHold } from "../payments/charges";
import { postponeExpiry } from "../points/expiry";
import { postMovement } from "../points/ledger";
import type { OrderPatch } from "./store";

/** Each cause posts once per order and status. */
export function postForOrder(
  ctx: Context,
  tx: Tx,
  order: OrderRow,
  cause: MovementCause,
  points: number,
): Promise<void> {
  const eventKey = `${order.id}:${cause}${cause === "repriced" ? `:${order.status}` : ""}`;
  return postMovement(ctx, tx, { userId: order.userId, orderId: order.id, cause, points, eventKey });
}

/** The order's amounts at a day's price. It never spends more points than it already holds. */
export async function amountsOn(reader: Reader, order: OrderRow, date: PlainDate) {
  const { pricePerLiter } = (await priceOn(reader, order.zoneId, date)) ?? order;
  const { subtotal, pointsUsed, discount, total } = quoteOrder(
    order.litersRequested,
    pricePerLiter,
    order.pointsUsed,
  );
  return { pricePerLiter, subtotal, pointsUsed, discount, total };
}

async function reprice(ctx: Context, tx: Tx, order: OrderRow): Promise<OrderPatch> {
  if (order.scheduledDate === null) return {};
  const amounts = await amountsOn(tx, order, wallClock(ctx.clock.now(), order.timeZone).date);
  await postForOrder(ctx, tx, order, "repriced", order.pointsUsed - amounts.pointsUsed);
  return amounts;
}

async function bill(ctx: Context, tx: Tx, order: OrderRow): Promise<OrderPatch> {
  const litersDelivered = order.litersDelivered ?? order.litersRequested;
  const billed = billDelivery(litersDelivered, order.pricePerLiter, order.pointsUsed);
  await postForOrder(ctx, tx, order, "short_delivery", order.pointsUsed - billed.pointsUsed);
  await postForOrder(ctx, tx, order, "delivered", billed.pointsEarned);
  await postponeExpiry(ctx, tx, order.userId, order.timeZone);

  const card = order.amountHeld === null ? null : splitCardPayment(billed.finalTotal, order.amountHeld);
  if (card) await closeHold(ctx, tx, order.id, card.capture);

  const invoiceableUntil = billed.finalTotal > 0 ? startOfNextMonth(ctx.clock.now(), order.timeZone) : null;
  const patch = { ...billed, litersDelivered, amountDue: card?.amountDue ?? 0, invoiceableUntil };
  if (order.taxProfileId) await requestInvoiceOnDelivery(ctx, tx, { ...order, ...patch });
  return patch;
}

async function undo(ctx: Context, tx: Tx, order: OrderRow): Promise<OrderPatch> {
  await postForOrder(ctx, tx, order, "cancelled", order.pointsUsed);
  if (order.amountHeld !== null) await closeHold(ctx, tx, order.id, 0);
  const abandoned = order.paymentMethod === "card" && order.amountHeld === null && order.cardToken === null;
  return abandoned ? { paymentStatus: "failed" } : {};
}

/** Each takes the order in its new status, does its part, and answers with what else changes in the order. */
export const effects: Record<Effect, typeof undo> = { reprice, bill, undo };
