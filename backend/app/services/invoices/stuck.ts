import { and, eq, lt, or, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { invoiceInProgress, invoices } from "../../db/schema/invoices";
import { orders } from "../../db/schema/orders";
import { HOUR, later } from "../../lib/time";
import { awaitsCapture, paymentForm } from "./payment-form";

export interface StuckInvoice {
  invoiceId: string;
  orderId: string;
  orderNumber: number;
  reason: "awaiting_card_type" | "awaiting_capture" | "not_stamped";
  requestedAt: string;
}

const reason = sql<StuckInvoice["reason"]>`case
  when ${awaitsCapture} then 'awaiting_capture'
  when ${paymentForm} is null then 'awaiting_card_type'
  else 'not_stamped'
end`;

/** The invoices that need the operator: those waiting for a card type, and any requested over an hour ago. */
export async function stuckInvoices(ctx: Context): Promise<StuckInvoice[]> {
  const overdue = lt(invoices.requestedAt, later(ctx.clock.now(), -HOUR));
  const rows = await ctx.db.sql
    .select({
      invoiceId: invoices.id,
      orderId: orders.id,
      orderNumber: orders.number,
      reason,
      requestedAt: invoices.requestedAt,
    })
    .from(invoices)
    .innerJoin(orders, eq(orders.id, invoices.orderId))
    .where(and(invoiceInProgress, or(overdue, eq(reason, "awaiting_card_type"))))
    .orderBy(invoices.requestedAt);
  return rows.map((row) => ({ ...row, requestedAt: row.requestedAt.toISOString() }));
}
