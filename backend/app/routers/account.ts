import { passwordChangeInput, profilePatch, userSchema } from "@gas-delivery/domain/schemas/account";
import { networkAddressOf } from "../http/request-limit";
import { noContent, type Router } from "../http/router";
import { deleteAccount } from "../services/accounts/deletion";
import { changePassword } from "../services/accounts/password-change";
import { changeProfile } from "../services/accounts/profile";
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
    ({ caller, body }) => changeProfile(ctx, caller.user.id, body),
  );

  app.delete(
    "/account",
    {
      config: { access: "customer" },
      schema: {
        summary: "Delete the account, unless an order, payment or invoice is in progress",
        response: noContent,
      },
    },
    async ({ caller }, reply) => {
      await deleteAccount(ctx, caller.user.id);
      return reply.code(204).send();
    },
  );

  app.post(
    "/account/password",
    {
      config: { access: "account" },
      schema: {
        summary: "Change the password and end the other sessions",
        body: passwordChangeInput,
        response: noContent,
      },
    },
    async (request, reply) => {
      await changePassword(ctx, request.caller, request.body, networkAddressOf(request));
      return reply.code(204).send();
    },
  );
};
