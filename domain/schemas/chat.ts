import { z } from "zod";
import { ROLES } from "./account";
import { id, idInput, instant, paragraphInput, type ApiError } from "./common";
import { orderSchema } from "./order";

const MAX_MESSAGE_LENGTH = 2000;
/** For each sender in a conversation. */
export const MAX_MESSAGES_PER_MINUTE = 30;

export const chatMessageSchema = z.object({
  id,
  conversationId: id,
  sequence: z.number().describe("Higher for each later message of a conversation"),
  clientId: z.string(),
  senderRole: z.enum(ROLES),
  text: z.string(),
  orderId: id.nullable(),
  orderNumber: z.number().nullable(),
  sentAt: instant,
  state: z.enum(["queued", "sent", "failed"]),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const typingInput = z.object({ conversationId: idInput });

export const messageInput = typingInput.extend({
  text: paragraphInput(MAX_MESSAGE_LENGTH),
  orderId: idInput.nullish(),
  clientId: z.string().regex(/^[\x20-\x7e]{1,100}$/),
});
export type MessageInput = z.infer<typeof messageInput>;

export type MessageAck = ChatMessage | { error: ApiError };

export const conversationSchema = z.object({
  id: id.describe("The same as its customer's id"),
  open: z.boolean().describe("From any new message until an agent closes it"),
});
export type Conversation = z.infer<typeof conversationSchema>;

const contactSchema = z.object({
  name: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string(),
  pointsBalance: z.number(),
});
export type CustomerContact = z.infer<typeof contactSchema>;

export const conversationSummarySchema = conversationSchema.extend({
  customer: contactSchema,
  lastMessage: chatMessageSchema,
});
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationDetailSchema = conversationSchema.extend({
  customer: contactSchema,
  orders: z.array(orderSchema).describe("The customer's last five, newest first"),
});
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

export const closeInput = z.object({
  lastSeen: z
    .int()
    .min(0)
    .nullish()
    .describe("The sequence of the last message read; a later one keeps the conversation open"),
});
export type CloseInput = z.infer<typeof closeInput>;
