import fastifyStatic from "@fastify/static";
import { existsSync } from "node:fs";
import { extname, join, resolve } from "node:path";
import { z } from "zod";
import type { Router } from "./router";

const config = { access: "public" } as const;
/** The build names these by their content, so they never change. */
const FINGERPRINTED = /^(_expo\/static|assets)\//;

/** The web build under /app/. Any path there that is not a file is one of the app's own screens. */
export const serveWebApp: Router = async (app, { settings }) => {
  if (!settings.webDir || !existsSync(join(settings.webDir, "index.html"))) return;
  await app.register(fastifyStatic, { root: resolve(settings.webDir), serve: false, preCompressed: true });

  for (const path of ["/", "/app"]) app.get(path, { config }, (_, reply) => reply.redirect("/app/"));

  app.get("/app/*", { config, schema: { params: z.object({ "*": z.string() }) } }, (request, reply) => {
    const path = request.params["*"];
    if (FINGERPRINTED.test(path)) return reply.sendFile(path, { maxAge: "1y", immutable: true });
    return reply.sendFile(extname(path) ? path : "index.html");
  });
};
