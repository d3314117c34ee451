import { randomUUID } from "node:crypto";
import { newEmail } from "./accounts";
import { INSIDE, PASSWORD, SAMPLE_ADDRESS, SAMPLE_TAX_PROFILE, ZONE_POLYGON } from "./client";

const EVERYONE = ["visitor", "customer", "agent", "backoffice"];
const CUSTOMER = ["customer"];
const AGENT = ["agent"];
const SIGNED_IN = ["customer", "agent"];
const BACKOFFICE = ["backoffice"];
/** Holds the key that signs payment events. */
const GATEWAY = ["gateway"];
/** Only the server itself holds the sandboxes' key. */
const NOBODY = [];

const page = { limit: "20", cursor: "999999" };
const paged = () => ({ query: page });
const at = (thing) => (world) => ({ params: { id: world[thing].id } });
const zone = { name: "Querétaro", polygon: ZONE_POLYGON, active: true, timeZone: "America/Mexico_City" };
const station = { name: "Estación de muestra", hours: "24 h", zoneId: "queretaro", ...INSIDE };
const futurePrice = { id: "queretaro", effectiveFrom: "2099-01-01" };
const address = {
  ...SAMPLE_ADDRESS,
  intNumber: "4",
  references: "Portón azul",
  tankCapacityL: 300,
  isDefault: true,
};
const importing = (item) => () => ({
  query: { dryRun: "false" },
  body: { items: [item], confirmJumps: true },
});

/**
 * Every route of the server: who may call it, and a request that succeeds in a world of `buildWorld`.
 * A request names every field that its route reads, since bad input is made by spoiling those.
 */
export const ROUTE_TABLE = {
  "GET /": [EVERYONE],
  "GET /app": [EVERYONE],
  "GET /app/*": [EVERYONE, () => ({ params: { "*": "index.html" } })],
  "GET /health": [EVERYONE],
  "GET /config": [EVERYONE],
  "GET /openapi.json": [EVERYONE],

  "POST /auth/register": [EVERYONE, () => ({ body: { email: newEmail(), password: PASSWORD } })],
  "POST /auth/login": [EVERYONE, ({ customer }) => ({ body: { email: customer.email, password: PASSWORD } })],
  "POST /auth/refresh": [
    EVERYONE,
    ({ customer }) => ({ body: { refreshToken: customer.session.refreshToken } }),
  ],
  "POST /auth/logout": [EVERYONE, ({ idle }) => ({ body: { refreshToken: idle.session.refreshToken } })],
  "POST /auth/forgot-password": [EVERYONE, ({ customer }) => ({ body: { email: customer.email } })],
  "POST /auth/reset-password": [
    EVERYONE,
    ({ idle, resetCode }) => ({ body: { email: idle.email, code: resetCode, newPassword: PASSWORD } }),
  ],

  "GET /account": [SIGNED_IN],
  "PATCH /account": [CUSTOMER, () => ({ body: { name: "Cliente de muestra", phone: "4420000000" } })],
  "DELETE /account": [CUSTOMER, ({ idle }) => ({ customer: idle })],
  "POST /account/password": [
    SIGNED_IN,
    () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  ],
  "GET /home": [CUSTOMER],
  "GET /notifications": [CUSTOMER, paged],
  "GET /points": [CUSTOMER, paged],

  "GET /addresses": [CUSTOMER, paged],
  "POST /addresses": [CUSTOMER, () => ({ body: address })],
  "PATCH /addresses/:id": [CUSTOMER, (world) => ({ ...at("spareAddress")(world), body: address })],
  "DELETE /addresses/:id": [CUSTOMER, at("spareAddress")],
  "GET /zones": [CUSTOMER, paged],
  "GET /zones/:id/price": [CUSTOMER, () => ({ params: { id: "queretaro" } })],
  "GET /coverage": [CUSTOMER, () => ({ query: INSIDE })],
  "GET /stations": [CUSTOMER, paged],

  "POST /orders": [
    CUSTOMER,
    ({ customer, taxProfile, unpaidOrder, nextWeek }) => ({
      headers: { "idempotency-key": randomUUID() },
      body: {
        addressId: customer.address.id,
        liters: 100,
        paymentMethod: "cash",
        usePoints: false,
        expectedTotal: "1000.00",
        schedule: { date: nextWeek, window: "08-12" },
        taxProfileId: taxProfile.id,
        replacesOrderId: unpaidOrder.id,
      },
    }),
  ],
  "GET /orders": [CUSTOMER, () => ({ query: { ...page, idempotencyKey: "sample" } })],
  "GET /orders/:id": [CUSTOMER, at("openOrder")],
  "POST /orders/:id/cancel": [CUSTOMER, at("openOrder")],
  "POST /orders/:id/payment": [
    CUSTOMER,
    (world) => ({ ...at("unpaidOrder")(world), body: { returnUrl: "gasdelivery://payment" } }),
  ],

  "GET /tax-profiles": [CUSTOMER, paged],
  "POST /tax-profiles": [CUSTOMER, () => ({ body: SAMPLE_TAX_PROFILE })],
  "PATCH /tax-profiles/:id": [
    CUSTOMER,
    (world) => ({ ...at("taxProfile")(world), body: SAMPLE_TAX_PROFILE }),
  ],
  "DELETE /tax-profiles/:id": [CUSTOMER, at("taxProfile")],
  "POST /orders/:id/invoice": [
    CUSTOMER,
    (world) => ({ ...at("deliveredOrder")(world), body: { taxProfileId: world.taxProfile.id } }),
  ],
  "GET /invoices": [
    CUSTOMER,
    () => ({ query: { ...page, orderId: "00000000-0000-0000-0000-000000000000" } }),
  ],
  "GET /invoices/:id": [CUSTOMER, at("invoice")],
  "GET /invoices/:id/pdf": [CUSTOMER, at("invoice")],
  "GET /invoices/:id/xml": [CUSTOMER, at("invoice")],

  "GET /conversation": [CUSTOMER],
  "GET /conversations/:id/messages": [SIGNED_IN, (world) => ({ ...at("conversation")(world), query: page })],
  "GET /console/conversations": [AGENT, paged],
  "GET /console/conversations/:id": [AGENT, at("conversation")],
  "POST /console/conversations/:id/close": [
    AGENT,
    (world) => ({ ...at("conversation")(world), body: { lastSeen: 999999 } }),
  ],

  "GET /backoffice/orders": [
    BACKOFFICE,
    () => ({ query: { ...page, status: "confirmed", zoneId: "queretaro", number: "1001" } }),
  ],
  "GET /backoffice/orders/changes": [BACKOFFICE, () => ({ query: { cursor: "1", limit: "20" } })],
  "GET /backoffice/orders/:id": [BACKOFFICE, at("openOrder")],
  "POST /backoffice/orders/:id/status": [
    BACKOFFICE,
    (world) => ({
      ...at("openOrder")(world),
      query: { dryRun: "true" },
      body: {
        status: "delivered",
        litersDelivered: 90,
        confirmExcess: true,
        cardType: "debit",
        reason: "Sample",
      },
    }),
  ],
  "GET /backoffice/zones": [BACKOFFICE, paged],
  "PUT /backoffice/zones/:id": [
    BACKOFFICE,
    () => ({ params: { id: "spare" }, body: { ...zone, active: false } }),
  ],
  "PUT /backoffice/zones/:id/prices/:effectiveFrom": [
    BACKOFFICE,
    () => ({ params: futurePrice, body: { pricePerLiter: "10.00" } }),
  ],
  "DELETE /backoffice/zones/:id/prices/:effectiveFrom": [BACKOFFICE, () => ({ params: futurePrice })],
  "PUT /backoffice/stations/:id": [BACKOFFICE, () => ({ params: { id: "sample" }, body: station })],
  "DELETE /backoffice/stations/:id": [BACKOFFICE, () => ({ params: { id: "sample" } })],
  "POST /backoffice/imports/zones": [BACKOFFICE, importing({ id: "spare", ...zone, active: false })],
  "POST /backoffice/imports/prices": [
    BACKOFFICE,
    importing({ zoneId: "queretaro", effectiveFrom: "2099-01-01", pricePerLiter: "10.00" }),
  ],
  "POST /backoffice/imports/stations": [BACKOFFICE, importing({ id: "sample", ...station })],
  "GET /backoffice/agents": [BACKOFFICE],
  "POST /backoffice/agents": [
    BACKOFFICE,
    () => ({ body: { email: newEmail(), password: PASSWORD, name: "Agente de muestra" } }),
  ],
  "DELETE /backoffice/agents/:id": [BACKOFFICE, at("agent")],
  "POST /backoffice/reset-codes": [BACKOFFICE, ({ customer }) => ({ body: { email: customer.email } })],
  "GET /backoffice/points/audit": [BACKOFFICE],
  "GET /backoffice/check": [BACKOFFICE],

  "POST /gateway/payment-events": [
    GATEWAY,
    ({ unpaidOrder }) => ({
      body: {
        type: "authorized",
        orderId: unpaidOrder.id,
        chargeId: randomUUID(),
        amount: "1000.00",
        cardType: "debit",
      },
    }),
  ],
  "GET /sandbox/payments/approval/:id": [EVERYONE, at("checkout")],
  "POST /sandbox/payments/approval/:id": [
    EVERYONE,
    (world) => ({ ...at("checkout")(world), body: { outcome: "decline" } }),
  ],
  "POST /sandbox/payments/checkouts": [NOBODY],
  "POST /sandbox/payments/authorizations": [NOBODY],
  "POST /sandbox/payments/captures": [NOBODY],
  "POST /sandbox/payments/voids": [NOBODY],
  "POST /sandbox/stamping/stamps": [NOBODY],
};

export const ROUTE_ROWS = Object.entries(ROUTE_TABLE).map(([route, [allowed, requestIn = () => ({})]]) => ({
  route,
  allowed,
  requestIn,
}));
