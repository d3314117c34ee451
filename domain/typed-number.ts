import { toCentavos, type Centavos } from "./money";

export type NumberProblem = "required" | "not_a_number" | "ambiguous_dot" | "ambiguous_comma" | "not_whole";
type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: NumberProblem };

const UNITS = /^(mxn?)?\s*\$?\s*|\s*(l|lts?|litros?|liters?|litres?|mxn|m\.n|pesos?|%|\$)\.?$/gi;
const PLAIN = /^(\d{1,9}|[1-9]\d{0,2}([, ]\d{3}){1,2})(\.\d{0,2})?$|^\.\d{1,2}$/;

/** Reads pesos as people type them ("$1,000.00", " 500 "), and refuses what could mean two amounts. */
export function readPesos(typed: string): Reading {
  const text = typed.normalize("NFKC").trim().replace(UNITS, "");
  if (text === "") return { problem: "required" };
  if (PLAIN.test(text)) return { value: toCentavos(text.replace(/[, ]/g, "")) satisfies Centavos };
  if (/^\d+(\.\d{3})+(,\d+)?$/.test(text)) return { problem: "ambiguous_dot" };
  if (/^\d+,\d*$/.test(text)) return { problem: "ambiguous_comma" };
  return { problem: "not_a_number" };
}

/** Reads liters or a percentage ("150 L", "1,000", "20%"). */
export function readWholeNumber(typed: string): Reading {
  const hundredths = readPesos(typed);
  if (hundredths.problem) return hundredths;
  return hundredths.value % 100 === 0 ? { value: hundredths.value / 100 } : { problem: "not_whole" };
}
