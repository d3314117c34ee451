import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { INSIDE, ok, OUTSIDE, SAMPLE_ADDRESS } from "../support/client";

const backend = await backendForFile();
await backend.addZone();

const tryAdd = (customer, fields = {}) => customer.post("/addresses", { ...SAMPLE_ADDRESS, ...fields });
const add = (customer, fields = {}) => ok(tryAdd(customer, fields));
const change = (customer, { id }, fields) => ok(customer.patch(`/addresses/${id}`, fields));
const saved = async (customer) => (await ok(customer.get("/addresses?limit=100"))).items;
const defaults = async (customer) => (await saved(customer)).filter((a) => a.isDefault).map((a) => a.label);

describe("saving", () => {
  test("one key saves one address, however often it comes, and is the customer's own", async () => {
    for (const customer of [
      await backend.addCustomer({ address: null }),
      await backend.addCustomer({ address: null }),
    ]) {
      const save = (label) =>
        ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, label }, { "idempotency-key": "same" }));
      const [first, repeat] = await Promise.all([save("Casa"), save("Casa")]);
      expect([repeat, await save("Otra")]).toEqual([first, first]);
      expect(await saved(customer)).toEqual([{ ...first, userId: customer.id }]);
    }
  });

  test("an address comes back whole, with null for what was left out", async () => {
    const customer = await backend.addCustomer({ address: null });
    const { status, body } = await tryAdd(customer, { intNumber: "  " });
    expect(status).toBe(201);
    expect(body).toEqual({
      ...SAMPLE_ADDRESS,
      id: expect.any(String),
      userId: customer.id,
      intNumber: null,
      references: null,
      tankCapacityL: null,
      zoneId: "queretaro",
      inCoverage: true,
      isDefault: true,
    });
    expect(await saved(customer)).toEqual([body]);
  });

  test("text stays as it was typed", async () => {
    const typed = {
      street: "Peña & Ñandú #3 <b>",
      extNumber: "Mz 4 Lt 12",
      intNumber: "S/N",
      postalCode: "01001",
      references: "Portón 🔥'; --",
    };
    expect((await backend.addCustomer({ address: typed })).address).toMatchObject(typed);
  });

  test("only the pin decides coverage", async () => {
    const claims = { inCoverage: true, zoneId: "queretaro", userId: randomUUID() };
    const customer = await backend.addCustomer({ address: { ...OUTSIDE, ...claims } });
    const uncovered = { inCoverage: false, zoneId: null, userId: customer.id };
    expect(customer.address).toMatchObject(uncovered);
    expect(await change(customer, customer.address, claims)).toMatchObject(uncovered);
    expect(await change(customer, customer.address, INSIDE)).toMatchObject({
      inCoverage: true,
      zoneId: "queretaro",
    });
    expect(await change(customer, customer.address, { lat: OUTSIDE.lat })).toMatchObject(uncovered);
  });

  test("a pin of unknown source is trusted no more than an outline's", async () => {
    const customer = await backend.addCustomer();
    const sourceAfter = async (fields) => (await change(customer, customer.address, fields)).pinSource;
    expect((await add(customer, { pinSource: undefined })).pinSource).toBe("outline");
    expect(await sourceAfter({ label: "Oficina", ...INSIDE })).toBe("gps");
    expect(await sourceAfter({ lat: 20.6, pinSource: "map" })).toBe("map");
    expect(await sourceAfter({ lng: -100.4 })).toBe("outline");
  });

  test("a change touches only the fields sent, and null clears one", async () => {
    const customer = await backend.addCustomer({
      address: { intNumber: "3", references: "Portón", tankCapacityL: 300 },
    });
    const { address } = customer;
    expect(await change(customer, address, {})).toEqual(address);
    expect(await change(customer, address, { label: "Taller" })).toEqual({ ...address, label: "Taller" });
    const cleared = { label: "Casa", intNumber: null, tankCapacityL: null };
    expect(await change(customer, address, cleared)).toEqual({ ...address, ...cleared });
  });

  test("bad input names its field and changes nothing", async () => {
    const customer = await backend.addCustomer();
    const bad = [
      ["lat", 91],
      ["lat", "20.5"],
      ["lat", null],
      ["lng", -181],
      ["postalCode", "7600"],
      ["postalCode", 76000],
      ["label", " "],
      ["street", "a".repeat(121)],
      ["city", "a\u0000"],
      ["pinSource", "guess"],
      ["tankCapacityL", 24],
      ["tankCapacityL", 100_001],
      ["tankCapacityL", 120.5],
    ];
    for (const [field, value] of bad) {
      const expected = { status: 400, code: "invalid_input", field };
      expect(await refusalOf(tryAdd(customer, { [field]: value }))).toMatchObject(expected);
      expect(
        await refusalOf(customer.patch(`/addresses/${customer.address.id}`, { [field]: value })),
      ).toMatchObject(expected);
    }
    expect(await saved(customer)).toEqual([customer.address]);
  });

  test("twenty is the limit, also for simultaneous requests, and one of them is the default", async () => {
    const customer = await backend.addCustomer({ address: null });
    const answers = await Promise.all(
      Array.from({ length: 24 }, (_, n) => tryAdd(customer, { isDefault: n % 3 === 0 })),
    );
    expect(answers.filter(({ status }) => status !== 201).map(({ body }) => body.error.code)).toEqual(
      Array(4).fill("address_limit"),
    );
    expect(await saved(customer)).toHaveLength(20);
    expect(await defaults(customer)).toHaveLength(1);
  });
});

describe("the default address", () => {
  test("is the first, until another is chosen", async () => {
    const customer = await backend.addCustomer({ address: { label: "A", isDefault: false } });
    const second = await add(customer, { label: "B" });
    expect(await defaults(customer)).toEqual(["A"]);
    await add(customer, { label: "C", isDefault: true });
    expect(await defaults(customer)).toEqual(["C"]);
    await change(customer, second, { isDefault: true });
    expect(await defaults(customer)).toEqual(["B"]);
  });

  test("passes to the oldest other when it is given up or deleted", async () => {
    const customer = await backend.addCustomer({ address: { label: "A" } });
    const [second, third] = [await add(customer, { label: "B" }), await add(customer, { label: "C" })];
    await change(customer, customer.address, { isDefault: false });
    expect(await defaults(customer)).toEqual(["B"]);
    expect((await customer.delete(`/addresses/${second.id}`)).status).toBe(204);
    expect(await defaults(customer)).toEqual(["A"]);
    await ok(customer.delete(`/addresses/${customer.address.id}`));
    expect((await change(customer, third, { isDefault: false })).isDefault).toBe(true);
  });
});

describe("with orders", () => {
  test("an open order blocks deletion, and keeps its own copy", async () => {
    const customer = await backend.addCustomer();
    const other = await add(customer);
    const order = await customer.order();
    const remove = ({ id }) => customer.delete(`/addresses/${id}`);
    expect(await refusalOf(remove(customer.address))).toMatchObject({ status: 409, code: "address_in_use" });
    await ok(remove(other));

    await change(customer, customer.address, { street: "Juárez" });
    await backend.deliver(order.id);
    await ok(remove(customer.address));
    expect((await customer.getOrder(order.id)).address.street).toBe("Hidalgo");
  });

  test("of an order and a deletion at once, exactly one succeeds", async () => {
    for (let round = 0; round < 5; round++) {
      const customer = await backend.addCustomer();
      const answers = await Promise.all([
        customer.tryOrder(),
        customer.delete(`/addresses/${customer.address.id}`),
      ]);
      expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
    }
  });
});

test("another customer's address does not exist", async () => {
  const [owner, stranger] = [await backend.addCustomer(), await backend.addCustomer({ address: null })];
  for (const id of [owner.address.id, randomUUID(), "nonsense"]) {
    expect((await stranger.patch(`/addresses/${id}`, { label: "Mía" })).status).toBe(404);
    expect((await stranger.delete(`/addresses/${id}`)).status).toBe(404);
  }
  expect(await saved(stranger)).toEqual([]);
  expect(await saved(owner)).toEqual([owner.address]);
});
