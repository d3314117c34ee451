/** Every amount is computed in whole centavos; pesos exist only as text, on the wire and on screen. */
export type Centavos = number;

/** Reads a decimal such as "980.5" without passing through a fraction. */
export function toCentavos(decimal: string): Centavos {
  const [pesos = "", fraction = ""] = decimal.split(".");
  return Number(pesos + fraction.padEnd(2, "0"));
}

export function toDecimal(amount: Centavos): string {
  const digits = String(amount).padStart(3, "0");
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Groups thousands as Mexico does (1,234), whatever the phone's locale. */
export function groupThousands(count: number | string): string {
  return String(count).replace(/\B(?=(\d{3})+(?!\d))/g, ",");
}

/** "$1,234.50", from centavos or from the API's decimal text. */
export function formatPesos(amount: Centavos | string): string {
  return `$${groupThousands(typeof amount === "string" ? amount : toDecimal(amount))}`;
}
