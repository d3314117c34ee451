import { and, eq, gt, isNotNull, isNull, lte } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { inIdOrder } from "../../db/paging";
import { users } from "../../db/schema/accounts";
import { addMonths, DEFAULT_TIME_ZONE, startOfDay, wallClock } from "../../lib/time";
import { lockUser } from "../accounts/users";
import { postMovement } from "./ledger";

// The date is stored when it is promised, so a later change of the rule never takes points without notice.

function expiryFromToday(ctx: Context, months: number, timeZone = DEFAULT_TIME_ZONE) {
  const pointsExpireOn = addMonths(wallClock(ctx.clock.now(), timeZone).date, months);
  return { pointsExpireOn, pointsExpireAt: startOfDay(pointsExpireOn, timeZone) };
}

export async function postponeExpiry(ctx: Context, tx: Tx, userId: string, timeZone?: string): Promise<void> {
  const months = ctx.settings.pointsExpiryMonths;
  if (months)
    await tx.sql
      .update(users)
      .set(expiryFromToday(ctx, months, timeZone))
      .where(eq(users.id, userId));
}

/** At start. Switching the rule on gives every balance its full term; switching it off withdraws the dates. */
export async function adoptExpiryRule(ctx: Context): Promise<void> {
  const months = ctx.settings.pointsExpiryMonths;
  const update = ctx.db.sql.update(users);
  await (months
    ? update
        .set(expiryFromToday(ctx, months))
        .where(and(isNull(users.pointsExpireAt), gt(users.pointsBalance, 0)))
    : update.set({ pointsExpireOn: null, pointsExpireAt: null }).where(isNotNull(users.pointsExpireAt)));
}

export const expiryShownTo = (user: {
  pointsBalance: number;
  pointsExpireOn: string | null;
}): string | null => (user.pointsBalance > 0 ? user.pointsExpireOn : null);

export async function findLapsedUsers(
  ctx: Context,
  afterId: string,
  limit: number,
): Promise<{ id: string }[]> {
  if (!ctx.settings.pointsExpiryMonths) return [];
  return ctx.db.sql
    .select({ id: users.id })
    .from(users)
    .where(and(lte(users.pointsExpireAt, ctx.clock.now()), gt(users.id, afterId)))
    .orderBy(inIdOrder(users.id))
    .limit(limit);
}

export function expirePoints(ctx: Context, userId: string): Promise<boolean> {
  return ctx.db.transaction(async (tx) => {
    const { pointsExpireAt, pointsExpireOn, pointsBalance } = await lockUser(tx, userId);
    if (!pointsExpireAt || pointsExpireAt > ctx.clock.now()) return false;
    const eventKey = `${userId}:inactivity:${pointsExpireOn}`;
    await postMovement(ctx, tx, { userId, cause: "inactivity", points: -pointsBalance, eventKey });
    // Points that an open order gives back later get a term of their own.
    await postponeExpiry(ctx, tx, userId);
    tx.afterCommit(() => ctx.live.toUser(userId, "account:changed"));
    return true;
  });
}
