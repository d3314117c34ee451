import { beforeEach, describe, expect, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { ok } from "../support/client";

const backend = await backendForFile();
await backend.addZone();

/** An instant on Mexico City's clocks, in January 2027. */
const setClock = (dayAndTime) => backend.setClock(`2027-01-${dayAndTime}:00-06:00`);
const on = (date, window = "08-12") => ({ schedule: { date, window } });

beforeEach(async () => {
  backend.gatewayFaults.clear();
  await setClock("15T19:30");
  await backend.setPrice("10.00", "2027-01-20");
});

describe("scheduling", () => {
  test("offers tomorrow to 30 days ahead in the zone's time", async () => {
    const customer = await backend.addCustomer();
    expect((await ok(customer.get("/home"))).addresses[0].zone).toMatchObject({
      today: "2027-01-15",
      firstDate: "2027-01-16",
      lastDate: "2027-02-14",
      deliveringNow: false,
    });
    for (const date of ["2027-01-15", "2027-02-15"]) {
      expect((await refusalOf(customer.tryOrder(on(date)))).code).toBe("date_out_of_range");
    }
    expect((await customer.order(on("2027-02-14"))).status).toBe("scheduled");
    expect(await customer.order(on("2027-01-16", "16-19"))).toMatchObject({
      scheduledFor: "2027-01-16T22:00:00.000Z",
      scheduledDate: "2027-01-16",
      windowStart: "16:00",
      windowEnd: "19:00",
    });
    expect((await customer.order()).status).toBe("confirmed");
  });

  test("stops at three, unpaid ones included, also when they come at once", async () => {
    const customer = await backend.addCustomer();
    const unpaid = await customer.order({ ...on("2027-01-20"), paymentMethod: "card" });
    const answers = await Promise.all(Array.from({ length: 6 }, () => customer.tryOrder(on("2027-01-20"))));
    expect(answers.flatMap(({ body }) => body.error?.code ?? [])).toEqual(Array(4).fill("schedule_limit"));
    expect((await customer.order({ ...on("2027-01-20"), replacesOrderId: unpaid.id })).status).toBe(
      "scheduled",
    );
    expect(
      (await refusalOf(customer.tryOrder({ ...on("2027-01-20"), replacesOrderId: unpaid.id }))).code,
    ).toBe("schedule_limit");
  });

  test("confirms at midnight of the day, at that day's price, and reprices again on leaving", async () => {
    await backend.setPrice("10.50", "2027-01-20");
    const customer = await backend.addCustomer();
    const [order, soonest] = [await customer.order(on("2027-01-20")), await customer.order()];
    expect((await refusalOf(backend.report(order.id, "delivered"))).code).toBe("invalid_transition");
    await setClock("19T23:59");
    expect(await customer.getOrder(order.id)).toMatchObject({ status: "scheduled", total: "1000.00" });
    await setClock("20T00:00");
    expect(await customer.getOrder(order.id)).toMatchObject({
      status: "confirmed",
      quotedPricePerLiter: "10.00",
      pricePerLiter: "10.50",
      total: "1050.00",
    });
    await backend.setPrice("10.61", "2027-01-20");
    expect((await backend.deliver(order.id)).finalTotal).toBe("1061.00");
    expect((await backend.deliver(soonest.id)).finalTotal).toBe("1000.00");
  });

  test("returns the points that a lower price cannot use, and never spends more", async () => {
    const customer = await backend.addCustomer();
    await customer.earn(5000);
    const order = await customer.order({
      ...on("2027-01-20"),
      liters: 20,
      usePoints: true,
      expectedTotal: "100.00",
    });
    await backend.setPrice("9.00", "2027-01-20");
    await setClock("20T00:00");
    expect(await customer.getOrder(order.id)).toMatchObject({
      pointsUsed: 900,
      pointsReturned: 100,
      total: "90.00",
    });
    await backend.setPrice("12.00", "2027-01-20");
    expect(await ok(backend.report(order.id, "en_route"))).toMatchObject({
      pointsUsed: 900,
      total: "150.00",
    });
    await ok(backend.report(order.id, "cancelled"));
    expect(await customer.balance()).toBe(5000);
  });
});

describe("a scheduled card order", () => {
  async function saved(outcome = "approve", date = "2027-01-20") {
    const customer = await backend.addCustomer();
    await customer.earn(200);
    const { id } = await customer.order({
      ...on(date),
      paymentMethod: "card",
      usePoints: true,
      expectedTotal: "980.00",
    });
    return { customer, id, paid: await customer.pay(id, outcome), now: () => customer.getOrder(id) };
  }
  const lastNotice = async (customer) => (await ok(customer.get("/notifications"))).items[0].kind;

  test("saves the card, and is authorized the day before at the delivery day's price", async () => {
    await backend.setPrice("10.50", "2027-01-20");
    const { id, paid, now } = await saved();
    expect(paid).toMatchObject({ status: "scheduled", paymentStatus: "none" });
    await setClock("18T23:59");
    expect(await backend.charges(id)).toEqual([]);
    await setClock("19T00:00");
    expect(await now()).toMatchObject({ status: "scheduled", paymentStatus: "authorized" });
    await setClock("20T00:00");
    expect(await backend.deliver(id)).toMatchObject({ paymentStatus: "captured", amountDue: "0.00" });
    expect(await backend.charges(id)).toMatchObject([{ authorized: "1030.00", captured: "1030.00" }]);
  });

  test("shows the customer and dispatch what a later price leaves above the hold", async () => {
    const { id, now } = await saved();
    await setClock("19T00:00");
    await backend.setPrice("10.30", "2027-01-20");
    await setClock("20T00:00");
    expect(await now()).toMatchObject({ total: "1010.00", amountHeld: "980.00" });
    expect((await ok(backend.report(id, "en_route"))).amountToCollect).toBe("30.00");
  });

  test("is authorized at once when delivery is tomorrow", async () => {
    expect((await saved("approve", "2027-01-16")).paid).toMatchObject({
      status: "scheduled",
      paymentStatus: "authorized",
    });
  });

  test("is cancelled when the card is declined, and the customer is told", async () => {
    const { customer, now } = await saved("approve_then_decline");
    await setClock("19T00:00");
    expect(await now()).toMatchObject({
      status: "cancelled",
      cancelCause: "card_declined",
      paymentStatus: "failed",
    });
    expect([await customer.balance(), await lastNotice(customer)]).toEqual([200, "cancelled"]);
  });

  test("waits out a gateway outage, unconfirmed until it has a hold", async () => {
    const { id, now } = await saved();
    backend.gatewayFaults.set("/authorizations", "lost_reply");
    await setClock("19T00:00");
    await setClock("20T01:00");
    expect(await now()).toMatchObject({ status: "scheduled", paymentStatus: "none" });
    backend.gatewayFaults.clear();
    await setClock("20T02:00");
    expect(await now()).toMatchObject({ status: "confirmed", paymentStatus: "authorized" });
    expect(await backend.charges(id)).toHaveLength(1);
  });

  test("is cancelled when its window opens with no hold, and a hold of which we never heard is released", async () => {
    const { customer, id, now } = await saved();
    backend.gatewayFaults.set("/authorizations", "lost_reply");
    await setClock("19T00:00");
    await setClock("20T08:00");
    expect(await now()).toMatchObject({ status: "cancelled", cancelCause: "card_not_authorized" });
    expect([await customer.balance(), await lastNotice(customer)]).toEqual([200, "cancelled"]);
    backend.gatewayFaults.clear();
    await setClock("20T09:00");
    expect(await backend.charges(id)).toMatchObject([{ state: "voided" }]);
  });

  test.each([
    ["20T09:00", "confirmed", 1],
    ["20T12:00", "cancelled", 0],
  ])("after downtime until %s is %s", async (time, status, holds) => {
    const { id, now } = await saved();
    await setClock(time);
    expect((await now()).status).toBe(status);
    expect(await backend.charges(id)).toHaveLength(holds);
  });
});
