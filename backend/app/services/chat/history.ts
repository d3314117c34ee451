import type { ChatMessage } from "@gas-delivery/domain/schemas/chat";
import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import { and, desc, eq, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { pageBounds, toPage } from "../../db/paging";
import type { UserRow } from "../../db/schema/accounts";
import { chatMessages, type ChatMessageRow } from "../../db/schema/chat";
import { customerOf } from "./conversations";

export function presentMessage(row: ChatMessageRow): ChatMessage {
  const { id, conversationId, clientId, senderRole, text, orderId, orderNumber } = row;
  return {
    id,
    conversationId,
    sequence: row.seq,
    clientId,
    senderRole,
    text,
    orderId,
    orderNumber,
    sentAt: row.sentAt.toISOString(),
    state: "sent",
  };
}

export async function listMessages(
  ctx: Context,
  viewer: UserRow,
  conversationId: string,
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const customer = await customerOf(ctx.db, viewer, conversationId);
  const { before, fetch } = pageBounds(query);
  const rows = await ctx.db.sql
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.conversationId, customer.id), lt(chatMessages.seq, before)))
    .orderBy(desc(chatMessages.seq))
    .limit(fetch);
  return toPage(rows, query, (row) => row.seq, presentMessage);
}
