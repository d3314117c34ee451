import type { User } from "@gas-delivery/domain/schemas/account";
import { eq } from "drizzle-orm";
import { onlyRow, type Reader, type Tx } from "../../db/database";
import { users, type UserRow } from "../../db/schema/accounts";
import { param, statement } from "../../db/statement";
import { Refusal } from "../../lib/refusal";

export function presentUser(user: UserRow): User {
  return {
    id: user.id,
    authSubject: `${user.role}:${user.id}`,
    role: user.role,
    name: user.name,
    phone: user.phone,
    email: user.email ?? "",
    pointsBalance: user.pointsBalance,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function userByEmail(reader: Reader, email: string): Promise<UserRow | undefined> {
  const [user] = await reader.sql.select().from(users).where(eq(users.email, email));
  return user;
}

const selectForUpdate = statement((sql) =>
  sql
    .select()
    .from(users)
    .where(eq(users.id, param("userId")))
    .for("no key update"),
);

/** The one lock over all that is a user's. Every transaction that changes any of it takes this first. */
export async function lockUser(tx: Tx, userId: string): Promise<UserRow> {
  return onlyRow(await selectForUpdate(tx, { userId }));
}

/** The lock, for a user's own request: the account may have been deleted while the request waited. */
export async function lockCaller(tx: Tx, userId: string): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  if (user.deletedAt) throw new Refusal("unauthorized");
  return user;
}
