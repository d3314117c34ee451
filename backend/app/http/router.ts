import { idempotencyKeyInput } from "@gas-delivery/domain/schemas/order";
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

/** For the schema of a route that adds an item which a client may send twice. */
export const addedOnce = {
  description: "A repeated Idempotency-Key answers the item that it saved, and changes nothing.",
  headers: z.looseObject({ "idempotency-key": idempotencyKeyInput.optional() }),
};

export const noContent = { 204: z.undefined().describe("Done") };
