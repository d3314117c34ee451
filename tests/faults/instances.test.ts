import { toCentavos } from "@gas-delivery/domain/money";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { connect, ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { runSql } from "../support/databases";
import { startLocalPostgres } from "../support/local-postgres";
import { REQUIRED_SETTINGS } from "../support/production-settings";
import { closeSockets, openSocket } from "../support/sockets";
import { twoInstances } from "./instances";
import { createShopper, seededPlans } from "./shopper";
import { startUnreliableGateways } from "./unreliable-gateways";

const SCALE = Number(process.env.FAULTS_SCALE ?? 1);
const ORDERS = Math.ceil(2000 * SCALE);
const KILLS = Math.ceil(20 * SCALE);
const CUSTOMERS = 16;
/** Below the life of the shoppers' access tokens. */
const TIME_LIMIT = 14 * 60_000;
const patiently = { timeout: 180_000, interval: 200 };

const postgres = await startLocalPostgres();
const instances = await twoInstances();
const gateways = await startUnreliableGateways(instances.nextUrl);
const dispatch = instances.insistent(REQUIRED_SETTINGS.BACKOFFICE_KEY);
const customers = [];
const acknowledged = [];
const feed = { cursor: "", changes: [] };
let stored;

afterAll(async () => {
  closeSockets();
  await instances.stop("SIGKILL");
  await gateways.stop();
  postgres.remove();
});

async function readFeedPage() {
  const { items, nextCursor } = await ok(
    dispatch.get(`/backoffice/orders/changes?limit=100&cursor=${feed.cursor}`),
  );
  feed.changes.push(...items.map(({ orderId, status }) => ({ orderId, status })));
  feed.cursor = nextCursor;
  return items.length;
}

async function everyCustomers(path) {
  const all = [];
  for (const { app } of customers) {
    for (let cursor = ""; cursor !== null;) {
      const page = await ok(app.get(`${path}?limit=100&cursor=${cursor}`));
      all.push(...page.items);
      cursor = page.nextCursor;
    }
  }
  return all;
}

/** Each blow waits for its share of the orders, so all of them land under load. */
async function wreakHavoc() {
  const kills = Array.from({ length: KILLS }, (_, nth) => () => instances.killAndReplace(nth % 2));
  const blows = [
    ...kills.toSpliced(KILLS >> 1, 0, () => postgres.restart("immediate")),
    () => postgres.restart("fast"),
  ];
  const share = Math.ceil(ORDERS / (blows.length + 1));
  for (const blow of [...blows, () => {}]) {
    const goal = acknowledged.length + share;
    await vi.waitUntil(() => acknowledged.length >= goal, { ...patiently, interval: 10 });
    await blow();
  }
}

beforeAll(async () => {
  await instances.startBoth({ ...REQUIRED_SETTINGS, ...gateways.settings, DATABASE_URL: postgres.url });
  const setUp = connect(instances.urls[0], REQUIRED_SETTINGS.BACKOFFICE_KEY);
  await setUp.addZone({ price: "10.61" });
  while (customers.length < CUSTOMERS) {
    const customer = await setUp.addCustomer();
    await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
    customers.push({ ...customer, app: instances.insistent(customer.session.accessToken) });
  }

  let going = true;
  const plans = seededPlans(20 * ORDERS).values();
  const shopping = customers.map(async ({ app }) => {
    const shop = createShopper({ app, dispatch, gateways, acknowledge: (order) => acknowledged.push(order) });
    for (const plan of plans) if (going) await shop(plan);
  });
  const following = async () => {
    while (going) if ((await readFeedPage()) === 0) await sleep(50);
  };
  await Promise.all([wreakHavoc().finally(() => (going = false)), following(), ...shopping]);

  gateways.heal();
  const holds = () => gateways.bank.charges().filter(({ state }) => state === "held");
  await vi.waitFor(
    async () => {
      expect([gateways.bank.unsentEvents(), holds()]).toEqual([[], []]);
      expect(await runSql(postgres.url, "select state from charges where due_at is not null")).toEqual([]);
      stored = { orders: await everyCustomers("/orders"), invoices: await everyCustomers("/invoices") };
      expect(stored.orders.filter(({ paymentStatus }) => paymentStatus === "authorized")).toEqual([]);
      expect(stored.invoices.filter(({ status }) => status !== "issued")).toEqual([]);
    },
    { ...patiently, interval: 3000 },
  );

  const counts = {
    orders: acknowledged.length,
    kills: KILLS,
    holds: gateways.bank.charges().length,
    invoices: stored.invoices.length,
  };
  console.log(JSON.stringify({ ...counts, retries: instances.retries(), gatewayFaults: gateways.faults }));
}, TIME_LIMIT);

test("the faults did happen", () => {
  expect(acknowledged.length).toBeGreaterThanOrEqual(ORDERS);
  expect(instances.retries()).toBeGreaterThan(KILLS);
  expect(Object.entries(gateways.faults).filter(([, count]) => count === 0)).toEqual([]);
});

test("no acknowledged order is lost or doubled", () => {
  const summary = (orders) => orders.map(({ id, litersRequested }) => `${id} ${litersRequested}`).sort();
  expect(summary(stored.orders)).toEqual(summary(acknowledged));
  expect(new Set(stored.orders.map(({ status }) => status))).toEqual(new Set(["delivered", "cancelled"]));
});

test("every balance equals its ledger, and what its orders earned and spent", async () => {
  expect((await ok(dispatch.get("/backoffice/points/audit"))).mismatches).toEqual([]);
  for (const { id, app } of customers) {
    const delivered = stored.orders.filter(({ userId, status }) => userId === id && status === "delivered");
    const expected = delivered.reduce((sum, order) => sum + order.pointsEarned - order.pointsUsed, 0);
    expect((await ok(app.get("/points"))).balance).toBe(expected);
  }
});

test("every hold is captured or released once, for what its order says", () => {
  const charges = gateways.bank.charges();
  for (const order of stored.orders) {
    const captures = charges.filter(({ orderId, state }) => orderId === order.id && state === "captured");
    const onCard =
      order.paymentMethod === "card" && order.finalTotal
        ? toCentavos(order.finalTotal) - toCentavos(order.amountDue)
        : 0;
    expect(
      captures.map(({ captured }) => toCentavos(captured)),
      order.id,
    ).toEqual(onCard > 0 ? [onCard] : []);
    expect(order.paymentStatus === "captured", order.id).toBe(onCard > 0);
  }
  expect(gateways.instructions.size).toBe(charges.length + stored.invoices.length);
  expect([...gateways.instructions].filter(([, received]) => received.size > 1)).toEqual([]);
});

test("every invoice that was asked for is stamped once", () => {
  const invoiced = stored.orders.filter((order) => order.wantsInvoice && order.invoiceableUntil);
  expect(stored.invoices.map(({ orderId }) => orderId).sort()).toEqual(invoiced.map(({ id }) => id).sort());
  expect(
    gateways.stamper
      .stamps()
      .map(([, { uuid }]) => uuid)
      .sort(),
  ).toEqual(stored.invoices.map(({ uuid }) => uuid).sort());
});

test("a reader that followed the feed throughout missed no change", async () => {
  while (await readFeedPage());
  for (const { id, timeline } of stored.orders) {
    const steps = timeline.map(({ status }) => status).filter((status) => status !== "pending_payment");
    const heard = new Set(feed.changes.filter(({ orderId }) => orderId === id).map(({ status }) => status));
    expect([...heard], id).toEqual(steps[0] === "cancelled" ? [] : steps);
  }
});

test("live events cross between the instances again after the database's restart", async () => {
  const [customer] = customers;
  const { heard } = await openSocket(instances.urls[1], customer);
  await vi.waitFor(
    async () => {
      await ok(customer.patch(`/addresses/${customer.address.id}`, { label: "Casa" }));
      expect(heard("account:changed")).not.toEqual([]);
    },
    { timeout: 30_000, interval: 500 },
  );
});

test("no instance died unasked, both drain on SIGTERM, and their logs are JSON with nothing personal", async () => {
  const processes = await instances.stop("SIGTERM");
  expect(processes.map(({ ending }) => ending).sort()).toEqual([0, 0, ...Array(KILLS).fill("SIGKILL")]);
  const secrets = customers.flatMap(({ email, session }) => [email, session.accessToken]);
  const personal = [
    ...secrets,
    "Cliente de muestra",
    "4420000000",
    "Hidalgo",
    SAMPLE_TAX_PROFILE.rfc,
    REQUIRED_SETTINGS.BACKOFFICE_KEY,
  ];
  for (const { stdout, stderr } of processes) {
    expect(stderr).toBe("");
    // A kill may cut the last line short.
    for (const line of stdout.split("\n").slice(0, -1)) JSON.parse(line);
    expect(personal.filter((text) => stdout.includes(text))).toEqual([]);
  }
});
