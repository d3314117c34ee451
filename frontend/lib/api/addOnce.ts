import type { z } from "zod";

import { api } from "./client";

/**
 * Adds an item to a collection under its form's key. The key may have added it already, its reply lost,
 * and the form may have been edited since: what is stored is then changed to match.
 */
export async function addOnce<Item extends { id: string }>(
  url: string,
  schema: z.ZodType<Item>,
  body: Record<string, unknown>,
  key: string,
): Promise<Item> {
  const saved = await api.post(url, schema, { body, headers: { "Idempotency-Key": key } });
  const stored: Record<string, unknown> = saved;
  const isAsTyped = Object.entries(body).every(
    ([field, value]) => value === undefined || stored[field] === value,
  );
  return isAsTyped ? saved : api.patch(`${url}/${saved.id}`, schema, { body });
}
