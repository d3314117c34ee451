import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { resetCodes, users } from "../../db/schema/accounts";
import { endSessions } from "./sessions";

/** Replaces the password of a user whose lock is held. Whoever got in with the old one, or holds a reset code, is out. */
export async function replacePassword(
  ctx: Context,
  tx: Tx,
  userId: string,
  passwordHash: string | null,
  keptSessionId?: string,
): Promise<void> {
  await endSessions(ctx, tx, userId, keptSessionId);
  await tx.sql.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await tx.sql.update(users).set({ passwordHash }).where(eq(users.id, userId));
}

/** Empties the row of a user whose lock is held, which frees the e-mail, and takes away every way in. */
export async function eraseIdentity(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await replacePassword(ctx, tx, userId, null);
  await tx.sql
    .update(users)
    .set({
      email: null,
      name: null,
      phone: null,
      pointsExpireOn: null,
      pointsExpireAt: null,
      deletedAt: ctx.clock.now(),
    })
    .where(eq(users.id, userId));
}
