import { toCentavos } from "@gas-delivery/domain/money";
import { firstStatus } from "@gas-delivery/domain/order-status";
import { quoteOrder, type Quote } from "@gas-delivery/domain/quote";
import { windowTimes } from "@gas-delivery/domain/schedule";
import type { Order, OrderInput } from "@gas-delivery/domain/schemas/order";
import { randomUUID } from "node:crypto";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { Refusal } from "../../lib/refusal";
import { sha256 } from "../../lib/secrets";
import { instantOf } from "../../lib/time";
import { lockCaller } from "../accounts/users";
import { addressCopyOf } from "../coverage/addresses";
import { checkOrder } from "./checks";
import { nextDueAt } from "./due";
import { postForOrder } from "./effects";
import { moveOrder, notifyOfStatus } from "./move";
import { presentOrder } from "./present";
import { insertOrder, ordersWithKey, ownOrder, type NewOrder } from "./store";

/** One key gives one order, however often and from wherever it is posted. A refusal stores nothing, key included. */
export function placeOrder(
  ctx: Context,
  userId: string,
  idempotencyKey: string,
  input: OrderInput,
): Promise<Order> {
  const requestHash = fingerprint(input);
  return ctx.db.transaction(async (tx) => {
    const customer = await lockCaller(tx, userId);
    const [earlier] = await ordersWithKey(tx, userId, idempotencyKey);
    if (earlier?.requestHash === requestHash) return presentOrder(earlier);
    if (earlier) throw new Refusal("idempotency_mismatch");

    const destination = await checkOrder(ctx, tx, customer, input);
    const pointsFreed = input.replacesOrderId ? await withdraw(ctx, tx, userId, input.replacesOrderId) : 0;
    const pointsOffered = input.usePoints ? customer.pointsBalance + pointsFreed : 0;
    const quote = quoteOrder(input.liters, destination.pricePerLiter, pointsOffered);
    if (quote.total !== toCentavos(input.expectedTotal)) throw new Refusal("quote_changed");

    const row = {
      userId,
      idempotencyKey,
      requestHash,
      ...draftOrder(input, destination, quote, ctx.clock.now()),
    };
    const order = await insertOrder(ctx, tx, row);
    await postForOrder(ctx, tx, order, "ordered", -order.pointsUsed);
    await notifyOfStatus(ctx, tx, order);
    return presentOrder(order);
  });
}

/** The same for two requests that mean the same, whatever their spelling. */
function fingerprint(input: OrderInput): string {
  const { addressId, liters, paymentMethod, usePoints, schedule, taxProfileId, replacesOrderId } = input;
  const terms = [addressId, liters, paymentMethod, usePoints, toCentavos(input.expectedTotal)];
  return sha256(JSON.stringify([...terms, schedule?.date, schedule?.window, taxProfileId, replacesOrderId]));
}

/** Cancels the unpaid order that a new one replaces. Answers with the points that this gives back. */
async function withdraw(ctx: Context, tx: Tx, userId: string, orderId: string): Promise<number> {
  const order = await ownOrder(tx, userId, orderId);
  if (order.status === "cancelled") return 0;
  if (order.status !== "pending_payment") throw new Refusal("not_replaceable");
  await moveOrder(ctx, tx, order, { status: "cancelled", by: "customer", cancelCause: "replaced" });
  return order.pointsUsed;
}

function draftOrder(
  { liters, paymentMethod, schedule, taxProfileId }: OrderInput,
  { address, zone, pricePerLiter }: Awaited<ReturnType<typeof checkOrder>>,
  { subtotal, pointsUsed, discount, total }: Quote,
  createdAt: Date,
): Omit<NewOrder, "userId" | "idempotencyKey" | "requestHash"> {
  const { timeZone } = zone;
  const status = firstStatus(paymentMethod === "card", Boolean(schedule));
  const timing = {
    status,
    createdAt,
    timeZone,
    paymentMethod,
    amountHeld: null,
    scheduledDate: schedule?.date ?? null,
  };
  return {
    id: randomUUID(),
    addressId: address.id,
    address: addressCopyOf(address),
    zoneId: zone.id,
    litersRequested: liters,
    litersDelivered: null,
    quotedPricePerLiter: pricePerLiter,
    pricePerLiter,
    subtotal,
    pointsRedeemed: pointsUsed,
    pointsUsed,
    pointsEarned: 0,
    discount,
    total,
    finalTotal: null,
    amountDue: 0,
    paymentStatus: "none",
    paymentRef: null,
    cardToken: null,
    cardType: null,
    window: schedule?.window ?? null,
    scheduledFor: schedule ? instantOf(schedule.date, windowTimes(schedule.window).start, timeZone) : null,
    timeline: [{ status, at: createdAt.toISOString() }],
    cancelCause: null,
    cancelNote: null,
    taxProfileId: taxProfileId ?? null,
    invoiceableUntil: null,
    dueAt: nextDueAt(timing),
    revision: 1,
    // Last, because V8 makes a new hidden class for each key that follows a leading spread, on every call.
    ...timing,
  };
}
