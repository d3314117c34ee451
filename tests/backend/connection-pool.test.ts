import { expect, test } from "vitest";
import { createPool } from "../../backend/app/db/postgres";
import { postgresUrl } from "../support/databases";

test.runIf(postgresUrl)("PostgreSQL is told to end a transaction that an instance abandons", async () => {
  const pool = createPool(postgresUrl, 1);
  const { rows } = await pool.query("show idle_in_transaction_session_timeout").finally(() => pool.end());
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: "1min" }]);
});
