import { inArray, lte } from "drizzle-orm";
import type { Context } from "../../context";
import { resetCodes, throttles, tokens } from "../../db/schema/accounts";

const BATCH = 5000;

const EXPIRING = [
  { table: tokens, key: tokens.hash, end: tokens.expiresAt },
  { table: resetCodes, key: resetCodes.userId, end: resetCodes.expiresAt },
  { table: throttles, key: throttles.key, end: throttles.resetsAt },
];

/** Only tidies: whatever reads these rows checks their expiry itself. Answers how many it removed. */
export async function sweepExpired(ctx: Context): Promise<number> {
  let removed = 0;
  for (const { table, key, end } of EXPIRING) {
    for (let last = BATCH; last === BATCH && !ctx.stopping.aborted; removed += last) {
      const batch = ctx.db.sql
        .select({ key })
        .from(table)
        .where(lte(end, ctx.clock.now()))
        .limit(BATCH)
        .for("update", { skipLocked: true });
      last = (await ctx.db.sql.delete(table).where(inArray(key, batch)).returning({ key })).length;
    }
  }
  return removed;
}
