import Fastify, { LogController, type FastifyBaseLogger } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import helmet from "helmet";
import type { Context } from "../context";
import { Refusal } from "../lib/refusal";
import { routers } from "../routers";
import { enforceAccess } from "./access";
import { answerError, checkWithZod } from "./errors";
import { publishOpenApi } from "./openapi";
import { limitRequests } from "./request-limit";
import type { App, Router } from "./router";
import { serveWebApp } from "./web-app";

const BODY_LIMIT_BYTES = 32 * 1024;

export async function buildApp(ctx: Context, extraRouters: Router[]): Promise<App> {
  const { trustedProxies } = ctx.settings;
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(checkWithZod);
  // Answers are built field by field and typed by their schemas, so they are not checked again.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });
  acceptEmptyJson(app);
  logRequests(app);

  addSecurityHeaders(app);
  forbidCaching(app);
  enforceAccess(app, ctx);
  if (ctx.settings.rateLimits) await limitRequests(app);
  await publishOpenApi(app);
  for (const router of [...routers, serveWebApp, ...extraRouters]) {
    await app.register(async (scope) => router(scope.withTypeProvider<ZodTypeProvider>(), ctx));
  }
  return app;
}

/** Many clients label every request as JSON, also those with no body. */
function acceptEmptyJson(app: App): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
    if (body === "") done(null, undefined);
    else void parseJson(request, body, done);
  });
}

/** Helmet's own middleware, made once: its Fastify plugin parses the policy again for every request. */
function addSecurityHeaders(app: App): void {
  const setHeaders = helmet({
    // The payment popup must be able to tell the page that opened it that it is done.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        frameSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "https://*.sentry.io"],
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

/** Answers hold personal data. The web build's files say for themselves how long they keep. */
function forbidCaching(app: App): void {
  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (!reply.hasHeader("cache-control")) void reply.header("cache-control", "no-store");
    done();
  });
}

/** Logs the route's pattern, never the address: a query can hold a customer's location. */
function logRequests(app: App): void {
  app.addHook("onResponse", ({ log, method, routeOptions }, reply, done) => {
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}
