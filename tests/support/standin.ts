import { z } from "zod";
import { openInMemory } from "../../backend/app/db/embedded";
import { openPostgres } from "../../backend/app/db/postgres";
import { createSandboxes } from "../../backend/app/gateways/sandboxes";
import { createLogger } from "../../backend/app/lib/log";
import { sampleCompany } from "../../backend/app/samples";
import { startServer } from "../../backend/app/server";
import { BACKOFFICE_KEY } from "./client";
import { createGatewayFaults } from "./gateway-faults";

/** A clock that can be set, and runs on from there. */
function createSettableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => void (offset = new Date(instant).getTime() - Date.now()),
  };
}

/** The real backend on an empty database, with sandbox gateways, a settable clock and mail kept in memory. */
export async function startStandin({
  port = 0,
  databaseUrl = "",
  db = databaseUrl ? openPostgres(databaseUrl) : openInMemory(),
  settings = {},
  gateways = {},
  log = createLogger(process.env.LOG_LEVEL ?? "error"),
} = {}) {
  const clock = createSettableClock();
  const sandboxes = createSandboxes();
  const gatewayFaults = createGatewayFaults();
  const mails = [];
  const config = { access: "public" };

  const standinRoutes = (app) => {
    const body = z.object({ now: z.iso.datetime({ offset: true }) });
    app.post("/standin/clock", { config, schema: { body } }, async (request) => {
      clock.set(request.body.now);
      await server.catchUp();
      return { now: clock.now().toISOString() };
    });
    app.get("/standin/charges", { config }, () => ({ items: sandboxes.bank.charges(), nextCursor: null }));
    app.get("/standin/mail", { config }, () => ({ items: mails.toReversed(), nextCursor: null }));
  };

  const server = await startServer({
    settings: {
      ...sampleCompany,
      mode: "standin",
      host: "127.0.0.1",
      port,
      publicUrl: null,
      trustedProxies: [],
      webDir: process.env.WEB_DIR ?? "dist/web",
      backofficeKey: BACKOFFICE_KEY,
      rateLimits: false,
      pointsExpiryMonths: null,
      demoSignIn: null,
      ...settings,
    },
    db: await db,
    clock,
    gateways: { ...sandboxes.gateways, mail: { send: async (mail) => void mails.push(mail) }, ...gateways },
    log,
    extraRouters: [gatewayFaults.around(sandboxes.router), standinRoutes],
  });
  return { ...server, clock, sandboxes, gatewayFaults, mails };
}
