import type { FastifyRequest } from "fastify";
import { invalidField } from "../lib/refusal";
import type { Settings } from "../settings";

/** This server as the caller reaches it. */
export function originOf(request: FastifyRequest, settings: Settings): string {
  const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
  if (!URL.canParse(origin)) throw invalidField("host", "wrong_value");
  return origin;
}
