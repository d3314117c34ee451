import type { Centavos } from "./money";
import { mostPointsUsableOn, POINT_VALUE, pointsEarnedOn, pointsWorth } from "./points";

export interface Quote {
  subtotal: Centavos;
  pointsUsed: number;
  discount: Centavos;
  total: Centavos;
  pointsToEarn: number;
}

/** Prices an order. `pointsOffered` is the most it may spend: the balance, or 0 to keep it. */
export function quoteOrder(liters: number, pricePerLiter: Centavos, pointsOffered: number): Quote {
  const subtotal = liters * pricePerLiter;
  const pointsUsed = Math.min(pointsOffered, mostPointsUsableOn(subtotal));
  const discount = pointsWorth(pointsUsed);
  const total = subtotal - discount;
  return { subtotal, pointsUsed, discount, total, pointsToEarn: pointsEarnedOn(total) };
}

interface DeliveryBill {
  pointsUsed: number;
  discount: Centavos;
  finalTotal: Centavos;
  pointsEarned: number;
}

/** Bills what was delivered. A short delivery keeps its discount, less the points that bought nothing. */
export function billDelivery(liters: number, pricePerLiter: Centavos, pointsHeld: number): DeliveryBill {
  const gross = liters * pricePerLiter;
  const pointsUsed = Math.min(pointsHeld, Math.ceil(gross / POINT_VALUE));
  const discount = pointsWorth(pointsUsed);
  const finalTotal = Math.max(0, gross - discount);
  return { pointsUsed, discount, finalTotal, pointsEarned: pointsEarnedOn(finalTotal) };
}

/** A card is never charged above its hold; the rest is paid at the door. */
export function splitCardPayment(owed: Centavos, held: Centavos): { capture: Centavos; amountDue: Centavos } {
  const capture = Math.min(owed, held);
  return { capture, amountDue: owed - capture };
}
