import type { ImportOutcome } from "@gas-delivery/domain/schemas/coverage-admin";
import type { Reader } from "../../db/database";
import { zones } from "../../db/schema/coverage";
import { invalidField } from "../../lib/refusal";

/** Keeps a statement well under PostgreSQL's limit on parameters. */
const ROWS_PER_STATEMENT = 1000;

export function* inStatements<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
}

export function outcomeOf<Fields extends object>(
  stored: NoInfer<Fields> | undefined,
  fields: Fields,
): ImportOutcome {
  if (!stored) return "added";
  for (const name in fields) if (stored[name] !== fields[name]) return "changed";
  return "unchanged";
}

export function refuseRepeats<Item>(items: Item[], field: string, keyOf: (item: Item) => string): void {
  const seen = new Set<string>();
  for (const [index, key] of items.map(keyOf).entries()) {
    if (seen.has(key)) throw invalidField(`items.${index}.${field}`, "repeated_item");
    seen.add(key);
  }
}

export async function refuseUnknownZones(
  reader: Reader,
  items: { zoneId: string }[],
  fieldAt = (index: number) => `items.${index}.zoneId`,
): Promise<void> {
  const known = new Set((await reader.sql.select({ id: zones.id }).from(zones)).map(({ id }) => id));
  for (const [index, { zoneId }] of items.entries()) {
    if (!known.has(zoneId)) throw invalidField(fieldAt(index), "unknown_zone", { zoneId });
  }
}
