import { and, eq, gt, lt, sql } from "drizzle-orm";
import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Context } from "../../context";
import type { Database, Tx } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { addresses, zones, type AddressRow } from "../../db/schema/coverage";
import { param, statement } from "../../db/statement";
import { Refusal } from "../../lib/refusal";
import { announceCovered } from "./announce";
import { currentMap, heldMap } from "./zone-map";

const BATCH = 500;
const BATCHES_AT_ONCE = 3;

type SavedPin = Pick<AddressRow, "id" | "seq" | "userId" | "lat" | "lng" | "zoneId">;

const selectPins = statement((db) => {
  const { id, seq, userId, lat, lng, zoneId } = addresses;
  return db
    .select({ id, seq, userId, lat, lng, zoneId })
    .from(addresses)
    .where(gt(seq, param("afterSeq")))
    .orderBy(seq)
    .limit(BATCH);
});

const lastRuns = new WeakMap<Database, Promise<unknown>>();

/**
 * Places every saved address again if any zone changed since the last complete pass, and answers how many zones
 * that settled. Passes take turns within an instance; across instances they may overlap without harm.
 */
export function recheckAddresses(ctx: Context): Promise<number> {
  const run = Promise.allSettled([lastRuns.get(ctx.db)]).then(() => recheckIfDue(ctx));
  lastRuns.set(ctx.db, run);
  return run;
}

async function recheckIfDue(ctx: Context): Promise<number> {
  const changed = await ctx.db.sql
    .select({ id: zones.id, revision: zones.revision })
    .from(zones)
    .where(lt(zones.checkedRevision, zones.revision));
  if (changed.length === 0) return 0;

  const batches = misplacedPins(ctx);
  const work = async () => {
    for await (const pins of batches) await ctx.db.transaction((tx) => placeAgain(ctx, tx, pins));
  };
  // The embedded database is one session, where more batches at once would only make orders wait longer.
  await Promise.all(Array.from({ length: ctx.db.url ? BATCHES_AT_ONCE : 1 }, work));

  for (const { id, revision } of changed) {
    await ctx.db.sql
      .update(zones)
      .set({ checkedRevision: revision })
      .where(and(eq(zones.id, id), lt(zones.checkedRevision, revision)));
  }
  return changed.length;
}

async function* misplacedPins(ctx: Context): AsyncGenerator<SavedPin[]> {
  const locate = await currentMap(ctx);
  let afterSeq: number | undefined = 0;
  while (afterSeq !== undefined) {
    if (ctx.stopping.aborted) throw new Refusal("unavailable");
    const batch: SavedPin[] = await selectPins(ctx.db, { afterSeq });
    const misplaced = batch.filter((pin) => locate(pin) !== pin.zoneId);
    if (misplaced.length > 0) yield misplaced;
    afterSeq = batch[BATCH - 1]?.seq;
    await letOthersRun();
  }
}

async function placeAgain(ctx: Context, tx: Tx, pins: SavedPin[]): Promise<void> {
  // In the order of their ids, so that two passes cannot deadlock.
  const owners = sql.param(pins.map((pin) => pin.userId));
  await tx.sql.execute(sql`
    select count(*) from (
      select from ${users} where id = any(${owners}::uuid[]) order by id for no key update
    ) as locked`);

  const locate = await heldMap(ctx, tx);
  const moves = pins
    .map((pin) => ({ id: pin.id, lat: pin.lat, lng: pin.lng, before: pin.zoneId, after: locate(pin) }))
    .filter(({ before, after }) => before !== after);

  // An address that changed since it was read was placed then, by a map at least as new as the pass's.
  const moved = await tx.sql
    .update(addresses)
    .set({ zoneId: sql`move.after` })
    .from(
      sql`json_to_recordset(${JSON.stringify(moves)}::text::json) as move(id uuid, lat float8, lng float8, before text, after text)`,
    )
    .where(
      sql`${addresses.id} = move.id and (${addresses.lat}, ${addresses.lng}, ${addresses.zoneId}) is not distinct from (move.lat, move.lng, move.before)`,
    )
    .returning({
      id: addresses.id,
      userId: addresses.userId,
      becameCovered: sql<boolean>`move.before is null`,
    });

  tx.afterCommit(() => ctx.live.toUsers([...new Set(moved.map(({ userId }) => userId))], "account:changed"));
  const covered = moved.filter(({ becameCovered }) => becameCovered);
  await announceCovered(ctx, tx, covered);
}
