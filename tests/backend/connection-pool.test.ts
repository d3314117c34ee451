import { expect, onTestFinished, test } from "vitest";
import { createPool, migrateAlone } from "../../backend/app/db/postgres";
import { createScratchDatabase, postgresUrl } from "../support/databases";

test.runIf(postgresUrl)("PostgreSQL is told to end a transaction that an instance abandons", async () => {
  const pool = createPool(postgresUrl, 1);
  const { rows } = await pool.query("show idle_in_transaction_session_timeout").finally(() => pool.end());
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: "1min" }]);
});

test.runIf(postgresUrl)("an instance gives up on another that never finishes migrating", async () => {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  const stuck = createPool(url, 1);
  await stuck.query("select pg_advisory_lock(hashtext('migrations'))");
  await expect(migrateAlone(url, 100)).rejects.toThrow("another instance was still migrating it");
  await stuck.end();
  await migrateAlone(url);
});
