import { listOf } from "@gas-delivery/domain/schemas/common";
import {
  INVOICE_FILE_TYPES,
  type Invoice,
  invoiceFileName,
  type InvoiceFormat,
  invoiceSchema,
} from "@gas-delivery/domain/schemas/invoice";

import type { PrivateFile } from "@/lib/privateFiles";

import { api } from "./client";

const invoicesSchema = listOf(invoiceSchema);
const invoicePath = (id: string) => `/invoices/${encodeURIComponent(id)}`;

export const fetchInvoices = (params: { cursor?: string; orderId?: string }) =>
  api.get("/invoices", invoicesSchema, { params });

export const fetchInvoice = (id: string) => api.get(invoicePath(id), invoiceSchema);

export const requestInvoice = (orderId: string, taxProfileId: string) =>
  api.post(`/orders/${encodeURIComponent(orderId)}/invoice`, invoiceSchema, { body: { taxProfileId } });

/** Asks our own server by id, so that the token never follows an address from a reply. */
export async function fetchInvoiceFile(
  { id, orderNumber }: Invoice,
  format: InvoiceFormat,
): Promise<PrivateFile> {
  const content = await api.send("GET", `${invoicePath(id)}/${format}`, { responseType: "arraybuffer" });
  return {
    name: invoiceFileName(orderNumber, format),
    type: INVOICE_FILE_TYPES[format],
    bytes: new Uint8Array(content as ArrayBuffer),
  };
}
