import { invoiceAmounts, IVA_PERCENT } from "@gas-delivery/domain/invoice-amounts";
import { registeredName } from "@gas-delivery/domain/legal-name";
import { toDecimal } from "@gas-delivery/domain/money";
import { rfcKind } from "@gas-delivery/domain/rfc";
import type { TaxData } from "@gas-delivery/domain/schemas/invoice";
import { DateTime } from "luxon";
import { z } from "zod";
import type { OrderRow } from "../../db/schema/orders";
import { CFDI_NAMESPACE, CFDI_TIME_FORMAT, STAMP_NAMESPACE } from "../../gateways/stamping/contract";
import { DEFAULT_TIME_ZONE } from "../../lib/time";
import {
  appendElement,
  firstElement,
  parseXml,
  printXml,
  setAttributes,
  type Attributes,
} from "../../lib/xml";
import type { Issuer } from "../../settings";

// Loaded on first use, since most processes never need the XML library.

const EMPTY_CFDI = `<?xml version="1.0" encoding="UTF-8"?>
<cfdi:Comprobante xmlns:cfdi="${CFDI_NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="${CFDI_NAMESPACE} http://www.sat.gob.mx/sitio_internet/cfd/4/cfdv40.xsd" Version="4.0"/>`;

interface Sale {
  issuer: Issuer;
  receiver: TaxData;
  order: Pick<OrderRow, "number" | "litersDelivered" | "pricePerLiter" | "finalTotal">;
  paymentForm: string;
  at: Date;
}

/** A CFDI 4.0 that lacks only its seal, certificate and stamp, which the gateway adds. */
export function writeCfdi({ issuer, receiver, order, paymentForm, at }: Sale): string {
  if (!order.litersDelivered || !order.finalTotal) throw new Error("Only a paid delivery can be invoiced");
  const amounts = invoiceAmounts(order.litersDelivered, order.pricePerLiter, order.finalTotal);
  const discount = amounts.discount > 0 ? toDecimal(amounts.discount) : undefined;

  const document = parseXml(EMPTY_CFDI);
  const root = firstElement(document, CFDI_NAMESPACE, "Comprobante");
  const add = (parent: typeof root, name: string, attributes?: Attributes) =>
    appendElement(parent, CFDI_NAMESPACE, `cfdi:${name}`, attributes);
  const addIva = (taxes: typeof root) =>
    add(add(taxes, "Traslados"), "Traslado", {
      Base: toDecimal(amounts.taxBase),
      Impuesto: "002",
      TipoFactor: "Tasa",
      TasaOCuota: (IVA_PERCENT / 100).toFixed(6),
      Importe: toDecimal(amounts.tax),
    });

  setAttributes(root, {
    Folio: String(order.number),
    Fecha: DateTime.fromJSDate(at, { zone: issuer.timeZone ?? DEFAULT_TIME_ZONE }).toFormat(CFDI_TIME_FORMAT),
    FormaPago: paymentForm,
    SubTotal: toDecimal(amounts.subtotal),
    Descuento: discount,
    Moneda: "MXN",
    Total: toDecimal(amounts.total),
    TipoDeComprobante: "I",
    Exportacion: "01",
    MetodoPago: "PUE",
    LugarExpedicion: issuer.postalCode,
  });
  add(root, "Emisor", { Rfc: issuer.rfc, Nombre: issuer.name, RegimenFiscal: issuer.taxRegime });
  add(root, "Receptor", {
    Rfc: receiver.rfc,
    Nombre: registeredName(receiver),
    // A generic RFC has no tax address, and the SAT wants the issuer's in its place.
    DomicilioFiscalReceptor: rfcKind(receiver.rfc) === "generic" ? issuer.postalCode : receiver.postalCode,
    RegimenFiscalReceptor: receiver.taxRegime,
    UsoCFDI: receiver.cfdiUse,
  });
  const item = add(add(root, "Conceptos"), "Concepto", {
    ClaveProdServ: "15111510",
    Cantidad: String(order.litersDelivered),
    ClaveUnidad: "LTR",
    Unidad: "Litro",
    Descripcion: "Gas licuado de petróleo",
    ValorUnitario: amounts.unitPrice,
    Importe: toDecimal(amounts.subtotal),
    Descuento: discount,
    ObjetoImp: "02",
  });
  addIva(add(item, "Impuestos"));
  addIva(add(root, "Impuestos", { TotalImpuestosTrasladados: toDecimal(amounts.tax) }));
  return printXml(document);
}

/** What a stamped CFDI says, under the SAT's own names. Throws on a document that lacks any of it. */
export function readStampedCfdi(xml: string) {
  const document = parseXml(xml);
  const read = <Key extends string>(name: string, required: Key[], namespace = CFDI_NAMESPACE) => {
    const element = firstElement(document, namespace, name);
    const attributes = Object.fromEntries(required.map((key) => [key, element.getAttribute(key)]));
    return z.record(z.enum(required), z.string()).parse(attributes);
  };
  return {
    invoice: read("Comprobante", [
      "Folio",
      "Fecha",
      "FormaPago",
      "MetodoPago",
      "SubTotal",
      "Total",
      "Moneda",
      "LugarExpedicion",
      "NoCertificado",
    ]),
    issuer: read("Emisor", ["Rfc", "Nombre", "RegimenFiscal"]),
    receiver: read("Receptor", [
      "Rfc",
      "Nombre",
      "DomicilioFiscalReceptor",
      "RegimenFiscalReceptor",
      "UsoCFDI",
    ]),
    item: read("Concepto", [
      "ClaveProdServ",
      "Cantidad",
      "ClaveUnidad",
      "Descripcion",
      "ValorUnitario",
      "Importe",
    ]),
    tax: read("Traslado", ["Base", "TasaOCuota", "Importe"]),
    stamp: read(
      "TimbreFiscalDigital",
      ["Version", "UUID", "FechaTimbrado", "RfcProvCertif", "SelloCFD", "NoCertificadoSAT", "SelloSAT"],
      STAMP_NAMESPACE,
    ),
    discount: firstElement(document, CFDI_NAMESPACE, "Comprobante").getAttribute("Descuento"),
    legend: firstElement(document, STAMP_NAMESPACE, "TimbreFiscalDigital").getAttribute("Leyenda"),
  };
}
export type StampedCfdi = ReturnType<typeof readStampedCfdi>;
