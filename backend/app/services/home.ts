import { isDeliveryHour, schedulableDates } from "@gas-delivery/domain/schedule";
import type { Home, ZoneToday } from "@gas-delivery/domain/schemas/home";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { onlyRow } from "../db/database";
import { allOf, firstOf, packRow, wholeRow } from "../db/packed";
import { users, type UserRow } from "../db/schema/accounts";
import { addresses } from "../db/schema/coverage";
import { taxProfiles } from "../db/schema/invoices";
import { orderIsOpen, orders } from "../db/schema/orders";
import { param, statement } from "../db/statement";
import { wallClock } from "../lib/time";
import { presentUser } from "./accounts/users";
import { offerOf } from "./company";
import { presentAddress } from "./coverage/addresses";
import { presentPrice, zoneOfAddress, type Price } from "./coverage/prices";
import { presentTaxProfile } from "./invoices/tax-profiles";
import { presentOrder } from "./orders/present";
import { expiryShownTo } from "./points/expiry";

const lastOrderOfAddress = firstOf(
  packRow({
    liters: orders.litersRequested,
    paymentMethod: orders.paymentMethod,
    taxProfileId: orders.taxProfileId,
  }),
  sql`from ${orders} where ${orders.addressId} = ${addresses.id}
    and ${orders.status} not in ('cancelled', 'pending_payment') order by ${orders.number} desc`,
);

const selectHome = statement((db) =>
  db
    .select({
      places: allOf(
        packRow({ address: wholeRow(addresses), zone: zoneOfAddress, lastOrder: lastOrderOfAddress }),
        sql`from ${addresses} where ${addresses.userId} = ${users.id} order by ${addresses.seq}`,
      ).field,
      openOrders: allOf(
        wholeRow(orders),
        sql`from ${orders} where ${orders.userId} = ${users.id} and ${orderIsOpen} order by ${orders.number} desc`,
      ).field,
      profiles: allOf(
        wholeRow(taxProfiles),
        sql`from ${taxProfiles} where ${taxProfiles.userId} = ${users.id} order by ${taxProfiles.seq} desc`,
      ).field,
    })
    .from(users)
    .where(eq(users.id, param("userId"))),
);

function zoneToday(
  { id, name, timeZone, price }: { id: string; name: string; timeZone: string; price: Price | null },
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
  const { places, openOrders, profiles } = onlyRow(
    await selectHome(ctx.db, { userId: user.id, now: now.toISOString() }),
  );
  return {
    user: presentUser(user),
    ...offer,
    addresses: places.map(({ address, zone, lastOrder }) => ({
      zone: zone && zoneToday(zone, now),
      lastOrder,
      ...presentAddress(address),
    })),
    openOrders: openOrders.map(presentOrder),
    taxProfiles: offer.invoicing ? profiles.map(presentTaxProfile) : [],
    pointsExpireOn: expiryShownTo(user),
  };
}
