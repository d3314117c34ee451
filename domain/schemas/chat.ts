import { z } from "zod";
import { id, idInput, instant, paragraphInput, type ApiError } from "./common";
import { ROLES } from "./account";

export const MAX_MESSAGE_LENGTH = 2000;

export const chatMessageSchema = z.object({
  id,
  conversationId: id,
  clientId: z.string(),
  senderRole: z.enum(ROLES),
  text: z.string(),
  orderId: id.nullable(),
  orderNumber: z.number().nullable(),
  sentAt: instant,
  state: z.enum(["queued", "sent", "failed"]),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const messageInput = z.object({
  conversationId: idInput,
  text: paragraphInput(MAX_MESSAGE_LENGTH),
  orderId: idInput.nullish(),
  clientId: z.string().regex(/^[\x20-\x7e]{1,100}$/),
});
export type MessageInput = z.infer<typeof messageInput>;

export type MessageAck = ChatMessage | { error: ApiError };
