import {
  loginInput,
  passwordResetInput,
  refreshInput,
  registerInput,
  resetCodeSchema,
  resetRequestInput,
  sessionSchema,
  tokensSchema,
} from "@gas-delivery/domain/schemas/account";
import { languageOf } from "../http/language";
import { networkAddressOf } from "../http/request-limit";
import { noContent, type Router } from "../http/router";
import { issueResetCode, mailResetCode, resetPassword } from "../services/accounts/password-reset";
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
    async (request, reply) =>
      reply.code(201).send(await register(ctx, request.body, networkAddressOf(request))),
  );

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: loginInput, response: { 200: sessionSchema } } },
    (request) => signIn(ctx, request.body, networkAddressOf(request)),
  );

  app.post(
    "/auth/refresh",
    {
      config,
      schema: {
        summary: "Trade a refresh token for new tokens",
        description:
          "The token stops working 2 minutes after its first use. Sent with a `retryKey`, " +
          "the same request can be repeated until a newer refresh token is used.",
        body: refreshInput,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(ctx, body),
  );

  app.post(
    "/auth/logout",
    { config, schema: { summary: "End a session", body: refreshInput, response: noContent } },
    async ({ body }, reply) => {
      await endSession(ctx, body);
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/forgot-password",
    {
      config,
      schema: {
        summary: "Mail a reset code, if the e-mail has an account",
        body: resetRequestInput,
        response: noContent,
      },
    },
    async (request, reply) => {
      await mailResetCode(ctx, request.body.email, languageOf(request), networkAddressOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/reset-password",
    {
      config,
      schema: {
        summary: "Set a new password with a reset code, and sign in",
        body: passwordResetInput,
        response: { 200: sessionSchema },
      },
    },
    (request) => resetPassword(ctx, request.body, networkAddressOf(request)),
  );

  app.post(
    "/backoffice/reset-codes",
    {
      config: { access: "backoffice" },
      schema: {
        summary: "Issue a reset code to pass on to an account's owner",
        body: resetRequestInput,
        response: { 201: resetCodeSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await issueResetCode(ctx, body.email)),
  );
};
