import type { Role } from "@gas-delivery/domain/schemas/account";
import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, sequence, uuidKey } from "../columns";
import { users } from "./accounts";

/** Stored with its first message, under its customer's id: a phone can address it without asking first. */
export const conversations = pgTable(
  "conversations",
  {
    id: uuidKey(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    open: boolean().notNull().default(false),
    lastMessageSeq: bigint({ mode: "number" }),
  },
  (t) => [
    index("conversations_open")
      .on(t.lastMessageSeq)
      .where(sql`${t.open}`),
  ],
);

export const chatMessages = pgTable(
  "chat_messages",
  {
    id: uuidKey(),
    seq: sequence(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    senderId: uuid().notNull(),
    senderRole: text().$type<Role>().notNull(),
    clientId: text().notNull(),
    text: text().notNull(),
    orderId: uuid(),
    orderNumber: bigint({ mode: "number" }),
    sentAt: instant().notNull(),
  },
  (t) => [index().on(t.conversationId, t.seq), uniqueIndex().on(t.conversationId, t.senderId, t.clientId)],
);
export type ChatMessageRow = typeof chatMessages.$inferSelect;
