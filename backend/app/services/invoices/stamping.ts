import { and, eq, gt, isNotNull, isNull, lte, or } from "drizzle-orm";
import type { Context } from "../../context";
import { inIdOrder } from "../../db/paging";
import { invoiceInProgress, invoices, type InvoiceRow } from "../../db/schema/invoices";
import { orders, type OrderRow } from "../../db/schema/orders";
import { GATEWAY_TIMEOUT_MS } from "../../gateways/http";
import type { StampResult } from "../../gateways/stamping/gateway";
import { backoff, later } from "../../lib/time";
import { lockUser } from "../accounts/users";
import { notify } from "../notifications";
import { paymentForm } from "./payment-form";

/** How long one instance has an invoice to itself. After a crash, this is when another takes over. */
const CLAIM_MS = 3 * GATEWAY_TIMEOUT_MS;

const isDue = (ctx: Context) =>
  and(
    invoiceInProgress,
    or(isNull(invoices.dueAt), lte(invoices.dueAt, ctx.clock.now())),
    isNotNull(paymentForm),
  );

const stillSubmitted = ({ id, submission }: InvoiceRow) =>
  and(eq(invoices.id, id), eq(invoices.submission, submission), invoiceInProgress);

export function findDueInvoices(ctx: Context, afterId: string, limit: number): Promise<{ id: string }[]> {
  return ctx.db.sql
    .select({ id: invoices.id })
    .from(invoices)
    .innerJoin(orders, eq(orders.id, invoices.orderId))
    .where(and(isDue(ctx), gt(invoices.id, afterId)))
    .orderBy(inIdOrder(invoices.id))
    .limit(limit);
}

/** Sends an invoice to be stamped, if it is due. Answers whether it is now issued or failed. */
export async function stampInvoice(ctx: Context, id: string): Promise<boolean> {
  const [{ issuer }, gateway] = [ctx.settings, ctx.gateways.stamping];
  if (!issuer || !gateway) return false;
  const [due] = await ctx.db.sql
    .select({ invoice: invoices, order: orders, paymentForm })
    .from(invoices)
    .innerJoin(orders, eq(orders.id, invoices.orderId))
    .where(and(eq(invoices.id, id), isDue(ctx)));
  if (!due?.paymentForm) return false;

  const { invoice, order } = due;
  const { readStampedCfdi, writeCfdi } = await import("./cfdi");
  const xml =
    invoice.xml ??
    writeCfdi({
      issuer,
      receiver: invoice.taxData,
      order,
      paymentForm: due.paymentForm,
      at: ctx.clock.now(),
    });

  // The document is stored before it is sent, so that every retry sends the same one under the same key.
  const attempts = invoice.attempts + 1;
  const claimed = await ctx.db.sql
    .update(invoices)
    .set({ xml, attempts, dueAt: later(ctx.clock.now(), CLAIM_MS) })
    .where(and(stillSubmitted(invoice), eq(invoices.attempts, invoice.attempts)))
    .returning({ id: invoices.id });
  if (claimed.length === 0) return false;

  try {
    const result = await gateway.stamp(xml, `${id}-${invoice.submission}`);
    if (
      result.outcome === "stamped" &&
      readStampedCfdi(result.xml).stamp.UUID.toUpperCase() !== result.uuid
    ) {
      throw new Error("The stamped document holds another UUID than the gateway reported");
    }
    return await recordOutcome(ctx, invoice, order, result);
  } catch (err) {
    ctx.log.warn({ err, invoiceId: id, attempts }, "stamping will be retried");
    const dueAt = later(ctx.clock.now(), backoff(attempts));
    await ctx.db.sql.update(invoices).set({ dueAt }).where(stillSubmitted(invoice));
    return false;
  }
}

function recordOutcome(
  ctx: Context,
  invoice: InvoiceRow,
  order: OrderRow,
  result: StampResult,
): Promise<boolean> {
  const outcome =
    result.outcome === "stamped"
      ? ({ status: "issued", uuid: result.uuid, xml: result.xml } as const)
      : ({ status: "failed", error: result.reason, xml: null } as const);

  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, invoice.userId);
    const changed = await tx.sql
      .update(invoices)
      .set({ ...outcome, dueAt: null })
      .where(stillSubmitted(invoice))
      .returning({ id: invoices.id });
    if (changed.length > 0) await notify(ctx, tx, invoice.userId, `invoice_${outcome.status}`, order);
    return changed.length > 0;
  });
}
