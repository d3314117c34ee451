import { setMaxListeners } from "node:events";
import type { Logger } from "pino";
import type { Clock, Context, Gateways, Live } from "./context";
import type { Database } from "./db/database";
import { claimForMode } from "./db/mode";
import { buildApp } from "./http/app";
import { listen } from "./http/listen";
import type { App, Router } from "./http/router";
import { jobs } from "./jobs";
import { runJobs } from "./jobs/runner";
import { createBackground } from "./lib/background";
import { ownUrl } from "./lib/own-url";
import { adoptExpiryRule } from "./services/points/expiry";
import type { Settings } from "./settings";
import { joinInstances } from "./sockets/cluster";
import { acceptConnections } from "./sockets/connections";
import { createLiveServer, liveOver, type LiveServer } from "./sockets/live";

interface ServerParts {
  settings: Settings;
  /** The server closes it when it stops. */
  db: Database;
  clock: Clock;
  gateways: Gateways;
  log: Logger;
  extraRouters?: Router[];
  /** Work that must be done before the first request. */
  beforeListening?: (ctx: Context) => Promise<void>;
}

interface RunningServer {
  /** Where this machine reaches it. */
  url: string;
  app: App;
  ctx: Context;
  /** Answers once all the timed work that is due has finished. */
  catchUp(): Promise<void>;
  /** Finishes the requests and the work under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const { db, log } = parts;
  const io = createLiveServer();
  const instances = db.url ? joinInstances(io, db.url, log) : null;
  const letGo = async () => {
    await instances?.leave();
    await db.close();
  };
  try {
    const server = await start(parts, io, liveOver(io, instances?.relay));
    return { ...server, stop: () => server.stop().then(letGo) };
  } catch (error) {
    await letGo();
    throw error;
  }
}

async function start(
  { extraRouters = [], beforeListening, ...parts }: ServerParts,
  io: LiveServer,
  live: Live,
): Promise<RunningServer> {
  const { db, log, settings } = parts;
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const ctx: Context = {
    ...parts,
    live,
    background: createBackground(log),
    stopping: stopping.signal,
  };

  await claimForMode(db, settings.mode);
  await adoptExpiryRule(ctx);
  await beforeListening?.(ctx);
  const app = await buildApp(ctx, extraRouters);
  // An open websocket would keep the HTTP server from closing.
  app.addHook("preClose", async () => void io.engine.close());
  acceptConnections(io, ctx);
  io.attach(app.server);
  const drain = await listen(app, settings);
  const runner = runJobs(ctx, jobs);

  const stop = async () => {
    stopping.abort();
    await Promise.all([drain(), runner.stopped()]);
    await ctx.background.idle();
  };
  return { url: ownUrl(app.server), app, ctx, catchUp: runner.catchUp, stop };
}
