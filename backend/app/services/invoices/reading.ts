import { toDecimal } from "@gas-delivery/domain/money";
import type { Page } from "@gas-delivery/domain/schemas/common";
import {
  invoiceFileName,
  type Invoice,
  type InvoiceFormat,
  type InvoicesQuery,
} from "@gas-delivery/domain/schemas/invoice";
import { and, desc, eq, getTableColumns, lt, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { pageBounds, toPage } from "../../db/paging";
import { invoices } from "../../db/schema/invoices";
import { orders } from "../../db/schema/orders";
import { found, Refusal } from "../../lib/refusal";
import { taxDataOf } from "./tax-profiles";

const { xml: documentColumn, ...otherColumns } = getTableColumns(invoices);

const selectOwn = (ctx: Context, userId: string, filter: SQL | undefined) =>
  ctx.db.sql
    .select({ ...otherColumns, orderNumber: orders.number, paid: orders.finalTotal })
    .from(invoices)
    .innerJoin(orders, eq(orders.id, invoices.orderId))
    .where(and(eq(invoices.userId, userId), filter));

function presentInvoice(row: Awaited<ReturnType<typeof selectOwn>>[number], origin: string): Invoice {
  const { id, orderId, orderNumber, taxProfileId, status, uuid, error } = row;
  const fileUrl = (format: InvoiceFormat) =>
    status === "issued" ? `${origin}/invoices/${id}/${format}` : null;
  return {
    id,
    orderId,
    orderNumber,
    taxProfileId,
    taxData: taxDataOf(row.taxData),
    total: toDecimal(row.paid ?? 0),
    status,
    uuid,
    pdfUrl: fileUrl("pdf"),
    xmlUrl: fileUrl("xml"),
    error,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listInvoices(
  ctx: Context,
  userId: string,
  query: InvoicesQuery,
  origin: string,
): Promise<Page<Invoice>> {
  const { before, fetch } = pageBounds(query);
  const ofOrder = query.orderId ? eq(invoices.orderId, query.orderId) : undefined;
  const rows = await selectOwn(ctx, userId, and(lt(invoices.seq, before), ofOrder))
    .orderBy(desc(invoices.seq))
    .limit(fetch);
  return toPage(
    rows,
    query,
    (row) => row.seq,
    (row) => presentInvoice(row, origin),
  );
}

export async function getInvoice(ctx: Context, userId: string, id: string, origin: string): Promise<Invoice> {
  return presentInvoice(found(await selectOwn(ctx, userId, eq(invoices.id, id))), origin);
}

export async function invoiceFile(
  ctx: Context,
  userId: string,
  id: string,
  format: InvoiceFormat,
): Promise<{ name: string; content: Buffer }> {
  const { xml, orderNumber } = found(
    await ctx.db.sql
      .select({ xml: documentColumn, orderNumber: orders.number })
      .from(invoices)
      .innerJoin(orders, eq(orders.id, invoices.orderId))
      .where(and(eq(invoices.id, id), eq(invoices.userId, userId), eq(invoices.status, "issued"))),
  );
  if (!xml) throw new Refusal("not_found");
  const content = format === "xml" ? Buffer.from(xml) : await (await import("./pdf")).printCfdi(xml);
  return { name: invoiceFileName(orderNumber, format), content };
}
