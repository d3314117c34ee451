/** The RFC is Mexico's taxpayer id: letters, a date of birth or founding, and three more characters. */
export type RfcKind = "individual" | "company" | "generic";

/** Shared by everyone who has no RFC of their own, in Mexico and abroad. */
const GENERIC_RFCS = ["XAXX010101000", "XEXX010101000"];
const SHAPE = /^[A-ZÑ&]{3,4}(\d\d)(\d\d)(\d\d)[A-Z\d]{2}[\dA]$/;

export const cleanRfc = (typed: string): string =>
  typed
    .normalize("NFC")
    .replace(/[\s\u2010-\u2015-]/g, "")
    .toUpperCase();

/** Told by the length alone, so that a form can narrow its choices before the rest is right. */
export function rfcKind(rfc: string): RfcKind | null {
  if (GENERIC_RFCS.includes(rfc)) return "generic";
  if (rfc.length === 12) return "company";
  return rfc.length === 13 ? "individual" : null;
}

/** The check digit is not verified: the SAT has issued RFCs whose digit is wrong. */
export function rfcProblem(rfc: string): "rfc_length" | "rfc_shape" | "rfc_date" | null {
  if (!rfcKind(rfc)) return "rfc_length";
  const parts = SHAPE.exec(rfc);
  if (!parts) return "rfc_shape";
  const [year, month, day] = [Number(parts[1]), Number(parts[2]) - 1, Number(parts[3])];
  const date = new Date(Date.UTC(2000 + year, month, day));
  return date.getUTCMonth() === month && date.getUTCDate() === day ? null : "rfc_date";
}
