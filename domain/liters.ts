import type { Centavos } from "./money";

export const MIN_LITERS = 20;
export const MAX_LITERS = 5000;
export const SAFE_FILL_PERCENT = 80;
/** The smallest tank whose safe fill takes the minimum order. */
export const MIN_TANK_LITERS = 25;
export const MAX_TANK_LITERS = 100_000;
export const COMMON_TANK_LITERS = [120, 180, 300, 500, 1000] as const;
const FIRST_ORDER_LITERS = 100;
const PLAUSIBLE_DELIVERY_PERCENT = 120;

export const safeFill = (capacity: number): number => Math.floor((capacity * SAFE_FILL_PERCENT) / 100);

export const mostLitersFor = (capacity: number | null): number =>
  capacity === null ? MAX_LITERS : Math.min(MAX_LITERS, safeFill(capacity));

type LitersProblem = "liters_out_of_range" | "exceeds_safe_fill";

export function litersProblem(liters: number, capacity: number | null): LitersProblem | null {
  if (liters < MIN_LITERS || liters > MAX_LITERS) return "liters_out_of_range";
  return liters > mostLitersFor(capacity) ? "exceeds_safe_fill" : null;
}

/** What a new order starts at: the last order's liters, as far as the tank allows. */
export const suggestedLiters = (lastLiters: number | null, capacity: number | null): number =>
  Math.min(lastLiters ?? FIRST_ORDER_LITERS, mostLitersFor(capacity));

export const litersForPesos = (amount: Centavos, pricePerLiter: Centavos): number =>
  Math.floor(amount / pricePerLiter);

/** The liters that take a tank from its gauge reading up to the safe level. */
export const litersToSafeLevel = (capacity: number, gaugePercent: number): number =>
  Math.max(0, Math.floor((capacity * (SAFE_FILL_PERCENT - gaugePercent)) / 100));

/** How many points of percent the gauge should rise. */
export const gaugeRise = (liters: number, capacity: number): number => Math.round((liters * 100) / capacity);

/** Far more than was ordered is likelier a typing slip than a delivery. */
export const isExcessDelivery = (delivered: number, requested: number): boolean =>
  delivered * 100 > requested * PLAUSIBLE_DELIVERY_PERCENT;
