import { toCentavos, toDecimal } from "@gas-delivery/domain/money";
import { quoteOrder } from "@gas-delivery/domain/quote";
import { addDays } from "@gas-delivery/domain/schedule";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { Refusal } from "../../backend/app/lib/refusal";
import { wallClock } from "../../backend/app/lib/time";
import { priceOn, setPrice } from "../../backend/app/services/coverage/prices";
import { cancelOrder } from "../../backend/app/services/orders/customer";
import { placeOrder } from "../../backend/app/services/orders/place";
import { reportStatus } from "../../backend/app/services/orders/status-reports";
import { handlePaymentEvent } from "../../backend/app/services/payments/events";
import { auditLedger } from "../../backend/app/services/points/audit";
import { backendForFile } from "../support/backend";

const STEPS = 10_000;
/** Fresh customers now and then keep each check small. */
const STEPS_PER_CUSTOMER = 250;

const backend = await backendForFile({ settings: { pointsExpiryMonths: 1 } });
await backend.setClock("2027-01-15T16:00:00Z");
await backend.addZone();
const {
  ctx,
  clock,
  sandboxes: { bank },
} = backend;
const today = () => wallClock(clock.now(), "America/Mexico_City").date;
const rowsOf = async (query) => (await ctx.db.sql.execute(query)).rows;

/** How many orders back from the latest a step aims. */
const back = fc.nat(3);
const liters = fc.oneof(fc.integer({ min: 20, max: 60 }), fc.integer({ min: 20, max: 5000 }));
const weighted = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const anyStep = fc.oneof(
  weighted(5, "order", {
    liters,
    usePoints: fc.boolean(),
    paymentMethod: fc.constantFrom("cash", "terminal", "card", "card"),
    daysAhead: fc.constantFrom(0, 0, 0, 1, 2, 3),
    replaces: fc.constantFrom(false, false, false, true),
  }),
  weighted(4, "pay", {
    back,
    outcome: fc.constantFrom("approve", "approve", "approve", "decline", "approve_then_decline"),
  }),
  weighted(1, "cancel", { back }),
  weighted(2, "report", { back, status: fc.constantFrom("en_route", "cancelled") }),
  weighted(4, "deliver", { back, percent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 150 })) }),
  weighted(1, "price", { centavos: fc.integer({ min: 700, max: 1400 }), daysAhead: fc.nat(2) }),
  weighted(1, "clock", { minutes: fc.constantFrom(5, 16, 16, 600, 600, 1440, 1440, 50_000) }),
  weighted(2, "repeat", { back: fc.nat(20) }),
);

/** Each step answers with the event itself, which a later step may send again. */
const events = {
  async order(
    { customer, orders, balance, history },
    { liters, usePoints, paymentMethod, daysAhead, replaces },
  ) {
    const replaced = replaces ? orders.at(-1) : undefined;
    const freed = replaced?.status === "pending_payment" ? replaced.points_used : 0;
    const { pricePerLiter } = await priceOn(ctx.db, "queretaro", today());
    const input = {
      addressId: customer.address.id,
      liters,
      usePoints,
      paymentMethod,
      replacesOrderId: replaced?.id,
      expectedTotal: toDecimal(quoteOrder(liters, pricePerLiter, usePoints ? balance + freed : 0).total),
      schedule: daysAhead ? { date: addDays(today(), daysAhead), window: "12-16" } : null,
    };
    const key = `draft-${history.length}`;
    return () => placeOrder(ctx, customer.id, key, input);
  },
  pay({ orders }, { back, outcome }) {
    const order = orders.filter((each) => each.payment_method === "card").at(-1 - (back >> 1));
    if (!order) return null;
    const checkout = {
      orderId: order.id,
      amount: toDecimal(order.total),
      purpose: order.scheduled_date ? "save_card" : "authorize",
    };
    const [eventId, event] = bank.decide(bank.openCheckout(checkout), checkout, outcome);
    bank.markSent(eventId);
    return () => handlePaymentEvent(ctx, event);
  },
  cancel: ({ customer }, _, order) => order && (() => cancelOrder(ctx, customer.id, order.id)),
  report: (_, { status }, order) => order && (() => reportStatus(ctx, order.id, { status }, false)),
  deliver(_, { percent }, order) {
    if (!order) return null;
    const litersDelivered = Math.min(5000, Math.ceil((order.liters_requested * percent) / 100));
    return () =>
      reportStatus(ctx, order.id, { status: "delivered", litersDelivered, confirmExcess: true }, false);
  },
  price:
    (_, { centavos, daysAhead }) =>
    () =>
      setPrice(ctx, {
        zoneId: "queretaro",
        effectiveFrom: addDays(today(), daysAhead),
        pricePerLiter: toDecimal(centavos),
      }),
  clock:
    (_, { minutes }) =>
    () => {
      clock.set(clock.now().getTime() + minutes * 60_000);
      return backend.catchUp();
    },
  repeat: ({ history }, { back }) => history.at(-1 - back),
};

/** One statement, so that it sees one moment even while timed work runs. */
async function readAccount(userId) {
  const [account] = await rowsOf(sql`
    select points_balance as balance,
      (select coalesce(sum(points), 0)::int from points_movements where user_id = users.id) as ledger,
      (select coalesce(sum(points), 0)::int from points_movements where user_id = users.id and order_id is null) as expired,
      (select coalesce(json_agg(o order by number), '[]') from (
        select id, number, status, payment_method, payment_status, scheduled_date, liters_requested, liters_delivered,
          price_per_liter, points_redeemed, points_used, points_earned, total, final_total, amount_due
        from orders where user_id = users.id) o) as orders
    from users where id = ${userId}`);
  return account;
}

function faultsIn({ balance, ledger, expired, orders }) {
  const faults = [];
  const check = (holds, rule, order?) => holds || faults.push({ rule, order });
  const kept = (order) => (order.status === "cancelled" ? 0 : order.points_earned - order.points_used);
  check(balance === ledger && balance >= 0, "the balance is the ledger's sum, and not negative");
  check(
    balance === orders.reduce((sum, order) => sum + kept(order), expired),
    "the orders explain the balance",
  );
  const charges = bank.charges().slice(-STEPS_PER_CUSTOMER);

  for (const order of orders) {
    const own = charges.filter(({ orderId }) => orderId === order.id);
    const holds = own.filter(({ state }) => state === "held").length;
    const captured = own.reduce((sum, charge) => sum + toCentavos(charge.captured), 0);
    check(order.total > 0 && order.final_total >= 0 && order.amount_due >= 0, "no total is negative", order);
    check(order.points_used <= order.points_redeemed, "no more points are spent than were offered", order);
    check(
      own.every((charge) => toCentavos(charge.captured) <= toCentavos(charge.authorized)),
      "captures fit their holds",
      order,
    );
    check(
      holds <= (["delivered", "cancelled"].includes(order.status) ? 0 : 1),
      "only an open order has a hold, and one",
      order,
    );
    if (order.status !== "delivered")
      check(captured === 0 && order.points_earned === 0, "nothing moves before delivery", order);
    else {
      const owed = Math.max(0, order.liters_delivered * order.price_per_liter - order.points_used * 10);
      check(
        order.final_total === owed && order.points_earned === Math.floor(owed / 1000),
        "the bill follows the liters",
        order,
      );
      check(
        order.payment_method !== "card" || captured + order.amount_due === owed,
        "card and door add up to the bill",
        order,
      );
    }
  }
  return faults;
}

test(`money and points stay right through ${STEPS} random steps`, { timeout: 1_200_000 }, async () => {
  let world;
  for (const [index, step] of fc.sample(anyStep, { seed: 20270116, numRuns: STEPS }).entries()) {
    if (index % STEPS_PER_CUSTOMER === 0)
      world = { customer: await backend.addCustomer(), orders: [], balance: 0, history: [] };
    const event = await events[step.kind](world, step, world.orders.at(-1 - step.back));
    if (event) world.history.push(event);
    await event?.().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    await ctx.background.idle();
    const account = await readAccount(world.customer.id);
    expect(faultsIn(account), `step ${index}: ${JSON.stringify(step)}`).toEqual([]);
    Object.assign(world, account);
  }

  expect((await auditLedger(ctx)).mismatches).toEqual([]);
  const seen = async (column, table) =>
    (
      await rowsOf(
        sql.raw(`select distinct ${column} as value from ${table} where ${column} is not null order by 1`),
      )
    ).map(({ value }) => value);
  expect(await seen("cause", "points_movements")).toEqual([
    "cancelled",
    "delivered",
    "inactivity",
    "ordered",
    "repriced",
    "short_delivery",
  ]);
  expect(await seen("cancel_cause", "orders")).toEqual([
    "card_declined",
    "card_not_authorized",
    "customer",
    "dispatch",
    "payment_expired",
    "replaced",
  ]);
});
