import type { Language } from "@gas-delivery/domain/messages";
import {
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type PasswordReset,
  type ResetCode,
  type Session,
} from "@gas-delivery/domain/schemas/account";
import { and, eq, gt, inArray, lt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { Context } from "../../context";
import { resetCodes, users } from "../../db/schema/accounts";
import { invalidField, Refusal } from "../../lib/refusal";
import { later, MINUTE } from "../../lib/time";
import { replacePassword } from "./identity";
import { hashPassword, passwordMatches } from "./passwords";
import { resetMail } from "./reset-mail";
import { issueTokens } from "./sessions";
import { countAttempt, guess } from "./throttle";
import { lockUser, presentUser, userByEmail } from "./users";

const TRIES_PER_CODE = 5;

const wrongCode = () => invalidField("code", "wrong_reset_code");

/** Replaces the account's code, if the e-mail has an account. */
async function newCodeFor(ctx: Context, email: string): Promise<ResetCode | null> {
  const user = await userByEmail(ctx.db, email);
  if (!user) return null;
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, "0");
  const expiresAt = later(ctx.clock.now(), RESET_CODE_MINUTES * MINUTE);
  // There are so few codes that a fast hash would hide nothing.
  const fresh = { codeHash: await hashPassword(code), attempts: 0, expiresAt };
  return ctx.db.transaction(async (tx) => {
    if ((await lockUser(tx, user.id)).deletedAt) return null;
    await tx.sql
      .insert(resetCodes)
      .values({ userId: user.id, ...fresh })
      .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
    return { code, expiresAt: expiresAt.toISOString() };
  });
}

/** For the back office, which has made sure by other means that it is talking to the account's owner. */
export async function issueResetCode(ctx: Context, email: string): Promise<ResetCode> {
  const issued = await newCodeFor(ctx, email);
  if (!issued) throw new Refusal("not_found", { field: "email", message: "unknown_email" });
  return issued;
}

/** Answers before it looks for the account, so that neither the answer nor its timing tells whether there is one. */
export async function mailResetCode(
  ctx: Context,
  email: string,
  language: Language,
  networkAddress: string,
): Promise<void> {
  const { mail } = ctx.gateways;
  if (!mail) throw new Refusal("not_offered");
  await countAttempt(ctx, { action: "resetMail", email, networkAddress });
  void ctx.background.start("mailing a reset code", async () => {
    const issued = await newCodeFor(ctx, email);
    if (issued) await mail.send({ to: email, ...resetMail[language](ctx.settings.companyName, issued.code) });
  });
}

/** Uses up one of the code's tries in a single statement, so that simultaneous guesses get no more. */
async function takeTry(ctx: Context, email: string) {
  const owner = ctx.db.sql.select({ id: users.id }).from(users).where(eq(users.email, email));
  const [stored] = await ctx.db.sql
    .update(resetCodes)
    .set({ attempts: sql`${resetCodes.attempts} + 1` })
    .where(
      and(
        inArray(resetCodes.userId, owner),
        lt(resetCodes.attempts, TRIES_PER_CODE),
        gt(resetCodes.expiresAt, ctx.clock.now()),
      ),
    )
    .returning();
  return stored;
}

export function resetPassword(
  ctx: Context,
  { email, code, newPassword }: PasswordReset,
  networkAddress: string,
): Promise<Session> {
  return guess(ctx, { action: "resetCode", email, networkAddress }, async () => {
    const stored = await takeTry(ctx, email);
    const matches = await passwordMatches(code, stored?.codeHash);
    if (!stored || !matches) throw wrongCode();
    const passwordHash = await hashPassword(newPassword);

    return ctx.db.transaction(async (tx) => {
      const user = await lockUser(tx, stored.userId);
      // It may have been used or replaced while it was being checked.
      const sameCode = and(eq(resetCodes.userId, user.id), eq(resetCodes.codeHash, stored.codeHash));
      if ((await tx.sql.$count(resetCodes, sameCode)) === 0) throw wrongCode();
      await replacePassword(ctx, tx, user.id, passwordHash);
      return { ...(await issueTokens(ctx, tx, user)), user: presentUser(user) };
    });
  });
}
