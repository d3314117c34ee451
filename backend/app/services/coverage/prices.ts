import { toCentavos, toDecimal, type Centavos } from "@gas-delivery/domain/money";
import type { PlainDate } from "@gas-delivery/domain/schedule";
import type { PriceQuote } from "@gas-delivery/domain/schemas/zone";
import { and, desc, eq, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Reader } from "../../db/database";
import { prices, zones } from "../../db/schema/coverage";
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

const selectPriceOn = statement((db) =>
  db
    .select({ pricePerLiter: prices.pricePerLiter, effectiveFrom: prices.effectiveFrom })
    .from(prices)
    .where(and(eq(prices.zoneId, param("zoneId")), lte(prices.effectiveFrom, param("date"))))
    .orderBy(desc(prices.effectiveFrom))
    .limit(1),
);

/** The price in force on a day of the zone's calendar. */
export async function priceOn(reader: Reader, zoneId: string, date: PlainDate): Promise<Price | null> {
  const [price] = await selectPriceOn(reader, { zoneId, date });
  return price ?? null;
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

/** Placed orders keep their price, and the app learns of a new one when it next asks, so nobody is told. */
export async function setPrice(ctx: Context, quote: PriceQuote): Promise<PriceQuote> {
  found(await selectTimeZone(ctx.db, { zoneId: quote.zoneId }));
  const price = storedPrice(quote);
  await storePrices(ctx.db, [price]);
  return presentPrice(quote.zoneId, price);
}

export async function deletePrice(ctx: Context, zoneId: string, effectiveFrom: PlainDate): Promise<void> {
  const today = await todayIn(ctx, zoneId);
  const thePrice = and(eq(prices.zoneId, zoneId), eq(prices.effectiveFrom, effectiveFrom));
  found(await ctx.db.sql.select().from(prices).where(thePrice));
  if (effectiveFrom <= today) throw new Refusal("price_not_future");
  await ctx.db.sql.delete(prices).where(thePrice);
}
