import type { FastifyRequest } from "fastify";
import type { Settings } from "../settings";

/** This server as the caller reaches it. */
export const originOf = (request: FastifyRequest, settings: Settings): string =>
  settings.publicUrl ?? `${request.protocol}://${request.host}`;
