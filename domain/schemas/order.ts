import { z } from "zod";
import { problem } from "../messages";
import { ORDER_STATUSES } from "../order-status";
import { WINDOWS } from "../schedule";
import { addressCopySchema } from "./address";
import { dateInput, id, idInput, instant, pageQuery, pesos, pesosInput, plainDate } from "./common";

export const PAYMENT_METHODS = ["cash", "terminal", "card"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const PAYMENT_STATUSES = ["none", "authorized", "captured", "refunded", "failed"] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const CARD_TYPES = ["credit", "debit"] as const;
export type CardType = (typeof CARD_TYPES)[number];

const CANCEL_CAUSES = [
  "customer",
  "dispatch",
  "replaced",
  "payment_expired",
  "card_declined",
  "card_not_authorized",
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

const timelineEntrySchema = z.object({ status: z.enum(ORDER_STATUSES), at: instant });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const orderSchema = z.object({
  id,
  number: z.number().describe("Short, to read aloud"),
  userId: id,
  addressId: id,
  address: addressCopySchema.nullable().describe("As it was when ordered; null once the account is deleted"),
  zoneId: z.string(),
  litersRequested: z.number(),
  litersDelivered: z.number().nullable(),
  pricePerLiter: pesos,
  quotedPricePerLiter: pesos.describe("The price when ordered; a scheduled order may be repriced"),
  subtotal: pesos,
  pointsUsed: z.number(),
  pointsRedeemed: z.number().describe("Taken from the balance when the order was placed"),
  pointsReturned: z.number().describe("Given back by a cancellation, a lower price or a short delivery"),
  pointsEarned: z.number(),
  discount: pesos,
  total: pesos,
  finalTotal: pesos.nullable(),
  amountHeld: pesos.nullable().describe("What was authorized on the card"),
  amountDue: pesos.describe("What the card did not cover, to be paid at the door"),
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentStatus: z.enum(PAYMENT_STATUSES),
  paymentRef: z.string().nullable(),
  paymentExpiresAt: instant.nullable().describe("Set while the order awaits payment"),
  scheduledFor: instant.nullable().describe("When the window opens"),
  scheduledDate: plainDate.nullable().describe("The day of the window, in the zone's time"),
  windowStart: z.string().nullable(),
  windowEnd: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  timeline: z.array(timelineEntrySchema),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  cancelReason: z.string().nullable().describe("Dispatch's own words, or else the cause"),
  wantsInvoice: z.boolean(),
  taxProfileId: id.nullable(),
  invoiceableUntil: instant.nullable().describe("The end of the month of delivery, if anything was paid"),
  revision: z.number().describe("Rises with every change, so the newer of two copies can be told"),
  createdAt: instant,
});
export type Order = z.infer<typeof orderSchema>;

export const idempotencyKeyInput = z.string().regex(/^[\x20-\x7e]{1,200}$/);

export const orderInput = z.object({
  addressId: idInput,
  liters: z.number().int(problem("whole_liters")),
  paymentMethod: z.enum(PAYMENT_METHODS),
  usePoints: z.boolean().nullish().transform(Boolean),
  expectedTotal: pesosInput.describe("The total that the customer saw"),
  schedule: z.object({ date: dateInput, window: z.enum(WINDOWS) }).nullish(),
  taxProfileId: idInput.nullish().describe("Invoice this order on delivery"),
  replacesOrderId: idInput.nullish().describe("An unpaid card order to cancel in the same step"),
});
export type OrderInput = z.infer<typeof orderInput>;

export const ordersQuery = pageQuery.extend({ idempotencyKey: idempotencyKeyInput.optional() });
export type OrdersQuery = z.infer<typeof ordersQuery>;

export const paymentInput = z.object({ returnUrl: z.string().max(500).nullish() });
export const approvalSchema = z.object({ approvalUrl: z.string() });
