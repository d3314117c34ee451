import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { fileURLToPath } from "node:url";

/** Drizzle, on the pool or on one transaction's connection. */
export type Sql = PgDatabase<PgQueryResultHKT>;

/** What both the database and a transaction offer, for code that reads through either. */
export interface Reader {
  sql: Sql;
}

export interface Tx extends Reader {
  /** Runs once the transaction has committed, and never if it rolls back. */
  afterCommit(effect: () => void): void;
}

export interface Database extends Reader {
  /** Inside `work`, query through `tx` only: the outer connection would wait for this transaction. */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** Set for a PostgreSQL server, which several instances may share. */
  url: string | null;
  close(): Promise<void>;
}

/** The build puts the migrations beside the bundle, as they are beside this file. */
export const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

export const drizzleOptions = { casing: "snake_case" } as const;

export function withAfterCommit(inTransaction: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>) {
  return async <T>(work: (tx: Tx) => Promise<T>): Promise<T> => {
    const effects: (() => void)[] = [];
    const result = await inTransaction((sql) => work({ sql, afterCommit: (effect) => effects.push(effect) }));
    for (const effect of effects) effect();
    return result;
  };
}

/** The row of a statement that always yields one, such as an insert with `returning`. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("A statement that always yields a row gave none");
  return row;
}
