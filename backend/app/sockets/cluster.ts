import { createAdapter } from "@socket.io/postgres-adapter";
import { setTimeout as sleep } from "node:timers/promises";
import type { PoolClient } from "pg";
import type { Logger } from "pino";
import { createPool } from "../db/postgres";
import type { LiveServer } from "./live";

/** Carries events between the instances that share a database. Answers with the way to stop. */
export function joinInstances(io: LiveServer, databaseUrl: string, log: Logger): () => Promise<void> {
  const pool = createPool(databaseUrl, 4);
  // The adapter replaces a listening connection that died, but never hands the dead one back.
  const lent = new Set<PoolClient>();
  pool.on("acquire", (client) => lent.add(client)).on("release", (_, client) => lent.delete(client));
  pool.on("connect", (client) => client.on("end", () => lent.has(client) && client.release(true)));

  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "live event not passed on") }));
  return async () => {
    const { adapter } = io.of("/");
    await adapter.close();
    // A listening connection that is still being opened escapes a close, and the pool would wait for it forever.
    while (pool.totalCount > pool.idleCount) {
      await sleep(20);
      await adapter.close();
    }
    await pool.end();
  };
}
