import { toCentavos, toDecimal, type Centavos } from "@gas-delivery/domain/money";
import type { PlainDate } from "@gas-delivery/domain/schedule";
import type { PriceQuote } from "@gas-delivery/domain/schemas/zone";
import { and, eq, sql, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context";
import type { Reader } from "../../db/database";
import { firstOf, packRow, type Packed } from "../../db/packed";
import { addresses, prices, zones } from "../../db/schema/coverage";
import { param, statement } from "../../db/statement";
import { found, Refusal } from "../../lib/refusal";
import { wallClock } from "../../lib/time";

export interface Price {
  pricePerLiter: Centavos;
  effectiveFrom: PlainDate;
}

export function presentPrice(zoneId: string, { pricePerLiter, effectiveFrom }: Price): PriceQuote {
  return { zoneId, pricePerLiter: toDecimal(pricePerLiter), effectiveFrom };
}

export const priceRow = packRow({ pricePerLiter: prices.pricePerLiter, effectiveFrom: prices.effectiveFrom });

/** The price in force in the query's zone on a day of that zone's calendar. */
export const priceInForce = (date: SQLWrapper): Packed<Price | null> =>
  firstOf(
    priceRow,
    sql`from ${prices} where ${prices.zoneId} = ${zones.id} and ${prices.effectiveFrom} <= ${date}
      order by ${prices.effectiveFrom} desc`,
  );

/** The date in the query's zone at the instant that the statement takes as `now`, in ISO 8601. */
export const zoneDate = sql`(${param("now")}::timestamptz at time zone ${zones.timeZone})::date`;

/** The active zone of the query's address, with its price `now`. */
export const zoneOfAddress = firstOf(
  packRow({ id: zones.id, name: zones.name, timeZone: zones.timeZone, price: priceInForce(zoneDate) }),
  sql`from ${zones} where ${zones.id} = ${addresses.zoneId} and ${zones.active}`,
);

const selectPriceOn = statement((db) =>
  db
    .select({ price: priceInForce(param("date")).field })
    .from(zones)
    .where(eq(zones.id, param("zoneId"))),
);

export async function priceOn(reader: Reader, zoneId: string, date: PlainDate): Promise<Price | null> {
  return found(await selectPriceOn(reader, { zoneId, date })).price;
}

const selectTimeZone = statement((db) =>
  db
    .select({ timeZone: zones.timeZone })
    .from(zones)
    .where(eq(zones.id, param("zoneId"))),
);

/** Today's date in a zone, or a 404 if there is no such zone. */
async function todayIn(ctx: Context, zoneId: string): Promise<PlainDate> {
  const { timeZone } = found(await selectTimeZone(ctx.db, { zoneId }));
  return wallClock(ctx.clock.now(), timeZone).date;
}

export async function currentPrice(ctx: Context, zoneId: string): Promise<PriceQuote> {
  const price = await priceOn(ctx.db, zoneId, await todayIn(ctx, zoneId));
  if (!price) throw new Refusal("no_price");
  return presentPrice(zoneId, price);
}

export const storedPrice = (quote: PriceQuote) => ({
  ...quote,
  pricePerLiter: toCentavos(quote.pricePerLiter),
});

export async function storePrices(writer: Reader, rows: (Price & { zoneId: string })[]): Promise<void> {
  await writer.sql
    .insert(prices)
    .values(rows)
    .onConflictDoUpdate({
      target: [prices.zoneId, prices.effectiveFrom],
      set: { pricePerLiter: sql`excluded.price_per_liter` },
    });
}

/** Placed orders keep their price. */
export async function setPrice(ctx: Context, quote: PriceQuote): Promise<PriceQuote> {
  const today = await todayIn(ctx, quote.zoneId);
  const price = storedPrice(quote);
  await storePrices(ctx.db, [price]);
  if (price.effectiveFrom <= today) ctx.live.toCustomers("zones:changed");
  return presentPrice(quote.zoneId, price);
}

export async function deletePrice(ctx: Context, zoneId: string, effectiveFrom: PlainDate): Promise<void> {
  const today = await todayIn(ctx, zoneId);
  const thePrice = and(eq(prices.zoneId, zoneId), eq(prices.effectiveFrom, effectiveFrom));
  found(await ctx.db.sql.select().from(prices).where(thePrice));
  if (effectiveFrom <= today) throw new Refusal("price_not_future");
  await ctx.db.sql.delete(prices).where(thePrice);
}
