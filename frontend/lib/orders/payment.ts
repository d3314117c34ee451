import { toCentavos } from "@gas-delivery/domain/money";
import type { Order } from "@gas-delivery/domain/schemas/order";

/** What the payment's method and status mean for the customer at this point of the order. */
export function paymentState({ paymentMethod, paymentStatus, status, total, finalTotal }: Order) {
  if (paymentMethod !== "card") {
    if (status === "cancelled" || toCentavos(finalTotal ?? total) === 0) return "free";
    return status === "delivered" ? "paid" : paymentMethod;
  }
  switch (paymentStatus) {
    case "none":
      if (status === "cancelled") return "free";
      return status === "pending_payment" ? "awaited" : "saved";
    case "authorized":
      if (status === "cancelled") return "releasing";
      return status === "delivered" ? "charging" : "held";
    case "captured":
      return "charged";
    case "refunded":
      return "released";
    case "failed":
      return status === "delivered" ? "refused" : "notCompleted";
  }
}

export type PaymentState = ReturnType<typeof paymentState>;
