import {
  loginInput,
  refreshInput,
  registerInput,
  sessionSchema,
  tokensSchema,
} from "@gas-delivery/domain/schemas/account";
import { noContent, type Router } from "../http/router";
import { endSession, refreshSession } from "../services/accounts/sessions";
import { register, signIn } from "../services/accounts/sign-in";

const config = { access: "public" } as const;

export const authRouter: Router = (app, ctx) => {
  app.post(
    "/auth/register",
    {
      config,
      schema: { summary: "Create an account", body: registerInput, response: { 201: sessionSchema } },
    },
    async ({ body }, reply) => reply.code(201).send(await register(ctx, body)),
  );

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: loginInput, response: { 200: sessionSchema } } },
    ({ body }) => signIn(ctx, body),
  );

  app.post(
    "/auth/refresh",
    {
      config,
      schema: {
        summary: "Trade a refresh token for new tokens",
        body: refreshInput,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(ctx, body.refreshToken),
  );

  app.post(
    "/auth/logout",
    { config, schema: { summary: "End a session", body: refreshInput, response: noContent } },
    async ({ body }, reply) => {
      await endSession(ctx, body.refreshToken);
      return reply.code(204).send();
    },
  );
};
