import { expect, test } from "vitest";
import { backendForFile } from "../support/backend";
import { ok, SAMPLE_ADDRESS } from "../support/client";

const backend = await backendForFile();
const { anonymous, backoffice } = backend;
await backend.addZone();

test("an optional field that is null counts as left out", async () => {
  const customer = await backend.addCustomer();
  await customer.earn(200);
  const nulls = { pinSource: null, isDefault: null };

  expect(await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, ...nulls }))).toMatchObject({
    pinSource: "outline",
    isDefault: false,
  });
  expect(await ok(customer.patch(`/addresses/${customer.address.id}`, nulls))).toEqual(customer.address);
  const order = await customer.order({ usePoints: null }, "draft");
  expect(order.pointsUsed).toBe(0);
  expect((await customer.order({ usePoints: undefined }, "draft")).id).toBe(order.id);
});

test("a user can be sent back as it was read, but what it has cannot be erased", async () => {
  const customer = await backend.addCustomer({ profile: null });
  const named = { ...customer.session.user, name: "Cliente de muestra" };

  expect(named.phone).toBeNull();
  expect(await ok(customer.patch("/account", named))).toEqual(named);
  const { body } = await customer.patch("/account", { name: null, phone: "4420000000" });
  expect(body.error).toEqual({ code: "invalid_input", field: "name", message: "This is required." });
  expect(await ok(customer.get("/account"))).toEqual(named);
});

test("a blank filter or limit counts as left out", async () => {
  const customer = await backend.addCustomer();
  await customer.order();

  for (const [caller, path, blanks] of [
    [customer, "/orders", "cursor=&limit="],
    [customer, "/invoices", "orderId="],
    [backoffice, "/backoffice/orders", "status=&zoneId=&number=&cursor=&limit="],
  ]) {
    expect(await ok(caller.get(`${path}?${blanks}`))).toEqual(await ok(caller.get(path)));
  }
});

test("a blank key finds no other order, and a blank dry run delivers nothing", async () => {
  const customer = await backend.addCustomer();
  const { id } = await customer.order();

  expect((await customer.get("/orders?idempotencyKey=")).body.error.field).toBe("idempotencyKey");
  const { body } = await backoffice.post(`/backoffice/orders/${id}/status?dryRun=`, { status: "delivered" });
  expect(body.error.field).toBe("dryRun");
});

test("the reference gives a list's parameters as optional, with their bounds", async () => {
  const { parameters } = (await ok(anonymous.get("/openapi.json"))).paths["/backoffice/orders"].get;

  expect(parameters.filter(({ required }) => required)).toEqual([]);
  expect(parameters.find(({ name }) => name === "limit").schema).toMatchObject({ minimum: 1, maximum: 100 });
});

test.each([
  ["es;q=0.1, en;q=0.9", "We could not find that."],
  ["fr, EN-us, es", "We could not find that."],
  ["es-MX,es;q=0.9,en;q=0.8", "No encontramos lo que buscas."],
  ["en;q=0", "No encontramos lo que buscas."],
  ["*", "No encontramos lo que buscas."],
])("Accept-Language: %s", async (header, message) => {
  const { body } = await anonymous.get("/nowhere", undefined, { "accept-language": header });
  expect(body.error.message).toBe(message);
});

test("the reference requires a body only where one of its fields is required", async () => {
  const { paths } = await ok(anonymous.get("/openapi.json"));
  const isRequired = (path) => paths[path].post.requestBody.required;
  expect(["/orders/{id}/payment", "/orders", "/auth/refresh"].map(isRequired)).toEqual([false, true, true]);
});
