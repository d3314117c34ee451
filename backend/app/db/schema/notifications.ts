import type { NotificationKind } from "@gas-delivery/domain/schemas/notification";
import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, sequence, uuidKey } from "../columns";
import { users } from "./accounts";

export const notifications = pgTable(
  "notifications",
  {
    id: uuidKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    orderId: uuid(),
    orderNumber: bigint({ mode: "number" }),
    addressId: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId, t.seq)],
);
export type NotificationRow = typeof notifications.$inferSelect;
