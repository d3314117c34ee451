import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";
import { MINUTE } from "../lib/time";
import type { App } from "./router";

/** An address gets far more than an account, since a whole town can share one. */
export const REQUESTS_PER_MINUTE = { account: 600, address: 6000 };
const CALLERS_REMEMBERED = 50_000;

/** The caller's address as the trusted proxies report it. An IPv6 caller owns a whole /64, which counts as one. */
export const networkAddressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

const isSignedIn = (request: FastifyRequest): boolean => request.caller !== undefined;

/** Counted in each instance's memory, so it costs no query. A route opts out with `config.rateLimit: false`. */
export async function limitRequests(app: App): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    cache: CALLERS_REMEMBERED,
    allowList: (request) => request.routeOptions.config.access === "backoffice",
    keyGenerator: (request) => (isSignedIn(request) ? request.caller.user.id : networkAddressOf(request)),
    max: (request) => REQUESTS_PER_MINUTE[isSignedIn(request) ? "account" : "address"],
  });
}
