import { pointsPageSchema } from "@gas-delivery/domain/schemas/points";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { adoptExpiryRule } from "../../backend/app/services/points/expiry";
import { postMovement } from "../../backend/app/services/points/ledger";
import { backendForFile } from "../support/backend";
import { ok } from "../support/client";

const backend = await backendForFile();
await backend.setClock("2027-01-15T16:00:00Z");
await backend.addZone();
const { ctx } = backend;

const statementOf = async (customer) => pointsPageSchema.strict().parse(await ok(customer.get("/points")));
const movementsOf = async (customer) =>
  (await statementOf(customer)).items.map(({ type, points, balanceAfter }) => [type, points, balanceAfter]);

async function customerWith(points) {
  const customer = await backend.addCustomer();
  await customer.earn(points);
  return customer;
}

describe("the ledger", () => {
  test("takes points with the order and credits them on delivery", async () => {
    const customer = await customerWith(200);
    const order = await customer.order({ usePoints: true, expectedTotal: "980.00" });
    expect(await statementOf(customer)).toMatchObject({ balance: 0, pending: 98, totalSaved: "0.00" });
    expect((await backend.deliver(order.id)).pointsEarned).toBe(98);
    const statement = await statementOf(customer);
    expect(statement).toMatchObject({
      balance: 98,
      pending: 0,
      totalSaved: "20.00",
      expiresOn: null,
      expiryMonths: null,
    });
    expect(statement.items[0]).toMatchObject({
      orderId: order.id,
      orderNumber: order.number,
      cause: "delivered",
    });
    expect(await movementsOf(customer)).toEqual([
      ["earn", 98, 98],
      ["redeem", -200, 0],
      ["earn", 200, 200],
    ]);
  });

  test("spends only what the cap can use", async () => {
    const customer = await customerWith(5000);
    expect((await customer.order({ liters: 20, usePoints: true, expectedTotal: "100.00" })).pointsUsed).toBe(
      1000,
    );
    expect(await customer.balance()).toBe(4000);
  });

  test.each([
    [200, "980.00", 80, { finalTotal: "780.00", pointsUsed: 200, pointsReturned: 0, pointsEarned: 78 }, 78],
    [
      200,
      "980.00",
      110,
      { finalTotal: "1080.00", pointsUsed: 200, pointsReturned: 0, pointsEarned: 108 },
      108,
    ],
    [5000, "500.00", 60, { finalTotal: "100.00", pointsUsed: 5000, pointsReturned: 0, pointsEarned: 10 }, 10],
    [
      5000,
      "500.00",
      30,
      {
        finalTotal: "0.00",
        pointsUsed: 3000,
        discount: "300.00",
        pointsReturned: 2000,
        invoiceableUntil: null,
      },
      2000,
    ],
  ])(
    "with %i points and %s to pay, bills %i of 100 L",
    async (points, expectedTotal, litersDelivered, bill, balance) => {
      const customer = await customerWith(points);
      const order = await customer.order({ usePoints: true, expectedTotal });
      expect(await backend.deliver(order.id, { litersDelivered })).toMatchObject(bill);
      expect(await customer.balance()).toBe(balance);
    },
  );

  test("returns points once, whoever cancels and however often", async () => {
    const customer = await customerWith(200);
    const { id } = await customer.order({ usePoints: true, expectedTotal: "980.00" });
    const cancelTwice = () => [customer.post(`/orders/${id}/cancel`), backend.report(id, "cancelled")];
    await Promise.all([...cancelTwice(), ...cancelTwice()].map(ok));
    expect(await movementsOf(customer)).toEqual([
      ["reverse", 200, 200],
      ["redeem", -200, 0],
      ["earn", 200, 200],
    ]);
    expect((await customer.getOrder(id)).pointsReturned).toBe(200);
  });

  test("lets one of 50 simultaneous orders spend the balance", async () => {
    const customer = await customerWith(200);
    const answers = await Promise.all(
      Array.from({ length: 50 }, () => customer.tryOrder({ usePoints: true, expectedTotal: "980.00" })),
    );
    expect(answers.flatMap(({ body }) => body.error?.code ?? [])).toEqual(Array(49).fill("quote_changed"));
    expect(await movementsOf(customer)).toEqual([
      ["redeem", -200, 0],
      ["earn", 200, 200],
    ]);
  });

  test("is guarded by the database against repeats, overdrafts and edits", async () => {
    const customer = await customerWith(20);
    const post = (points, eventKey) =>
      ctx.db.transaction((tx) =>
        postMovement(ctx, tx, { userId: customer.id, cause: "inactivity", points, eventKey }),
      );
    const because = (pattern) => ({ cause: { message: expect.stringMatching(pattern) } });
    await post(-5, "once");
    await expect(post(-5, "once")).rejects.toMatchObject(because(/unique/));
    await expect(post(-16, "too much")).rejects.toMatchObject(because(/not_negative/));
    await expect(ctx.db.sql.execute(sql`delete from points_movements`)).rejects.toMatchObject(
      because(/append-only/),
    );
    expect(await customer.balance()).toBe(15);
  });

  test("is audited against every balance", async () => {
    const audit = () => ok(backend.backoffice.get("/backoffice/points/audit"));
    const before = await audit();
    const customer = await customerWith(200);
    const after = await audit();
    expect(after).toMatchObject({
      customers: before.customers + 1,
      pointsOutstanding: before.pointsOutstanding + 200,
      mismatches: [],
    });
    expect(after.valueOutstanding).toBe((after.pointsOutstanding / 10).toFixed(2));

    const setBalance = (points) =>
      ctx.db.sql.execute(sql`update users set points_balance = ${points} where id = ${customer.id}`);
    await setBalance(201);
    expect((await audit()).mismatches).toEqual([{ userId: customer.id, balance: 201, ledger: 200 }]);
    await setBalance(200);
  });
});

describe("expiry", () => {
  const restartWith = (months) => {
    ctx.settings.pointsExpiryMonths = months;
    return adoptExpiryRule(ctx);
  };

  test("does not happen until the operator asks, and then gives old points a full term", async () => {
    const customer = await customerWith(200);
    await backend.setClock("2027-08-31T16:00:00Z");
    expect(await statementOf(customer)).toMatchObject({ balance: 200, expiresOn: null });
    await restartWith(6);
    await backend.catchUp();
    expect(await statementOf(customer)).toMatchObject({
      balance: 200,
      expiresOn: "2028-02-29",
      expiryMonths: 6,
    });
    await restartWith(null);
    expect((await statementOf(customer)).expiresOn).toBeNull();
  });

  test("comes on the date shown, unless a delivery puts it off", async () => {
    await restartWith(6);
    await backend.setClock("2027-09-11T01:30:00Z");
    const [idle, regular] = [await customerWith(200), await customerWith(200)];
    expect((await ok(idle.get("/home"))).pointsExpireOn).toBe("2028-03-10");
    await backend.setClock("2028-03-10T05:59:00Z");
    await regular.earn(20);
    expect(await idle.balance()).toBe(200);

    await backend.setClock("2028-03-10T06:00:00Z");
    expect(await movementsOf(idle)).toEqual([
      ["expire", -200, 0],
      ["earn", 200, 200],
    ]);
    expect(await statementOf(regular)).toMatchObject({ balance: 220, expiresOn: "2028-09-09" });
  });
});
