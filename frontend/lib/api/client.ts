import type { AxiosRequestConfig } from "axios";
import type { z } from "zod";

import { reportError } from "@/lib/crashReports";
import { RequestError } from "@/lib/errors";
import { currentSession, useSessionStore } from "@/lib/stores/session";

import { endIfStillStored, renewTokens } from "./tokens";
import { exchange, isUnauthorized } from "./transport";

type Method = "GET" | "POST" | "PATCH" | "PUT" | "DELETE";

interface Options extends Pick<AxiosRequestConfig, "params" | "headers" | "responseType"> {
  body?: unknown;
  /** For public routes: no token is sent, and a 401 is an ordinary refusal. */
  anonymous?: boolean;
}

/** Makes a request and returns its body unchecked: for a 204, or a file. */
async function send(method: Method, url: string, { body, anonymous, ...options }: Options = {}) {
  const request = { method, url, data: body, ...options };
  return anonymous ? exchange(request) : asSignedIn(request);
}

async function asSignedIn(request: AxiosRequestConfig) {
  const { signal } = useSessionStore.getState().lifetime;

  async function attempt(isRetry: boolean): Promise<unknown> {
    const session = currentSession();
    if (!session || signal.aborted) throw new RequestError(null);
    try {
      return await exchange({ ...request, signal }, session.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (isRetry) {
        await endIfStillStored(session);
        throw error;
      }
      await renewTokens(session);
      return attempt(true);
    }
  }
  return attempt(false);
}

const parsing =
  (method: Method) =>
  async <Schema extends z.ZodType>(
    url: string,
    schema: Schema,
    options?: Options,
  ): Promise<z.output<Schema>> => {
    const reply = schema.safeParse(await send(method, url, options));
    if (reply.success) return reply.data;
    reportError(reply.error);
    throw new RequestError(null);
  };

/** Every failure is a `RequestError`. */
export const api = { get: parsing("GET"), post: parsing("POST"), patch: parsing("PATCH"), send };
