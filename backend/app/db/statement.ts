import { sql, type Placeholder } from "drizzle-orm";
import type { Reader, Sql } from "./database";

interface Prepared<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

/** A query on a hot path: built once per connection, and planned once by PostgreSQL. */
export function statement<Result>(build: (sql: Sql) => { prepare(name: string): Prepared<Result> }) {
  const name = `s${++statementCount}`;
  const byConnection = new WeakMap<Sql, Prepared<Result>>();
  return (reader: Reader, values?: Record<string, unknown>): Promise<Result> => {
    let prepared = byConnection.get(reader.sql);
    if (!prepared) byConnection.set(reader.sql, (prepared = build(reader.sql).prepare(name)));
    return prepared.execute(values);
  };
}

export const param = sql.placeholder;

/** A placeholder for each name, to fill an insert's `values`. */
export function params<Name extends string>(names: readonly Name[]): NoInfer<Record<Name, Placeholder>> {
  const placeholders: Record<string, Placeholder> = Object.fromEntries(
    names.map((name) => [name, param(name)]),
  );
  return placeholders;
}
