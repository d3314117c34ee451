import { zoneAt } from "@gas-delivery/domain/coverage";
import type { Pin } from "@gas-delivery/domain/geo";
import type { Coverage, ZonePolygon } from "@gas-delivery/domain/schemas/zone";
import { eq, inArray, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database, Reader, Tx } from "../../db/database";
import { zones } from "../../db/schema/coverage";
import { statement } from "../../db/statement";
import { narrowByLatitude } from "./geometry";

/** The id of the active zone that holds a pin. */
type Locate = (pin: Pin) => string | null;

interface Shape {
  revision: number;
  around(pin: Pin): ZonePolygon | null;
}

const shapesByDatabase = new WeakMap<Database, Map<string, Shape>>();

const selectRevisions = statement((db) =>
  db.select({ id: zones.id, revision: zones.revision }).from(zones).where(eq(zones.active, true)),
);

/** Revisions are read every time, so a zone that another instance changed is never stale here. */
export async function currentMap(ctx: Context, reader: Reader = ctx.db): Promise<Locate> {
  const shapes = shapesByDatabase.get(ctx.db) ?? new Map<string, Shape>();
  shapesByDatabase.set(ctx.db, shapes);

  const active = await selectRevisions(reader);
  const stale = active
    .filter(({ id, revision }) => shapes.get(id)?.revision !== revision)
    .map(({ id }) => id);
  if (stale.length > 0) {
    for (const { id, revision, polygon } of await reader.sql
      .select()
      .from(zones)
      .where(inArray(zones.id, stale))) {
      if (revision > (shapes.get(id)?.revision ?? 0))
        shapes.set(id, { revision, around: narrowByLatitude(polygon) });
    }
  }

  return (pin) => {
    const near = active.flatMap(({ id }) => {
      const polygon = shapes.get(id)?.around(pin);
      return polygon ? [{ id, active: true, polygon }] : [];
    });
    return zoneAt(pin, near)?.id ?? null;
  };
}

/**
 * The map, kept from changing until `tx` ends. An address is thus either saved before a zone changes, where
 * the recheck finds it, or placed by the new shape. Take it after the lock of any user.
 */
export async function heldMap(ctx: Context, tx: Tx): Promise<Locate> {
  await tx.sql.execute(sql`select pg_advisory_xact_lock_shared(hashtext('zone map'))`);
  return currentMap(ctx, tx);
}

export async function lockMapForChange(tx: Tx): Promise<void> {
  await tx.sql.execute(sql`select pg_advisory_xact_lock(hashtext('zone map'))`);
}

export async function coverageAt(ctx: Context, pin: Pin): Promise<Coverage> {
  const zoneId = (await currentMap(ctx))(pin);
  return { inCoverage: zoneId !== null, zoneId };
}
