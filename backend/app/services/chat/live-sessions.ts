import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Reader } from "../../db/database";
import { tokens } from "../../db/schema/accounts";
import { Refusal } from "../../lib/refusal";
import type { Caller } from "../accounts/callers";

/** The ids of these callers' sessions that still stand. A socket outlives the access token that opened it. */
export async function standingSessions(
  ctx: Context,
  reader: Reader,
  callers: Caller[],
): Promise<Set<string>> {
  const userIds = callers.map(({ user }) => user.id);
  const rows = await reader.sql
    .selectDistinct({ sessionId: tokens.sessionId })
    .from(tokens)
    .where(
      and(
        sql`${tokens.userId} = any(${sql.param(userIds)}::uuid[])`,
        eq(tokens.kind, "refresh"),
        gt(tokens.expiresAt, ctx.clock.now()),
      ),
    );
  return new Set(rows.map(({ sessionId }) => sessionId));
}

export async function requireSession(ctx: Context, reader: Reader, caller: Caller): Promise<void> {
  const standing = await standingSessions(ctx, reader, [caller]);
  if (!standing.has(caller.sessionId)) throw new Refusal("unauthorized");
}
