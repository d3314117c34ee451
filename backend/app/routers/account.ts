import { profilePatch, userSchema } from "@gas-delivery/domain/schemas/account";
import type { Router } from "../http/router";
import { updateProfile } from "../services/accounts/profile";
import { presentUser } from "../services/accounts/users";

export const accountRouter: Router = (app, ctx) => {
  app.get(
    "/account",
    {
      config: { access: "account" },
      schema: { summary: "The signed-in user", response: { 200: userSchema } },
    },
    ({ caller }) => presentUser(caller.user),
  );

  app.patch(
    "/account",
    {
      config: { access: "customer" },
      schema: { summary: "Change the name or the phone", body: profilePatch, response: { 200: userSchema } },
    },
    ({ caller, body }) => updateProfile(ctx, caller.user.id, body),
  );
};
