import { addDays } from "@gas-delivery/domain/schedule";
import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { ZoneOverview } from "@gas-delivery/domain/schemas/coverage-admin";
import { desc, gt, lt, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { pageBounds, toPage } from "../../db/paging";
import { prices, zones } from "../../db/schema/coverage";
import { wallClock } from "../../lib/time";
import { presentPrice } from "./prices";
import { presentHeading } from "./zones";

/** Oldest first, every price that can be in force today in some time zone, or later. */
async function pricesFromNowOn({ db }: Context, now: Date) {
  const yesterday = addDays(wallClock(now, "UTC").date, -1);
  const settled = await db.sql
    .selectDistinctOn([prices.zoneId])
    .from(prices)
    .where(lte(prices.effectiveFrom, yesterday))
    .orderBy(prices.zoneId, desc(prices.effectiveFrom));
  const newer = await db.sql
    .select()
    .from(prices)
    .where(gt(prices.effectiveFrom, yesterday))
    .orderBy(prices.effectiveFrom);
  return [...settled, ...newer].map((price) => presentPrice(price.zoneId, price));
}

export async function listZoneOverviews(ctx: Context, query: PageQuery): Promise<Page<ZoneOverview>> {
  const { before, fetch } = pageBounds(query);
  const { id, seq, name, active, timeZone, centerLat, centerLng } = zones;
  const rows = await ctx.db.sql
    .select({ id, seq, name, active, timeZone, centerLat, centerLng })
    .from(zones)
    .where(lt(seq, before))
    .orderBy(desc(seq))
    .limit(fetch);
  const now = ctx.clock.now();
  const quotes = await pricesFromNowOn(ctx, now);

  const present = (zone: (typeof rows)[number]): ZoneOverview => {
    const today = wallClock(now, zone.timeZone).date;
    const own = quotes.filter(({ zoneId }) => zoneId === zone.id);
    return {
      ...presentHeading(zone),
      price: own.findLast(({ effectiveFrom }) => effectiveFrom <= today) ?? null,
      upcomingPrices: own.filter(({ effectiveFrom }) => effectiveFrom > today),
    };
  };
  return toPage(rows, query, (row) => row.seq, present);
}
