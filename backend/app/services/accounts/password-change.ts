import type { PasswordChange } from "@gas-delivery/domain/schemas/account";
import type { Context } from "../../context";
import { invalidField } from "../../lib/refusal";
import { replacePassword } from "./identity";
import { hashPassword, passwordMatches } from "./passwords";
import type { Caller } from "./callers";
import { guess } from "./throttle";
import { lockCaller } from "./users";

// Not a 401, which would make the app sign out.
const wrongPassword = () => invalidField("currentPassword", "wrong_password");

export function changePassword(
  ctx: Context,
  { user, sessionId }: Caller,
  { currentPassword, newPassword }: PasswordChange,
  networkAddress: string,
): Promise<void> {
  return guess(ctx, { action: "password", email: user.email ?? "", networkAddress }, async () => {
    if (!(await passwordMatches(currentPassword, user.passwordHash))) throw wrongPassword();
    const passwordHash = await hashPassword(newPassword);
    await ctx.db.transaction(async (tx) => {
      // It may have been changed or reset while it was being checked.
      if ((await lockCaller(tx, user.id)).passwordHash !== user.passwordHash) throw wrongPassword();
      await replacePassword(ctx, tx, user.id, passwordHash, sessionId);
    });
  });
}
