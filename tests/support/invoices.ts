import { parseXml } from "../../backend/app/lib/xml";
import { ok, SAMPLE_TAX_PROFILE } from "./client";

/** A customer with a tax profile, and short ways to reach their invoices. */
export async function addInvoicedCustomer(server, fields = {}) {
  const customer = await server.addCustomer();
  const taxProfile = await ok(customer.post("/tax-profiles", { ...SAMPLE_TAX_PROFILE, ...fields }));
  return Object.assign(customer, {
    taxProfile,
    deliveredOrder: async (order = {}, delivery = {}) =>
      server.deliver((await customer.order(order)).id, delivery),
    askInvoice: (order, taxProfileId = taxProfile.id) =>
      customer.post(`/orders/${order.id}/invoice`, { taxProfileId }),
    invoiceOf: async (order) => (await ok(customer.get(`/invoices?orderId=${order.id}`))).items[0],
    file: (url) => fetch(url, { headers: { authorization: `Bearer ${customer.session.accessToken}` } }),
  });
}

/** The attributes of a CFDI's elements, by the element's name; of two with one name, the last. */
export function cfdiAttributes(xml) {
  const elements = Array.from(parseXml(xml).getElementsByTagName("*"));
  return Object.fromEntries(
    elements.map(({ localName, attributes }) => [
      localName,
      Object.fromEntries(Array.from(attributes, ({ name, value }) => [name, value])),
    ]),
  );
}
