import type { ChatMessage, MessageAck, MessageInput } from "./chat";
import type { AppNotification } from "./notification";
import type { Order } from "./order";

/** Socket.IO events from the server. They only hurry things: all they carry can also be fetched. */
export interface ServerEvents {
  "order:changed": (order: Order) => void;
  /** Something else of this customer's changed, such as coverage or an expired balance. */
  "account:changed": () => void;
  /** To every customer at once: a zone or its prices changed. Wait a random while before fetching. */
  "zones:changed": () => void;
  "notification:new": (notification: AppNotification) => void;
  "message:new": (message: ChatMessage) => void;
  "agent:typing": (event: { conversationId: string }) => void;
  /** To agents only: a conversation was closed or erased. */
  "conversation:changed": (event: { conversationId: string }) => void;
}

export interface ClientEvents {
  "message:send": (message: MessageInput, acknowledge: (answer: MessageAck) => void) => void;
  /** From agents only. */
  "agent:typing": (event: { conversationId: string }) => void;
}
