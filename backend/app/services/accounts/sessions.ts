import type { Tokens } from "@gas-delivery/domain/schemas/account";
import { and, eq, gt, lte, ne, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../../context";
import type { Reader, Tx } from "../../db/database";
import { tokens, users, type UserRow } from "../../db/schema/accounts";
import { param, statement } from "../../db/statement";
import { Refusal } from "../../lib/refusal";
import { newSecret, sha256 } from "../../lib/secrets";
import { DAY, later, MINUTE } from "../../lib/time";
import { lockCaller, lockUser } from "./users";

const ACCESS_LIFE = 15 * MINUTE;
/** Households order every month or two, and should find themselves still signed in. */
const REFRESH_LIFE = 365 * DAY;
/** How long a used refresh token still works, in case the reply that replaced it was lost. */
const ROTATION_GRACE = 2 * MINUTE;

export interface Caller {
  user: UserRow;
  sessionId: string;
}

const selectHolder = statement((db) =>
  db
    .select({ user: users, sessionId: tokens.sessionId })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(
      and(eq(tokens.hash, param("hash")), eq(tokens.kind, param("kind")), gt(tokens.expiresAt, param("now"))),
    ),
);

async function holderOf(
  ctx: Context,
  reader: Reader,
  kind: "access" | "refresh",
  token: string,
): Promise<Caller> {
  const [caller] = await selectHolder(reader, {
    hash: sha256(token),
    kind,
    now: ctx.clock.now().toISOString(),
  });
  if (!caller) throw new Refusal("unauthorized");
  return caller;
}

/** Tokens are looked up on every request, so that ending a session takes effect at once on every instance. */
export const identify = (ctx: Context, accessToken: string): Promise<Caller> =>
  holderOf(ctx, ctx.db, "access", accessToken);

export async function issueTokens(
  ctx: Context,
  tx: Tx,
  userId: string,
  sessionId: string = randomUUID(),
): Promise<Tokens> {
  const now = ctx.clock.now();
  const issued = { accessToken: newSecret(), refreshToken: newSecret() };
  await tx.sql.insert(tokens).values([
    {
      hash: sha256(issued.accessToken),
      kind: "access",
      sessionId,
      userId,
      expiresAt: later(now, ACCESS_LIFE),
    },
    {
      hash: sha256(issued.refreshToken),
      kind: "refresh",
      sessionId,
      userId,
      expiresAt: later(now, REFRESH_LIFE),
    },
  ]);
  return issued;
}

export function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  return ctx.db.transaction(async (tx) => {
    const { user, sessionId } = await holderOf(ctx, tx, "refresh", refreshToken);
    await lockCaller(tx, user.id);
    // The session may have ended while this waited for the lock.
    await holderOf(ctx, tx, "refresh", refreshToken);
    const now = ctx.clock.now();
    const ofSession = and(eq(tokens.userId, user.id), eq(tokens.sessionId, sessionId));
    await tx.sql.delete(tokens).where(and(ofSession, lte(tokens.expiresAt, now)));
    await tx.sql
      .update(tokens)
      .set({ expiresAt: sql`least(${tokens.expiresAt}, ${later(now, ROTATION_GRACE).toISOString()})` })
      .where(eq(tokens.hash, sha256(refreshToken)));
    return issueTokens(ctx, tx, user.id, sessionId);
  });
}

export function endSession(ctx: Context, refreshToken: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { user, sessionId } = await holderOf(ctx, tx, "refresh", refreshToken);
    await lockUser(tx, user.id);
    await tx.sql.delete(tokens).where(and(eq(tokens.userId, user.id), eq(tokens.sessionId, sessionId)));
    tx.afterCommit(() => ctx.live.disconnectSession(sessionId));
  });
}

/** Ends every session of a user whose lock is held, or all but one. */
export async function endSessions(
  ctx: Context,
  tx: Tx,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.sql
    .delete(tokens)
    .where(and(eq(tokens.userId, userId), keptSessionId ? ne(tokens.sessionId, keptSessionId) : undefined));
  tx.afterCommit(() => ctx.live.disconnectUser(userId, keptSessionId));
}
