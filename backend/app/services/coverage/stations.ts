import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { ImportReport } from "@gas-delivery/domain/schemas/coverage-admin";
import type { Station } from "@gas-delivery/domain/schemas/station";
import { desc, eq, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Reader } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { stations } from "../../db/schema/coverage";
import { found } from "../../lib/refusal";
import { inStatements, outcomeOf, refuseRepeats, refuseUnknownZones } from "./importing";

function presentStation({ id, name, lat, lng, hours, zoneId }: Station): Station {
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

async function storeStations(writer: Reader, rows: Station[]): Promise<void> {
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
  await refuseUnknownZones(ctx.db, [station], () => "zoneId");
  await storeStations(ctx.db, [station]);
  return presentStation(station);
}

export function importStations(ctx: Context, items: Station[], dryRun: boolean): Promise<ImportReport> {
  refuseRepeats(items, "id", ({ id }) => id);
  return ctx.db.transaction(async (tx) => {
    await refuseUnknownZones(tx, items);
    const stored = new Map(
      (await tx.sql.select().from(stations)).map((row) => [row.id, presentStation(row)]),
    );
    const plan = items.map((station) => ({ station, outcome: outcomeOf(stored.get(station.id), station) }));
    const news = plan.filter(({ outcome }) => outcome !== "unchanged").map(({ station }) => station);
    if (!dryRun) for (const rows of inStatements(news)) await storeStations(tx, rows);
    return { items: plan.map(({ outcome }) => ({ outcome })) };
  });
}

export async function deleteStation(ctx: Context, id: string): Promise<void> {
  found(await ctx.db.sql.delete(stations).where(eq(stations.id, id)).returning({ id: stations.id }));
}
