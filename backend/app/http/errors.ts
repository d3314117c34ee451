import { DrizzleQueryError } from "drizzle-orm/errors";
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from "fastify";
import type { z } from "zod";
import { refusalFor } from "../lib/input-refusal";
import { Refusal } from "../lib/refusal";
import { languageOf } from "./language";

export const checkWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = "body" }) =>
  (data) => {
    // A body whose fields are all optional may be left out.
    const result = schema.safeParse(data ?? {});
    if (result.success) return { value: result.data };
    const [issue] = result.error.issues;
    const namesNothing = httpPart === "params" && issue?.code === "invalid_format" && issue.format === "guid";
    return { error: namesNothing ? new Refusal("not_found") : refusalFor(result.error, httpPart) };
  };

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 404 || status === 403) return new Refusal("not_found");
  if (status === 413) return new Refusal("too_large");
  if (status === 429) return new Refusal("rate_limited");
  if (status >= 500) return null;
  return new Refusal("invalid_input", { field: error.code === "FST_ERR_BAD_URL" ? "url" : "body" });
}

/** A lost connection, or a database that is stopping or starting: worth the caller's retry. */
function isOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isOutage(error.cause);
  const { code = "", message = "" } = (error ?? {}) as NodeJS.ErrnoException;
  return /^(ECONN|EPIPE|ETIMEDOUT|08|57P)/.test(code) || /connect/i.test(message);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, "request failed");
  const status = refusal?.status ?? (isOutage(error) ? 503 : 500);
  if (refusal?.details.retryAfterSeconds) void reply.header("retry-after", refusal.details.retryAfterSeconds);
  void reply
    .code(status)
    .send({ error: (refusal ?? new Refusal("unavailable")).describe(languageOf(request)) });
}
