import { z } from "zod";
import { blankIsAbsent, id, idInput, instant, pageQuery, pesos } from "./common";

/** The part of a tax profile that an invoice keeps for itself. */
const taxDataSchema = z.object({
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

const INVOICE_STATUSES = ["requested", "issued", "failed"] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const invoiceSchema = z.object({
  id,
  orderId: id,
  orderNumber: z.number(),
  taxProfileId: id,
  taxData: taxDataSchema,
  total: pesos,
  status: z.enum(INVOICE_STATUSES),
  uuid: z.string().nullable().describe("The SAT's folio, once issued"),
  pdfUrl: z.string().nullable().describe("Needs the bearer token"),
  xmlUrl: z.string().nullable().describe("Needs the bearer token"),
  error: z.string().nullable().describe("Why it failed, in the stamping provider's words"),
  createdAt: instant,
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceInput = z.object({ taxProfileId: idInput });

export const invoicesQuery = pageQuery.extend({ orderId: blankIsAbsent(idInput.optional()) });
export type InvoicesQuery = z.infer<typeof invoicesQuery>;

export const INVOICE_FILE_TYPES = { pdf: "application/pdf", xml: "application/xml" } as const;
export type InvoiceFormat = keyof typeof INVOICE_FILE_TYPES;

export const invoiceFileName = (orderNumber: number, format: InvoiceFormat): string =>
  `factura-${orderNumber}.${format}`;
