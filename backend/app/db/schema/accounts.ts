import type { Role } from "@gas-delivery/domain/schemas/account";
import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, uuidKey } from "../columns";

export const isActiveAgent = sql`"users"."role" = 'agent' and "users"."deleted_at" is null`;

/** A deleted account keeps its row, emptied, for its orders and ledger to point at. */
export const users = pgTable(
  "users",
  {
    id: uuidKey(),
    role: text().$type<Role>().notNull(),
    email: text().unique(),
    passwordHash: text(),
    name: text(),
    phone: text(),
    pointsBalance: integer().notNull().default(0),
    pointsExpireOn: date(),
    pointsExpireAt: instant(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (t) => [
    check("users_points_not_negative", sql`${t.pointsBalance} >= 0`),
    index()
      .on(t.pointsExpireAt)
      .where(sql`${t.pointsExpireAt} is not null`),
    index("users_active_agents").on(t.createdAt).where(isActiveAgent),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** A `retry` is a used refresh token together with the key that its user sent. */
export type TokenKind = "access" | "refresh" | "retry";

/** Tokens, by their SHA-256. Those of one sign-in share a session id. */
export const tokens = pgTable(
  "tokens",
  {
    hash: text().primaryKey(),
    kind: text().$type<TokenKind>().notNull(),
    sessionId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.expiresAt)],
);

export const resetCodes = pgTable("reset_codes", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  attempts: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** Attempt counters that every instance shares. */
export const throttles = pgTable(
  "throttles",
  { key: text().primaryKey(), count: integer().notNull(), resetsAt: instant().notNull() },
  (t) => [index().on(t.resetsAt)],
);
