import { SIGNATURE_HEADER, signEvent } from "../../backend/app/gateways/payment/contract";
import { DAY } from "../../backend/app/lib/time";
import { BACKOFFICE_KEY, INSIDE, ok, SAMPLE_ADDRESS, SAMPLE_TAX_PROFILE } from "./client";
import { openSocket } from "./sockets";

/** A new customer who has one of everything, an `idle` one who has nothing, and an agent. */
export async function buildWorld(backend) {
  const { backoffice } = backend;
  const [customer, idle, agent] = await Promise.all([
    backend.addCustomer(),
    backend.addCustomer({ profile: null, address: null }),
    backend.addAgent(),
  ]);
  await backend.setPrice("10.00", "2099-01-01");
  await ok(
    backoffice.put("/backoffice/stations/sample", {
      name: "Muestra",
      hours: "24 h",
      zoneId: "queretaro",
      ...INSIDE,
    }),
  );

  const taxProfile = await ok(customer.post("/tax-profiles", SAMPLE_TAX_PROFILE));
  const invoicedOrder = await customer.earn(100);
  const invoice = await ok(
    customer.post(`/orders/${invoicedOrder.id}/invoice`, { taxProfileId: taxProfile.id }),
  );
  await backend.catchUp();
  const unpaidOrder = await customer.order({ paymentMethod: "card" });
  const chat = await openSocket(backend.url, customer);
  await chat.say("Mensaje de muestra");
  chat.socket.disconnect();

  return {
    customer,
    idle,
    agent,
    taxProfile,
    deliveredOrder: await customer.earn(20),
    invoice,
    unpaidOrder,
    openOrder: await customer.order(),
    checkout: { id: (await customer.approvalUrl(unpaidOrder.id)).split("/").at(-1) },
    spareAddress: await ok(customer.post("/addresses", SAMPLE_ADDRESS)),
    conversation: await ok(customer.get("/conversation")),
    resetCode: (await ok(backoffice.post("/backoffice/reset-codes", { email: idle.email }))).code,
    nextWeek: new Date(backend.clock.now().getTime() + 7 * DAY).toISOString().slice(0, 10),
  };
}

const asText = (value) => (typeof value === "string" ? value : String(JSON.stringify(value)));
const escaped = (value) => encodeURIComponent(asText(value).toWellFormed());

/** Turns a request of the route table into the HTTP that `role` would send. `payload` replaces the body's text. */
export function asHttp(backend, world, role, route, request) {
  const {
    params = {},
    query = {},
    headers = {},
    body,
    payload = JSON.stringify(body),
    customer = world.customer,
  } = request;
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)|(\*)/g, (_, name, rest) => escaped(params[name ?? rest]));
  const search = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${escaped(value)}`),
  );
  const credentials = {
    visitor: {},
    customer: { authorization: `Bearer ${customer.session.accessToken}` },
    agent: { authorization: `Bearer ${world.agent.session.accessToken}` },
    backoffice: { authorization: `Bearer ${BACKOFFICE_KEY}` },
    gateway: { [SIGNATURE_HEADER]: signEvent(payload ?? "", backend.sandboxes.eventSecret) },
  };
  const headerLines = Object.entries(headers).map(([name, value]) => [
    name,
    asText(value).replace(/[^ -~]/g, "ÿ"),
  ]);
  return {
    method,
    url: search.length > 0 ? `${path}?${search.join("&")}` : path,
    headers: { "content-type": "application/json", ...credentials[role], ...Object.fromEntries(headerLines) },
    payload,
  };
}
