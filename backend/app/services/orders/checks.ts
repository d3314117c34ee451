import { litersProblem, MAX_LITERS, MIN_LITERS } from "@gas-delivery/domain/liters";
import { MAX_OPEN_ORDERS, takesScheduledPlace } from "@gas-delivery/domain/order-status";
import { isSchedulable, MAX_DAYS_AHEAD, MAX_SCHEDULED_ORDERS } from "@gas-delivery/domain/schedule";
import { isProfileComplete } from "@gas-delivery/domain/schemas/account";
import type { OrderInput } from "@gas-delivery/domain/schemas/order";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { allOf, packRow, wholeRow } from "../../db/packed";
import type { UserRow } from "../../db/schema/accounts";
import { addresses } from "../../db/schema/coverage";
import { orderIsOpen, orders } from "../../db/schema/orders";
import { param, statement } from "../../db/statement";
import { found, invalidField, Refusal } from "../../lib/refusal";
import { wallClock } from "../../lib/time";
import { offerOf } from "../company";
import { zoneOfAddress } from "../coverage/prices";
import { ownTaxProfile } from "../invoices/tax-profiles";

const selectDestination = statement((db) =>
  db
    .select({
      address: wholeRow(addresses).field,
      zone: zoneOfAddress.field,
      open: allOf(
        packRow({ id: orders.id, status: orders.status, scheduledDate: orders.scheduledDate }),
        sql`from ${orders} where ${orders.userId} = ${addresses.userId} and ${orderIsOpen}`,
      ).field,
    })
    .from(addresses)
    .where(and(eq(addresses.id, param("addressId")), eq(addresses.userId, param("userId")))),
);

/** Refuses an order that cannot be taken, in the documented sequence; otherwise says where it goes and at what price. */
export async function checkOrder(ctx: Context, tx: Tx, customer: UserRow, input: OrderInput) {
  const offer = offerOf(ctx);
  if (!offer.paymentMethods.includes(input.paymentMethod)) throw invalidField("paymentMethod", "not_offered");
  if (input.taxProfileId && !offer.invoicing) throw invalidField("taxProfileId", "not_offered");
  if (!isProfileComplete(customer)) throw new Refusal("profile_incomplete");

  const now = ctx.clock.now();
  const { address, zone, open } = found(
    await selectDestination(tx, { addressId: input.addressId, userId: customer.id, now: now.toISOString() }),
  );
  if (input.taxProfileId) await ownTaxProfile(tx, customer.id, input.taxProfileId);
  if (!zone) throw new Refusal("out_of_coverage", { field: "addressId" });
  if (!zone.price) throw new Refusal("no_price");

  const problem = litersProblem(input.liters, address.tankCapacityL);
  if (problem) throw new Refusal(problem, { field: "liters", values: { min: MIN_LITERS, max: MAX_LITERS } });

  if (input.schedule && !isSchedulable(input.schedule.date, wallClock(now, zone.timeZone).date)) {
    throw new Refusal("date_out_of_range", { field: "schedule.date", values: { max: MAX_DAYS_AHEAD } });
  }

  const staying = open.filter(
    ({ id, status }) => id !== input.replacesOrderId || status !== "pending_payment",
  );
  if (input.schedule && staying.filter(takesScheduledPlace).length >= MAX_SCHEDULED_ORDERS) {
    throw new Refusal("schedule_limit", { field: "schedule", values: { max: MAX_SCHEDULED_ORDERS } });
  }
  if (staying.length >= MAX_OPEN_ORDERS)
    throw new Refusal("open_order_limit", { values: { max: MAX_OPEN_ORDERS } });

  return { address, zone, pricePerLiter: zone.price.pricePerLiter };
}
