import { bigint, customType, uuid } from "drizzle-orm/pg-core";

export const uuidKey = () => uuid().primaryKey().defaultRandom();

/** Orders a list and serves as its cursor; clocks can tie or go back. */
export const sequence = () => bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity();

/** Drizzle's own timestamp throws on a null given to a prepared statement. */
export const instant = customType<{ data: Date; driverData: string | null }>({
  dataType: () => "timestamp with time zone",
  toDriver: (value: Date | null) => value?.toISOString() ?? null,
  fromDriver: (text) => new Date(text as string),
});
