import pg from "pg";
import { describe, expect, onTestFinished, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { ok } from "../support/client";
import { postgresUrl } from "../support/databases";

const backend = await backendForFile();
await backend.addZone();
const { backoffice, report } = backend;

async function placed(fields = {}) {
  const customer = await backend.addCustomer();
  return { customer, order: await customer.order(fields) };
}

async function readFeed(cursor = "") {
  const changes = [];
  for (;;) {
    const { items, nextCursor } = await ok(
      backoffice.get(`/backoffice/orders/changes?limit=3&cursor=${cursor}`),
    );
    if (items.length === 0) return { changes, cursor: nextCursor };
    changes.push(...items);
    cursor = nextCursor;
  }
}

describe("dispatch's view", () => {
  test("shows whom to call, where to go and what to collect", async () => {
    const { order } = await placed();
    const seen = await ok(backoffice.get(`/backoffice/orders/${order.id}`));
    expect(seen).toMatchObject({
      customer: { name: "Cliente de muestra", phone: "4420000000" },
      address: { street: "Hidalgo" },
      amountToCollect: "1000.00",
    });
    const list = async (query) => (await ok(backoffice.get(`/backoffice/orders?${query}`))).items;
    expect((await list("status=confirmed&zoneId=queretaro"))[0]).toEqual(seen);
    expect(await list(`number=${order.number}`)).toEqual([seen]);
    expect(await list("zoneId=elsewhere")).toEqual([]);
  });

  test("never holds an order that awaits payment", async () => {
    const { order } = await placed({ paymentMethod: "card" });
    expect((await backoffice.get(`/backoffice/orders/${order.id}`)).status).toBe(404);
    expect((await ok(backoffice.get("/backoffice/orders?status=pending_payment"))).items).toEqual([]);
    expect((await readFeed()).changes.map((change) => change.orderId)).not.toContain(order.id);
    for (const status of ["confirmed", "pending_payment", "cancelled"]) {
      expect((await refusalOf(report(order.id, status))).code).toBe("invalid_transition");
    }
  });
});

describe("a status report", () => {
  test("may skip a step, repeat itself or come late", async () => {
    const { customer, order } = await placed();
    const delivered = await backend.deliver(order.id, { litersDelivered: 80 });
    expect(delivered.timeline.map(({ status }) => status)).toEqual(["confirmed", "en_route", "delivered"]);
    expect(await backend.deliver(order.id, { litersDelivered: 80 })).toEqual(delivered);
    expect(await backend.deliver(order.id)).toEqual(delivered);
    expect(await ok(report(order.id, "en_route"))).toEqual(delivered);
    expect(await customer.balance()).toBe(80);
  });

  test("cannot rewrite a closed order", async () => {
    const { customer, order } = await placed();
    await backend.deliver(order.id);
    expect(await refusalOf(report(order.id, "delivered", { litersDelivered: 90 }))).toMatchObject({
      code: "invalid_transition",
      field: "litersDelivered",
    });
    expect((await refusalOf(report(order.id, "cancelled"))).code).toBe("invalid_transition");
    const other = await customer.order();
    await ok(report(other.id, "cancelled"));
    expect((await refusalOf(report(other.id, "delivered"))).code).toBe("invalid_transition");
  });

  test("may cancel with a reason until delivery", async () => {
    const { customer, order } = await placed();
    await ok(report(order.id, "en_route"));
    await ok(report(order.id, "cancelled", { reason: "Nadie abrió" }));
    expect(await customer.getOrder(order.id)).toMatchObject({
      status: "cancelled",
      cancelCause: "dispatch",
      cancelReason: "Nadie abrió",
    });
    expect((await ok(customer.get("/notifications"))).items[0]).toMatchObject({
      kind: "cancelled",
      orderId: order.id,
    });
  });

  test.each([0, 5001, 80.5, 121, 1000])(
    "of %d liters for 100 is refused and changes nothing",
    async (litersDelivered) => {
      const { customer, order } = await placed();
      expect((await refusalOf(report(order.id, "delivered", { litersDelivered }))).field).toBe(
        "litersDelivered",
      );
      expect(await customer.getOrder(order.id)).toEqual(order);
    },
  );

  test.each([
    ["", { liters: 80 }, "liters"],
    ["", { dryRun: true }, "dryRun"],
    ["?dryrun=true", {}, "dryrun"],
  ])("with a field that it lacks (%s %j) delivers nothing", async (query, fields, field) => {
    const { customer, order } = await placed();
    const call = backoffice.post(`/backoffice/orders/${order.id}/status${query}`, {
      status: "delivered",
      ...fields,
    });
    expect(await refusalOf(call)).toMatchObject({ code: "invalid_input", field });
    expect(await customer.getOrder(order.id)).toEqual(order);
  });

  test("takes 120% as it is, and more once confirmed", async () => {
    const { customer, order } = await placed();
    expect((await backend.deliver(order.id, { litersDelivered: 120 })).finalTotal).toBe("1200.00");
    const excess = { litersDelivered: 121, confirmExcess: true };
    expect((await backend.deliver((await customer.order()).id, excess)).pointsEarned).toBe(121);
  });

  test("as a dry run says what to collect and stores nothing", async () => {
    const { customer, order } = await placed({ paymentMethod: "card" });
    const paid = await customer.pay(order.id);
    const path = `/backoffice/orders/${order.id}/status?dryRun=true`;
    expect(await ok(backoffice.post(path, { status: "delivered", litersDelivered: 103 }))).toMatchObject({
      finalTotal: "1030.00",
      amountToCollect: "30.00",
    });
    await backend.catchUp();
    expect(await customer.getOrder(order.id)).toEqual(paid);
    expect(await customer.balance()).toBe(0);
    expect(await backend.charges(order.id)).toMatchObject([{ state: "held" }]);
  });

  test("and the customer's cancellation at once have exactly one winner", async () => {
    const customer = await backend.addCustomer();
    for (let round = 0; round < 15; round++) {
      const { id } = await customer.order();
      const [cancel, leave] = await Promise.all([
        customer.post(`/orders/${id}/cancel`),
        report(id, "en_route"),
      ]);
      expect([cancel.status, leave.status].sort()).toEqual([200, 409]);
      expect((await customer.getOrder(id)).status).toBe(cancel.status === 200 ? "cancelled" : "en_route");
    }
  });
});

describe("the change feed", () => {
  test("gives every change once, oldest first", async () => {
    const { cursor } = await readFeed();
    const { customer, order } = await placed();
    const other = await customer.order();
    await backend.deliver(order.id);
    const next = await readFeed(cursor);
    expect(next.changes.map(({ orderId, status }) => [orderId, status])).toEqual([
      [order.id, "confirmed"],
      [other.id, "confirmed"],
      [order.id, "en_route"],
      [order.id, "delivered"],
    ]);
    expect(await readFeed(next.cursor)).toEqual({ changes: [], cursor: next.cursor });
    expect(await readFeed(cursor)).toEqual(next);
  });

  test.runIf(postgresUrl)("does not skip a transaction that commits late", async () => {
    const [slow, quick] = [await backend.addCustomer(), await backend.addCustomer()];
    const { cursor } = await readFeed();
    const session = new pg.Client(backend.databaseUrl);
    await session.connect();
    onTestFinished(() => session.end());
    // This stalls a confirmed order after it has written its change. A scheduled one notifies nobody, and passes.
    await session.query("begin; lock table notifications");
    const late = slow.order();
    const waiting = "select from pg_locks where not granted and relation = 'notifications'::regclass";
    await expect.poll(async () => (await session.query(waiting)).rowCount, { timeout: 10_000 }).toBe(1);
    const { firstDate } = (await ok(quick.get("/home"))).addresses[0].zone;
    const early = await quick.order({ schedule: { date: firstDate, window: "08-12" } });

    const first = await readFeed(cursor);
    await session.query("commit");
    const lateId = (await late).id;
    const second = await readFeed(first.cursor);
    expect([first, second].map(({ changes }) => changes.map((change) => change.orderId))).toEqual([
      [early.id],
      [lateId],
    ]);
  });
});
