import { isDeliveryHour, schedulableDates } from "@gas-delivery/domain/schedule";
import type { Home, ZoneToday } from "@gas-delivery/domain/schemas/home";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { UserRow } from "../db/schema/accounts";
import { addresses, prices, zones } from "../db/schema/coverage";
import { taxProfiles } from "../db/schema/invoices";
import { orders } from "../db/schema/orders";
import { param, statement } from "../db/statement";
import { wallClock } from "../lib/time";
import { presentUser } from "./accounts/users";
import { offerOf } from "./company";
import { presentAddress } from "./coverage/addresses";
import { presentPrice, type Price } from "./coverage/prices";
import { presentTaxProfile } from "./invoices/tax-profiles";
import { presentOrder } from "./orders/present";
import { openOrdersOf } from "./orders/store";
import { expiryShownTo } from "./points/expiry";

const selectAddresses = statement((db) => {
  const today = sql`(${param("now")}::timestamptz at time zone ${zones.timeZone})::date`;
  const price = db
    .select({ pricePerLiter: prices.pricePerLiter, effectiveFrom: prices.effectiveFrom })
    .from(prices)
    .where(and(eq(prices.zoneId, zones.id), sql`${prices.effectiveFrom} <= ${today}`))
    .orderBy(desc(prices.effectiveFrom))
    .limit(1)
    .as("price");
  const lastOrder = db
    .select({
      liters: orders.litersRequested,
      paymentMethod: orders.paymentMethod,
      taxProfileId: orders.taxProfileId,
    })
    .from(orders)
    .where(
      and(eq(orders.addressId, addresses.id), sql`${orders.status} not in ('cancelled', 'pending_payment')`),
    )
    .orderBy(desc(orders.number))
    .limit(1)
    .as("last_order");
  return db
    .select({
      address: addresses,
      zone: { id: zones.id, name: zones.name, timeZone: zones.timeZone },
      price: { pricePerLiter: price.pricePerLiter, effectiveFrom: price.effectiveFrom },
      lastOrder: {
        liters: lastOrder.liters,
        paymentMethod: lastOrder.paymentMethod,
        taxProfileId: lastOrder.taxProfileId,
      },
    })
    .from(addresses)
    .leftJoin(zones, and(eq(zones.id, addresses.zoneId), sql`${zones.active}`))
    .leftJoinLateral(price, sql`true`)
    .leftJoinLateral(lastOrder, sql`true`)
    .where(eq(addresses.userId, param("userId")))
    .orderBy(addresses.seq);
});

const selectTaxProfiles = statement((db) =>
  db
    .select()
    .from(taxProfiles)
    .where(eq(taxProfiles.userId, param("userId")))
    .orderBy(desc(taxProfiles.seq)),
);

function zoneToday(
  { id, name, timeZone }: { id: string; name: string; timeZone: string },
  price: Price | null,
  now: Date,
): ZoneToday {
  const { date: today, hour } = wallClock(now, timeZone);
  return {
    id,
    name,
    price: price && presentPrice(id, price),
    today,
    ...schedulableDates(today),
    deliveringNow: isDeliveryHour(hour),
  };
}

/** All that Home and the order sheet need, so that ordering asks for nothing more. */
export async function homeFor(ctx: Context, user: UserRow): Promise<Home> {
  const now = ctx.clock.now();
  const offer = offerOf(ctx);
  const [places, openOrders, profiles] = await Promise.all([
    selectAddresses(ctx.db, { userId: user.id, now: now.toISOString() }),
    openOrdersOf(ctx.db, user.id),
    offer.invoicing ? selectTaxProfiles(ctx.db, { userId: user.id }) : [],
  ]);
  return {
    user: presentUser(user),
    ...offer,
    addresses: places.map(({ address, zone, price, lastOrder }) => ({
      zone: zone && zoneToday(zone, price, now),
      lastOrder,
      ...presentAddress(address),
    })),
    openOrders: openOrders.map(presentOrder),
    taxProfiles: profiles.map(presentTaxProfile),
    pointsExpireOn: expiryShownTo(user),
  };
}
