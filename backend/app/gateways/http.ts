import type { z } from "zod";

export const GATEWAY_TIMEOUT_MS = 10_000;

export interface Endpoint {
  /** A function, since a built-in sandbox has no address until the server listens. */
  url: () => string;
  key: string;
  timeoutMs?: number;
}

/** One call of a gateway's contract. Anything but a well-formed 2xx leaves the outcome unknown, and throws. */
export async function callGateway<Answer>(
  endpoint: Endpoint,
  call: { path: string; idempotencyKey: string; body: object; answer: z.ZodType<Answer> },
): Promise<Answer> {
  const response = await fetch(endpoint.url().replace(/\/$/, "") + call.path, {
    method: "POST",
    headers: {
      authorization: `Bearer ${endpoint.key}`,
      "content-type": "application/json",
      "idempotency-key": call.idempotencyKey,
    },
    body: JSON.stringify(call.body),
    redirect: "error",
    signal: AbortSignal.timeout(endpoint.timeoutMs ?? GATEWAY_TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`The gateway answered ${response.status} to ${call.path}`);
  }
  return call.answer.parse(await response.json());
}
