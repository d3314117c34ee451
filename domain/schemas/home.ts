import { z } from "zod";
import { userSchema } from "./account";
import { addressSchema } from "./address";
import { id, plainDate } from "./common";
import { offerSchema } from "./config";
import { taxProfileSchema } from "./invoice";
import { orderSchema, PAYMENT_METHODS } from "./order";
import { priceQuoteSchema } from "./zone";

/** An address's zone right now, in the zone's own time. */
const zoneTodaySchema = z.object({
  id: z.string(),
  name: z.string(),
  price: priceQuoteSchema.nullable(),
  today: plainDate,
  firstDate: plainDate,
  lastDate: plainDate,
  deliveringNow: z.boolean(),
});
export type ZoneToday = z.infer<typeof zoneTodaySchema>;

const homeAddressSchema = addressSchema.extend({
  zone: zoneTodaySchema.nullable().describe("Null outside coverage"),
  lastOrder: z
    .object({ liters: z.number(), paymentMethod: z.enum(PAYMENT_METHODS), taxProfileId: id.nullable() })
    .nullable(),
});
export type HomeAddress = z.infer<typeof homeAddressSchema>;

export const homeSchema = offerSchema.extend({
  user: userSchema,
  addresses: z.array(homeAddressSchema),
  openOrders: z.array(orderSchema),
  taxProfiles: z.array(taxProfileSchema),
  pointsExpireOn: plainDate.nullable(),
});
export type Home = z.infer<typeof homeSchema>;
