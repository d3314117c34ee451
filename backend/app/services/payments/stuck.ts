import { and, eq, isNotNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { charges, orders, type ChargeState } from "../../db/schema/orders";
import { HOUR, later } from "../../lib/time";

interface StuckCharge {
  orderId: string;
  orderNumber: number;
  state: ChargeState;
  since: string;
}

/** Authorizations, captures and releases that the gateway has left unanswered for over an hour. */
export async function stuckCharges(ctx: Context): Promise<StuckCharge[]> {
  const rows = await ctx.db.sql
    .select({
      orderId: orders.id,
      orderNumber: orders.number,
      state: charges.state,
      since: charges.stateSince,
    })
    .from(charges)
    .innerJoin(orders, eq(orders.id, charges.orderId))
    .where(and(isNotNull(charges.dueAt), lte(charges.stateSince, later(ctx.clock.now(), -HOUR))))
    .orderBy(charges.stateSince);
  return rows.map((row) => ({ ...row, since: row.since.toISOString() }));
}
