import { homeSchema } from "@gas-delivery/domain/schemas/home";
import { orderSchema } from "@gas-delivery/domain/schemas/order";
import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { describe, expect, onTestFinished, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, OUTSIDE, ZONE_POLYGON } from "../support/client";

const backend = await backendForFile();
await backend.setClock("2027-01-15T16:00:00Z");
await backend.addZone();

const ordersOf = async (customer, query = "") => (await ok(customer.get(`/orders${query}`))).items;

describe("placing an order", () => {
  test("prices it on the server and confirms it", async () => {
    const customer = await backend.addCustomer();
    await customer.earn(200);
    const order = await customer.order({ usePoints: true, expectedTotal: "980.00" });
    expect(orderSchema.strict().parse(order)).toMatchObject({
      status: "confirmed",
      litersRequested: 100,
      pricePerLiter: "10.00",
      subtotal: "1000.00",
      pointsUsed: 200,
      discount: "20.00",
      total: "980.00",
      finalTotal: null,
      pointsEarned: 0,
      amountDue: "0.00",
      paymentStatus: "none",
      address: { street: "Hidalgo", pinSource: "gps" },
      timeline: [{ status: "confirmed" }],
    });
    expect(await customer.getOrder(order.id)).toEqual(order);
  });

  test("stores nothing when the total is not the one shown, and leaves the key unused", async () => {
    const customer = await backend.addCustomer();
    expect((await refusalOf(customer.tryOrder({ expectedTotal: "999.99" }, "draft"))).code).toBe(
      "quote_changed",
    );
    expect(await ordersOf(customer)).toEqual([]);
    expect((await customer.order({}, "draft")).total).toBe("1000.00");
  });

  test("keeps its own copy of the address", async () => {
    const customer = await backend.addCustomer({ address: { references: "Portón ñ 🔥" } });
    const order = await customer.order();
    await ok(customer.patch(`/addresses/${customer.address.id}`, { street: "Juárez" }));
    await backend.deliver(order.id);
    await ok(customer.delete(`/addresses/${customer.address.id}`));
    expect((await customer.getOrder(order.id)).address).toMatchObject({
      street: "Hidalgo",
      references: "Portón ñ 🔥",
    });
  });

  test.each([
    [{ liters: 12.5, expectedTotal: "125.00" }, "liters", "Whole liters only."],
    [{ liters: "100" }, "liters", "This value is not valid."],
    [{ expectedTotal: 1000 }, "expectedTotal", 'Type an amount in pesos as text, such as "980.00".'],
    [{ addressId: undefined }, "addressId", "This is required."],
    [{ paymentMethod: "cheque" }, "paymentMethod", "Choose one of: cash, terminal, card."],
    [
      { schedule: { date: "2027-02-30", window: "08-12" } },
      "schedule.date",
      "Type a real date as YYYY-MM-DD.",
    ],
  ])("names the field at fault in %j", async (fields, field, message) => {
    const customer = await backend.addCustomer();
    expect(await refusalOf(customer.tryOrder(fields))).toEqual({
      status: 400,
      code: "invalid_input",
      field,
      message,
    });
  });

  test("gives the first refusal that applies", async () => {
    const polygon = {
      ...ZONE_POLYGON,
      coordinates: [ZONE_POLYGON.coordinates[0].map(([lng, lat]) => [lng - 1, lat])],
    };
    await backend.addZone({ id: "unpriced", polygon, price: null });
    await backend.setPrice("10.00", "2027-01-16", "unpriced");
    const wrong = { liters: 5001, schedule: { date: "2020-01-01", window: "08-12" }, expectedTotal: "1.00" };
    const codeFor = async (who, fields = {}) =>
      (await refusalOf((await backend.addCustomer(who)).tryOrder({ ...wrong, ...fields }))).code;

    expect(await codeFor({ profile: null, address: OUTSIDE })).toBe("profile_incomplete");
    expect(await codeFor({ address: OUTSIDE })).toBe("out_of_coverage");
    expect(await codeFor({ address: { lng: -101.4 } })).toBe("no_price");
    expect(await codeFor({ address: { tankCapacityL: 300 } })).toBe("liters_out_of_range");
    expect(await codeFor({ address: { tankCapacityL: 300 } }, { liters: 241 })).toBe("exceeds_safe_fill");
    expect(await codeFor({ address: { tankCapacityL: 300 } }, { liters: 240 })).toBe("date_out_of_range");
  });

  test("stops at 20 open orders, also when they come at once", async () => {
    const customer = await backend.addCustomer();
    const answers = await Promise.all(Array.from({ length: 23 }, () => customer.tryOrder()));
    expect(answers.flatMap(({ body }) => body.error?.code ?? [])).toEqual(Array(3).fill("open_order_limit"));
  });
});

describe("an idempotency key", () => {
  test("posted six times at once makes one order", async () => {
    const customer = await backend.addCustomer();
    const placed = await Promise.all(Array.from({ length: 6 }, () => customer.order({}, "one-draft")));
    expect(new Set(placed.map((order) => order.id)).size).toBe(1);
    expect(await ordersOf(customer)).toHaveLength(1);
  });

  test("finds the order after a lost reply, and repeats it though the points are gone", async () => {
    const customer = await backend.addCustomer();
    await customer.earn(200);
    const body = { usePoints: true, expectedTotal: "980.00" };
    expect(await ordersOf(customer, "?idempotencyKey=lost")).toEqual([]);
    const order = await customer.order(body, "lost");
    expect(await ordersOf(customer, "?idempotencyKey=lost")).toEqual([order]);
    expect(await customer.order({ ...body, expectedTotal: "980", schedule: null }, "lost")).toEqual(order);
  });

  test("is refused with another body, and belongs to one customer", async () => {
    const [first, second] = [await backend.addCustomer(), await backend.addCustomer()];
    const order = await first.order({}, "shared");
    expect((await refusalOf(first.tryOrder({ liters: 50 }, "shared"))).code).toBe("idempotency_mismatch");
    expect(await ordersOf(second, "?idempotencyKey=shared")).toEqual([]);
    expect((await second.order({}, "shared")).id).not.toBe(order.id);
  });

  test("is required", async () => {
    const customer = await backend.addCustomer();
    const body = {
      addressId: customer.address.id,
      liters: 100,
      paymentMethod: "cash",
      expectedTotal: "1000.00",
    };
    expect(await refusalOf(customer.post("/orders", body))).toMatchObject({
      code: "invalid_input",
      field: "idempotency-key",
    });
  });
});

describe("a customer's orders", () => {
  test("are paged, newest first", async () => {
    const customer = await backend.addCustomer();
    for (const liters of [21, 22, 23]) await customer.order({ liters });
    const first = await ok(customer.get("/orders?limit=2"));
    const second = await ok(customer.get(`/orders?limit=2&cursor=${first.nextCursor}`));
    expect([first, second].map((page) => page.items.map((order) => order.litersRequested))).toEqual([
      [23, 22],
      [21],
    ]);
    expect(second.nextCursor).toBeNull();
  });

  test("are out of every other customer's reach", async () => {
    const [owner, other] = [await backend.addCustomer(), await backend.addCustomer()];
    const { id } = await owner.order({ paymentMethod: "card" });
    const attempts = [
      other.get(`/orders/${id}`),
      other.post(`/orders/${id}/cancel`),
      other.post(`/orders/${id}/payment`),
      other.tryOrder({ replacesOrderId: id }),
      other.tryOrder({ addressId: owner.address.id }),
      other.get(`/orders/${randomUUID()}`),
      other.get("/orders/not-an-id"),
    ];
    expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual(Array(7).fill(404));
    expect((await owner.getOrder(id)).status).toBe("pending_payment");
  });

  test("can be cancelled until they leave, and a repeat changes nothing", async () => {
    const customer = await backend.addCustomer();
    const [kept, dropped] = [await customer.order(), await customer.order()];
    const cancelled = await ok(customer.post(`/orders/${dropped.id}/cancel`));
    expect(cancelled).toMatchObject({ status: "cancelled", cancelCause: "customer" });
    expect(await ok(customer.post(`/orders/${dropped.id}/cancel`))).toEqual(cancelled);
    await ok(backend.report(kept.id, "en_route"));
    expect((await refusalOf(customer.post(`/orders/${kept.id}/cancel`))).code).toBe("not_cancellable");
  });

  test("reach their phone live and leave a notification for each step", async () => {
    const [customer, stranger] = [await backend.addCustomer(), await backend.addCustomer()];
    const socket = io(backend.url, {
      auth: { token: customer.session.accessToken },
      transports: ["websocket"],
    });
    onTestFinished(() => void socket.close());
    const heard = [];
    socket.on("order:changed", (order) => heard.push(order.status));
    await new Promise((resolve) => socket.on("connect", resolve));

    await stranger.order();
    await backend.deliver((await customer.order()).id);
    await expect.poll(() => heard).toEqual(["confirmed", "en_route", "delivered"]);
    const { items } = await ok(customer.get("/notifications"));
    expect(items.map(({ kind }) => kind)).toEqual(["delivered", "en_route", "confirmed"]);
  });
});

test("home holds all that ordering needs, for every address", async () => {
  await backend.setPrice("11.00", "2027-01-17");
  const customer = await backend.addCustomer();
  const { id: _id, ...fields } = customer.address;
  await ok(customer.post("/addresses", { ...fields, ...OUTSIDE, isDefault: false }));
  await backend.deliver((await customer.order({ liters: 150, paymentMethod: "terminal" })).id);
  await ok(customer.post(`/orders/${(await customer.order({ liters: 30 })).id}/cancel`));
  const unpaid = await customer.order({ liters: 40, paymentMethod: "card" });

  const home = homeSchema.strict().parse(await ok(customer.get("/home")));
  expect(home.user.pointsBalance).toBe(150);
  expect(home.openOrders).toEqual([unpaid]);
  expect(home.addresses).toMatchObject([
    {
      zone: {
        today: "2027-01-15",
        deliveringNow: true,
        price: { pricePerLiter: "10.00", effectiveFrom: "2020-01-01" },
      },
      lastOrder: { liters: 150, paymentMethod: "terminal", taxProfileId: null },
    },
    { inCoverage: false, zone: null, lastOrder: null },
  ]);
});
