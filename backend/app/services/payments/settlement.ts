import { isOpen } from "@gas-delivery/domain/order-status";
import { and, eq, gt, isNotNull, lte, sql } from "drizzle-orm";
import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../../context";
import { inIdOrder } from "../../db/paging";
import { charges, type ChargeRow, type OrderRow } from "../../db/schema/orders";
import { GATEWAY_TIMEOUT_MS } from "../../gateways/http";
import type { PaymentGateway } from "../../gateways/payment/gateway";
import { backoff, later, SECOND } from "../../lib/time";
import { orderById } from "../orders/store";
import { recordOutcome, type Outcome } from "./outcomes";

/** Other instances leave a charge alone for this long; if this one dies, they take over. */
const CLAIM = GATEWAY_TIMEOUT_MS + 5 * SECOND;
const WORTH_WAITING = 2 * SECOND;

export function findDueCharges(ctx: Context, afterId: string, limit: number): Promise<{ id: string }[]> {
  return ctx.db.sql
    .select({ id: charges.id })
    .from(charges)
    .where(and(lte(charges.dueAt, ctx.clock.now()), gt(charges.id, afterId)))
    .orderBy(inIdOrder(charges.id))
    .limit(limit);
}

/** A request that finds the job already on its charge waits for that call's outcome. */
const underWay = new Map<string, Promise<boolean>>();

/** Makes the call that a charge owes the gateway, outside any transaction. Answers whether it got an outcome. */
export function settleCharge(ctx: Context, id: string): Promise<boolean> {
  const settling = underWay.get(id) ?? claimAndCall(ctx, id).finally(() => underWay.delete(id));
  underWay.set(id, settling);
  return settling;
}

async function claimAndCall(ctx: Context, id: string): Promise<boolean> {
  const gateway = ctx.gateways.payment;
  if (!gateway) return false;
  const now = ctx.clock.now();
  const [charge] = await ctx.db.sql
    .update(charges)
    .set({ dueAt: later(now, CLAIM), attempts: sql`${charges.attempts} + 1` })
    .where(and(eq(charges.id, id), lte(charges.dueAt, now)))
    .returning();
  if (!charge) return false;

  const answer = await askGateway(ctx, gateway, charge).catch((err: unknown) => {
    ctx.log.warn(
      { err, chargeId: id, state: charge.state, attempts: charge.attempts },
      "payment gateway failed",
    );
  });
  if (answer) await recordOutcome(ctx, charge, answer);
  else {
    const dueAt = later(ctx.clock.now(), backoff(charge.attempts));
    await ctx.db.sql
      .update(charges)
      .set({ dueAt })
      .where(and(eq(charges.id, id), eq(charges.state, charge.state)));
  }
  return Boolean(answer);
}

async function askGateway(ctx: Context, gateway: PaymentGateway, charge: ChargeRow): Promise<Outcome> {
  const { orderId, gatewayRef, amount, captureAmount, state } = charge;
  const key = `${charge.id}-${state}`;
  if (gatewayRef === null) {
    const { cardToken } = await orderById(ctx.db, orderId);
    if (cardToken === null) throw new Error("The order has no saved card");
    return gateway.authorize({ orderId, cardToken, amount }, key);
  }
  if (state === "capturing" && captureAmount !== null)
    return { outcome: await gateway.capture(gatewayRef, captureAmount, key) };
  await gateway.void(gatewayRef, key);
  return { outcome: "voided" };
}

/** Settles an order's charges now rather than at the job's next round, without waiting long for a slow gateway. */
export async function settleSoon(ctx: Context, orderId: string): Promise<void> {
  const settling = ctx.background.start("settlement", async () => {
    const owed = and(eq(charges.orderId, orderId), isNotNull(charges.dueAt));
    for (const { id } of await ctx.db.sql.select({ id: charges.id }).from(charges).where(owed)) {
      // One outcome can owe another call: a refused capture leaves a hold to release.
      while (await settleCharge(ctx, id));
    }
  });
  await Promise.race([settling, sleep(WORTH_WAITING, null, { ref: false })]);
}

/** The order once its hold is captured or released: a driver must learn of a refusal while still at the door. */
export async function settledIfQuick(ctx: Context, order: OrderRow): Promise<OrderRow> {
  if (isOpen(order.status) || order.paymentStatus !== "authorized") return order;
  await settleSoon(ctx, order.id);
  return orderById(ctx.db, order.id);
}
