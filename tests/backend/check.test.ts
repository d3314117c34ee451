import { sql } from "drizzle-orm";
import { beforeAll, expect, test } from "vitest";
import { backendForFile } from "../support/backend";
import { ok, SAMPLE_TAX_PROFILE } from "../support/client";

const backend = await backendForFile();

/** The problems by check, leaving out the checks that pass. */
async function problems() {
  const report = await ok(backend.backoffice.get("/backoffice/check"));
  const failed = report.checks.filter(({ problems }) => problems.length > 0);
  expect(report.ok).toBe(failed.length === 0);
  return Object.fromEntries(failed.map(({ name, problems }) => [name, problems]));
}
const mentioning = (text) => [expect.stringContaining(String(text))];

beforeAll(async () => {
  await backend.addZone({ price: null });
  await backend.setPrice("10.00", "2027-01-10");
});

test("a price passes on its seventh day in the zone's time, and fails on its eighth", async () => {
  await backend.setClock("2027-01-18T05:00:00Z");
  expect(await problems()).toEqual({});

  await backend.setClock("2027-01-18T06:00:00Z");
  await backend.setPrice("10.00", "2027-01-24");
  expect(await problems()).toEqual({ prices: mentioning("2027-01-10") });
  await backend.setClock("2027-01-12T18:00:00Z");
});

test("a zone with no price fails only while it is active", async () => {
  await backend.addZone({ id: "unpriced", price: null });
  expect(await problems()).toEqual({ prices: mentioning("unpriced") });
  await backend.addZone({ id: "unpriced", price: null, active: false });
  expect(await problems()).toEqual({});
});

test("a balance that differs from its ledger is named", async () => {
  const customer = await backend.addCustomer();
  await customer.earn(100);
  const setBalance = (points) =>
    backend.ctx.db.sql.execute(sql`update users set points_balance = ${points} where id = ${customer.id}`);

  await setBalance(105);
  expect(await problems()).toEqual({ ledger: mentioning(customer.id) });
  await setBalance(100);
});

test("a capture that the gateway keeps failing is listed until it goes through", async () => {
  const customer = await backend.addCustomer();
  const order = await customer.order({ paymentMethod: "card" });
  await customer.pay(order.id);
  backend.gatewayFaults.set("/captures", "outage");
  await backend.deliver(order.id);

  await backend.setClock("2027-01-12T21:00:00Z");
  expect(await problems()).toEqual({ charges: mentioning(order.number) });

  backend.gatewayFaults.clear();
  await backend.setClock("2027-01-12T22:00:00Z");
  expect(await problems()).toEqual({});
});

test("an invoice that waits for the card type is listed", async () => {
  const customer = await backend.addCustomer();
  const { id: taxProfileId } = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
  const order = await customer.order({ paymentMethod: "terminal", taxProfileId });
  await backend.deliver(order.id);
  expect(await problems()).toEqual({ invoices: mentioning(order.number) });

  await backend.deliver(order.id, { cardType: "credit" });
  await backend.catchUp();
  expect(await problems()).toEqual({});
});
