import { getTableColumns, is, sql, type SQL } from "drizzle-orm";
import { PgCustomColumn, type PgTable } from "drizzle-orm/pg-core";

/**
 * Selects a table's row as one JSON value. The driver and Drizzle pay for every column of a result, even an
 * empty one, and on a hot path with a wide table that costs more than the query.
 */
export function wholeRow<Table extends PgTable>(table: Table): SQL<Table["$inferSelect"]> {
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const pairs = columns.map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  // JSON already holds every other type that we use as Drizzle would answer it.
  const converted = columns.filter(([, column]) => is(column, PgCustomColumn));
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`.mapWith((row: Record<string, unknown>) => {
    for (const [name, column] of converted) row[name] &&= column.mapFromDriverValue(row[name]);
    return row;
  });
}
