import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { acceptConnections, dropEndedSessions } from "../../backend/app/sockets/connections";
import { createLiveServer } from "../../backend/app/sockets/live";
import { backendForFile } from "../support/backend";
import { ok, PASSWORD } from "../support/client";
import { postgresUrl } from "../support/databases";
import { closeSockets, openSocket } from "../support/sockets";
import { startStandin } from "../support/standin";

const backend = await backendForFile();
await backend.addZone();
afterEach(closeSockets);

const ENDED_BY_SERVER = "io server disconnect";
const MINUTE = 60_000;

const open = (caller, url = backend.url) => openSocket(url, caller);
const signOut = ({ session }) =>
  ok(backend.anonymous.post("/auth/logout", { refreshToken: session.refreshToken }));
const passTime = (ms) => backend.setClock(backend.clock.now().getTime() + ms);
const storedCount = async (reader, customer) =>
  (await ok(reader.get(`/conversations/${customer.id}/messages?limit=100`))).items.length;

async function onAnotherPhone({ id, email }) {
  return { id, session: await ok(backend.anonymous.post("/auth/login", { email, password: PASSWORD })) };
}

/** Sockets on the same database that no other instance can reach, so every announced disconnect is missed. */
async function cutOffInstance(settings = {}) {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const io = createLiveServer().attach(server);
  const ctx = { ...backend.ctx, settings: { ...backend.ctx.settings, ...settings } };
  acceptConnections(io, ctx);
  onTestFinished(() => io.close());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    checkSessions: () => dropEndedSessions(io, ctx),
  };
}

describe("a socket's session", () => {
  test("the handshake needs an access token", async () => {
    const { session } = await backend.addCustomer();
    for (const token of [undefined, "wrong", { a: 1 }, session.refreshToken]) {
      await expect(openSocket(backend.url, null, { auth: { token } })).rejects.toThrow("unauthorized");
    }
  });

  test("it outlives the token that opened it", async () => {
    const phone = await open(await backend.addCustomer());
    await passTime(20 * MINUTE);
    await passTime(20 * MINUTE);
    expect(await phone.say("Sigo aquí")).toMatchObject({ state: "sent" });
  });

  test("signing out ends that phone's socket and no other", async () => {
    const customer = await backend.addCustomer();
    const [leaving, staying] = [await open(customer), await open(await onAnotherPhone(customer))];

    await signOut(customer);

    expect(await leaving.ended).toBe(ENDED_BY_SERVER);
    expect(await staying.say("Hola")).toMatchObject({ state: "sent" });
  });

  test("an ended session cannot send, even if its disconnect was missed", async () => {
    const { url } = await cutOffInstance();
    const [customer, agent, reader] = [
      await backend.addCustomer(),
      await backend.addAgent(),
      await backend.addAgent(),
    ];
    const [phone, desk] = [await open(customer, url), await open(agent, url)];
    await signOut(customer);
    await ok(backend.backoffice.delete(`/backoffice/agents/${agent.id}`));

    for (const { say, ended } of [phone, desk]) {
      expect((await say("Hola", { conversationId: customer.id })).error.code).toBe("unauthorized");
      expect(await ended).toBe(ENDED_BY_SERVER);
    }
    expect(await storedCount(reader, customer)).toBe(0);
  });

  test("the periodic check drops a silent socket whose disconnect was missed", async () => {
    const { url, checkSessions } = await cutOffInstance();
    const customer = await backend.addCustomer();
    const [leaving, staying] = [await open(customer, url), await open(await onAnotherPhone(customer), url)];
    await signOut(customer);

    await checkSessions();

    expect(await leaving.ended).toBe(ENDED_BY_SERVER);
    expect(await staying.say("Hola")).toMatchObject({ state: "sent" });
  });
});

test("past 30 messages a minute a sender is refused on every socket, but may still retry", async () => {
  const { url } = await cutOffInstance({ rateLimits: true });
  const customer = await backend.addCustomer();
  const [phone, tablet] = [await open(customer, url), await open(customer, url)];

  const answers = await Promise.all(
    Array.from({ length: 35 }, (_, n) => phone.say("Hola", { clientId: `${n}` })),
  );

  expect(answers.map((answer) => answer.state ?? answer.error.code)).toEqual([
    ...Array(30).fill("sent"),
    ...Array(5).fill("rate_limited"),
  ]);
  expect((await tablet.say("Hola")).error.message).toContain("up to 30 messages a minute");
  expect(await tablet.say("Hola", { clientId: "0" })).toEqual(answers[0]);
  await passTime(MINUTE);
  expect(await phone.say("Hola", { clientId: "34" })).toMatchObject({ state: "sent" });
  expect(await storedCount(customer, customer)).toBe(31);
});

describe.runIf(postgresUrl)("two instances", () => {
  let second;
  beforeAll(async () => {
    second = await startStandin({ databaseUrl: backend.databaseUrl });
    second.clock.set(backend.clock.now());
    // An instance starts listening to the others a moment after it starts.
    const customer = await backend.addCustomer();
    const probe = await open(customer, second.url);
    await vi.waitUntil(() => {
      backend.ctx.live.toUser(customer.id, "account:changed");
      return probe.heard("account:changed").length > 0;
    }, 20_000);
  });
  afterAll(() => second.stop());

  test("chat crosses both ways, at the longest a message can be", async () => {
    const customer = await backend.addCustomer();
    const [phone, desk] = [await open(customer, second.url), await open(await backend.addAgent())];
    const conversationId = customer.id;

    const question = await phone.say("€".repeat(2000));
    await expect.poll(() => desk.heard("message:new")).toEqual([question]);
    desk.socket.emit("agent:typing", { conversationId });
    const answer = await desk.say("Buen día", { conversationId });

    await expect.poll(() => phone.heard("message:new")).toEqual([question, answer]);
    await expect.poll(() => phone.heard("agent:typing")).toEqual([{ conversationId }]);
    await expect.poll(() => phone.heard("notification:new")).toMatchObject([{ kind: "chat_reply" }]);
  });

  test("one clientId sent to both at once stores one message", async () => {
    const customer = await backend.addCustomer();
    const phones = [await open(customer), await open(customer, second.url)];
    for (const clientId of ["a", "b", "c", "d", "e"]) {
      const [here, there] = await Promise.all(phones.map((phone) => phone.say("Hola", { clientId })));
      expect(there).toEqual(here);
    }
    expect(await storedCount(customer, customer)).toBe(5);
  });

  test("an order's change reaches a socket on the other", async () => {
    const customer = await backend.addCustomer();
    const order = await customer.order();
    const phone = await open(customer, second.url);

    await ok(backend.report(order.id, "en_route"));

    await expect
      .poll(() => phone.heard("order:changed").at(-1))
      .toMatchObject({ id: order.id, status: "en_route" });
  });

  test("signing out and deleting an agent end sockets on both", async () => {
    const [customer, agent] = [await backend.addCustomer(), await backend.addAgent()];
    const sockets = await Promise.all([customer, agent].flatMap((who) => [open(who), open(who, second.url)]));

    await signOut(customer);
    await ok(backend.backoffice.delete(`/backoffice/agents/${agent.id}`));

    expect(await Promise.all(sockets.map(({ ended }) => ended))).toEqual(Array(4).fill(ENDED_BY_SERVER));
  });
});
