import type { ProfilePatch, User } from "@gas-delivery/domain/schemas/account";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { invalidField } from "../../lib/refusal";
import { lockCaller, presentUser } from "./users";

export function changeProfile(ctx: Context, userId: string, patch: ProfilePatch): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockCaller(tx, userId);
    for (const field of ["name", "phone"] as const) {
      if (patch[field] === null && user[field] !== null) throw invalidField(field, "required");
    }
    const profile = { name: patch.name ?? user.name, phone: patch.phone ?? user.phone };
    await tx.sql.update(users).set(profile).where(eq(users.id, userId));
    return presentUser({ ...user, ...profile });
  });
}
