import { chatMessageSchema } from "@gas-delivery/domain/schemas/chat";
import { listOf } from "@gas-delivery/domain/schemas/common";

import { api } from "./client";

const PAGE_SIZE = 50;
const messagePage = listOf(chatMessageSchema);

export const fetchMessages = (conversationId: string, cursor?: string) =>
  api.get(`/conversations/${encodeURIComponent(conversationId)}/messages`, messagePage, {
    params: { cursor, limit: PAGE_SIZE },
  });
