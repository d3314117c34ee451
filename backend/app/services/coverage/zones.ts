import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { ZoneInput } from "@gas-delivery/domain/schemas/coverage-admin";
import type { Zone } from "@gas-delivery/domain/schemas/zone";
import { and, desc, eq, lt } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { zones, type ZoneRow } from "../../db/schema/coverage";
import { invalidField } from "../../lib/refusal";
import { DEFAULT_TIME_ZONE } from "../../lib/time";
import { pointInside } from "./geometry";
import { recheckAddresses } from "./recheck";
import { lockMapForChange } from "./zone-map";

type ZoneFields = Omit<ZoneRow, "seq" | "checkedRevision">;

function presentHeading({ id, name, active, timeZone, centerLat, centerLng }: Omit<ZoneFields, "polygon">) {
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

export async function storeZone(tx: Tx, id: string, input: ZoneInput): Promise<Zone> {
  const { name, polygon } = input;
  const center = pointInside(polygon);
  if (!center) throw invalidField("polygon", "geojson_no_polygon");
  const [old] = await tx.sql.select().from(zones).where(eq(zones.id, id));
  const active = input.active ?? old?.active ?? true;
  const coversTheSame = old?.active === active && isDeepStrictEqual(old.polygon, polygon);
  const fields = {
    id,
    name,
    polygon,
    active,
    timeZone: input.timeZone ?? old?.timeZone ?? DEFAULT_TIME_ZONE,
    centerLat: center.lat,
    centerLng: center.lng,
    revision: (old?.revision ?? 0) + (coversTheSame ? 0 : 1),
  };
  await (old
    ? tx.sql.update(zones).set(fields).where(eq(zones.id, id))
    : tx.sql.insert(zones).values(fields));
  return presentZone(fields);
}

export async function saveZone(ctx: Context, id: string, input: ZoneInput): Promise<Zone> {
  const zone = await ctx.db.transaction(async (tx) => {
    await lockMapForChange(tx);
    return storeZone(tx, id, input);
  });
  await recheckAddresses(ctx);
  return zone;
}
