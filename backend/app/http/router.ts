import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { IncomingMessage, ServerResponse } from "node:http";
import { z } from "zod";
import type { Context } from "../context";

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Declares routes that parse, name who may call them (`config.access`), and call one service. */
export type Router = (app: App, ctx: Context) => void | Promise<void>;

export const noContent = { 204: z.undefined().describe("Done") };
