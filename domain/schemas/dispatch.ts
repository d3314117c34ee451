import { z } from "zod";
import { MAX_LITERS } from "../liters";
import { problem } from "../messages";
import { ORDER_STATUSES } from "../order-status";
import { blankIsAbsent, id, instant, optionalLineInput, pageQuery, pesos, slugInput } from "./common";
import { CARD_TYPES, orderSchema } from "./order";

export const dispatchOrderSchema = orderSchema.extend({
  customer: z.object({ name: z.string().nullable(), phone: z.string().nullable() }),
  amountToCollect: pesos.describe("What the driver takes at the door"),
  cardType: z.enum(CARD_TYPES).nullable(),
});
export type DispatchOrder = z.infer<typeof dispatchOrderSchema>;

export const dispatchOrdersQuery = pageQuery.extend({
  status: blankIsAbsent(z.enum(ORDER_STATUSES).optional()),
  zoneId: blankIsAbsent(slugInput.optional()),
  number: blankIsAbsent(z.coerce.number().int().positive().optional()),
});
export type DispatchOrdersQuery = z.infer<typeof dispatchOrdersQuery>;

export const orderChangeSchema = z.object({
  orderId: id,
  status: z.enum(ORDER_STATUSES).describe("The status that this change left"),
  at: instant,
  order: dispatchOrderSchema.describe("The order as it is now"),
});
export type OrderChange = z.infer<typeof orderChangeSchema>;

/** Strict, since a misspelt or misplaced field would otherwise bill the liters ordered, for good. */
export const statusReportInput = z.strictObject({
  status: z.enum(ORDER_STATUSES),
  litersDelivered: z.number().int(problem("whole_liters")).min(1).max(MAX_LITERS).nullish(),
  confirmExcess: z.boolean().nullish(),
  cardType: z.enum(CARD_TYPES).nullish(),
  reason: optionalLineInput(300),
});
export type StatusReport = z.infer<typeof statusReportInput>;
