import { subscribe } from "node:diagnostics_channel";
import { Namespace } from "socket.io";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createLogger } from "../../backend/app/lib/log";
import { createUser } from "../../backend/app/services/accounts/sign-in";
import { backendForFile, refusalOf } from "../support/backend";
import { BACKOFFICE_KEY, ok, PASSWORD, SAMPLE_TAX_PROFILE } from "../support/client";
import { ROUTE_ROWS, ROUTE_TABLE } from "../support/route-table";
import { closeSockets, openSocket } from "../support/sockets";
import { sampleWebDir } from "../support/web-dir";
import { asHttp, buildWorld } from "../support/world";

const served = [];
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook(
    "onRoute",
    ({ method, url }) => void served.push(...[method].flat().map((verb) => `${verb} ${url}`)),
  ),
);
const logged = [];
const log = createLogger("debug", { write: (line) => logged.push(line) });

const backend = await backendForFile({ log, settings: { webDir: sampleWebDir() } });
await backend.setClock("2027-01-10T18:00:00Z");
await backend.addZone();
const [world, stranger] = [await buildWorld(backend), await buildWorld(backend)];
const worlds = [world, stranger];
afterEach(closeSockets);

const ROLES = ["visitor", "customer", "agent", "backoffice", "gateway"];
const send = (role, route, request, within = world) =>
  backend.app.inject(asHttp(backend, within, role, route, request));

test("the table has a row for every route, and no other", () => {
  const real = served.filter((route) => !route.startsWith("HEAD ") && !route.includes(" /standin/"));
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(real.sort());
});

test.each(ROUTE_ROWS)("$route is for $allowed", async ({ route, allowed, requestIn }) => {
  for (const role of allowed.includes("visitor") ? [] : ROLES.filter((other) => !allowed.includes(other))) {
    const wrongKindOfAccount = [role, allowed[0]].every((who) => who === "customer" || who === "agent");
    expect((await send(role, route, requestIn(world))).statusCode, role).toBe(wrongKindOfAccount ? 403 : 401);
  }
  for (const role of allowed) {
    const fresh = route.startsWith("GET") ? world : await buildWorld(backend);
    worlds.push(fresh);
    const { statusCode, body } = await send(role, route, requestIn(fresh), fresh);
    expect(statusCode, `${role}: ${body}`).toBeLessThan(400);
  }
});

describe("another customer's things", () => {
  const THINGS = [
    "customer",
    "spareAddress",
    "taxProfile",
    "openOrder",
    "unpaidOrder",
    "deliveredOrder",
    "invoice",
    "conversation",
  ];
  const idOf = (within, thing) => (thing === "customer" ? within.customer.address : within[thing]).id;

  // Each request that names something of the caller's, once for each such thing, with that one swapped for a stranger's.
  const trespasses = ROUTE_ROWS.filter(({ allowed }) => allowed[0] === "customer").flatMap(
    ({ route, requestIn }) => {
      const { params, body, ...rest } = requestIn(world);
      const named = JSON.stringify({ params, body });
      return THINGS.filter((thing) => named.includes(idOf(world, thing))).map((thing) => ({
        route,
        thing,
        request: { ...rest, ...JSON.parse(named.replace(idOf(world, thing), idOf(stranger, thing))) },
      }));
    },
  );

  test("every customer's route with an id is tried", () => {
    const withIds = ROUTE_ROWS.filter(
      ({ route, allowed }) => allowed[0] === "customer" && /(?<!zones)\/:id/.test(route),
    );
    expect(trespasses.map(({ route }) => route)).toEqual(
      expect.arrayContaining(withIds.map(({ route }) => route)),
    );
  });

  test.each(trespasses)("$route does not find their $thing", async ({ route, request }) => {
    const before = await ok(stranger.customer.get("/home"));
    const answer = await send("customer", route, request);
    expect([answer.statusCode, answer.json().error?.code]).toEqual([404, "not_found"]);
    expect(await ok(stranger.customer.get("/home"))).toEqual(before);
  });

  test.each(["/addresses", "/orders", "/points", "/tax-profiles", "/invoices", "/notifications"])(
    "%s lists none of them",
    async (path) => {
      expect((await ok(world.customer.get(path))).items).not.toEqual([]);
      expect((await ok(world.idle.get(path))).items).toEqual([]);
    },
  );
});

describe("sockets", () => {
  /** Every event that the server listens for, and who may send it. */
  const EVENT_TABLE = { "message:send": ["customer", "agent"], "agent:typing": ["agent"] };

  test.each([
    ["a visitor", () => undefined],
    ["the back office", () => BACKOFFICE_KEY],
    ["a refresh token", () => world.customer.session.refreshToken],
  ])("%s cannot connect", async (_, token) => {
    await expect(openSocket(backend.url, null, { auth: { token: token() } })).rejects.toThrow("unauthorized");
  });

  test.each(["customer", "agent"])("a %s is heard on the table's events and no other", async (role) => {
    const announced = vi.spyOn(Namespace.prototype, "emitReserved");
    await openSocket(backend.url, world[role]);
    const [, serverSide] = announced.mock.calls.findLast(([event]) => event === "connection");
    announced.mockRestore();
    expect(serverSide.eventNames().filter((event) => event !== "error")).toEqual(
      Object.keys(EVENT_TABLE).filter((event) => EVENT_TABLE[event].includes(role)),
    );
  });

  test("a customer cannot write in another's conversation, link their order or overhear them", async () => {
    const [own, theirs] = [
      await openSocket(backend.url, world.customer),
      await openSocket(backend.url, stranger.customer),
    ];
    expect(await own.say("Sample", { conversationId: stranger.conversation.id })).toMatchObject({
      error: { code: "not_found" },
    });
    expect(await own.say("Sample", { orderId: stranger.openOrder.id })).toMatchObject({
      error: { code: "not_found" },
    });

    await theirs.say("Not for others");
    await stranger.customer.earn(20);
    // An acknowledgement comes after all that was sent to this socket before it.
    await own.say("Mine");
    expect(own.heard("message:new").map(({ text }) => text)).toEqual(["Mine"]);
    expect([...own.heard("order:changed"), ...own.heard("notification:new")]).toEqual([]);
  });
});

test("after all of that, a wrong password and a failed query, the log holds no personal data or token", async () => {
  await refusalOf(
    backend.anonymous.post("/auth/login", { email: world.customer.email, password: "a wrong guess" }),
  );
  const unstorable = { email: world.customer.email, password: PASSWORD, name: "Cliente de muestra\u0000" };
  await backend.ctx.background.start("a sample query", () => createUser(backend.ctx, "customer", unstorable));

  const text = logged.join("");
  expect(text).toContain('"route":"/coverage"');
  expect(text).toContain("a sample query failed");
  const tokens = worlds
    .flatMap(({ customer, agent }) => [customer, agent])
    .flatMap(({ session }) => [session.accessToken, session.refreshToken]);
  const personal = ["example.com", "de muestra", "4420000000", "Hidalgo", "20.5931", SAMPLE_TAX_PROFILE.rfc];
  for (const secret of [...personal, ...tokens, PASSWORD, "a wrong guess", "Bearer", "$argon2"]) {
    expect(logged.find((line) => line.includes(secret))).toBeUndefined();
  }
});
