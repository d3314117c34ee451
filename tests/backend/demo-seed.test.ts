import { expect, test } from "vitest";
import { backofficeAt } from "../../backend/app/cli/backoffice-client";
import { claimForMode } from "../../backend/app/db/mode";
import { dispatchOnce } from "../../backend/app/demo/dispatcher";
import { SAMPLE_CUSTOMER, sampleAgent, seedDemo } from "../../backend/app/demo/seed";
import { backendForFile } from "../support/backend";
import { BACKOFFICE_KEY, httpClient, ok, PASSWORD } from "../support/client";

const backend = await backendForFile();
const agent = sampleAgent(PASSWORD);
const priceIn = async (zoneId) =>
  (await ok(backend.backoffice.get("/backoffice/zones"))).items.find(({ id }) => id === zoneId).price;

test("seeding that is cut off at any point ends, at the next start, with one of everything", async () => {
  await backend.setClock("2027-01-13T18:00:00Z");
  const cutOff = new Error("cut off");
  const { db } = backend.ctx;
  let finished = false;
  let attempts = 0;
  while (!finished) {
    // Each attempt gets one use of the database further than the last.
    let usesLeft = attempts++;
    const get = (_, name) => {
      if (usesLeft-- <= 0) throw cutOff;
      return db[name];
    };
    finished = await seedDemo({ ...backend.ctx, db: new Proxy(db, { get }) }, agent).then(
      () => true,
      (error) => (error === cutOff ? false : Promise.reject(error)),
    );
  }

  expect(attempts).toBeGreaterThan(10);
  const { accessToken, user } = await ok(backend.anonymous.post("/auth/login", SAMPLE_CUSTOMER));
  const customer = httpClient(backend.url, () => accessToken);
  expect(user.pointsBalance).toBe(212);
  expect((await ok(customer.get("/addresses"))).items).toHaveLength(1);
  expect((await ok(customer.get("/orders"))).items).toMatchObject([{ status: "delivered" }]);
  expect((await ok(backend.backoffice.get("/backoffice/agents"))).items).toHaveLength(1);
  expect((await ok(backend.backoffice.get("/backoffice/check"))).ok).toBe(true);
});

test("a start weeks later brings prices up to date, carrying on the operator's own", async () => {
  await backend.setPrice("9.99", "2027-01-12", "leon");
  await seedDemo(backend.ctx, agent);
  expect(await priceIn("leon")).toMatchObject({ pricePerLiter: "9.99", effectiveFrom: "2027-01-12" });

  await backend.setClock("2027-02-20T18:00:00Z");
  await seedDemo(backend.ctx, agent);
  expect(await priceIn("leon")).toMatchObject({ pricePerLiter: "9.99", effectiveFrom: "2027-02-14" });
  expect(await priceIn("queretaro")).toMatchObject({ pricePerLiter: "10.61", effectiveFrom: "2027-02-14" });
});

test("the dispatcher moves an order one step, and only once it has waited", async () => {
  const backoffice = backofficeAt(backend.url, BACKOFFICE_KEY);
  const customer = await backend.addCustomer();
  const order = await customer.order({ expectedTotal: "1061.00" });
  const statusAfterRound = async (waitedSince) => {
    await dispatchOnce(backoffice, new Date(waitedSince));
    return (await customer.getOrder(order.id)).status;
  };

  expect(await statusAfterRound("2027-02-20T17:59:00Z")).toBe("confirmed");
  expect(await statusAfterRound("2027-02-20T19:00:00Z")).toBe("en_route");
  expect(await statusAfterRound("2027-02-20T19:00:00Z")).toBe("delivered");
});

test.each(["demo", "production"])("the stand-in's database is refused in %s mode", async (mode) => {
  await expect(claimForMode(backend.ctx.db, mode)).rejects.toThrow("made in standin mode");
});
