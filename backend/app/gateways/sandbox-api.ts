import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { Refusal } from "../lib/refusal";
import { sameSecret } from "../lib/secrets";

export const idempotencyHeaders = z.looseObject({ "idempotency-key": z.string().min(1).max(200) });

/** Route options for a sandbox's API, which checks the gateway's key and none of the server's own. */
export function behindGatewayKey(key: string) {
  return {
    config: { access: "public" },
    onRequest: async (request: FastifyRequest) => {
      if (!sameSecret(request.headers.authorization ?? "", `Bearer ${key}`))
        throw new Refusal("unauthorized");
    },
  } as const;
}
