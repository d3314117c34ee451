import { toDecimal, type Centavos } from "@gas-delivery/domain/money";
import type { ImportReport, PriceImport } from "@gas-delivery/domain/schemas/coverage-admin";
import { inArray } from "drizzle-orm";
import type { Context } from "../../context";
import { prices } from "../../db/schema/coverage";
import { Refusal } from "../../lib/refusal";
import { inStatements, outcomeOf, refuseRepeats, refuseUnknownZones } from "./importing";
import { storedPrice, storePrices } from "./prices";

/** Regulated prices move a few percent a week. More is likelier a slipped digit, or the price per kilo. */
const USUAL_CHANGE_PERCENT = 20;

type PriceRow = typeof prices.$inferSelect;

const keyOf = ({ zoneId, effectiveFrom }: Omit<PriceRow, "pricePerLiter">) => `${zoneId} ${effectiveFrom}`;

/** For each price, the one in force the day before it, once `incoming` is stored. */
function pricesBefore(stored: PriceRow[], incoming: PriceRow[]): Map<string, Centavos> {
  const timeline = [...new Map([...stored, ...incoming].map((row) => [keyOf(row), row]))].sort(([a], [b]) =>
    a < b ? -1 : 1,
  );
  const before = new Map<string, Centavos>();
  let last: PriceRow | undefined;
  for (const [key, row] of timeline) {
    if (last?.zoneId === row.zoneId) before.set(key, last.pricePerLiter);
    last = row;
  }
  return before;
}

const isFar = (price: Centavos, last: Centavos) => Math.abs(price - last) * 100 > last * USUAL_CHANGE_PERCENT;

export function importPrices(
  ctx: Context,
  { items, confirmJumps }: PriceImport,
  dryRun: boolean,
): Promise<ImportReport> {
  refuseRepeats(items, "effectiveFrom", keyOf);
  const incoming = items.map(storedPrice);

  return ctx.db.transaction(async (tx) => {
    await refuseUnknownZones(tx, items);
    const zoneIds = [...new Set(items.map(({ zoneId }) => zoneId))];
    const stored = await tx.sql.select().from(prices).where(inArray(prices.zoneId, zoneIds));
    const storedByKey = new Map(stored.map((row) => [keyOf(row), row]));
    const before = pricesBefore(stored, incoming);

    const report = incoming.map((row, index) => {
      const replaced = storedByKey.get(keyOf(row));
      const outcome = outcomeOf(replaced, row);
      const last = before.get(keyOf(row)) ?? replaced?.pricePerLiter;
      const farFrom =
        outcome !== "unchanged" && last && isFar(row.pricePerLiter, last) ? toDecimal(last) : null;
      if (farFrom && !confirmJumps && !dryRun) {
        const values = { price: toDecimal(row.pricePerLiter), last: farFrom };
        throw new Refusal("price_jump", { field: `items.${index}.pricePerLiter`, values });
      }
      return { outcome, farFrom };
    });

    const news = incoming.filter((_, index) => report[index]?.outcome !== "unchanged");
    if (!dryRun && news.length > 0) {
      for (const rows of inStatements(news)) await storePrices(tx, rows);
      tx.afterCommit(() => ctx.live.toCustomers("zones:changed"));
    }
    return { items: report };
  });
}
