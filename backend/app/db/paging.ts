import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import { sql, type Column, type SQL } from "drizzle-orm";

/** Select rows whose sequence is below `before`, newest first, at most `fetch`: one more than a page. */
export function pageBounds({ cursor, limit }: PageQuery): { before: number; fetch: number } {
  return { before: cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER, fetch: limit + 1 };
}

export function toPage<Row, Item>(
  rows: Row[],
  { limit }: PageQuery,
  sequenceOf: (row: Row) => number,
  present: (row: Row) => Item,
): Page<Item> {
  const lastShown = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: lastShown ? String(sequenceOf(lastShown)) : null,
  };
}

/**
 * Sorts as the id does, but not by its index. While its statistics still count rows that were due earlier,
 * PostgreSQL would walk the whole table by that index on every round of a job, in search of a full batch.
 */
export const inIdOrder = (id: Column): SQL => sql`uuid_send(${id})`;
