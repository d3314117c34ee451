import type { OrderStatus } from "@gas-delivery/domain/order-status";
import type { DeliveryWindow } from "@gas-delivery/domain/schedule";
import type { AddressCopy } from "@gas-delivery/domain/schemas/address";
import type {
  CancelCause,
  CardType,
  PaymentMethod,
  PaymentStatus,
  TimelineEntry,
} from "@gas-delivery/domain/schemas/order";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, sequence, uuidKey } from "../columns";
import { users } from "./accounts";
import { zones } from "./coverage";

/** Written out, not as parameters, so that prepared statements can use the index of open orders. */
export const orderIsOpen = sql`"orders"."status" in ('pending_payment', 'scheduled', 'confirmed', 'en_route')`;

/** Amounts are centavos. The address and the tax profile may be deleted later, so neither is a foreign key. */
export const orders = pgTable(
  "orders",
  {
    id: uuidKey(),
    number: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    idempotencyKey: text().notNull(),
    requestHash: text().notNull(),
    addressId: uuid().notNull(),
    address: jsonb().$type<AddressCopy>(),
    zoneId: text()
      .notNull()
      .references(() => zones.id),
    timeZone: text().notNull(),
    litersRequested: integer().notNull(),
    litersDelivered: integer(),
    quotedPricePerLiter: integer().notNull(),
    pricePerLiter: integer().notNull(),
    subtotal: integer().notNull(),
    pointsRedeemed: integer().notNull(),
    pointsUsed: integer().notNull(),
    pointsEarned: integer().notNull(),
    discount: integer().notNull(),
    total: integer().notNull(),
    finalTotal: integer(),
    amountDue: integer().notNull(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    paymentStatus: text().$type<PaymentStatus>().notNull(),
    paymentRef: text(),
    amountHeld: integer(),
    cardToken: text(),
    cardType: text().$type<CardType>(),
    scheduledDate: date(),
    window: text().$type<DeliveryWindow>(),
    scheduledFor: instant(),
    status: text().$type<OrderStatus>().notNull(),
    timeline: jsonb().$type<TimelineEntry[]>().notNull(),
    cancelCause: text().$type<CancelCause>(),
    cancelNote: text(),
    taxProfileId: uuid(),
    invoiceableUntil: instant(),
    /** When timed work must next look at this order. */
    dueAt: instant(),
    revision: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex().on(t.userId, t.idempotencyKey),
    index().on(t.userId, t.number),
    index().on(t.addressId, t.number),
    // One for each of dispatch's filters. Without its own, a list's last page would read every older order.
    index().on(t.status, t.number),
    index().on(t.zoneId, t.number),
    index().on(t.status, t.zoneId, t.number),
    index("orders_open").on(t.userId).where(orderIsOpen),
    index()
      .on(t.dueAt)
      .where(sql`${t.dueAt} is not null`),
    check(
      "orders_amounts_not_negative",
      sql`least(${t.total}, ${t.finalTotal}, ${t.amountDue}, ${t.pointsUsed}) >= 0`,
    ),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

/** Dispatch's change feed. A change gets its `position` only once it has committed. */
export const orderChanges = pgTable(
  "order_changes",
  {
    id: sequence().primaryKey(),
    position: bigint({ mode: "number" }),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: text().$type<OrderStatus>().notNull(),
    at: instant().notNull(),
  },
  (t) => [
    uniqueIndex()
      .on(t.position)
      .where(sql`${t.position} is not null`),
    index("order_changes_unplaced")
      .on(t.id)
      .where(sql`${t.position} is null`),
  ],
);

/** The states ending in -ing are calls that we still owe the gateway, next tried at `dueAt`. */
export type ChargeState =
  "authorizing" | "held" | "capturing" | "voiding" | "captured" | "voided" | "declined";

export const charges = pgTable(
  "charges",
  {
    id: uuidKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    gatewayRef: text().unique(),
    state: text().$type<ChargeState>().notNull(),
    amount: integer().notNull(),
    captureAmount: integer(),
    attempts: integer().notNull().default(0),
    dueAt: instant(),
    stateSince: instant().notNull(),
  },
  (t) => [
    index().on(t.orderId),
    index()
      .on(t.dueAt)
      .where(sql`${t.dueAt} is not null`),
    uniqueIndex("charges_one_hold")
      .on(t.orderId)
      .where(sql`${t.state} in ('held', 'capturing', 'captured')`),
    check("charges_within_hold", sql`${t.captureAmount} <= ${t.amount}`),
  ],
);
export type ChargeRow = typeof charges.$inferSelect;
