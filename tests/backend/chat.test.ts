import { randomUUID } from "node:crypto";
import { afterEach, describe, expect, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { ok } from "../support/client";
import { closeSockets, openSocket } from "../support/sockets";

const backend = await backendForFile();
await backend.addZone();
const agent = await backend.addAgent();
afterEach(closeSockets);

const open = (caller, options?) => openSocket(backend.url, caller, options);
const history = (customer, query = "") => ok(customer.get(`/conversations/${customer.id}/messages${query}`));
const texts = ({ items }) => items.map(({ text }) => text);
const close = (customer, body = {}) => ok(agent.post(`/console/conversations/${customer.id}/close`, body));

async function talking() {
  const customer = await backend.addCustomer();
  const [phone, desk] = await Promise.all([open(customer), open(agent)]);
  const reply = (text, fields = {}) => desk.say(text, { conversationId: customer.id, ...fields });
  return { customer, phone, desk, reply };
}

describe("sending", () => {
  test("a message is acknowledged as stored, and reaches only its customer and the agents", async () => {
    const { customer, phone, desk } = await talking();
    const neighbour = await open(await backend.addCustomer());
    const { id } = await ok(customer.get("/conversation"));

    const message = await phone.say("  ¿Ñandú? 🔥 <b>'; --\nHola ", { conversationId: id, clientId: "one" });

    expect(message).toMatchObject({
      conversationId: id,
      clientId: "one",
      senderRole: "customer",
      text: "¿Ñandú? 🔥 <b>'; --\nHola",
      orderId: null,
      state: "sent",
    });
    expect((await history(customer)).items).toEqual([message]);
    await expect.poll(() => desk.heard("message:new")).toEqual([message]);
    await expect.poll(() => phone.heard("message:new")).toEqual([message]);
    const own = await neighbour.say("Otro");
    await expect.poll(() => neighbour.heard("message:new")).toEqual([own]);
  });

  test("one clientId stores one message, repeated or from six sockets at once", async () => {
    const { customer, phone, desk } = await talking();
    const phones = await Promise.all(Array.from({ length: 6 }, () => open(customer)));

    const answers = await Promise.all(phones.map((each) => each.say("Hola", { clientId: "same" })));
    answers.push(await phone.say("Hola", { clientId: "same" }));
    const next = await phone.say("Sigo aquí");

    expect(answers).toEqual(Array(7).fill(answers[0]));
    expect(texts(await history(customer))).toEqual(["Sigo aquí", "Hola"]);
    await expect.poll(() => desk.heard("message:new")).toEqual([answers[0], next]);
  });

  test("a clientId belongs to its sender", async () => {
    const { customer, phone, reply } = await talking();
    await phone.say("Hola", { clientId: "1" });
    await reply("Buen día", { clientId: "1" });
    expect(texts(await history(customer))).toEqual(["Buen día", "Hola"]);
  });

  test("a burst keeps its order, and the history pages through it", async () => {
    const { customer, phone } = await talking();
    const written = Array.from({ length: 12 }, (_, index) => `Mensaje ${index}`);
    await Promise.all(written.map((text) => phone.say(text)));

    const first = await history(customer, "?limit=7");
    const second = await history(customer, `?limit=7&cursor=${first.nextCursor}`);

    expect([...texts(first), ...texts(second)]).toEqual(written.toReversed());
    expect(second.nextCursor).toBeNull();
  });

  test("an order link must be the conversation's customer's, whoever sends it", async () => {
    const { customer, phone, reply } = await talking();
    const own = await customer.order();
    const foreign = await (await backend.addCustomer()).order();

    for (const send of [phone.say, reply]) {
      expect(await send("Este", { orderId: own.id })).toMatchObject({
        orderId: own.id,
        orderNumber: own.number,
      });
      expect(await send("Ese", { orderId: foreign.id })).toMatchObject({
        error: { code: "not_found", field: "orderId" },
      });
    }
    expect(texts(await history(customer))).toEqual(["Este", "Este"]);
  });

  test("a customer can neither write in nor read another's conversation", async () => {
    const { customer, phone } = await talking();
    await phone.say("Privado");
    const other = await backend.addCustomer();

    const answer = await (await open(other)).say("Hola", { conversationId: customer.id });

    expect(answer.error.code).toBe("not_found");
    expect((await refusalOf(other.get(`/conversations/${customer.id}/messages`))).status).toBe(404);
    expect(texts(await history(customer))).toEqual(["Privado"]);
  });

  test("an agent cannot write to nobody, to an agent or to a deleted account", async () => {
    const { customer, phone, desk } = await talking();
    await phone.say("Adiós");
    await ok(customer.delete("/account"));

    for (const conversationId of [randomUUID(), agent.id, customer.id]) {
      expect((await desk.say("Hola", { conversationId })).error.code).toBe("not_found");
      expect((await refusalOf(agent.get(`/console/conversations/${conversationId}`))).status).toBe(404);
      expect((await refusalOf(agent.get(`/conversations/${conversationId}/messages`))).status).toBe(404);
    }
  });

  test("a reply notifies the customer once, and their own messages do not", async () => {
    const { customer, phone, reply } = await talking();
    await phone.say("Hola");
    await reply("Buen día", { clientId: "again" });
    await reply("Buen día", { clientId: "again" });

    const { items } = await ok(customer.get("/notifications"));

    expect(items).toMatchObject([{ kind: "chat_reply" }]);
    await expect.poll(() => phone.heard("notification:new")).toEqual(items);
  });

  test("only an agent's typing reaches the customer", async () => {
    const { customer, phone, desk } = await talking();
    const event = { conversationId: customer.id };
    const neighbour = await open(await backend.addCustomer());
    neighbour.socket.emit("agent:typing", event);
    await neighbour.say("Hola");
    await phone.say("Hola");
    expect(phone.heard("agent:typing")).toEqual([]);

    desk.socket.emit("agent:typing", event);

    await expect.poll(() => phone.heard("agent:typing")).toEqual([event]);
    expect(neighbour.heard("agent:typing")).toEqual([]);
  });
});

describe("bad input", () => {
  test.each([
    ["text", "   "],
    ["text", "a".repeat(2001)],
    ["text", "nul\u0000"],
    ["text", 7],
    ["clientId", ""],
    ["clientId", undefined],
    ["conversationId", "mine"],
    ["orderId", "1001"],
  ])("names the field %s (case %#)", async (field, value) => {
    const phone = await open(await backend.addCustomer({ address: null }));
    expect((await phone.say("Hola", { [field]: value })).error).toMatchObject({
      code: "invalid_input",
      field,
    });
  });

  test("garbage, with or without a callback, leaves the socket working", async () => {
    const { customer, phone, desk, reply } = await talking();
    for (const { socket } of [phone, desk]) {
      for (const args of [
        [],
        [null],
        ["x"],
        [[]],
        [7, 8],
        [Buffer.from("x")],
        [{ text: {} }, "no callback"],
      ]) {
        for (const name of ["message:send", "agent:typing", "error", "unknown"]) socket.emit(name, ...args);
        expect((await socket.emitWithAck("message:send", ...args)).error.code).toBe("invalid_input");
      }
    }
    phone.socket.emit("message:send", { conversationId: customer.id, clientId: "quiet", text: "Sin acuse" });
    await phone.say("Hola");
    await reply("Buen día");

    expect(texts(await history(customer))).toEqual(["Buen día", "Hola", "Sin acuse"]);
  });

  test.each([
    [{ auth: { language: "en" } }, "Use at most 2,000 characters."],
    [{ auth: {}, extraHeaders: { "accept-language": "en-US" } }, "Use at most 2,000 characters."],
    [{ auth: { language: "es" }, extraHeaders: { "accept-language": "en-US" } }, /2,000 caracteres/],
    [{ auth: { language: { toString: 1 } } }, /2,000 caracteres/],
  ])("a refusal is in the handshake's language: %j", async (options, wording) => {
    const phone = await open(await backend.addCustomer({ address: null }), options);
    expect((await phone.say("a".repeat(2001))).error.message).toMatch(wording);
  });
});

describe("the console", () => {
  const listed = async (...customers) =>
    (await ok(agent.get("/console/conversations?limit=100"))).items.filter(({ id }) =>
      customers.some((customer) => customer.id === id),
    );

  test("lists conversations with a message, the latest first", async () => {
    const [early, late, silent] = await Promise.all([talking(), talking(), talking()]);
    await ok(silent.customer.get("/conversation"));
    await early.phone.say("Uno");
    await late.phone.say("Dos");
    await early.phone.say("Tres");

    expect(await listed(early.customer, late.customer, silent.customer)).toMatchObject([
      { id: early.customer.id, customer: { name: "Cliente de muestra" }, lastMessage: { text: "Tres" } },
      { id: late.customer.id, customer: { email: late.customer.email }, lastMessage: { text: "Dos" } },
    ]);
  });

  test("shows the customer and their last five orders", async () => {
    const customer = await backend.addCustomer();
    for (const liters of [21, 22, 23, 24, 25, 26]) await customer.order({ liters });
    await (await backend.addCustomer()).order();

    const detail = await ok(agent.get(`/console/conversations/${customer.id}`));

    expect(detail.customer).toEqual({
      name: "Cliente de muestra",
      phone: "4420000000",
      email: customer.email,
      pointsBalance: 0,
    });
    expect(detail.orders.map((order) => order.litersRequested)).toEqual([26, 25, 24, 23, 22]);
  });

  test("closing takes a conversation off the list until a new message, which a retry is not", async () => {
    const { customer, phone, desk } = await talking();
    await phone.say("Gracias", { clientId: "thanks" });

    expect(await close(customer)).toEqual({ id: customer.id, open: false });
    await expect.poll(() => desk.heard("conversation:changed")).toEqual([{ conversationId: customer.id }]);
    await phone.say("Gracias", { clientId: "thanks" });
    expect(await listed(customer)).toEqual([]);

    await phone.say("Otra duda");
    expect(await listed(customer)).toMatchObject([{ lastMessage: { text: "Otra duda" } }]);
  });

  test("a message that the agent has not seen keeps it open", async () => {
    const { customer, phone } = await talking();
    const seen = await phone.say("Gracias");
    const unseen = await phone.say("Una cosa más");

    expect((await close(customer, { lastSeen: seen.sequence })).open).toBe(true);
    expect((await close(customer, { lastSeen: unseen.sequence })).open).toBe(false);
  });

  test("is closed to customers", async () => {
    const customer = await backend.addCustomer();
    const own = `/console/conversations/${customer.id}`;
    for (const call of [
      customer.get("/console/conversations"),
      customer.get(own),
      customer.post(`${own}/close`, {}),
    ]) {
      expect((await refusalOf(call)).status).toBe(403);
    }
  });
});
