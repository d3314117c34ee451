import { startLocalPostgres } from "../tests/support/local-postgres";
import { runTool } from "./lib/run.mjs";

const postgres = await startLocalPostgres({ fsync: "off" });
await runTool("vitest", "vitest", ["run", "--dir", "tests/backend", ...process.argv.slice(2)], {
  env: { TEST_DATABASE_URL: postgres.url },
});
