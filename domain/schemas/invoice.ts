import { z } from "zod";
import { id, instant, pesos } from "./common";

/** The part of a tax profile that an invoice keeps for itself. */
export const taxDataSchema = z.object({
  rfc: z.string(),
  legalName: z.string(),
  taxRegime: z.string(),
  cfdiUse: z.string(),
  postalCode: z.string(),
  email: z.string(),
});
export type TaxData = z.infer<typeof taxDataSchema>;

export const taxProfileSchema = taxDataSchema.extend({ id, userId: id });
export type TaxProfile = z.infer<typeof taxProfileSchema>;

export const INVOICE_STATUSES = ["requested", "issued", "failed"] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const invoiceSchema = z.object({
  id,
  orderId: id,
  orderNumber: z.number(),
  taxProfileId: id,
  taxData: taxDataSchema,
  total: pesos,
  status: z.enum(INVOICE_STATUSES),
  uuid: z.string().nullable(),
  pdfUrl: z.string().nullable(),
  xmlUrl: z.string().nullable(),
  error: z.string().nullable(),
  createdAt: instant,
});
export type Invoice = z.infer<typeof invoiceSchema>;
