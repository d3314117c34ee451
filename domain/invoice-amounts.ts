import type { Centavos } from "./money";

export const IVA_PERCENT = 16;

/** An invoice's figures, which leave IVA out of the price: subtotal − discount + tax = total. */
interface InvoiceAmounts {
  /** Pesos to six decimals. */
  unitPrice: string;
  subtotal: Centavos;
  discount: Centavos;
  taxBase: Centavos;
  tax: Centavos;
  total: Centavos;
}

const divideRounding = (dividend: number, divisor: number): number =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

const withoutTax = (amount: Centavos): Centavos => divideRounding(amount * 100, 100 + IVA_PERCENT);

/** Tax and discount are differences, not roundings of their own, so the total is exactly what was paid. */
export function invoiceAmounts(liters: number, pricePerLiter: Centavos, paid: Centavos): InvoiceAmounts {
  const subtotal = withoutTax(liters * pricePerLiter);
  const taxBase = withoutTax(paid);
  const millionths = String(divideRounding(subtotal * 10_000, liters)).padStart(7, "0");
  return {
    unitPrice: `${millionths.slice(0, -6)}.${millionths.slice(-6)}`,
    subtotal,
    discount: subtotal - taxBase,
    taxBase,
    tax: paid - taxBase,
    total: paid,
  };
}
