import {
  type CloseInput,
  conversationDetailSchema,
  conversationSchema,
  conversationSummarySchema,
} from "@gas-delivery/domain/schemas/chat";
import { listOf } from "@gas-delivery/domain/schemas/common";

import { api } from "./client";

const summaryPage = listOf(conversationSummarySchema);
const pathOf = (conversationId: string) => `/console/conversations/${encodeURIComponent(conversationId)}`;

export const fetchOpenConversations = (cursor?: string) =>
  api.get("/console/conversations", summaryPage, { params: { cursor } });

export const fetchConversationDetail = (conversationId: string) =>
  api.get(pathOf(conversationId), conversationDetailSchema);

export const closeConversation = (conversationId: string, body: CloseInput) =>
  api.post(`${pathOf(conversationId)}/close`, conversationSchema, { body });
