import type { Credentials, Role, Session } from "@gas-delivery/domain/schemas/account";
import type { Context } from "../../context";
import { users, type UserRow } from "../../db/schema/accounts";
import { Refusal } from "../../lib/refusal";
import { hashPassword, passwordMatches } from "./passwords";
import { issueTokens } from "./sessions";
import { countAttempt, guess } from "./throttle";
import { lockUser, presentUser, userByEmail } from "./users";

export async function createUser(
  ctx: Context,
  role: Role,
  person: Credentials & { name?: string },
): Promise<UserRow> {
  const { email, name } = person;
  const passwordHash = await hashPassword(person.password);
  const [user] = await ctx.db.sql
    .insert(users)
    .values({ role, email, name, passwordHash, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new Refusal("email_taken", { field: "email" });
  return user;
}

function openSession(ctx: Context, checked: UserRow): Promise<Session> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockUser(tx, checked.id);
    // The password may have been changed, or the account deleted, while it was being checked.
    if (user.passwordHash !== checked.passwordHash) throw new Refusal("invalid_credentials");
    return { ...(await issueTokens(ctx, tx, user)), user: presentUser(user) };
  });
}

export async function register(
  ctx: Context,
  credentials: Credentials,
  networkAddress: string,
): Promise<Session> {
  await countAttempt(ctx, { action: "register", email: credentials.email, networkAddress });
  return openSession(ctx, await createUser(ctx, "customer", credentials));
}

export function signIn(
  ctx: Context,
  { email, password }: Credentials,
  networkAddress: string,
): Promise<Session> {
  return guess(ctx, { action: "password", email, networkAddress }, async () => {
    const user = await userByEmail(ctx.db, email);
    const matches = await passwordMatches(password, user?.passwordHash);
    if (!user || !matches) throw new Refusal("invalid_credentials");
    return openSession(ctx, user);
  });
}
