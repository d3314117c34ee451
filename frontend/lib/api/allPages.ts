import { listOf } from "@gas-delivery/domain/schemas/common";
import type { z } from "zod";

import { api } from "./client";

const LARGEST_PAGE = 100;

/** A whole list, for the few that the phone sorts or searches by itself. */
export async function fetchAllPages<Item>(url: string, item: z.ZodType<Item>): Promise<Item[]> {
  const schema = listOf(item);
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get(url, schema, { params: { cursor, limit: LARGEST_PAGE } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
