import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { drizzleOptions, migrationsFolder, withAfterCommit, type Database, type Sql } from "./database";

const CONNECT_TIMEOUT_MS = 5000;
// A frozen or cut-off instance would otherwise keep its transaction's locks for as long as it stays so.
const IDLE_TRANSACTION_LIMIT_MS = 60_000;
const MIGRATION_WAIT_MS = 5 * 60_000;
const LOCK_TIMED_OUT = "55P03";

/** A lost connection fails the query that was using it. Unheard, the same event would end the process. */
const ignore = () => {};

export function createPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_LIMIT_MS,
  });
  return pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
}

export async function openPostgres(url: string, poolSize = 10): Promise<Database> {
  await migrateAlone(url);
  const pool = createPool(url, poolSize);
  // One Drizzle instance per connection lets transactions reuse prepared statements.
  const sqlByClient = new WeakMap<pg.PoolClient, Sql>();

  const transaction = withAfterCommit(async (work) => {
    const client = await pool.connect();
    let sql = sqlByClient.get(client);
    if (!sql) sqlByClient.set(client, (sql = drizzle(client, drizzleOptions)));
    let broken = false;
    try {
      await client.query("begin");
      const result = await work(sql);
      await client.query("commit");
      return result;
    } catch (error) {
      await client.query("rollback").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  });

  return { sql: drizzle(pool, drizzleOptions), transaction, url, close: () => pool.end() };
}

/** Instances that start together take turns; the lock ends with the connection. */
export async function migrateAlone(url: string, waitMs = MIGRATION_WAIT_MS): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.on("error", ignore).connect();
  try {
    await client.query("select set_config('lock_timeout', $1, false)", [waitMs]);
    await client.query("select pg_advisory_lock(hashtext('migrations'))").catch((error: pg.DatabaseError) => {
      if (error.code !== LOCK_TIMED_OUT) throw error;
      throw new Error(`another instance was still migrating it after ${waitMs / 1000} s`);
    });
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
