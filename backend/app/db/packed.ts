import { Column, getTableColumns, is, sql, type GetColumnData, type SQL } from "drizzle-orm";
import { PgCustomColumn, type PgTable } from "drizzle-orm/pg-core";

// The driver and Drizzle pay for every column of a result and for every round trip, which on a hot path costs
// more than the query. So rows, and lists of them, travel packed in one JSON value.

/** A value to select, and how to read it once it arrives as JSON. Nest it in another, or select its `field`. */
export interface Packed<Value> {
  field: SQL<Value>;
  unpack(json: unknown): Value;
}

type Fields = Record<string, Column | Packed<unknown>>;
type RowOf<Of extends Fields> = {
  [Name in keyof Of]: Of[Name] extends Column
    ? GetColumnData<Of[Name]>
    : Of[Name] extends Packed<infer Value>
      ? Value
      : never;
};

const packed = <Value>(expression: SQL, unpack: (json: unknown) => Value): Packed<Value> => ({
  // Nested, or Drizzle would drop the table's name from the columns of a query that has no join.
  field: sql`${expression}`.mapWith(unpack),
  unpack,
});

/** JSON already holds every type that we use as Drizzle would answer it, except our own. */
function converterFor(field: Fields[string]): ((json: unknown) => unknown) | null {
  if (is(field, PgCustomColumn)) return (json) => field.mapFromDriverValue(json);
  return is(field, Column) ? null : field.unpack;
}

/** Sent without its keys, which cost both ends as much as the values do. */
export function packRow<Of extends Fields>(fields: Of): Packed<RowOf<Of>> {
  const parts = Object.entries(fields).map(([name, field]) => ({ name, convert: converterFor(field) }));
  const values = Object.values(fields).map((field) => (is(field, Column) ? field : field.field));
  // Copies of one object share its shape. Given this many keys one by one, V8 would make each a slow dictionary.
  const blank: Record<string, unknown> = Object.fromEntries(parts.map(({ name }) => [name, null]));

  return packed(sql`json_build_array(${sql.join(values, sql`, `)})`, (json) => {
    const row = { ...blank };
    parts.forEach(({ name, convert }, index) => {
      const value = (json as unknown[])[index];
      if (value !== null) row[name] = convert ? convert(value) : value;
    });
    return row as RowOf<Of>;
  });
}

export const wholeRow = <Table extends PgTable>(table: Table) => packRow(getTableColumns(table));

/** `clauses` is a query from its `from` on, which may refer to the rows around it. */
export const firstOf = <Row>(row: Packed<Row>, clauses: SQL): Packed<Row | null> =>
  packed(sql`(select ${row.field} ${clauses} limit 1)`, row.unpack);

export const allOf = <Row>(row: Packed<Row>, clauses: SQL): Packed<Row[]> =>
  packed(sql`to_json(array(select ${row.field} ${clauses}))`, (json) => (json as unknown[]).map(row.unpack));
