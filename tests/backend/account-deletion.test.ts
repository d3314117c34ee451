import { eq, sql } from "drizzle-orm";
import { afterEach, expect, test, vi } from "vitest";
import { orders } from "../../backend/app/db/schema/orders";
import { pointsMovements } from "../../backend/app/db/schema/points";
import { DAY, MINUTE } from "../../backend/app/lib/time";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, PASSWORD, SAMPLE_ADDRESS, SAMPLE_TAX_PROFILE } from "../support/client";
import { closeSockets, openSocket } from "../support/sockets";

const backend = await backendForFile();
const { anonymous, backoffice, ctx, gatewayFaults } = backend;
await backend.setClock("2027-01-10T18:00:00Z");
await backend.addZone();

afterEach(() => {
  gatewayFaults.clear();
  closeSockets();
});

const wait = (ms) => backend.setClock(backend.clock.now().getTime() + ms);
const inDays = (days) => new Date(backend.clock.now().getTime() + days * DAY).toISOString().slice(0, 10);
const expectBlocked = async (customer) =>
  expect((await refusalOf(customer.delete("/account"))).code).toBe("open_orders");

/** The rows of every table, so that one added later is searched too. */
async function wholeDatabase() {
  const { rows: tables } = await ctx.db.sql.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const dumps = tables.map(({ tablename }) =>
    ctx.db.sql.execute(sql`select * from ${sql.identifier(tablename)}`),
  );
  return JSON.stringify((await Promise.all(dumps)).map(({ rows }) => rows));
}

async function invoicedOrder(customer, taxData = {}) {
  const profile = await ok(customer.post("/tax-profiles", { ...SAMPLE_TAX_PROFILE, ...taxData }));
  const order = await customer.order({ taxProfileId: profile.id });
  await backend.deliver(order.id);
  await backend.catchUp();
  return (await ok(customer.get("/invoices"))).items[0];
}

test("nothing that names the customer is left, but for their issued invoices", async () => {
  const customer = await backend.addCustomer({
    email: "erase-me@example.com",
    profile: { name: "Erase-me name", phone: "4429990001" },
    address: { label: "Erase-me", street: "Erase-me street", references: "Erase-me gate", lat: 20.612345 },
  });
  const bystander = await backend.addCustomer();
  await bystander.earn(50);
  const untouched = await ok(bystander.get("/home"));

  const kept = { legalName: "KEPT BY LAW", email: customer.email };
  expect((await invoicedOrder(customer, kept)).status).toBe("issued");
  gatewayFaults.set("/stamps", { outcome: "refused", reason: "Erase-me is not registered" });
  expect((await invoicedOrder(customer, { legalName: "ERASE-ME SA" })).status).toBe("failed");
  const scheduled = await customer.order(
    { paymentMethod: "card", schedule: { date: inDays(5), window: "08-12" } },
    "erase-me-key",
  );
  await customer.pay(scheduled.id);
  const [{ cardToken }] = await ctx.db.sql.select().from(orders).where(eq(orders.id, scheduled.id));
  await ok(backend.report(scheduled.id, "cancelled", { reason: "Erase-me was not at home" }));
  await (await openSocket(backend.url, customer)).say("Erase-me message");
  await ok(backoffice.post("/backoffice/reset-codes", { email: customer.email }));
  const traces = new RegExp(`erase-me|4429990001|20\\.612345|${cardToken}`, "i");
  expect(await wholeDatabase()).toMatch(traces);

  expect((await customer.delete("/account")).status).toBe(204);
  const left = await wholeDatabase();
  expect(traces.exec(left)?.[0]).toBeUndefined();
  expect(left).toContain("KEPT BY LAW");
  for (const table of [
    "tokens",
    "reset_codes",
    "notifications",
    "conversations",
    "addresses",
    "tax_profiles",
  ]) {
    const { rows } = await ctx.db.sql.execute(
      sql`select 1 from ${sql.identifier(table)} where user_id = ${customer.id}`,
    );
    expect(rows, table).toEqual([]);
  }
  expect(await ok(backoffice.get(`/backoffice/orders/${scheduled.id}`))).toMatchObject({
    total: "1000.00",
    address: null,
    customer: { name: null, phone: null },
  });
  expect(await ok(bystander.get("/home"))).toEqual(untouched);
});

test("the balance expires through the ledger", async () => {
  const customer = await backend.addCustomer();
  await customer.earn(120);
  await ok(customer.delete("/account"));
  const movements = await ctx.db.sql
    .select()
    .from(pointsMovements)
    .where(eq(pointsMovements.userId, customer.id))
    .orderBy(pointsMovements.seq);
  expect(movements).toMatchObject([
    { points: 120 },
    { cause: "account_deleted", points: -120, balanceAfter: 0 },
  ]);
});

test("tokens and sockets stop at once, agents are told, and the e-mail starts afresh", async () => {
  const customer = await backend.addCustomer();
  await customer.earn(20);
  const [own, agent] = [
    await openSocket(backend.url, customer),
    await openSocket(backend.url, await backend.addAgent()),
  ];
  const { conversationId } = await own.say("Sample message");

  await ok(customer.delete("/account"));
  await own.ended;
  await vi.waitFor(() => expect(agent.heard("conversation:changed")).toEqual([{ conversationId }]), 20_000);
  expect((await customer.get("/account")).status).toBe(401);
  expect(
    (await anonymous.post("/auth/refresh", { refreshToken: customer.session.refreshToken })).status,
  ).toBe(401);
  expect((await anonymous.post("/auth/login", { email: customer.email, password: PASSWORD })).status).toBe(
    401,
  );

  const again = await backend.addCustomer({ email: customer.email });
  expect(await again.balance()).toBe(0);
  expect((await ok(again.get("/orders"))).items).toEqual([]);
});

test.each([
  ["confirmed", () => ({})],
  ["scheduled", () => ({ schedule: { date: inDays(5), window: "08-12" } })],
  ["pending_payment", () => ({ paymentMethod: "card" })],
])("an order that is %s blocks it until it is cancelled", async (status, fields) => {
  const customer = await backend.addCustomer();
  const order = await customer.order(fields());
  expect(order.status).toBe(status);
  await expectBlocked(customer);
  expect((await ok(customer.get("/addresses"))).items).toHaveLength(1);
  await ok(customer.post(`/orders/${order.id}/cancel`));
  await ok(customer.delete("/account"));
});

test("a capture in progress blocks it", async () => {
  const customer = await backend.addCustomer();
  const order = await customer.pay((await customer.order({ paymentMethod: "card" })).id);
  gatewayFaults.set("/captures", "outage");
  await backend.deliver(order.id);
  await expectBlocked(customer);
  gatewayFaults.clear();
  await wait(10 * MINUTE);
  await ok(customer.delete("/account"));
});

test("an invoice in progress blocks it", async () => {
  const customer = await backend.addCustomer();
  gatewayFaults.set("/stamps", "outage");
  expect((await invoicedOrder(customer)).status).toBe("requested");
  await expectBlocked(customer);
  gatewayFaults.clear();
  await wait(10 * MINUTE);
  await ok(customer.delete("/account"));
});

test("a hold that is being released does not block it, and is still released", async () => {
  const customer = await backend.addCustomer();
  const order = await customer.pay((await customer.order({ paymentMethod: "card" })).id);
  gatewayFaults.set("/voids", "outage");
  await ok(customer.post(`/orders/${order.id}/cancel`));
  await ok(customer.delete("/account"));
  gatewayFaults.clear();
  await wait(10 * MINUTE);
  expect(await backend.charges(order.id)).toMatchObject([{ state: "voided" }]);
});

test("a card approved after the deletion is neither held nor saved", async () => {
  const customer = await backend.addCustomer();
  const sheets = new Map();
  for (const schedule of [null, { date: inDays(5), window: "08-12" }]) {
    const { id } = await customer.order({ paymentMethod: "card", schedule });
    sheets.set(id, await customer.approvalUrl(id));
    await ok(customer.post(`/orders/${id}/cancel`));
  }
  await ok(customer.delete("/account"));

  for (const url of sheets.values()) await customer.answerSheet(url, "approve");
  await backend.catchUp();
  expect((await Promise.all([...sheets.keys()].map(backend.charges))).flat()).toMatchObject([
    { state: "voided" },
  ]);
  const left = await ctx.db.sql.select().from(orders).where(eq(orders.userId, customer.id));
  expect(left).toMatchObject([{ cardToken: null }, { cardToken: null }]);
});

test("of a deletion and an order at once exactly one wins, and no address outlives its account", async () => {
  for (let round = 0; round < 10; round++) {
    const customer = await backend.addCustomer();
    const address = { ...SAMPLE_ADDRESS, street: `Race ${round}` };
    const calls = [
      () => customer.delete("/account"),
      () => customer.tryOrder(),
      () => customer.post("/addresses", address),
    ];
    const answers = await Promise.all(
      round % 2
        ? calls.map((call) => call())
        : calls
            .toReversed()
            .map((call) => call())
            .toReversed(),
    );
    const [deleted, ordered] = answers.map(({ status }) => status < 300);
    expect(deleted).toBe(!ordered);
    expect((await wholeDatabase()).includes(address.street)).toBe(!deleted);
  }
});
