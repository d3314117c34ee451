import type { ApiError, Page } from "@gas-delivery/domain/schemas/common";
import type { Command } from "commander";
import { demoFolder, findRunningDemo } from "../demo/folder";
import { EXIT, Failure } from "../lib/failure";

/** Long enough for a zone change, which answers once every address has been checked again. */
const TIMEOUT_MS = 120_000;

type Query = Record<string, string | number | boolean | undefined>;

/** The server said no. */
export class Refused extends Failure {
  constructor(readonly error: ApiError) {
    super(error.field ? `${error.field}: ${error.message}` : error.message);
  }
}

/** Calls answer the parsed body, and throw `Refused` on a refusal or `Failure` when there is no answer. */
export type Backoffice = ReturnType<typeof backofficeAt>;

export function backofficeAt(url: string, key: string) {
  async function call<Answer>(method: string, path: string, body?: object, query: Query = {}) {
    const address = new URL(url.replace(/\/+$/, "") + path);
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) address.searchParams.set(name, String(value));
    const response = await fetch(address, {
      method,
      headers: {
        authorization: `Bearer ${key}`,
        "accept-language": "en",
        ...(body && { "content-type": "application/json" }),
      },
      body: body && JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error: Error) => {
      const reason = (error.cause instanceof Error && error.cause.message) || error.message;
      throw new Failure(`No answer from ${url} (${reason}). Is the server running?`, EXIT.unreachable);
    });
    return readAnswer<Answer>(response, url);
  }

  const get = <Answer>(path: string, query?: Query) => call<Answer>("GET", path, undefined, query);

  return {
    get,
    post: <Answer>(path: string, body: object, query?: Query) => call<Answer>("POST", path, body, query),
    put: <Answer>(path: string, body: object, query?: Query) => call<Answer>("PUT", path, body, query),
    delete: (path: string) => call<void>("DELETE", path),
    /** Every item of a paged list. */
    async *each<Item>(path: string, query?: Query): AsyncGenerator<Item> {
      let cursor: string | undefined;
      do {
        const page = await get<Page<Item>>(path, { ...query, limit: 100, cursor });
        yield* page.items;
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
    },
  };
}

async function readAnswer<Answer>(response: Response, url: string): Promise<Answer> {
  const { status } = response;
  if (status === 204) return undefined as Answer;
  if (status === 401) throw new Failure(`${url} did not accept the back-office key.`, EXIT.usage);
  if (status >= 500) throw new Failure(`${url} answered ${status}. Try again shortly.`, EXIT.unreachable);
  const body = (await response.json().catch(() => null)) as { error?: ApiError } | null;
  if (response.ok && body) return body as Answer;
  if (body?.error?.code) throw new Refused(body.error);
  throw new Failure(`${url} answered ${status}, and not as a gas-delivery server does.`, EXIT.unreachable);
}

/** The server that the options or the environment name, or else the demo that runs on the data folder. */
export function connectBackoffice(command: Command): Backoffice {
  const { server, key } = command.optsWithGlobals<{ server?: string; key?: string }>();
  if (!server && !key) {
    const demo = findRunningDemo(demoFolder());
    if (demo) return backofficeAt(demo.url, demo.key);
    throw new Failure(
      `No demo is running on ${demoFolder()}. Start it, or set SERVER_URL and BACKOFFICE_KEY.`,
      EXIT.usage,
    );
  }
  if (!key) throw new Failure("Give the server's key in BACKOFFICE_KEY or with --key.", EXIT.usage);
  if (!server || !/^https?:\/\//i.test(server) || !URL.canParse(server))
    throw new Failure("Give the server's http(s):// address in SERVER_URL or with --server.", EXIT.usage);
  return backofficeAt(server, key.trim());
}
