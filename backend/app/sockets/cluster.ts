import { createAdapter } from "@socket.io/postgres-adapter";
import { setTimeout as sleep } from "node:timers/promises";
import type { PoolClient } from "pg";
import type { Logger } from "pino";
import { createPool } from "../db/postgres";
import type { Delivery, LiveServer } from "./live";

/** Events travel in batches: a NOTIFY for each would double the queries of a busy instance. */
const GATHER_MS = 20;

interface Instances {
  relay(delivery: Delivery): void;
  leave(): Promise<void>;
}

/** Carries events between the instances that share a database. */
export function joinInstances(io: LiveServer, databaseUrl: string, log: Logger): Instances {
  const pool = createPool(databaseUrl, 4);
  // The adapter replaces a listening connection that died, but never hands the dead one back.
  const lent = new Set<PoolClient>();
  pool.on("acquire", (client) => lent.add(client)).on("release", (_, client) => lent.delete(client));
  pool.on("connect", (client) => client.on("end", () => lent.has(client) && client.release(true)));

  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "live event not passed on") }));

  const gathered: Delivery[] = [];
  const send = () => gathered.length > 0 && io.serverSideEmit("deliveries", gathered.splice(0));
  return {
    relay(delivery) {
      if (gathered.push(delivery) === 1) setTimeout(send, GATHER_MS);
    },
    async leave() {
      send();
      // One connection is the listener; any other is still sending.
      while (pool.waitingCount > 0 || lent.size > 1) await sleep(GATHER_MS);
      const { adapter } = io.of("/");
      await adapter.close();
      // A listener that is still connecting escapes a close, and the pool would wait for it forever.
      while (pool.totalCount > pool.idleCount) {
        await sleep(GATHER_MS);
        await adapter.close();
      }
      await pool.end();
    },
  };
}
