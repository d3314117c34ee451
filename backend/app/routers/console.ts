import {
  closeInput,
  conversationDetailSchema,
  conversationSchema,
  conversationSummarySchema,
} from "@gas-delivery/domain/schemas/chat";
import { idParams, listOf, pageQuery } from "@gas-delivery/domain/schemas/common";
import type { Router } from "../http/router";
import { closeConversation, describeConversation, listOpenConversations } from "../services/chat/console";

export const consoleRouter: Router = (app, ctx) => {
  const config = { access: "agent" } as const;

  app.get(
    "/console/conversations",
    {
      config,
      schema: {
        summary: "Open conversations, the one with the latest message first",
        querystring: pageQuery,
        response: { 200: listOf(conversationSummarySchema) },
      },
    },
    ({ query }) => listOpenConversations(ctx, query),
  );

  app.get(
    "/console/conversations/:id",
    {
      config,
      schema: {
        summary: "A conversation's customer and their last orders",
        params: idParams,
        response: { 200: conversationDetailSchema },
      },
    },
    ({ caller, params }) => describeConversation(ctx, caller.user, params.id),
  );

  app.post(
    "/console/conversations/:id/close",
    {
      config,
      schema: {
        summary: "Close a conversation until its next message",
        params: idParams,
        body: closeInput,
        response: { 200: conversationSchema },
      },
    },
    ({ caller, params, body }) => closeConversation(ctx, caller.user, params.id, body),
  );
};
