import { windowTimes } from "@gas-delivery/domain/schedule";
import { and, gt, lte } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { inIdOrder } from "../../db/paging";
import { orders, type OrderRow } from "../../db/schema/orders";
import { instantOf, later, MINUTE } from "../../lib/time";
import { isAuthorizing, startAuthorization } from "../payments/charges";
import { lacksHold } from "./due";
import { amountsOn } from "./effects";
import { moveOrder } from "./move";
import { changeOrder, lockOrder } from "./store";

/** After downtime of our own, a card still gets this long to be authorized, if its window has not closed. */
const LATE_AUTHORIZATION = MINUTE;

export function findDueOrders(ctx: Context, afterId: string, limit: number): Promise<{ id: string }[]> {
  return ctx.db.sql
    .select({ id: orders.id })
    .from(orders)
    .where(and(lte(orders.dueAt, ctx.clock.now()), gt(orders.id, afterId)))
    .orderBy(inIdOrder(orders.id))
    .limit(limit);
}

export function advanceDueOrder(ctx: Context, orderId: string): Promise<boolean> {
  return ctx.db.transaction(async (tx) => {
    const { order } = await lockOrder(tx, orderId);
    return (await takeDueStep(ctx, tx, order)) !== order;
  });
}

/** Does what the clock asks of an order, if anything. Events call it too, so as not to race the job. */
export async function takeDueStep(ctx: Context, tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (order.dueAt === null || order.dueAt > ctx.clock.now()) return order;
  if (order.status === "pending_payment") {
    return moveOrder(ctx, tx, order, { status: "cancelled", by: "system", cancelCause: "payment_expired" });
  }
  if (lacksHold(order)) return authorizeOrGiveUp(ctx, tx, order);
  return moveOrder(ctx, tx, order, { status: "confirmed", by: "system" });
}

async function authorizeOrGiveUp(ctx: Context, tx: Tx, order: OrderRow): Promise<OrderRow> {
  const { scheduledDate, scheduledFor, window, timeZone } = order;
  if (!scheduledDate || !scheduledFor || !window) throw new Error("Only a scheduled order has a saved card");
  const now = ctx.clock.now();

  if (
    now >= instantOf(scheduledDate, windowTimes(window).end, timeZone) ||
    (await isAuthorizing(tx, order.id))
  ) {
    const cancelCause = "card_not_authorized";
    return moveOrder(ctx, tx, order, {
      status: "cancelled",
      by: "system",
      cancelCause,
      paymentStatus: "failed",
    });
  }
  await startAuthorization(ctx, tx, order.id, (await amountsOn(tx, order, scheduledDate)).total);
  return changeOrder(ctx, tx, order, {
    dueAt: now < scheduledFor ? scheduledFor : later(now, LATE_AUTHORIZATION),
  });
}
