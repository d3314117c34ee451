import { litersProblem, MAX_LITERS, MIN_LITERS } from "@gas-delivery/domain/liters";
import { MAX_OPEN_ORDERS, takesScheduledPlace } from "@gas-delivery/domain/order-status";
import { isSchedulable, MAX_DAYS_AHEAD, MAX_SCHEDULED_ORDERS } from "@gas-delivery/domain/schedule";
import { isProfileComplete } from "@gas-delivery/domain/schemas/account";
import type { OrderInput } from "@gas-delivery/domain/schemas/order";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import type { UserRow } from "../../db/schema/accounts";
import { addresses, zones } from "../../db/schema/coverage";
import { orderIsOpen, orders } from "../../db/schema/orders";
import { param, statement } from "../../db/statement";
import { found, invalidField, Refusal } from "../../lib/refusal";
import { wallClock } from "../../lib/time";
import { offerOf } from "../company";
import { priceOn } from "../coverage/prices";
import { ownTaxProfile } from "../invoices/tax-profiles";

const selectDestination = statement((db) =>
  db
    .select({ address: addresses, zone: { id: zones.id, timeZone: zones.timeZone } })
    .from(addresses)
    .leftJoin(zones, and(eq(zones.id, addresses.zoneId), eq(zones.active, true)))
    .where(and(eq(addresses.id, param("addressId")), eq(addresses.userId, param("userId")))),
);

const selectOpenOrders = statement((db) =>
  db
    .select({ id: orders.id, status: orders.status, scheduledDate: orders.scheduledDate })
    .from(orders)
    .where(and(eq(orders.userId, param("userId")), orderIsOpen)),
);

/** Refuses an order that cannot be taken, in the documented sequence; otherwise says where it goes and at what price. */
export async function checkOrder(ctx: Context, tx: Tx, customer: UserRow, input: OrderInput) {
  const offer = offerOf(ctx);
  if (!offer.paymentMethods.includes(input.paymentMethod)) throw invalidField("paymentMethod", "not_offered");
  if (input.taxProfileId && !offer.invoicing) throw invalidField("taxProfileId", "not_offered");
  if (!isProfileComplete(customer)) throw new Refusal("profile_incomplete");

  const { address, zone } = found(
    await selectDestination(tx, { addressId: input.addressId, userId: customer.id }),
  );
  if (input.taxProfileId) await ownTaxProfile(tx, customer.id, input.taxProfileId);
  if (!zone) throw new Refusal("out_of_coverage", { field: "addressId" });

  const today = wallClock(ctx.clock.now(), zone.timeZone).date;
  const price = await priceOn(tx, zone.id, today);
  if (!price) throw new Refusal("no_price");

  const problem = litersProblem(input.liters, address.tankCapacityL);
  if (problem) throw new Refusal(problem, { field: "liters", values: { min: MIN_LITERS, max: MAX_LITERS } });

  if (input.schedule && !isSchedulable(input.schedule.date, today)) {
    throw new Refusal("date_out_of_range", { field: "schedule.date", values: { max: MAX_DAYS_AHEAD } });
  }

  const open = await selectOpenOrders(tx, { userId: customer.id });
  const staying = open.filter(
    ({ id, status }) => id !== input.replacesOrderId || status !== "pending_payment",
  );
  if (input.schedule && staying.filter(takesScheduledPlace).length >= MAX_SCHEDULED_ORDERS) {
    throw new Refusal("schedule_limit", { field: "schedule", values: { max: MAX_SCHEDULED_ORDERS } });
  }
  if (staying.length >= MAX_OPEN_ORDERS)
    throw new Refusal("open_order_limit", { values: { max: MAX_OPEN_ORDERS } });

  return { address, zone, pricePerLiter: price.pricePerLiter };
}
