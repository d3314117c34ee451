import type { RefreshInput, Tokens } from "@gas-delivery/domain/schemas/account";
import { and, eq, gt, lte, ne, or } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { tokens, type TokenKind, type UserRow } from "../../db/schema/accounts";
import { Refusal } from "../../lib/refusal";
import { newSecret, sha256 } from "../../lib/secrets";
import { DAY, later, MINUTE } from "../../lib/time";
import { holdersOf, type Caller } from "./callers";
import { lockCaller, lockUser } from "./users";

const ACCESS_LIFE = 15 * MINUTE;
/** Households order every month or two, and should find themselves still signed in. */
const REFRESH_LIFE = 365 * DAY;
/** How long a used refresh token still works by itself: for a quick retry, or a second tab. */
const ROTATION_GRACE = 2 * MINUTE;

function tokenRow(kind: TokenKind, secret: string, { user, sessionId }: Caller, now: Date) {
  const expiresAt = later(now, kind === "access" ? ACCESS_LIFE : REFRESH_LIFE);
  return { hash: sha256(secret), kind, sessionId, userId: user.id, expiresAt };
}

export async function issueTokens(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  sessionId: string = randomUUID(),
): Promise<Tokens> {
  const now = ctx.clock.now();
  const issued = { accessToken: newSecret(), refreshToken: newSecret() };
  await tx.sql
    .insert(tokens)
    .values([
      tokenRow("access", issued.accessToken, { user, sessionId }, now),
      tokenRow("refresh", issued.refreshToken, { user, sessionId }, now),
    ]);
  return issued;
}

const retrySecret = ({ refreshToken, retryKey }: RefreshInput) => JSON.stringify([refreshToken, retryKey]);

const ofSession = ({ user, sessionId }: Caller) =>
  and(eq(tokens.userId, user.id), eq(tokens.sessionId, sessionId));

/** The session of a refresh token that still works, or that was last used with this same key. */
async function sessionOf(ctx: Context, tx: Tx, input: RefreshInput): Promise<Caller> {
  let [caller] = await holdersOf(ctx, tx, "refresh", [input.refreshToken]);
  if (!caller && input.retryKey) [caller] = await holdersOf(ctx, tx, "retry", [retrySecret(input)]);
  if (!caller) throw new Refusal("unauthorized");
  return caller;
}

/**
 * A used token dies after a short grace. Whoever used it with a `retryKey` can repeat that very request
 * however late, until the session's next rotation shows that an answer did arrive.
 */
export function refreshSession(ctx: Context, input: RefreshInput): Promise<Tokens> {
  return ctx.db.transaction(async (tx) => {
    await lockCaller(tx, (await sessionOf(ctx, tx, input)).user.id);
    // The session may have ended while this waited for the lock.
    const caller = await sessionOf(ctx, tx, input);
    const now = ctx.clock.now();
    const graceEnd = later(now, ROTATION_GRACE);
    const rotated = await tx.sql
      .update(tokens)
      .set({ expiresAt: graceEnd })
      .where(and(eq(tokens.hash, sha256(input.refreshToken)), gt(tokens.expiresAt, graceEnd)))
      .returning({ hash: tokens.hash });

    const superseded = rotated.length > 0 ? eq(tokens.kind, "retry") : undefined;
    await tx.sql.delete(tokens).where(and(ofSession(caller), or(lte(tokens.expiresAt, now), superseded)));
    if (input.retryKey) {
      await tx.sql
        .insert(tokens)
        .values(tokenRow("retry", retrySecret(input), caller, now))
        .onConflictDoNothing();
    }
    return issueTokens(ctx, tx, caller.user, caller.sessionId);
  });
}

export function endSession(ctx: Context, input: RefreshInput): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const caller = await sessionOf(ctx, tx, input);
    await lockUser(tx, caller.user.id);
    await tx.sql.delete(tokens).where(ofSession(caller));
    tx.afterCommit(() => ctx.live.disconnectSession(caller.sessionId));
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
