import { groupThousands, formatPesos } from "@gas-delivery/domain/money";
import { findRegime, USE_NAMES } from "@gas-delivery/domain/tax-catalog";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { toQR } from "toqr";
import { readStampedCfdi, type StampedCfdi } from "./cfdi";
import { PAYMENT_FORM_NAMES } from "./payment-form";

// Loaded on first use, since pdfkit is large. A Mexican tax document is in Spanish, whatever the app's language.

type Pdf = PDFKit.PDFDocument;

const [LEFT, WIDTH, GAP, QR_SIDE] = [44, 524, 16, 104];
const HALF = (WIDTH - GAP) / 2;
const RIGHT_HALF = LEFT + HALF + GAP;
const STYLES = {
  title: ["Helvetica-Bold", 20, "#0f172a"],
  warning: ["Helvetica-Bold", 13, "#b91c1c"],
  total: ["Helvetica-Bold", 14, "#0f172a"],
  strong: ["Helvetica-Bold", 11, "#0f172a"],
  body: ["Helvetica", 10, "#0f172a"],
  caption: ["Helvetica-Bold", 8, "#086a8a"],
  seal: ["Courier", 6.5, "#475569"],
} as const;
type Line = [style: keyof typeof STYLES, text: string];

/** A PDF's built-in fonts hold Western European letters only, and would garble the line around any other. */
const NOT_IN_FONT = /[^\u0020-\u00ff–—‘’“”…€ŒŠŸŽ]/gu;

interface Column {
  x: number;
  width: number;
  lines: Line[];
  align?: "right";
}

/** Writes columns side by side, and moves on to below the longest. */
function row(pdf: Pdf, ...columns: Column[]): void {
  const top = pdf.y;
  const bottoms = columns.map(({ x, width, lines, align }) => {
    pdf.y = top;
    for (const [style, text] of lines) {
      const [font, size, color] = STYLES[style];
      pdf.font(font).fontSize(size).fillColor(color);
      pdf.text(text.replace(NOT_IN_FONT, "?"), x, pdf.y, { width, align, paragraphGap: 4 });
    }
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms);
}

function halves(pdf: Pdf, left: Line[], right: Line[]): void {
  row(pdf, { x: LEFT, width: HALF, lines: left }, { x: RIGHT_HALF, width: HALF, lines: right });
}

function rule(pdf: Pdf): void {
  const y = pdf.y + 6;
  pdf
    .moveTo(LEFT, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.5)
    .stroke("#94a3b8");
  pdf.y = y + 12;
}

const coded = (code: string, name = "") => `${code} ${name}`;
const regimeLine = (code: string): Line => ["body", `Régimen: ${coded(code, findRegime(code)?.name)}`];
const readableTime = (time: string) => time.replace("T", " ");

function drawParties(pdf: Pdf, { invoice, issuer, receiver, stamp, legend }: StampedCfdi): void {
  if (legend) {
    row(pdf, { x: LEFT, width: WIDTH, lines: [["warning", legend]] });
    rule(pdf);
  }
  halves(
    pdf,
    [
      ["title", `Factura ${invoice.Folio}`],
      ["body", `CFDI 4.0 de ingreso, emitido el ${readableTime(invoice.Fecha)}`],
    ],
    [
      ["caption", "FOLIO FISCAL"],
      ["strong", stamp.UUID],
    ],
  );
  rule(pdf);
  halves(
    pdf,
    [
      ["caption", "EMISOR"],
      ["strong", issuer.Nombre],
      ["body", `RFC: ${issuer.Rfc}`],
      ["body", `Lugar de expedición: ${invoice.LugarExpedicion}`],
      regimeLine(issuer.RegimenFiscal),
    ],
    [
      ["caption", "RECEPTOR"],
      ["strong", receiver.Nombre],
      ["body", `RFC: ${receiver.Rfc}`],
      ["body", `Código postal: ${receiver.DomicilioFiscalReceptor}`],
      regimeLine(receiver.RegimenFiscalReceptor),
      ["body", `Uso del CFDI: ${coded(receiver.UsoCFDI, USE_NAMES[receiver.UsoCFDI])}`],
    ],
  );
}

function drawSale(pdf: Pdf, { invoice, item, tax, discount }: StampedCfdi): void {
  const figure = (place: number, ...lines: Line[]): Column => ({
    x: RIGHT_HALF + (place * HALF) / 3,
    width: HALF / 3,
    align: "right",
    lines,
  });
  row(
    pdf,
    {
      x: LEFT,
      width: HALF,
      lines: [
        ["caption", "CONCEPTO"],
        ["strong", item.Descripcion],
        ["body", `Clave ${item.ClaveProdServ}, objeto de impuesto`],
      ],
    },
    figure(0, ["caption", "CANTIDAD"], ["body", `${groupThousands(item.Cantidad)} ${item.ClaveUnidad}`]),
    figure(1, ["caption", "VALOR UNITARIO"], ["body", `$${item.ValorUnitario}`]),
    figure(2, ["caption", "IMPORTE"], ["body", formatPesos(item.Importe)]),
  );
  rule(pdf);

  const sums: [style: Line[0], label: string, amount: string][] = [
    ["body", "Subtotal", invoice.SubTotal],
    ["body", "Descuento", discount ?? "0.00"],
    ["body", `IVA (tasa ${tax.TasaOCuota})`, tax.Importe],
    ["total", "Total", invoice.Total],
  ];
  row(
    pdf,
    {
      x: LEFT,
      width: HALF,
      lines: [
        ["body", `Forma de pago: ${coded(invoice.FormaPago, PAYMENT_FORM_NAMES[invoice.FormaPago])}`],
        ["body", `Método de pago: ${coded(invoice.MetodoPago, "Pago en una sola exhibición")}`],
        ["body", `Moneda: ${invoice.Moneda}`],
        ["body", `Base del IVA: ${formatPesos(tax.Base)}`],
      ],
    },
    { x: RIGHT_HALF, width: HALF, lines: sums.map(([style, label]) => [style, label]) },
    {
      x: RIGHT_HALF,
      width: HALF,
      align: "right",
      lines: sums.map(([style, , amount]) => [style, formatPesos(amount)]),
    },
  );
}

/** The SAT's own page for checking an invoice, which its printed form must carry as a QR code. */
function verificationUrl({ invoice, issuer, receiver, stamp }: StampedCfdi): string {
  const query = {
    id: stamp.UUID,
    re: issuer.Rfc,
    rr: receiver.Rfc,
    tt: invoice.Total,
    fe: stamp.SelloCFD.slice(-8),
  };
  return `https://verificacfdi.facturaelectronica.sat.gob.mx/default.aspx?${new URLSearchParams(query)}`;
}

function drawQr(pdf: Pdf, text: string): void {
  const cells = toQR(text);
  const side = Math.sqrt(cells.length);
  const size = QR_SIDE / side;
  cells.forEach((dark, index) => {
    if (dark) pdf.rect(LEFT + (index % side) * size, pdf.y + Math.floor(index / side) * size, size, size);
  });
  pdf.fill("black");
}

function drawStamp(pdf: Pdf, cfdi: StampedCfdi): void {
  const { invoice, stamp, legend } = cfdi;
  const chain = [
    stamp.Version,
    stamp.UUID,
    stamp.FechaTimbrado,
    stamp.RfcProvCertif,
    legend,
    stamp.SelloCFD,
    stamp.NoCertificadoSAT,
  ];
  drawQr(pdf, verificationUrl(cfdi));
  row(pdf, {
    x: LEFT + QR_SIDE + GAP,
    width: WIDTH - QR_SIDE - GAP,
    lines: [
      ["body", `Certificado el ${readableTime(stamp.FechaTimbrado)} por ${stamp.RfcProvCertif}`],
      ["body", `Certificado del emisor: ${invoice.NoCertificado}`],
      ["body", `Certificado del SAT: ${stamp.NoCertificadoSAT}`],
      ["caption", "SELLO DIGITAL DEL CFDI"],
      ["seal", stamp.SelloCFD],
      ["caption", "SELLO DEL SAT"],
      ["seal", stamp.SelloSAT],
      ["caption", "CADENA ORIGINAL DEL COMPLEMENTO DE CERTIFICACIÓN"],
      ["seal", `||${chain.filter(Boolean).join("|")}||`],
      ["body", "Este documento es una representación impresa de un CFDI."],
    ],
  });
}

/** The printed form of a stamped CFDI. All that it shows comes from the XML, so the two cannot disagree. */
export function printCfdi(xml: string): Promise<Buffer> {
  const cfdi = readStampedCfdi(xml);
  const pdf = new PDFDocument({
    size: "LETTER",
    margin: LEFT,
    lang: "es-MX",
    info: { Title: `Factura ${cfdi.invoice.Folio}` },
  });
  drawParties(pdf, cfdi);
  rule(pdf);
  drawSale(pdf, cfdi);
  rule(pdf);
  drawStamp(pdf, cfdi);
  pdf.end();
  return buffer(pdf);
}
