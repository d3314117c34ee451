import { toCentavos, toDecimal } from "@gas-delivery/domain/money";
import { quoteOrder } from "@gas-delivery/domain/quote";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import { ok } from "../support/client";

const anyPlan = fc.record({
  liters: fc.integer({ min: 20, max: 400 }),
  paymentMethod: fc.constantFrom("cash", "terminal", "card", "card"),
  usePoints: fc.boolean(),
  invoiced: fc.constantFrom(true, false, false),
  day: fc.constantFrom(null, null, null, null, null, "firstDate", "lastDate"),
  sheet: fc.constantFrom("approve", "approve", "approve", "twice", "approve_then_decline", "cancel"),
  ending: fc.constantFrom("delivered", "delivered", "delivered", "delivered", "customer", "dispatch"),
  percent: fc.constantFrom(100, 100, 100, 5, 60, 110),
});

export const seededPlans = (count) => fc.sample(anyPlan, { seed: 20270116, numRuns: count });

/** One customer and their driver, taking an order from its draft to its end as the app and dispatch would. */
export function createShopper({ app, dispatch, gateways, acknowledge }) {
  async function place(plan, replaced?) {
    const home = await ok(app.get("/home"));
    const [{ id: addressId, zone }] = home.addresses;
    const points = plan.usePoints ? home.user.pointsBalance + (replaced?.pointsUsed ?? 0) : 0;
    const body = {
      addressId,
      liters: plan.liters,
      paymentMethod: plan.paymentMethod,
      usePoints: plan.usePoints,
      expectedTotal: toDecimal(quoteOrder(plan.liters, toCentavos(zone.price.pricePerLiter), points).total),
      schedule: plan.day && { date: zone[plan.day], window: "16-19" },
      taxProfileId: plan.invoiced ? home.taxProfiles[0].id : null,
      replacesOrderId: replaced?.id,
    };
    const answer = await app.post("/orders", body, { "idempotency-key": randomUUID() });
    // Midnight can pass between the two requests.
    if (answer.body.error?.code === "date_out_of_range") return place(plan, replaced);
    const order = await ok(answer);
    acknowledge(order);
    return order;
  }

  async function pay(order, plan) {
    const openSheet = async () => (await ok(app.post(`/orders/${order.id}/payment`, {}))).approvalUrl;
    const sheets = plan.sheet === "twice" ? [await openSheet(), await openSheet()] : [await openSheet()];
    const outcome = plan.sheet === "twice" ? "approve" : plan.sheet;
    await Promise.all(sheets.map((sheet) => ok(gateways.answerSheet(sheet, outcome))));
    if (outcome === "cancel") return place({ ...plan, paymentMethod: "cash" }, order);

    const isPaid = async () =>
      expect((await ok(app.get(`/orders/${order.id}`))).status).not.toBe("pending_payment");
    await vi.waitFor(isPaid, { timeout: 120_000, interval: 250 });
    return order;
  }

  return async function shop(plan) {
    const placed = await place(plan);
    const { id } = plan.paymentMethod === "card" ? await pay(placed, plan) : placed;
    const report = (body) => ok(dispatch.post(`/backoffice/orders/${id}/status`, body));
    if (plan.ending === "dispatch") return report({ status: "cancelled", reason: "Sin acceso" });
    // Production's clock cannot be moved to a scheduled order's day.
    if (plan.ending === "customer" || plan.day) return ok(app.post(`/orders/${id}/cancel`));
    await report({ status: "en_route" });
    return report({
      status: "delivered",
      litersDelivered: Math.floor((plan.liters * plan.percent) / 100),
      cardType: "debit",
    });
  };
}
