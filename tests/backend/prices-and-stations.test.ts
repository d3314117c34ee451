import { describe, expect, onTestFinished, test } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { INSIDE, ok } from "../support/client";
import { box, polygon } from "../support/shapes";
import { closeSockets, openSocket } from "../support/sockets";

const backend = await backendForFile();
const { backoffice, setPrice } = backend;
await backend.addZone({ price: null });
await backend.addZone({
  id: "tijuana",
  price: null,
  timeZone: "America/Tijuana",
  polygon: polygon(box(-117, 32, -116, 33)),
});
const customer = await backend.addCustomer();

const priceOf = (zoneId) => customer.get(`/zones/${zoneId}/price`);
const pricePath = (date, zoneId = "queretaro") => `/backoffice/zones/${zoneId}/prices/${date}`;

describe("prices", () => {
  test("one loaded ahead is never today's, and starts at the zone's own midnight", async () => {
    await backend.setClock("2027-01-16T23:55:00-06:00");
    for (const zoneId of ["queretaro", "tijuana"]) await setPrice("10.7", "2027-01-17", zoneId);
    expect(await refusalOf(priceOf("queretaro"))).toMatchObject({ code: "no_price" });
    for (const zoneId of ["queretaro", "tijuana"]) await setPrice("10.61", "2027-01-10", zoneId);
    expect(await ok(priceOf("queretaro"))).toEqual({
      zoneId: "queretaro",
      pricePerLiter: "10.61",
      effectiveFrom: "2027-01-10",
    });

    await backend.setClock("2027-01-17T00:01:00-06:00");
    expect((await ok(priceOf("queretaro"))).pricePerLiter).toBe("10.70");
    expect((await ok(priceOf("tijuana"))).pricePerLiter).toBe("10.61");

    const { items } = await ok(backoffice.get("/backoffice/zones"));
    expect(items).toMatchObject([
      { id: "tijuana", price: { pricePerLiter: "10.61" }, upcomingPrices: [{ effectiveFrom: "2027-01-17" }] },
      { id: "queretaro", price: { pricePerLiter: "10.70" }, upcomingPrices: [] },
    ]);
    expect(items[0]).not.toHaveProperty("polygon");
  });

  test("only a future one can be deleted, but any can be corrected", async () => {
    await backend.setClock("2027-02-07T19:30:00-06:00");
    await setPrice("11.00", "2027-02-07");
    await setPrice("11.10", "2027-02-08");
    expect(await refusalOf(backoffice.delete(pricePath("2027-02-07")))).toMatchObject({
      status: 409,
      code: "price_not_future",
    });
    expect((await backoffice.delete(pricePath("2027-02-08"))).status).toBe(204);
    expect((await backoffice.delete(pricePath("2027-02-08"))).status).toBe(404);
    await setPrice("11.05", "2027-02-07");
    await backend.setClock("2027-02-09T12:00:00Z");
    expect((await ok(priceOf("queretaro"))).pricePerLiter).toBe("11.05");
  });

  test("a new one leaves placed orders alone and notifies nobody", async () => {
    await backend.setClock("2027-03-07T18:00:00Z");
    await setPrice("10.00", "2027-03-07");
    const order = await customer.order();
    const told = await ok(customer.get("/notifications"));
    await setPrice("11.00", "2027-03-07");
    await backend.catchUp();
    expect(await customer.getOrder(order.id)).toEqual(order);
    expect(await ok(customer.get("/notifications"))).toEqual(told);
  });

  test("run from 0.01 to 999.99, on a real date in a real zone", async () => {
    for (const pricePerLiter of ["0.00", "1000.00", "-1", "10.615", "10,61", 10.61, null]) {
      expect(await refusalOf(backoffice.put(pricePath("2030-01-01"), { pricePerLiter }))).toMatchObject({
        field: "pricePerLiter",
      });
    }
    for (const price of ["0.01", "999.99"])
      expect((await setPrice(price, "2030-01-01")).pricePerLiter).toBe(price);
    const body = { pricePerLiter: "10.00" };
    expect(await refusalOf(backoffice.put(pricePath("2027-02-30"), body))).toMatchObject({
      field: "effectiveFrom",
    });
    expect((await backoffice.put(pricePath("2027-02-01", "nowhere"), body)).status).toBe(404);
    expect((await priceOf("nowhere")).status).toBe(404);
  });
});

describe("stations", () => {
  const station = { name: "Estación de muestra", ...INSIDE, hours: "24 horas", zoneId: "queretaro" };

  test("are added, changed, paged and deleted", async () => {
    for (const id of ["a", "b", "c"]) await ok(backoffice.put(`/backoffice/stations/${id}`, station));
    await ok(backoffice.put("/backoffice/stations/a", { ...station, hours: "07:00 a 21:00" }));
    expect((await backoffice.delete("/backoffice/stations/b")).status).toBe(204);
    expect((await backoffice.delete("/backoffice/stations/b")).status).toBe(404);

    const first = await ok(customer.get("/stations?limit=1"));
    expect(first.items).toEqual([{ id: "c", ...station }]);
    expect(await ok(customer.get(`/stations?cursor=${first.nextCursor}`))).toEqual({
      items: [{ id: "a", ...station, hours: "07:00 a 21:00" }],
      nextCursor: null,
    });
  });

  test("belong to a zone that exists", async () => {
    const refusal = await refusalOf(
      backoffice.put("/backoffice/stations/d", { ...station, zoneId: "nowhere" }),
    );
    expect(refusal).toMatchObject({ field: "zoneId", message: "There is no zone with the id nowhere." });
  });
});

test("customers hear of a price or zone that changes today, and not of one loaded ahead or rehearsed", async () => {
  onTestFinished(closeSockets);
  const listener = await openSocket(backend.url, await backend.addCustomer());
  const items = [{ zoneId: "queretaro", effectiveFrom: "2020-02-01", pricePerLiter: "10.30" }];
  const load = (query) =>
    ok(backoffice.post(`/backoffice/imports/prices${query}`, { items, confirmJumps: true }));
  /** The message's acknowledgement follows every earlier event on the socket. */
  const heardSoFar = () => listener.say("Hola").then(() => listener.heard("zones:changed").length);

  await setPrice("10.90", "2040-01-01");
  await load("?dryRun=true");
  expect(await heardSoFar()).toBe(0);
  await setPrice("10.20");
  await load("");
  await backend.addZone({ name: "Santiago de Querétaro", price: null });
  expect(await heardSoFar()).toBe(3);
});
