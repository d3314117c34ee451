import { inflateSync } from "node:zlib";
import { beforeEach, describe, expect, it } from "vitest";
import { REFUSED_RFC } from "../../backend/app/gateways/stamping/sandbox/stamper";
import { stuckInvoices } from "../../backend/app/services/invoices/stuck";
import { backendForFile, refusalOf } from "../support/backend";
import { ok, SAMPLE_TAX_PROFILE } from "../support/client";
import { addInvoicedCustomer, cfdiAttributes } from "../support/invoices";

const backend = await backendForFile();
await backend.addZone();
beforeEach(async () => {
  backend.gatewayFaults.clear();
  await backend.setClock("2027-01-15T19:30:00-06:00");
});

async function settled(customer, order) {
  await backend.catchUp();
  return customer.invoiceOf(order);
}
const documentOf = async (customer, order) =>
  cfdiAttributes(await (await customer.file((await settled(customer, order)).xmlUrl)).text());
const invoiceNotices = async (customer) =>
  (await ok(customer.get("/notifications"))).items
    .map(({ kind }) => kind)
    .filter((kind) => kind.startsWith("invoice"));
const stuckReason = async (order) =>
  (await stuckInvoices(backend.ctx)).find(({ orderNumber }) => orderNumber === order.number)?.reason;

/** The words that a PDF's page draws, which pdfkit writes as Windows-1252 in hexadecimal. */
function textOfPdf(pdf) {
  const page = inflateSync(pdf.subarray(pdf.indexOf("stream\n") + 7)).toString();
  return [...page.matchAll(/<([\da-f]+)>/g)]
    .map(([, hex]) => Buffer.from(hex, "hex").toString("latin1"))
    .join("");
}

describe("the document", () => {
  it("states 100 L at 10.00 with 200 points as 862.07 − 17.24 + 135.17 = 980.00", async () => {
    const customer = await addInvoicedCustomer(backend);
    await customer.earn(200);
    const order = await customer.deliveredOrder({ usePoints: true, expectedTotal: "980.00" });
    expect(await ok(customer.askInvoice(order))).toMatchObject({ orderId: order.id, total: "980.00" });

    const invoice = await settled(customer, order);
    expect(await documentOf(customer, order)).toMatchObject({
      Comprobante: {
        Version: "4.0",
        Folio: String(order.number),
        Fecha: expect.stringMatching(/^2027-01-15T19:3\d:\d\d$/),
        FormaPago: "01",
        MetodoPago: "PUE",
        SubTotal: "862.07",
        Descuento: "17.24",
        Total: "980.00",
      },
      Emisor: { Rfc: "AAA010101AAA", Nombre: "GAS DE MUESTRA", RegimenFiscal: "601" },
      Receptor: { Rfc: "XYZ010101AB1", RegimenFiscalReceptor: "601", UsoCFDI: "G03" },
      Concepto: { ClaveProdServ: "15111510", ClaveUnidad: "LTR", Cantidad: "100", ValorUnitario: "8.620700" },
      Traslado: { Base: "844.83", TasaOCuota: "0.160000", Importe: "135.17" },
      TimbreFiscalDigital: { UUID: invoice.uuid, Leyenda: "Documento de prueba, sin valor fiscal" },
    });
    expect(await invoiceNotices(customer)).toEqual(["invoice_issued"]);
  });

  it("bills the liters delivered", async () => {
    const customer = await addInvoicedCustomer(backend);
    const order = await customer.deliveredOrder(
      { taxProfileId: customer.taxProfile.id },
      { litersDelivered: 83 },
    );
    const { Comprobante, Concepto } = await documentOf(customer, order);
    expect([Concepto.Cantidad, Comprobante.Total, Comprobante.Descuento]).toEqual([
      "83",
      "830.00",
      undefined,
    ]);
  });

  it.each([
    ["Peña & Hijos, S.A. de C.V.", "PEÑA & HIJOS", "PEÑA & HIJOS"],
    [`<Ávila> "&amp;" &#65; 'ü' 🔥`, `<ÁVILA> "&AMP;" &#65; 'Ü' 🔥`, `<ÁVILA> "&AMP;" &#65; 'Ü' ?`],
  ])("keeps the name %s as text in both files", async (legalName, inXml, inPdf) => {
    const customer = await addInvoicedCustomer(backend, { legalName });
    const order = await customer.deliveredOrder({ taxProfileId: customer.taxProfile.id });
    expect((await documentOf(customer, order)).Receptor.Nombre).toBe(inXml);

    const { pdfUrl, uuid } = await customer.invoiceOf(order);
    const pdf = await customer.file(pdfUrl);
    expect(pdf.headers.get("content-type")).toBe("application/pdf");
    expect(pdf.headers.get("content-disposition")).toBe(`attachment; filename="factura-${order.number}.pdf"`);
    const text = textOfPdf(Buffer.from(await pdf.arrayBuffer()));
    for (const words of [inPdf, uuid, "petróleo", "$1,000.00", "sin valor fiscal"])
      expect(text).toContain(words);
  });

  it("gives a generic RFC the issuer's postal code", async () => {
    const generic = { rfc: "XAXX010101000", taxRegime: "616", cfdiUse: "S01", postalCode: "01001" };
    const customer = await addInvoicedCustomer(backend, generic);
    const order = await customer.deliveredOrder({ taxProfileId: customer.taxProfile.id });
    expect((await documentOf(customer, order)).Receptor.DomicilioFiscalReceptor).toBe("76000");
  });
});

describe("a request", () => {
  it("needs a delivered order", async () => {
    const customer = await addInvoicedCustomer(backend);
    const order = await customer.order({ taxProfileId: customer.taxProfile.id });
    expect(await refusalOf(customer.askInvoice(order))).toMatchObject({ code: "invoice_not_allowed" });
    await ok(customer.post(`/orders/${order.id}/cancel`));
    expect(await refusalOf(customer.askInvoice(order))).toMatchObject({ code: "invoice_not_allowed" });
    expect(await settled(customer, order)).toBeUndefined();
  });

  it("needs something to have been paid", async () => {
    const customer = await addInvoicedCustomer(backend);
    await customer.earn(5000);
    const terms = { usePoints: true, expectedTotal: "500.00", taxProfileId: customer.taxProfile.id };
    const order = await customer.deliveredOrder(terms, { litersDelivered: 30 });
    expect(await refusalOf(customer.askInvoice(order))).toMatchObject({ code: "invoice_not_allowed" });
    expect(await settled(customer, order)).toBeUndefined();
  });

  it("passes at 20:00 on 31 January and fails at 00:01 on 1 February, in the zone's time", async () => {
    await backend.setClock("2027-01-31T12:00:00-06:00");
    const customer = await addInvoicedCustomer(backend);
    const [early, late] = [await customer.deliveredOrder(), await customer.deliveredOrder()];

    await backend.setClock("2027-01-31T20:00:00-06:00");
    const { id } = await ok(customer.askInvoice(early));
    await backend.setClock("2027-02-01T00:01:00-06:00");
    expect(await refusalOf(customer.askInvoice(late))).toMatchObject({ code: "invoice_not_allowed" });
    expect(await ok(customer.askInvoice(early))).toMatchObject({ id, status: "issued" });
  });

  it("made six times at once gives one invoice and one stamp", async () => {
    const customer = await addInvoicedCustomer(backend);
    const order = await customer.deliveredOrder();
    const stampsBefore = backend.sandboxes.stamper.stamps().length;
    const answers = await Promise.all(Array.from({ length: 6 }, () => ok(customer.askInvoice(order))));
    const { id } = await settled(customer, order);
    expect(answers.map((answer) => answer.id)).toEqual(Array(6).fill(id));
    expect(backend.sandboxes.stamper.stamps()).toHaveLength(stampsBefore + 1);
  });

  it("that failed tells the customer, and is resent with the corrected data in a later month", async () => {
    const customer = await addInvoicedCustomer(backend, { rfc: REFUSED_RFC });
    const order = await customer.deliveredOrder({ taxProfileId: customer.taxProfile.id });
    const failed = await settled(customer, order);
    expect(failed).toMatchObject({
      status: "failed",
      error: expect.stringContaining("CFDI40143"),
      pdfUrl: null,
    });
    expect((await customer.get(`/invoices/${failed.id}/xml`)).status).toBe(404);

    await backend.setClock("2027-02-03T10:00:00-06:00");
    await ok(customer.patch(`/tax-profiles/${customer.taxProfile.id}`, { rfc: SAMPLE_TAX_PROFILE.rfc }));
    await ok(customer.askInvoice(order));
    expect(await settled(customer, order)).toMatchObject({ id: failed.id, status: "issued", error: null });
    expect(await documentOf(customer, order)).toMatchObject({
      Comprobante: { Fecha: expect.stringMatching(/^2027-02-03T10/) },
      Receptor: { Rfc: SAMPLE_TAX_PROFILE.rfc },
    });
    expect(await invoiceNotices(customer)).toEqual(["invoice_issued", "invoice_failed"]);
  });
});

describe("the form of payment", () => {
  async function deliveredByCard(delivery = {}) {
    const customer = await addInvoicedCustomer(backend);
    const order = await customer.order({ paymentMethod: "card", taxProfileId: customer.taxProfile.id });
    await customer.pay(order.id);
    return [customer, await backend.deliver(order.id, delivery)];
  }

  it.each([
    ["credit", "04"],
    ["debit", "28"],
  ])("of a terminal waits for dispatch to say %s, and is then %s", async (cardType, form) => {
    const customer = await addInvoicedCustomer(backend);
    const order = await customer.deliveredOrder({ paymentMethod: "terminal" });
    await ok(customer.askInvoice(order));
    expect((await settled(customer, order)).status).toBe("requested");
    expect(await stuckReason(order)).toBe("awaiting_card_type");

    await backend.deliver(order.id, { cardType });
    expect((await documentOf(customer, order)).Comprobante.FormaPago).toBe(form);
    expect(await stuckReason(order)).toBeUndefined();
  });

  it("of a card waits for the capture", async () => {
    backend.gatewayFaults.set("/captures", "outage");
    const [customer, order] = await deliveredByCard();
    expect((await settled(customer, order)).status).toBe("requested");
    expect(await stuckReason(order)).toBeUndefined();
    await backend.setClock("2027-01-15T21:00:00-06:00");
    expect(await stuckReason(order)).toBe("awaiting_capture");

    backend.gatewayFaults.clear();
    await backend.setClock("2027-01-15T22:00:00-06:00");
    expect((await documentOf(customer, order)).Comprobante.FormaPago).toBe("04");
  });

  it.each([
    [103, "04", "1030.00"],
    [201, "01", "2010.00"],
  ])("of %i L on a hold for 100 is the one that paid more, %s", async (litersDelivered, FormaPago, Total) => {
    const [customer, order] = await deliveredByCard({ litersDelivered, confirmExcess: true });
    expect((await documentOf(customer, order)).Comprobante).toMatchObject({ FormaPago, Total });
  });

  it("of a refused capture is cash", async () => {
    backend.gatewayFaults.set("/captures", { outcome: "refused" });
    const [customer, order] = await deliveredByCard();
    expect((await documentOf(customer, order)).Comprobante).toMatchObject({
      FormaPago: "01",
      Total: "1000.00",
    });
  });
});

describe("reading", () => {
  it("pages newest first", async () => {
    const customer = await addInvoicedCustomer(backend);
    const terms = { taxProfileId: customer.taxProfile.id };
    const [older, newer] = [await customer.deliveredOrder(terms), await customer.deliveredOrder(terms)];
    const first = await ok(customer.get("/invoices?limit=1"));
    const second = await ok(customer.get(`/invoices?limit=1&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map(({ orderId }) => orderId)).toEqual([newer.id, older.id]);
    expect(second.nextCursor).toBeNull();
  });

  it("shows nothing of one customer's to another, or without a token", async () => {
    const [owner, other] = [await addInvoicedCustomer(backend), await addInvoicedCustomer(backend)];
    const order = await owner.deliveredOrder({ taxProfileId: owner.taxProfile.id });
    const { id, pdfUrl, xmlUrl } = await settled(owner, order);

    expect(await other.invoiceOf(order)).toBeUndefined();
    const answers = await Promise.all([
      other.get(`/invoices/${id}`),
      other.file(pdfUrl),
      other.file(xmlUrl),
      other.askInvoice(order),
      other.askInvoice(await other.deliveredOrder(), owner.taxProfile.id),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(404));
    expect((await fetch(pdfUrl)).status).toBe(401);
  });
});
