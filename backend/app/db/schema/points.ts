import type { MovementCause } from "@gas-delivery/domain/schemas/points";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, sequence, uuidKey } from "../columns";
import { users } from "./accounts";
import { orders } from "./orders";

/** The ledger. A trigger refuses updates and deletions. */
export const pointsMovements = pgTable(
  "points_movements",
  {
    id: uuidKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid().references(() => orders.id),
    cause: text().$type<MovementCause>().notNull(),
    /** Names the event, so that it cannot post twice. */
    eventKey: text().notNull().unique(),
    points: integer().notNull(),
    balanceAfter: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId, t.seq), check("points_movements_not_empty", sql`${t.points} <> 0`)],
);
