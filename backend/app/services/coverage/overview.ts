import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { ZoneOverview } from "@gas-delivery/domain/schemas/coverage-admin";
import { desc, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { allOf } from "../../db/packed";
import { pageBounds, toPage } from "../../db/paging";
import { prices, zones } from "../../db/schema/coverage";
import { param, statement } from "../../db/statement";
import { presentPrice, priceInForce, priceRow, zoneDate } from "./prices";
import { presentHeading } from "./zones";

const selectPage = statement((db) => {
  const { id, seq, name, active, timeZone, centerLat, centerLng } = zones;
  const upcoming = allOf(
    priceRow,
    sql`from ${prices} where ${prices.zoneId} = ${id} and ${prices.effectiveFrom} > ${zoneDate}
      order by ${prices.effectiveFrom}`,
  );
  return db
    .select({
      zone: { id, seq, name, active, timeZone, centerLat, centerLng },
      price: priceInForce(zoneDate).field,
      upcoming: upcoming.field,
    })
    .from(zones)
    .where(lt(seq, param("before")))
    .orderBy(desc(seq))
    .limit(param("fetch"));
});

export async function listZoneOverviews(ctx: Context, query: PageQuery): Promise<Page<ZoneOverview>> {
  return toPage(
    await selectPage(ctx.db, { now: ctx.clock.now().toISOString(), ...pageBounds(query) }),
    query,
    ({ zone }) => zone.seq,
    ({ zone, price, upcoming }) => ({
      ...presentHeading(zone),
      price: price && presentPrice(zone.id, price),
      upcomingPrices: upcoming.map((next) => presentPrice(zone.id, next)),
    }),
  );
}
