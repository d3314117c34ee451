import { MAX_TAX_PROFILES } from "@gas-delivery/domain/schemas/tax-profile";
import { expect, it } from "vitest";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { addInvoicedCustomer } from "../support/invoices";

const backend = await backendForFile();
await backend.addZone();
const profilesOf = async (customer) => (await ok(customer.get("/tax-profiles"))).items;

it("stores a profile as cleaned, and offers it with Home", async () => {
  const typed = { rfc: " xyz-010101-ab1", legalName: " Peña  & Hijos ", postalCode: "01001", cfdiUse: "g03" };
  const customer = await addInvoicedCustomer(backend, typed);
  expect(customer.taxProfile).toEqual({
    ...SAMPLE_TAX_PROFILE,
    id: expect.any(String),
    userId: customer.id,
    legalName: "Peña & Hijos",
    postalCode: "01001",
  });
  expect(await profilesOf(customer)).toEqual([customer.taxProfile]);
  expect((await ok(customer.get("/home"))).taxProfiles).toEqual([customer.taxProfile]);
});

it("refuses an RFC of 11 characters, names the field and saves nothing", async () => {
  const customer = await backend.addCustomer();
  expect(
    await refusalOf(customer.post("/tax-profiles", { ...SAMPLE_TAX_PROFILE, rfc: "XYZ010101AB" })),
  ).toEqual({
    status: 400,
    code: "invalid_input",
    field: "rfc",
    message: "An RFC has 12 characters for a company and 13 for a person.",
  });
  expect(await profilesOf(customer)).toEqual([]);
});

it("changes only the fields sent, and checks them against those that stay", async () => {
  const customer = await addInvoicedCustomer(backend);
  const change = (fields) => customer.patch(`/tax-profiles/${customer.taxProfile.id}`, fields);

  expect(await refusalOf(change({ rfc: "MUES800101AB1" }))).toMatchObject({ field: "taxRegime" });
  expect(await refusalOf(change({ rfc: "MUES800101AB1", taxRegime: "605" }))).toMatchObject({
    field: "cfdiUse",
  });
  expect(await ok(change({}))).toEqual(customer.taxProfile);
  await ok(change({ cfdiUse: "S01" }));
  expect(await profilesOf(customer)).toEqual([{ ...customer.taxProfile, cfdiUse: "S01" }]);
});

it("holds the limit under simultaneous requests", async () => {
  const customer = await backend.addCustomer();
  const answers = await Promise.all(
    Array.from({ length: MAX_TAX_PROFILES + 3 }, () => customer.post("/tax-profiles", SAMPLE_TAX_PROFILE)),
  );
  expect(answers.flatMap(({ body }) => body.error?.code ?? [])).toEqual(Array(3).fill("tax_profile_limit"));
  expect(await profilesOf(customer)).toHaveLength(MAX_TAX_PROFILES);
});

it("saves one profile for one key, however often it comes, and even at the limit", async () => {
  const customer = await backend.addCustomer();
  const save = (key, fields = {}) =>
    ok(customer.post("/tax-profiles", { ...SAMPLE_TAX_PROFILE, ...fields }, { "idempotency-key": key }));

  const [first, ...repeats] = await Promise.all([save("first"), save("first"), save("first")]);
  expect(repeats).toEqual([first, first]);
  expect(await save("first", { legalName: "OTRO NOMBRE" })).toEqual(first);
  expect(await profilesOf(customer)).toEqual([first]);

  for (let count = 1; count < MAX_TAX_PROFILES; count++) await save(`key-${count}`);
  expect(await save("first")).toEqual(first);
  expect(await profilesOf(customer)).toHaveLength(MAX_TAX_PROFILES);
});

it("keeps each customer's keys apart", async () => {
  for (const customer of [await backend.addCustomer(), await backend.addCustomer()]) {
    const saved = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE, { "idempotency-key": "same" }));
    expect(saved).toEqual({ ...SAMPLE_TAX_PROFILE, id: expect.any(String), userId: customer.id });
    expect((await ok(customer.get("/home"))).taxProfiles).toEqual([saved]);
  }
});

it("keeps a profile while an open order wants it, and its invoice keeps a copy", async () => {
  const customer = await addInvoicedCustomer(backend);
  const path = `/tax-profiles/${customer.taxProfile.id}`;
  const order = await customer.order({ taxProfileId: customer.taxProfile.id });
  expect(await refusalOf(customer.delete(path))).toMatchObject({ code: "tax_profile_in_use" });

  await backend.deliver(order.id);
  await ok(customer.patch(path, { legalName: "OTRO NOMBRE" }));
  await ok(customer.delete(path));
  await backend.catchUp();
  expect(await profilesOf(customer)).toEqual([]);
  expect(await customer.invoiceOf(order)).toMatchObject({ status: "issued", taxData: SAMPLE_TAX_PROFILE });
});

it("hides one customer's profiles from another", async () => {
  const [owner, other] = [await addInvoicedCustomer(backend), await backend.addCustomer()];
  const path = `/tax-profiles/${owner.taxProfile.id}`;
  expect((await other.patch(path, { cfdiUse: "S01" })).status).toBe(404);
  expect((await other.delete(path)).status).toBe(404);
  expect([await profilesOf(other), await profilesOf(owner)]).toEqual([[], [owner.taxProfile]]);
});
