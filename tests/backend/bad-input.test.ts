import fc from "fast-check";
import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { afterEach, describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend";
import { ROUTE_ROWS } from "../support/route-table";
import { closeSockets, openSocket } from "../support/sockets";
import { sampleWebDir } from "../support/web-dir";
import { asHttp, buildWorld } from "../support/world";

const backend = await backendForFile({ settings: { webDir: sampleWebDir() } });
await backend.setClock("2027-01-10T18:00:00Z");
await backend.addZone();
const shared = await buildWorld(backend);
afterEach(closeSockets);

const SEED = 2027;
const rows = ROUTE_ROWS.filter(({ allowed }) => allowed.length > 0);

/** Values that each get past some check and break something behind it. */
const AWKWARD = [
  ...[undefined, null, true, [], {}, [[]], ["a", "b"], { length: 1 }, { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...["", " ", "a\u0000b", "\ud83d", "🔥".repeat(70), "x".repeat(3000), "constructor", "__proto__", ".."],
  ...["'; --", "%", "<b>&", "9".repeat(15), "9".repeat(30), "9999999.99", "NaN", "-1"],
  ...["0000-01-01", "2027-02-30", "9999-12-31", "00000000-0000-0000-0000-000000000000"],
];
const BROKEN_BODIES = [
  "{",
  "\u0000",
  '{"__proto__":{}}',
  '{"a":1e999}',
  "[".repeat(10_000) + "]".repeat(10_000),
];
const BROKEN_HEADERS = [
  { "content-type": "text/plain" },
  { "content-type": "application/x-www-form-urlencoded" },
  { "content-type": "multipart/form-data" },
  { "content-type": ";" },
  { "accept-language": ";;;" },
  { authorization: "Bearer" },
  { host: "not a host" },
  { range: "bytes=999999-" },
  { "if-match": '"other"' },
];

/** The path to every value inside `value`. Of a list, the first item stands for all. */
function pathsIn(value) {
  if (typeof value !== "object" || value === null) return [];
  const entries = Array.isArray(value) ? [[0, value[0]]] : Object.entries(value);
  return entries.flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);
}
const inputsOf = ({ params, query, headers, body }) =>
  pathsIn({ params, query, headers, body }).filter((path) => path.length > 1 || (path[0] === "body" && body));

function spoiled(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: spoiled(value?.[key], rest, replacement) });
}

/** Each awkward value in each place, then generated ones in several places at once. */
function spoilings(paths) {
  if (paths.length === 0) return [];
  const generated = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: "binary" }),
    fc.maxSafeInteger(),
  );
  const several = fc.array(fc.tuple(fc.constantFrom(...paths), generated), { minLength: 1, maxLength: 3 });
  return [
    ...paths.flatMap((path) => AWKWARD.map((value) => [[path, value]])),
    ...fc.sample(several, { seed: SEED, numRuns: 30 }),
  ];
}
const apply = (request, changes) => changes.reduce((so, [path, value]) => spoiled(so, path, value), request);

test.each(rows)(
  "bad input to $route gets no 5xx, and a refusal says why",
  async ({ route, allowed: [role], requestIn }) => {
    let world = route.startsWith("GET") ? shared : await buildWorld(backend);
    const faults = [];
    for (const changes of [
      ...spoilings(inputsOf(requestIn(world))),
      ...BROKEN_BODIES.map((payload) => [[["payload"], payload]]),
      ...BROKEN_HEADERS.map((header) =>
        Object.entries(header).map(([name, value]) => [["headers", name], value]),
      ),
    ]) {
      const { statusCode, body } = await backend.app.inject(
        asHttp(backend, world, role, route, apply(requestIn(world), changes)),
      );
      const { code, message, field } = statusCode >= 400 ? JSON.parse(body).error : {};
      const explained = statusCode < 400 || (message && (code !== "invalid_input" || field));
      // Input that was good enough to be stored fills the account, which would hide faults behind its limits.
      if (code?.endsWith("_limit")) world = await buildWorld(backend);
      if (statusCode >= 500 || !explained)
        faults.push(`${statusCode} for ${JSON.stringify(changes).slice(0, 200)}`);
    }
    expect(faults).toEqual([]);
  },
);

test("bad input on a socket is refused or ignored, and the socket goes on working", async () => {
  const { agent, conversation, openOrder } = await buildWorld(backend);
  const { socket, say } = await openSocket(backend.url, agent);
  const event = {
    conversationId: conversation.id,
    text: "Sample",
    orderId: openOrder.id,
    clientId: "sample",
  };
  for (const [index, changes] of spoilings([[], ...pathsIn(event)]).entries()) {
    const payload = apply({ ...event, clientId: `sample-${index}` }, changes);
    socket.emit("agent:typing", payload);
    const answer = await socket.emitWithAck("message:send", payload);
    expect(answer.error?.code, JSON.stringify(changes)).not.toBe("unavailable");
  }
  expect(await say("Still here", { conversationId: conversation.id })).toMatchObject({ text: "Still here" });
});

describe("oversized input", () => {
  const KB = 1024;
  const takesBoundaries = (route) => /^POST \/backoffice\/imports|^PUT \/backoffice\/zones\/:id$/.test(route);

  /** The status that comes while the request is still unfinished. */
  async function statusBeforeTheEnd({ method, url, headers }, moreHeaders, firstPart = "") {
    const request = httpRequest(backend.url + url, {
      method,
      headers: { ...headers, ...moreHeaders },
      agent: false,
    });
    request.write(firstPart);
    const [response] = await once(request, "response");
    request.on("error", () => {}).destroy();
    return response.statusCode;
  }

  test.each(rows.filter(({ route }) => !route.startsWith("GET")))(
    "$route refuses a body past its limit before it arrives",
    async ({ route, allowed: [role], requestIn }) => {
      const length = (takesBoundaries(route) ? 5125 : 33) * KB;
      const http = asHttp(backend, shared, role, route, requestIn(shared));
      expect(await statusBeforeTheEnd(http, { "content-length": length })).toBe(413);
    },
  );

  test("a body of unknown length is refused as soon as it passes the limit", async () => {
    const http = asHttp(backend, shared, "visitor", "POST /auth/login", {});
    expect(await statusBeforeTheEnd(http, { "transfer-encoding": "chunked" }, " ".repeat(33 * KB))).toBe(413);
  });

  test("an endless address is refused", async () => {
    expect((await shared.customer.get(`/orders?idempotencyKey=${"x".repeat(20 * KB)}`)).status).toBe(431);
  });

  test("a socket that sends an oversized packet is closed", async () => {
    const { socket, ended } = await openSocket(backend.url, shared.customer);
    socket.emit("message:send", { text: "x".repeat(33 * KB) });
    expect(await ended).toMatch(/^transport/);
  });
});
