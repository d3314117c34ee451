import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { EVENTS_PATH, signEvent } from "../../backend/app/gateways/payment/contract";
import { stuckCharges } from "../../backend/app/services/payments/stuck";
import { backendForFile, refusalOf } from "../support/backend";
import { ok } from "../support/client";

const backend = await backendForFile();
await backend.addZone();
beforeEach(() => backend.gatewayFaults.clear());

const wait = (minutes) => backend.setClock(backend.clock.now().getTime() + minutes * 60_000);
const WITH_POINTS = { usePoints: true, expectedTotal: "980.00" };

async function unpaid(fields = WITH_POINTS) {
  const customer = await backend.addCustomer();
  await customer.earn(200);
  const { id } = await customer.order({ paymentMethod: "card", ...fields });
  return { customer, id, now: () => customer.getOrder(id) };
}

async function paid(fields?) {
  const order = await unpaid(fields);
  await order.customer.pay(order.id);
  return order;
}

const sendEvent = (event, secret = backend.sandboxes.eventSecret) =>
  backend.anonymous.post(EVENTS_PATH, event, { "x-signature": signEvent(JSON.stringify(event), secret) });

describe("approval", () => {
  test("holds the total and confirms the order", async () => {
    const { customer, id, now } = await unpaid();
    expect(await now()).toMatchObject({
      status: "pending_payment",
      paymentStatus: "none",
      paymentExpiresAt: expect.any(String),
    });
    const page = await ok(backend.anonymous.get(await customer.approvalUrl(id)));
    expect(page).toContain("$980.00");
    expect(page).not.toContain("<input");
    expect(await customer.pay(id)).toMatchObject({
      status: "confirmed",
      paymentStatus: "authorized",
      paymentExpiresAt: null,
    });
    expect(await backend.charges(id)).toMatchObject([{ state: "held", authorized: "980.00" }]);
    expect((await refusalOf(customer.post(`/orders/${id}/payment`))).code).toBe("not_payable");
  });

  test.each(["cancel", "decline"])("that ends in %s leaves the order for 15 minutes", async (outcome) => {
    const { customer, id, now } = await unpaid();
    expect(await customer.pay(id, outcome)).toMatchObject({
      status: "pending_payment",
      paymentStatus: "failed",
    });
    await wait(14);
    expect((await now()).status).toBe("pending_payment");
    await wait(1);
    expect(await now()).toMatchObject({
      status: "cancelled",
      cancelCause: "payment_expired",
      paymentStatus: "failed",
    });
    expect(await customer.balance()).toBe(200);
  });

  test("can be tried again after a decline", async () => {
    const { customer, id } = await unpaid();
    await customer.pay(id, "decline");
    expect((await customer.pay(id)).paymentStatus).toBe("authorized");
  });

  test("at minute 16 is voided, even before the job has expired the order", async () => {
    const { customer, id, now } = await unpaid();
    const page = await customer.approvalUrl(id);
    backend.clock.set(backend.clock.now().getTime() + 16 * 60_000);
    await customer.answerSheet(page, "approve");
    await wait(0);
    expect(await now()).toMatchObject({ status: "cancelled", paymentStatus: "refunded" });
    expect(await backend.charges(id)).toMatchObject([{ state: "voided" }]);
    expect(await customer.balance()).toBe(200);
  });

  test("given twice keeps one hold", async () => {
    const { customer, id, now } = await unpaid();
    const pages = [await customer.approvalUrl(id), await customer.approvalUrl(id)];
    await Promise.all(pages.map((page) => customer.answerSheet(page, "approve")));
    await backend.catchUp();
    expect((await backend.charges(id)).map(({ state }) => state).sort()).toEqual(["held", "voided"]);
    expect(await now()).toMatchObject({ status: "confirmed", paymentStatus: "authorized" });
  });

  test.each(["https://example.com/", "javascript:alert(1)", "//example.com", "nonsense"])(
    "never returns to %s",
    async (returnUrl) => {
      const { customer, id } = await unpaid();
      expect((await refusalOf(customer.post(`/orders/${id}/payment`, { returnUrl }))).field).toBe(
        "returnUrl",
      );
    },
  );

  test("returns to the app's own address, kept as text", async () => {
    const { customer, id } = await unpaid();
    const { approvalUrl } = await ok(
      customer.post(`/orders/${id}/payment`, { returnUrl: 'gasdelivery:"><b>&' }),
    );
    expect(await customer.answerSheet(approvalUrl, "cancel")).toContain(
      'href="gasdelivery:&quot;&gt;&lt;b&gt;&amp;"',
    );
  });

  test("says so when the gateway is down", async () => {
    const { customer, id } = await unpaid();
    backend.gatewayFaults.set("/checkouts", "outage");
    expect((await refusalOf(customer.post(`/orders/${id}/payment`))).code).toBe("payment_unavailable");
  });
});

describe("a gateway's event", () => {
  const approvalOf = (orderId, amount = "980.00") => ({
    type: "authorized",
    orderId,
    chargeId: randomUUID(),
    amount,
  });

  test("that comes three times at once, or out of order, counts once", async () => {
    const { customer, id, now } = await unpaid();
    const approval = approvalOf(id);
    await Promise.all([1, 2, 3].map(() => ok(sendEvent(approval))));
    const confirmed = await now();
    await ok(sendEvent({ type: "declined", orderId: id }));
    await ok(sendEvent({ type: "card_saved", orderId: id, cardToken: "late" }));
    expect(await now()).toEqual(confirmed);
    expect(confirmed).toMatchObject({
      paymentRef: approval.chargeId,
      timeline: [{}, { status: "confirmed" }],
    });
    expect(
      (await ok(customer.get("/notifications"))).items.filter(({ orderId }) => orderId === id),
    ).toHaveLength(1);
    expect(backend.gatewayFaults.calls.filter(({ body }) => body?.chargeId === approval.chargeId)).toEqual(
      [],
    );
  });

  test("with the wrong signature or the wrong amount confirms nothing", async () => {
    const { id, now } = await unpaid();
    expect((await sendEvent(approvalOf(id), "another secret")).status).toBe(401);
    expect((await backend.anonymous.post(EVENTS_PATH, approvalOf(id))).status).toBe(401);
    const short = approvalOf(id, "1.00");
    await ok(sendEvent(short));
    expect((await now()).status).toBe("pending_payment");
    expect(backend.gatewayFaults.calls.at(-1)).toMatchObject({
      url: expect.stringMatching(/voids$/),
      body: { chargeId: short.chargeId },
    });
  });
});

describe("replacing an unpaid order", () => {
  const openTotals = async (customer) =>
    (await ok(customer.get("/home"))).openOrders.map(({ total }) => total);

  test("with cash leaves one open order that keeps the discount", async () => {
    const { customer, id, now } = await unpaid();
    const page = await customer.approvalUrl(id);
    await customer.answerSheet(page, "cancel");
    await customer.order({ ...WITH_POINTS, replacesOrderId: id });
    await customer.answerSheet(page, "approve");
    expect(await openTotals(customer)).toEqual(["980.00"]);
    expect(await now()).toMatchObject({ status: "cancelled", cancelCause: "replaced" });
    expect(await backend.charges(id)).toMatchObject([{ state: "voided" }]);
  });

  test("leaves it as it was when the new one is refused", async () => {
    const { customer, id, now } = await unpaid();
    const before = await now();
    expect((await refusalOf(customer.tryOrder({ usePoints: true, replacesOrderId: id }))).code).toBe(
      "quote_changed",
    );
    expect([await now(), await customer.balance()]).toEqual([before, 0]);
  });

  test("simply places the new one when it has expired", async () => {
    const { customer, id } = await unpaid();
    await wait(16);
    await customer.order({ ...WITH_POINTS, replacesOrderId: id });
    expect([await openTotals(customer), await customer.balance()]).toEqual([["980.00"], 0]);
  });

  test("is refused when it was paid meanwhile", async () => {
    const { customer, id } = await paid();
    expect((await refusalOf(customer.tryOrder({ ...WITH_POINTS, replacesOrderId: id }))).code).toBe(
      "not_replaceable",
    );
  });
});

describe("a hold", () => {
  test.each([
    [80, { finalTotal: "800.00", amountDue: "0.00", pointsEarned: 80 }, "800.00"],
    [
      103,
      { finalTotal: "1030.00", amountDue: "30.00", amountToCollect: "30.00", pointsEarned: 103 },
      "1000.00",
    ],
  ])("of 1,000.00 is captured for %i L, never above it", async (litersDelivered, bill, captured) => {
    const { id } = await paid({});
    expect(await backend.deliver(id, { litersDelivered })).toMatchObject({
      ...bill,
      paymentStatus: "captured",
    });
    expect(await backend.charges(id)).toMatchObject([{ state: "captured", captured }]);
  });

  test("is released on cancellation, and when points paid for all that was delivered", async () => {
    const [cancelled, free] = [await paid(), await paid()];
    expect((await ok(cancelled.customer.post(`/orders/${cancelled.id}/cancel`))).paymentStatus).toBe(
      "refunded",
    );
    expect(await backend.deliver(free.id, { litersDelivered: 2 })).toMatchObject({
      finalTotal: "0.00",
      paymentStatus: "refunded",
    });
    for (const { id } of [cancelled, free])
      expect(await backend.charges(id)).toMatchObject([{ state: "voided" }]);
  });

  test("whose capture is refused is released, and the whole bill is due at the door", async () => {
    const { id, now } = await paid();
    backend.gatewayFaults.set("/captures", { outcome: "refused" });
    expect((await backend.deliver(id)).amountToCollect).toBe("980.00");
    expect(await now()).toMatchObject({ paymentStatus: "failed", amountDue: "980.00" });
    expect(await backend.charges(id)).toMatchObject([{ state: "voided" }]);
  });

  test.each(["outage", "lost_reply"])(
    "is captured with one key after a gateway's %s, and reported until then",
    async (fault) => {
      const { id, now } = await paid();
      backend.gatewayFaults.set("/captures", fault);
      const { paymentRef, paymentStatus } = await backend.deliver(id);
      expect(paymentStatus).toBe("authorized");
      await wait(61);
      expect(await stuckCharges(backend.ctx)).toMatchObject([{ orderId: id, state: "capturing" }]);
      backend.gatewayFaults.clear();
      await wait(5);
      expect((await now()).paymentStatus).toBe("captured");
      const keys = backend.gatewayFaults.calls
        .filter(({ body }) => body?.chargeId === paymentRef)
        .map(({ key }) => key);
      expect(keys.length).toBeGreaterThan(2);
      expect(new Set(keys).size).toBe(1);
      expect(await stuckCharges(backend.ctx)).toEqual([]);
    },
  );
});

test("one order that cannot be expired does not block the rest", async () => {
  const [broken, sound] = [await unpaid(), await unpaid()];
  const setPointsUsed = (points) =>
    backend.ctx.db.sql.execute(sql`update orders set points_used = ${points} where id = ${broken.id}`);
  // Returning these would overflow the balance.
  await broken.customer.earn(20);
  await setPointsUsed(2 ** 31 - 1);
  backend.ctx.log.level = "silent";
  await wait(16);
  expect([(await broken.now()).status, (await sound.now()).status]).toEqual(["pending_payment", "cancelled"]);
  await setPointsUsed(200);
  await wait(0);
  expect((await broken.now()).status).toBe("cancelled");
});
