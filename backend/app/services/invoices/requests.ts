import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, type Tx } from "../../db/database";
import { invoices } from "../../db/schema/invoices";
import type { OrderRow } from "../../db/schema/orders";
import { Refusal } from "../../lib/refusal";
import { lockCaller } from "../accounts/users";
import { offerOf } from "../company";
import { ownOrder } from "../orders/store";
import { stampInvoice } from "./stamping";
import { ownTaxProfile, taxDataOf } from "./tax-profiles";

/** Stores the order's invoice, or starts its failed one afresh, with a copy of the tax data as it is now. */
async function submit(ctx: Context, tx: Tx, order: OrderRow, taxProfileId: string): Promise<string> {
  const taxData = taxDataOf(await ownTaxProfile(tx, order.userId, taxProfileId));
  const now = ctx.clock.now();
  const fresh = { taxProfileId, taxData, status: "requested", requestedAt: now } as const;
  const { id } = onlyRow(
    await tx.sql
      .insert(invoices)
      .values({ ...fresh, userId: order.userId, orderId: order.id, createdAt: now })
      .onConflictDoUpdate({
        target: invoices.orderId,
        set: { ...fresh, submission: sql`${invoices.submission} + 1`, attempts: 0, xml: null, error: null },
      })
      .returning({ id: invoices.id }),
  );
  tx.afterCommit(() => void ctx.background.start("stamping", () => stampInvoice(ctx, id)));
  return id;
}

async function invoiceOf(tx: Tx, order: OrderRow) {
  const [invoice] = await tx.sql
    .select({ id: invoices.id, status: invoices.status })
    .from(invoices)
    .where(eq(invoices.orderId, order.id));
  return invoice;
}

/** For "invoice this order". Call it in the delivery's transaction, under the user's lock. */
export async function requestInvoiceOnDelivery(ctx: Context, tx: Tx, order: OrderRow): Promise<void> {
  if (!order.taxProfileId || !order.finalTotal || (await invoiceOf(tx, order))) return;
  await submit(ctx, tx, order, order.taxProfileId);
}

/** Answers the id of the order's one invoice. A failed one is resent, whatever the month. */
export function requestInvoice(
  ctx: Context,
  userId: string,
  orderId: string,
  taxProfileId: string,
): Promise<string> {
  return ctx.db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    const order = await ownOrder(tx, userId, orderId);
    const earlier = await invoiceOf(tx, order);
    if (earlier && earlier.status !== "failed") return earlier.id;

    if (!offerOf(ctx).invoicing) throw new Refusal("invoice_not_allowed", { message: "not_offered" });
    const inTime = order.invoiceableUntil !== null && ctx.clock.now() < order.invoiceableUntil;
    if (!earlier && !inTime) throw new Refusal("invoice_not_allowed");
    return submit(ctx, tx, order, taxProfileId);
  });
}
