import {
  MAX_MESSAGES_PER_MINUTE,
  type ChatMessage,
  type MessageInput,
} from "@gas-delivery/domain/schemas/chat";
import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, type Tx } from "../../db/database";
import { chatMessages, conversations } from "../../db/schema/chat";
import { orders } from "../../db/schema/orders";
import { Refusal } from "../../lib/refusal";
import { later, MINUTE } from "../../lib/time";
import type { Caller } from "../accounts/callers";
import { notify } from "../notifications";
import { lockConversation } from "./conversations";
import { presentMessage } from "./history";
import { requireSession } from "./live-sessions";

export const tooManyMessages = (): Refusal =>
  new Refusal("rate_limited", { message: "too_many_messages", values: { max: MAX_MESSAGES_PER_MINUTE } });

const writtenBy = (senderId: string, conversationId: string) =>
  and(eq(chatMessages.conversationId, conversationId), eq(chatMessages.senderId, senderId));

/** Counts what is stored, so the limit holds across instances and a retry costs nothing. */
async function checkRate(ctx: Context, tx: Tx, senderId: string, conversationId: string): Promise<void> {
  const [oldestCounted] = await tx.sql
    .select({ sentAt: chatMessages.sentAt })
    .from(chatMessages)
    .where(writtenBy(senderId, conversationId))
    .orderBy(desc(chatMessages.seq))
    .offset(MAX_MESSAGES_PER_MINUTE - 1)
    .limit(1);
  if (oldestCounted && later(oldestCounted.sentAt, MINUTE) > ctx.clock.now()) throw tooManyMessages();
}

async function linkToOrder(tx: Tx, customerId: string, orderId: string) {
  const [link] = await tx.sql
    .select({ orderId: orders.id, orderNumber: orders.number })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.userId, customerId)));
  if (!link) throw new Refusal("not_found", { field: "orderId" });
  return link;
}

/** Stores a message and opens its conversation. A `clientId` used before answers with the message it stored. */
export function sendMessage(ctx: Context, caller: Caller, input: MessageInput): Promise<ChatMessage> {
  const { id: senderId, role: senderRole } = caller.user;
  const { conversationId, clientId, text, orderId } = input;

  return ctx.db.transaction(async (tx) => {
    const customer = await lockConversation(tx, caller.user, conversationId);
    await requireSession(ctx, tx, caller);
    const [earlier] = await tx.sql
      .select()
      .from(chatMessages)
      .where(and(writtenBy(senderId, conversationId), eq(chatMessages.clientId, clientId)));
    if (earlier) return presentMessage(earlier);

    if (ctx.settings.rateLimits) await checkRate(ctx, tx, senderId, conversationId);
    const link = orderId ? await linkToOrder(tx, customer.id, orderId) : null;
    await tx.sql
      .insert(conversations)
      .values({ id: conversationId, userId: customer.id })
      .onConflictDoNothing();
    const message = presentMessage(
      onlyRow(
        await tx.sql
          .insert(chatMessages)
          .values({ conversationId, senderId, senderRole, clientId, text, ...link, sentAt: ctx.clock.now() })
          .returning(),
      ),
    );
    await tx.sql
      .update(conversations)
      .set({ open: true, lastMessageSeq: message.sequence })
      .where(eq(conversations.id, conversationId));

    tx.afterCommit(() => {
      ctx.live.toUser(customer.id, "message:new", message);
      ctx.live.toAgents("message:new", message);
    });
    if (senderRole === "agent") await notify(ctx, tx, customer.id, "chat_reply");
    return message;
  });
}

export async function announceTyping(ctx: Context, agent: Caller, conversationId: string): Promise<void> {
  await requireSession(ctx, ctx.db, agent);
  ctx.live.toUser(conversationId, "agent:typing", { conversationId });
}
