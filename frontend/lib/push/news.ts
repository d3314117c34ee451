import type { AppNotification, NotificationKind } from "@gas-delivery/domain/schemas/notification";
import type { Order } from "@gas-delivery/domain/schemas/order";

const SUBJECTS: Record<NotificationKind, string> = {
  confirmed: "order",
  en_route: "order",
  delivered: "order",
  cancelled: "order",
  invoice_issued: "invoice",
  invoice_failed: "invoice",
  chat_reply: "chat",
  address_covered: "address",
};

const subjectOf = ({ kind, orderId, addressId }: AppNotification) =>
  `${SUBJECTS[kind]} ${orderId ?? addressId}`;

/** Of a pile, oldest first, keeps the last word on each order, invoice, address and the chat. */
export const latestOfEach = (pile: AppNotification[]): AppNotification[] => [
  ...new Map(pile.map((notification) => [subjectOf(notification), notification])).values(),
];

export const mayEchoOwnTap = ({ kind }: AppNotification) => kind === "confirmed" || kind === "cancelled";

/** A scheduled order is confirmed on its day, which is news; any other, by the customer's own tap. */
export function echoesOwnTap({ kind }: AppNotification, order: Order): boolean {
  if (kind === "confirmed") return order.scheduledDate === null;
  return kind === "cancelled" && (order.cancelCause === "customer" || order.cancelCause === "replaced");
}
