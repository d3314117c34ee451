import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../db/database";
import { throttles } from "../../db/schema/accounts";
import { Refusal } from "../../lib/refusal";
import { sha256 } from "../../lib/secrets";
import { DAY, HOUR, later, MINUTE, SECOND } from "../../lib/time";

interface Limit {
  max: number;
  per: number;
}

/**
 * `pair` is one account from one network address, and is the limit that a guesser meets. The other two are
 * loose: a whole town can share a carrier's address, and a tight `account` would let anyone shut its owner out.
 */
interface Limits {
  pair: Limit;
  account?: Limit;
  address: Limit;
}

export const THROTTLES = {
  password: {
    pair: { max: 10, per: 15 * MINUTE },
    account: { max: 50, per: HOUR },
    address: { max: 500, per: 15 * MINUTE },
  },
  register: {
    pair: { max: 10, per: 15 * MINUTE },
    address: { max: 300, per: HOUR },
  },
  resetMail: {
    pair: { max: 3, per: HOUR },
    account: { max: 10, per: HOUR },
    address: { max: 100, per: HOUR },
  },
  resetCode: {
    pair: { max: 10, per: HOUR },
    address: { max: 300, per: HOUR },
  },
} satisfies Record<string, Limits>;

/** How long an address from which an account's owner has proved themselves answers only to the `pair` limit. */
const FAMILIAR_FOR = 90 * DAY;

interface Attempt {
  action: keyof typeof THROTTLES;
  email: string;
  networkAddress: string;
}

const keyOf = (...parts: string[]): string => sha256(JSON.stringify(parts));

const familiarKey = ({ email, networkAddress }: Attempt): string => keyOf("familiar", email, networkAddress);

async function isFamiliar(ctx: Context, attempt: Attempt): Promise<boolean> {
  const current = and(eq(throttles.key, familiarKey(attempt)), gt(throttles.resetsAt, ctx.clock.now()));
  return (await ctx.db.sql.$count(throttles, current)) > 0;
}

/** Always in the same order, so that simultaneous attempts cannot deadlock. */
async function countersFor(ctx: Context, attempt: Attempt): Promise<(Limit & { key: string })[]> {
  const { action, email, networkAddress } = attempt;
  const { pair, account, address }: Limits = THROTTLES[action];
  const stranger = !(await isFamiliar(ctx, attempt));
  return [
    { ...pair, key: keyOf(action, "pair", email, networkAddress) },
    stranger && account && { ...account, key: keyOf(action, "account", email) },
    stranger && { ...address, key: keyOf(action, "address", networkAddress) },
  ].filter((counter) => typeof counter === "object");
}

/** Counts an attempt, or refuses it and counts nothing. Answers the keys that it counted under. */
export async function countAttempt(ctx: Context, attempt: Attempt): Promise<string[]> {
  if (!ctx.settings.rateLimits) return [];
  const counters = await countersFor(ctx, attempt);
  const now = ctx.clock.now();
  const lapsed = sql`${throttles.resetsAt} <= ${now.toISOString()}`;

  await ctx.db.transaction(async (tx) => {
    for (const { key, max, per } of counters) {
      const rows = await tx.sql
        .insert(throttles)
        .values({ key, count: 1, resetsAt: later(now, per) })
        .onConflictDoUpdate({
          target: throttles.key,
          set: {
            count: sql`case when ${lapsed} then 1 else ${throttles.count} + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${throttles.resetsAt} end`,
          },
        })
        .returning();
      const counted = onlyRow(rows);
      if (counted.count > max) {
        const retryAfterSeconds = Math.ceil((counted.resetsAt.getTime() - now.getTime()) / SECOND);
        throw new Refusal("rate_limited", { retryAfterSeconds });
      }
    }
  });
  return counters.map(({ key }) => key);
}

/**
 * Runs the check of a secret. The guess is counted first, so that simultaneous guesses cannot overrun a limit
 * and a refused one costs no hashing. A right guess is given back.
 */
export async function guess<Result>(
  ctx: Context,
  attempt: Attempt,
  check: () => Promise<Result>,
): Promise<Result> {
  const keys = await countAttempt(ctx, attempt);
  const result = await check();
  if (keys.length > 0) await ctx.background.start("giving back a guess", () => giveBack(ctx, attempt, keys));
  return result;
}

async function giveBack(ctx: Context, attempt: Attempt, keys: string[]): Promise<void> {
  for (const key of keys) {
    await ctx.db.sql
      .update(throttles)
      .set({ count: sql`greatest(${throttles.count} - 1, 0)` })
      .where(eq(throttles.key, key));
  }
  const resetsAt = later(ctx.clock.now(), FAMILIAR_FOR);
  await ctx.db.sql
    .insert(throttles)
    .values({ key: familiarKey(attempt), count: 0, resetsAt })
    .onConflictDoUpdate({ target: throttles.key, set: { resetsAt } });
}
