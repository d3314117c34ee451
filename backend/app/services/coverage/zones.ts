import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { ImportReport, NamedZone } from "@gas-delivery/domain/schemas/coverage-admin";
import type { Zone } from "@gas-delivery/domain/schemas/zone";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { zones, type ZoneRow } from "../../db/schema/coverage";
import { invalidField } from "../../lib/refusal";
import { DEFAULT_TIME_ZONE } from "../../lib/time";
import { pointInside } from "./geometry";
import { outcomeOf, refuseRepeats } from "./importing";
import { recheckAddresses } from "./recheck";
import { lockMapForChange } from "./zone-map";

type ZoneFields = Omit<ZoneRow, "seq" | "checkedRevision">;

export function presentHeading({
  id,
  name,
  active,
  timeZone,
  centerLat,
  centerLng,
}: Omit<ZoneFields, "polygon" | "revision">) {
  return { id, name, active, timeZone, center: { lat: centerLat, lng: centerLng } };
}

const presentZone = (row: ZoneFields): Zone => ({ ...presentHeading(row), polygon: row.polygon });

export async function listActiveZones(ctx: Context, query: PageQuery): Promise<Page<Zone>> {
  const { before, fetch } = pageBounds(query);
  const rows = await ctx.db.sql
    .select()
    .from(zones)
    .where(and(eq(zones.active, true), lt(zones.seq, before)))
    .orderBy(desc(zones.seq))
    .limit(fetch);
  return toPage(rows, query, (row) => row.seq, presentZone);
}

const UNKNOWN_TO_DATABASE = "22023";

/** Prices are dated in SQL, and PostgreSQL's list of time zones is not quite Node's. */
async function checkTimeZone(tx: Tx, timeZone: string, field: string): Promise<void> {
  await tx.sql.execute(sql`select now() at time zone ${timeZone}`).catch((error: Error) => {
    const { code } = (error.cause ?? {}) as { code?: string };
    throw code === UNKNOWN_TO_DATABASE ? invalidField(field, "bad_time_zone") : error;
  });
}

/** The zone as it will be stored, and how that compares with what is there. */
async function planZone(tx: Tx, { id, name, polygon, ...input }: NamedZone, path = "") {
  const center = pointInside(polygon);
  if (!center) throw invalidField(`${path}polygon`, "geojson_no_polygon");
  if (input.timeZone) await checkTimeZone(tx, input.timeZone, `${path}timeZone`);
  const [old] = await tx.sql.select().from(zones).where(eq(zones.id, id));
  const active = input.active ?? old?.active ?? true;
  const timeZone = input.timeZone ?? old?.timeZone ?? DEFAULT_TIME_ZONE;
  const coversTheSame = old?.active === active && isDeepStrictEqual(old.polygon, polygon);
  const revision = (old?.revision ?? 0) + (coversTheSame ? 0 : 1);
  const fields = {
    id,
    name,
    polygon,
    active,
    timeZone,
    centerLat: center.lat,
    centerLng: center.lng,
    revision,
  };
  return { fields, outcome: outcomeOf(old, { name, timeZone, revision }) };
}

async function storeZone(tx: Tx, fields: ZoneFields): Promise<void> {
  await tx.sql.insert(zones).values(fields).onConflictDoUpdate({ target: zones.id, set: fields });
}

/** Answers once the saved addresses agree with the changed map. */
async function changeMap<T>(ctx: Context, change: (tx: Tx) => Promise<T>): Promise<T> {
  const result = await ctx.db.transaction(async (tx) => {
    await lockMapForChange(tx);
    return change(tx);
  });
  await recheckAddresses(ctx);
  ctx.live.toCustomers("zones:changed");
  return result;
}

export function saveZone(ctx: Context, zone: NamedZone): Promise<Zone> {
  return changeMap(ctx, async (tx) => {
    const { fields } = await planZone(tx, zone);
    await storeZone(tx, fields);
    return presentZone(fields);
  });
}

export function importZones(ctx: Context, items: NamedZone[], dryRun: boolean): Promise<ImportReport> {
  refuseRepeats(items, "id", ({ id }) => id);
  const load = async (tx: Tx): Promise<ImportReport> => {
    const report = [];
    for (const [index, zone] of items.entries()) {
      const { fields, outcome } = await planZone(tx, zone, `items.${index}.`);
      if (!dryRun && outcome !== "unchanged") await storeZone(tx, fields);
      report.push({ outcome });
    }
    return { items: report };
  };
  return dryRun ? ctx.db.transaction(load) : changeMap(ctx, load);
}
