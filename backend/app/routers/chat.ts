import { chatMessageSchema, conversationSchema } from "@gas-delivery/domain/schemas/chat";
import { idParams, listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import type { Router } from "../http/router";
import { conversationOf } from "../services/chat/conversations";
import { listMessages } from "../services/chat/history";

export const chatRouter: Router = (app, ctx) => {
  app.get(
    "/conversation",
    {
      config: { access: "customer" },
      schema: {
        summary: "The customer's one conversation with support",
        response: { 200: conversationSchema },
      },
    },
    ({ caller }) => conversationOf(ctx.db, caller.user.id),
  );

  app.get(
    "/conversations/:id/messages",
    {
      config: { access: "account" },
      schema: {
        summary: "A conversation's messages, for its customer or any agent",
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(chatMessageSchema) },
      },
    },
    ({ caller, params, query }) => listMessages(ctx, caller.user, params.id, query),
  );
};
