import { z } from "zod";
import { id, instant } from "./common";

const NOTIFICATION_KINDS = [
  "confirmed",
  "en_route",
  "delivered",
  "cancelled",
  "invoice_issued",
  "invoice_failed",
  "chat_reply",
  "address_covered",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  orderId: id.nullable(),
  orderNumber: z.number().nullable(),
  addressId: id.nullable(),
  createdAt: instant,
});
export type AppNotification = z.infer<typeof notificationSchema>;
