import type { PinSource } from "@gas-delivery/domain/schemas/address";
import type { ZonePolygon } from "@gas-delivery/domain/schemas/zone";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { sequence, uuidKey } from "../columns";
import { users } from "./accounts";

export const zones = pgTable("zones", {
  id: text().primaryKey(),
  seq: sequence(),
  name: text().notNull(),
  polygon: jsonb().$type<ZonePolygon>().notNull(),
  centerLat: doublePrecision().notNull(),
  centerLng: doublePrecision().notNull(),
  active: boolean().notNull(),
  timeZone: text().notNull(),
  /** Goes up whenever what the zone covers changes. */
  revision: integer().notNull().default(1),
  /** The last revision that saved addresses were checked against. */
  checkedRevision: integer().notNull().default(0),
});
export type ZoneRow = typeof zones.$inferSelect;

export const prices = pgTable(
  "prices",
  {
    zoneId: text()
      .notNull()
      .references(() => zones.id),
    effectiveFrom: date().notNull(),
    pricePerLiter: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.zoneId, t.effectiveFrom] }),
    check("prices_positive", sql`${t.pricePerLiter} > 0`),
  ],
);

export const stations = pgTable("stations", {
  id: text().primaryKey(),
  seq: sequence(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: text().notNull(),
  zoneId: text()
    .notNull()
    .references(() => zones.id),
});

export const addresses = pgTable(
  "addresses",
  {
    id: uuidKey(),
    seq: sequence().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    street: text().notNull(),
    extNumber: text().notNull(),
    intNumber: text(),
    neighborhood: text().notNull(),
    postalCode: text().notNull(),
    city: text().notNull(),
    references: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    pinSource: text().$type<PinSource>().notNull(),
    tankCapacityL: integer(),
    /** The active zone that holds the pin; null outside coverage. */
    zoneId: text().references(() => zones.id),
    isDefault: boolean().notNull(),
    /** Of the request that saved it, if that had one. */
    idempotencyKey: text(),
  },
  (t) => [
    index().on(t.userId),
    uniqueIndex("addresses_one_default")
      .on(t.userId)
      .where(sql`${t.isDefault}`),
  ],
);
export type AddressRow = typeof addresses.$inferSelect;
