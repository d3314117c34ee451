import axios from "axios";
import { randomUUID } from "node:crypto";

export const BACKOFFICE_KEY = "standin";
export const PASSWORD = "sample-password";

/** A square around the centre of Querétaro. */
export const ZONE_POLYGON = {
  type: "Polygon",
  coordinates: [
    [
      [-100.5, 20.5],
      [-100.3, 20.5],
      [-100.3, 20.7],
      [-100.5, 20.7],
      [-100.5, 20.5],
    ],
  ],
};
export const INSIDE = { lat: 20.5931, lng: -100.3897 };
export const OUTSIDE = { lat: 19.4326, lng: -99.1332 };

export const SAMPLE_ADDRESS = {
  label: "Casa",
  street: "Hidalgo",
  extNumber: "12",
  neighborhood: "Centro",
  postalCode: "76000",
  city: "Querétaro",
  pinSource: "gps",
  ...INSIDE,
};

export const SAMPLE_TAX_PROFILE = {
  rfc: "XYZ010101AB1",
  legalName: "NEGOCIO DE MUESTRA",
  taxRegime: "601",
  cfdiUse: "G03",
  postalCode: "76000",
  email: "facturas@example.com",
};

/** Calls the API as one caller. Every call answers `{status, body, headers}` and none throws on a refusal. */
export function httpClient(url, token = () => "") {
  const send =
    (method) =>
    async (path, body?, headers = {}) => {
      const authorization = token() ? { authorization: `Bearer ${token()}` } : {};
      const response = await axios.request({
        adapter: "http",
        proxy: false,
        maxRedirects: 0,
        validateStatus: null,
        baseURL: url,
        url: path,
        method,
        data: body,
        headers: {
          "accept-language": "en",
          "content-type": "application/json",
          ...authorization,
          ...headers,
        },
      });
      return { status: response.status, body: response.data, headers: response.headers };
    };
  return {
    get: send("get"),
    post: send("post"),
    put: send("put"),
    patch: send("patch"),
    delete: send("delete"),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Sets up and drives a server through its HTTP API alone, for backend, app and browser tests alike. */
export function connect(url, backofficeKey = BACKOFFICE_KEY) {
  const anonymous = httpClient(url);
  const backoffice = httpClient(url, () => backofficeKey);
  const signedIn = new Set();

  /** A caller that holds a session. Its tokens are renewed whenever `setClock` moves time. */
  function withSession(session, email) {
    const caller = {
      ...httpClient(url, () => caller.session.accessToken),
      session,
      email,
      id: session.user.id,
    };
    signedIn.add(caller);
    return caller;
  }

  const report = (orderId, status, details = {}) =>
    backoffice.post(`/backoffice/orders/${orderId}/status`, { status, ...details });

  const setPrice = (pricePerLiter, effectiveFrom = "2020-01-01", zoneId = "queretaro") =>
    ok(backoffice.put(`/backoffice/zones/${zoneId}/prices/${effectiveFrom}`, { pricePerLiter }));

  return {
    url,
    anonymous,
    backoffice,
    report,
    setPrice,
    deliver: (orderId, details = {}) => ok(report(orderId, "delivered", details)),
    charges: async (orderId) =>
      (await ok(anonymous.get("/standin/charges"))).items.filter((c) => c.orderId === orderId),

    /** The zone that holds `INSIDE`, at 10.00 a liter unless told otherwise; `price: null` sets none. */
    async addZone({ id = "queretaro", price = "10.00", ...fields } = {}) {
      const zone = {
        name: "Querétaro",
        polygon: ZONE_POLYGON,
        active: true,
        timeZone: "America/Mexico_City",
        ...fields,
      };
      await ok(backoffice.put(`/backoffice/zones/${id}`, zone));
      if (price) await setPrice(price, undefined, id);
    },

    async setClock(now) {
      await ok(anonymous.post("/standin/clock", { now: new Date(now).toISOString() }));
      for (const caller of signedIn) {
        const { status, body } = await anonymous.post("/auth/refresh", {
          refreshToken: caller.session.refreshToken,
        });
        if (status === 200) caller.session = { ...caller.session, ...body };
        else signedIn.delete(caller);
      }
    },

    async addAgent(email = `agent-${randomUUID()}@example.com`) {
      await ok(
        backoffice.post("/backoffice/agents", { email, password: PASSWORD, name: "Agente de muestra" }),
      );
      return withSession(await ok(anonymous.post("/auth/login", { email, password: PASSWORD })), email);
    },

    /** A customer with a profile and a covered address; `profile: null` or `address: null` leaves that out. */
    async addCustomer({ email = `customer-${randomUUID()}@example.com`, profile = {}, address = {} } = {}) {
      const customer = withSession(
        await ok(anonymous.post("/auth/register", { email, password: PASSWORD })),
        email,
      );
      if (profile) {
        const fields = { name: "Cliente de muestra", phone: "4420000000", ...profile };
        customer.session.user = await ok(customer.patch("/account", fields));
      }
      const home = address && (await ok(customer.post("/addresses", { ...SAMPLE_ADDRESS, ...address })));
      return Object.assign(customer, { address: home }, orderingAs(customer, home, { anonymous, report }));
    },
  };
}

function orderingAs(customer, address, { anonymous, report }) {
  /** Posts 100 L in cash; the expected total assumes 10.00 a liter and no points unless given. */
  function tryOrder(fields = {}, key = randomUUID()) {
    const liters = fields.liters ?? 100;
    const usual = { addressId: address?.id, liters, paymentMethod: "cash", usePoints: false };
    const body = { ...usual, expectedTotal: `${liters * 10}.00`, ...fields };
    return customer.post("/orders", body, { "idempotency-key": key });
  }
  const approvalUrl = async (orderId) =>
    (await ok(customer.post(`/orders/${orderId}/payment`, {}))).approvalUrl;
  const answerSheet = (url, outcome) =>
    ok(anonymous.post(url, `outcome=${outcome}`, { "content-type": "application/x-www-form-urlencoded" }));
  const getOrder = (orderId) => ok(customer.get(`/orders/${orderId}`));

  return {
    tryOrder,
    approvalUrl,
    answerSheet,
    getOrder,
    order: (fields = {}, key?) => ok(tryOrder(fields, key)),
    balance: async () => (await ok(customer.get("/account"))).pointsBalance,
    async pay(orderId, outcome = "approve") {
      await answerSheet(await approvalUrl(orderId), outcome);
      return getOrder(orderId);
    },
    /** Earns 20 to 5,000 points the real way: at 10.00 a liter, a delivered liter is a point. */
    async earn(points) {
      const order = await ok(tryOrder({ liters: points }));
      return ok(report(order.id, "delivered"));
    },
  };
}
