import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { Station } from "@gas-delivery/domain/schemas/station";
import { desc, eq, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Reader } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { stations, zones } from "../../db/schema/coverage";
import { found, invalidField } from "../../lib/refusal";

export function presentStation({ id, name, lat, lng, hours, zoneId }: Station): Station {
  return { id, name, lat, lng, hours, zoneId };
}

export async function listStations(ctx: Context, query: PageQuery): Promise<Page<Station>> {
  const { before, fetch } = pageBounds(query);
  const rows = await ctx.db.sql
    .select()
    .from(stations)
    .where(lt(stations.seq, before))
    .orderBy(desc(stations.seq))
    .limit(fetch);
  return toPage(rows, query, (row) => row.seq, presentStation);
}

export async function storeStations(writer: Reader, rows: Station[]): Promise<void> {
  await writer.sql
    .insert(stations)
    .values(rows)
    .onConflictDoUpdate({
      target: stations.id,
      set: {
        name: sql`excluded.name`,
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
        hours: sql`excluded.hours`,
        zoneId: sql`excluded.zone_id`,
      },
    });
}

export async function saveStation(ctx: Context, station: Station): Promise<Station> {
  const { zoneId } = station;
  if ((await ctx.db.sql.$count(zones, eq(zones.id, zoneId))) === 0)
    throw invalidField("zoneId", "unknown_zone", { zoneId });
  await storeStations(ctx.db, [station]);
  return presentStation(station);
}

export async function deleteStation(ctx: Context, id: string): Promise<void> {
  found(await ctx.db.sql.delete(stations).where(eq(stations.id, id)).returning({ id: stations.id }));
}
