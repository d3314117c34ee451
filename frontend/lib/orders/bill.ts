import { type Centavos, toCentavos } from "@gas-delivery/domain/money";
import { POINT_VALUE } from "@gas-delivery/domain/points";
import type { Order } from "@gas-delivery/domain/schemas/order";

/** A sum that can be checked by hand: `gas − discount = total`. */
export interface Bill {
  liters: number;
  gas: Centavos;
  points: number;
  discount: Centavos;
  total: Centavos;
}

// The discount is a difference: after a short delivery the order's own is the delivery's, and its last
// point may be worth more than what was left to pay.
function billOf(order: Order, liters: number, pesos: string): Bill {
  const gas = liters * toCentavos(order.pricePerLiter);
  const total = toCentavos(pesos);
  const discount = gas - total;
  return { liters, gas, points: Math.ceil(discount / POINT_VALUE), discount, total };
}

export const orderedBill = (order: Order): Bill => billOf(order, order.litersRequested, order.total);

export const deliveredBill = (order: Order): Bill | undefined =>
  order.litersDelivered === null || order.finalTotal === null
    ? undefined
    : billOf(order, order.litersDelivered, order.finalTotal);
