import type { InvoiceStatus, TaxData } from "@gas-delivery/domain/schemas/invoice";
import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, sequence, uuidKey } from "../columns";
import { users } from "./accounts";
import { orders } from "./orders";

export const taxProfiles = pgTable(
  "tax_profiles",
  {
    id: uuidKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rfc: text().notNull(),
    legalName: text().notNull(),
    taxRegime: text().notNull(),
    cfdiUse: text().notNull(),
    postalCode: text().notNull(),
    email: text().notNull(),
    /** Of the request that saved it, if that had one. */
    idempotencyKey: text(),
  },
  (t) => [index().on(t.userId)],
);
export type TaxProfileRow = typeof taxProfiles.$inferSelect;

/** Written out, not as a parameter, so that prepared statements can use the index of invoices in progress. */
export const invoiceInProgress = sql`"invoices"."status" = 'requested'`;

export const invoices = pgTable(
  "invoices",
  {
    id: uuidKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    taxProfileId: uuid().notNull(),
    taxData: jsonb().$type<TaxData>().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    /** Rises when a failed invoice is resent; retries of one submission share an idempotency key. */
    submission: integer().notNull().default(1),
    /** The document as first sent, so that a retry sends the same one; once issued, the stamped one. */
    xml: text(),
    uuid: text(),
    error: text(),
    attempts: integer().notNull().default(0),
    /** Not to be sent again before this. Null on a request that is yet to be sent. */
    dueAt: instant(),
    requestedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.userId, t.seq),
    index("invoices_in_progress")
      .on(t.dueAt)
      .where(sql`${t.status} = 'requested'`),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;
