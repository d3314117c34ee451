import { and, eq, gt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Reader } from "../../db/database";
import { firstOf, wholeRow } from "../../db/packed";
import { tokens, users, type TokenKind, type UserRow } from "../../db/schema/accounts";
import { param, statement } from "../../db/statement";
import { batched } from "../../lib/batched";
import { Refusal } from "../../lib/refusal";
import { sha256 } from "../../lib/secrets";

export interface Caller {
  user: UserRow;
  sessionId: string;
}

const selectHolders = statement((db) =>
  db
    .select({
      hash: tokens.hash,
      sessionId: tokens.sessionId,
      user: firstOf(wholeRow(users), sql`from ${users} where ${users.id} = ${tokens.userId}`).field,
    })
    .from(tokens)
    .where(
      and(
        // The subquery hides the list's length, for which PostgreSQL would plan the statement anew each time.
        sql`${tokens.hash} = any((select ${param("hashes")}::text[])::text[])`,
        eq(tokens.kind, param("kind")),
        gt(tokens.expiresAt, param("now")),
      ),
    ),
);

/** Whose each of these tokens is, or null for one that is unknown or has expired. */
export async function holdersOf(
  ctx: Context,
  reader: Reader,
  kind: TokenKind,
  secrets: readonly string[],
): Promise<(Caller | null)[]> {
  const hashes = secrets.map(sha256);
  const rows = await selectHolders(reader, { hashes, kind, now: ctx.clock.now().toISOString() });
  const holders = new Map(rows.map(({ hash, user, sessionId }) => [hash, user && { user, sessionId }]));
  return hashes.map((hash) => holders.get(hash) ?? null);
}

const holderOfAccess = batched((ctx, secrets: readonly string[]) =>
  holdersOf(ctx, ctx.db, "access", secrets),
);

/** Tokens are looked up on every request, so that ending a session takes effect at once on every instance. */
export async function identify(ctx: Context, accessToken: string): Promise<Caller> {
  const caller = await holderOfAccess(ctx, accessToken);
  if (!caller) throw new Refusal("unauthorized");
  return caller;
}
