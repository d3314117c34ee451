import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { createLogger } from "../../backend/app/lib/log";
import { stampInvoice } from "../../backend/app/services/invoices/stamping";
import { stuckInvoices } from "../../backend/app/services/invoices/stuck";
import { backendForFile } from "../support/backend";
import { ok } from "../support/client";
import { addInvoicedCustomer, cfdiAttributes } from "../support/invoices";

const backend = await backendForFile({ log: createLogger("silent") });
await backend.addZone();
const { gatewayFaults, ctx } = backend;
// Time stands still between jumps, so that no retry comes due by itself.
let now = Date.parse("2027-01-15T12:00:00-06:00");
backend.clock.now = () => new Date(now);
const wait = (seconds) => backend.setClock((now += seconds * 1000));
beforeEach(async () => {
  gatewayFaults.clear();
  await wait(600);
});

async function requestDuring(fault) {
  if (fault) gatewayFaults.set("/stamps", fault);
  const customer = await addInvoicedCustomer(backend);
  const order = await customer.deliveredOrder({ taxProfileId: customer.taxProfile.id });
  await backend.catchUp();
  const { id } = await customer.invoiceOf(order);
  const isOurs = (key) => key?.startsWith(id);
  return {
    id,
    customer,
    order,
    current: () => customer.invoiceOf(order),
    calls: () => gatewayFaults.calls.filter(({ key }) => isOurs(key)),
    stamps: () =>
      backend.sandboxes.stamper.stamps().flatMap(([key, { uuid }]) => (isOurs(key) ? [uuid] : [])),
    notices: async () =>
      (await ok(customer.get("/notifications"))).items.filter(({ kind }) => kind.startsWith("invoice")),
  };
}

/** Another instance on the same database, with a gateway of its own making. */
const instanceWith = (stamp, seconds = 0) => ({
  ...ctx,
  clock: { now: () => new Date(now + seconds * 1000) },
  gateways: { ...ctx.gateways, stamping: { stamp } },
});

it("backs off through an outage without failing, and lists the invoice after an hour", async () => {
  const invoice = await requestDuring("outage");
  const callsAfter = async (seconds) => wait(seconds).then(() => invoice.calls().length);
  expect([await callsAfter(1), await callsAfter(1), await callsAfter(3), await callsAfter(1)]).toEqual([
    1, 2, 2, 3,
  ]);
  expect(await stuckInvoices(ctx)).toEqual([]);

  await wait(3600);
  expect(await stuckInvoices(ctx)).toMatchObject([
    { orderNumber: invoice.order.number, reason: "not_stamped" },
  ]);
  expect(await invoice.notices()).toEqual([]);

  gatewayFaults.clear();
  await wait(300);
  expect((await invoice.current()).status).toBe("issued");
});

it("sends the same document under the same key after a lost reply, and gets the first stamp", async () => {
  const invoice = await requestDuring("lost_reply");
  await ok(invoice.customer.patch(`/tax-profiles/${invoice.customer.taxProfile.id}`, { legalName: "OTRO" }));
  await ok(invoice.customer.askInvoice(invoice.order));
  gatewayFaults.clear();
  await wait(4 * 86_400);

  const [first, second] = invoice.calls();
  expect(second).toEqual(first);
  expect(invoice.stamps()).toEqual([(await invoice.current()).uuid]);
});

it("is sent by one of several instances at once", async () => {
  const invoice = await requestDuring("outage");
  gatewayFaults.clear();
  const instance = instanceWith(ctx.gateways.stamping.stamp, 10);
  const finished = await Promise.all(Array.from({ length: 8 }, () => stampInvoice(instance, invoice.id)));
  expect(finished.filter(Boolean)).toHaveLength(1);
  expect(invoice.calls()).toHaveLength(2);
  expect(await invoice.notices()).toHaveLength(1);
});

it("is taken over from an instance that stops after the stamp, whose late answer then changes nothing", async () => {
  const invoice = await requestDuring("outage");
  gatewayFaults.clear();
  let wake;
  const frozen = instanceWith(async (xml, key) => {
    const result = await ctx.gateways.stamping.stamp(xml, key);
    await new Promise((resolve) => (wake = resolve));
    return result;
  }, 10);
  const attempt = stampInvoice(frozen, invoice.id);
  await expect.poll(() => wake, { timeout: 30_000 }).toBeDefined();

  await wait(15);
  expect((await invoice.current()).status).toBe("requested");
  await wait(60);
  wake();
  expect(await attempt).toBe(false);
  expect(invoice.stamps()).toEqual([(await invoice.current()).uuid]);
  expect(await invoice.notices()).toHaveLength(1);
});

it.each([
  ["no outcome", {}],
  ["a document that is not XML", { outcome: "stamped", uuid: randomUUID(), xml: "<html>" }],
  ["a document with no stamp", { outcome: "stamped", uuid: randomUUID(), xml: "<a/>" }],
])("tries again after an answer with %s", async (_, answer) => {
  const invoice = await requestDuring(answer);
  expect((await invoice.current()).status).toBe("requested");
  gatewayFaults.clear();
  await wait(10);
  expect((await invoice.current()).status).toBe("issued");
});

it("stores a refusal as one line, and resends under a new key with a new date", async () => {
  const invoice = await requestDuring({ outcome: "refused", reason: "401:\r\nFecha\u0000fuera de rango" });
  await wait(3600);
  expect(await invoice.current()).toMatchObject({ status: "failed", error: "401: Fecha fuera de rango" });

  gatewayFaults.clear();
  await ok(invoice.customer.askInvoice(invoice.order));
  await backend.catchUp();
  expect(invoice.calls().map(({ key }) => key)).toEqual([`${invoice.id}-1`, `${invoice.id}-2`]);
  const [first, second] = invoice
    .calls()
    .map(({ body }) => Date.parse(cfdiAttributes(body.xml).Comprobante.Fecha));
  expect(second - first).toBe(3_600_000);
});

it("dates the document in the issuer's time zone", async () => {
  const { issuer } = ctx.settings;
  ctx.settings.issuer = { ...issuer, timeZone: "America/Cancun" };
  const invoice = await requestDuring(null).finally(() => (ctx.settings.issuer = issuer));
  const { Fecha } = cfdiAttributes(invoice.calls()[0].body.xml).Comprobante;
  expect(Date.parse(`${Fecha}-05:00`)).toBe(now);
});
