import type { Conversation } from "@gas-delivery/domain/schemas/chat";
import { and, eq, isNull } from "drizzle-orm";
import type { Reader, Tx } from "../../db/database";
import { users, type UserRow } from "../../db/schema/accounts";
import { conversations } from "../../db/schema/chat";
import { found, Refusal } from "../../lib/refusal";
import { lockUser } from "../accounts/users";

/** Whose conversation this is. An agent may reach any customer's, and a customer only their own. */
export async function customerOf(reader: Reader, viewer: UserRow, conversationId: string): Promise<UserRow> {
  if (viewer.role === "customer") {
    if (conversationId !== viewer.id) throw new Refusal("not_found");
    return viewer;
  }
  return found(
    await reader.sql
      .select()
      .from(users)
      .where(and(eq(users.id, conversationId), eq(users.role, "customer"), isNull(users.deletedAt))),
  );
}

/** Takes the customer's lock, under which a conversation's messages commit in the order of their sequence. */
export async function lockConversation(tx: Tx, viewer: UserRow, conversationId: string): Promise<UserRow> {
  const customer = await lockUser(tx, (await customerOf(tx, viewer, conversationId)).id);
  if (customer.deletedAt) throw new Refusal(viewer.role === "customer" ? "unauthorized" : "not_found");
  return customer;
}

export async function conversationOf(reader: Reader, customerId: string): Promise<Conversation> {
  const [stored] = await reader.sql.select().from(conversations).where(eq(conversations.id, customerId));
  return { id: customerId, open: stored?.open ?? false };
}
