import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { Refusal } from "../lib/refusal";
import { sameSecret } from "../lib/secrets";
import { identify, type Caller } from "../services/accounts/callers";
import type { App } from "./router";

/** `account` is any signed-in customer or agent. */
type Access = "public" | "customer" | "agent" | "account" | "backoffice";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on the routes of customers and agents. */
    caller: Caller;
  }
}

const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

/** Checks who is calling before the body is read. A route that does not say who may call it stops the start. */
export function enforceAccess(app: App, ctx: Context): void {
  app.decorateRequest("caller");

  app.addHook("onRoute", (route) => {
    if (!route.config?.access) throw new Error(`${route.url} does not declare its access`);
  });

  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === "public") return;
    if (access === "backoffice") {
      if (!sameSecret(bearerToken(request), ctx.settings.backofficeKey)) throw new Refusal("unauthorized");
      return;
    }
    request.caller = await identify(ctx, bearerToken(request));
    if (access !== "account" && request.caller.user.role !== access) throw new Refusal("forbidden");
  });
}
