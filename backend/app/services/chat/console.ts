import type {
  CloseInput,
  Conversation,
  ConversationDetail,
  ConversationSummary,
  CustomerContact,
} from "@gas-delivery/domain/schemas/chat";
import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import { and, desc, eq, lt, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { pageBounds, toPage } from "../../db/paging";
import { users, type UserRow } from "../../db/schema/accounts";
import { chatMessages, conversations } from "../../db/schema/chat";
import { orders } from "../../db/schema/orders";
import { presentUser } from "../accounts/users";
import { presentOrder } from "../orders/present";
import { conversationOf, customerOf, lockConversation } from "./conversations";
import { presentMessage } from "./history";

const ORDERS_SHOWN = 5;

function presentContact(customer: UserRow): CustomerContact {
  const { name, phone, email, pointsBalance } = presentUser(customer);
  return { name, phone, email, pointsBalance };
}

export async function listOpenConversations(
  ctx: Context,
  query: PageQuery,
): Promise<Page<ConversationSummary>> {
  const { before, fetch } = pageBounds(query);
  // The page is cut before the joins, or PostgreSQL would make them for every open conversation.
  const page = ctx.db.sql
    .select()
    .from(conversations)
    .where(and(sql`${conversations.open}`, lt(conversations.lastMessageSeq, before)))
    .orderBy(desc(conversations.lastMessageSeq))
    .limit(fetch)
    .as("page");
  const rows = await ctx.db.sql
    .select({ customer: users, last: chatMessages })
    .from(page)
    .innerJoin(users, eq(users.id, page.userId))
    .innerJoin(
      chatMessages,
      and(eq(chatMessages.conversationId, page.id), eq(chatMessages.seq, page.lastMessageSeq)),
    )
    .orderBy(desc(page.lastMessageSeq));
  return toPage(
    rows,
    query,
    ({ last }) => last.seq,
    ({ customer, last }) => ({
      id: last.conversationId,
      open: true,
      customer: presentContact(customer),
      lastMessage: presentMessage(last),
    }),
  );
}

export async function describeConversation(
  ctx: Context,
  agent: UserRow,
  conversationId: string,
): Promise<ConversationDetail> {
  const customer = await customerOf(ctx.db, agent, conversationId);
  const conversation = await conversationOf(ctx.db, customer.id);
  const lastOrders = await ctx.db.sql
    .select()
    .from(orders)
    .where(eq(orders.userId, customer.id))
    .orderBy(desc(orders.number))
    .limit(ORDERS_SHOWN);
  return {
    ...conversation,
    customer: presentContact(customer),
    orders: lastOrders.map((order) => presentOrder(order)),
  };
}

/** A message that came after `lastSeen` keeps it open, so that none leaves the list unread. */
export function closeConversation(
  ctx: Context,
  agent: UserRow,
  conversationId: string,
  { lastSeen }: CloseInput,
): Promise<Conversation> {
  return ctx.db.transaction(async (tx) => {
    const { id } = await lockConversation(tx, agent, conversationId);
    await tx.sql
      .update(conversations)
      .set({ open: false })
      .where(
        and(eq(conversations.id, id), lte(conversations.lastMessageSeq, lastSeen ?? Number.MAX_SAFE_INTEGER)),
      );
    tx.afterCommit(() => ctx.live.toAgents("conversation:changed", { conversationId: id }));
    return conversationOf(tx, id);
  });
}
