import { toDecimal, type Centavos } from "@gas-delivery/domain/money";
import { splitCardPayment } from "@gas-delivery/domain/quote";
import { windowTimes } from "@gas-delivery/domain/schedule";
import type { DispatchOrder } from "@gas-delivery/domain/schemas/dispatch";
import type { Order } from "@gas-delivery/domain/schemas/order";
import type { OrderRow } from "../../db/schema/orders";

const isoOrNull = (instant: Date | null): string | null => instant?.toISOString() ?? null;

export function presentOrder(order: OrderRow): Order {
  const window = order.window && windowTimes(order.window);
  return {
    id: order.id,
    number: order.number,
    userId: order.userId,
    addressId: order.addressId,
    address: order.address,
    zoneId: order.zoneId,
    litersRequested: order.litersRequested,
    litersDelivered: order.litersDelivered,
    pricePerLiter: toDecimal(order.pricePerLiter),
    quotedPricePerLiter: toDecimal(order.quotedPricePerLiter),
    subtotal: toDecimal(order.subtotal),
    pointsUsed: order.pointsUsed,
    pointsRedeemed: order.pointsRedeemed,
    pointsReturned: order.pointsRedeemed - (order.status === "cancelled" ? 0 : order.pointsUsed),
    pointsEarned: order.pointsEarned,
    discount: toDecimal(order.discount),
    total: toDecimal(order.total),
    finalTotal: order.finalTotal === null ? null : toDecimal(order.finalTotal),
    amountHeld: order.amountHeld === null ? null : toDecimal(order.amountHeld),
    amountDue: toDecimal(order.amountDue),
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    paymentRef: order.paymentRef,
    paymentExpiresAt: order.status === "pending_payment" ? isoOrNull(order.dueAt) : null,
    scheduledFor: isoOrNull(order.scheduledFor),
    scheduledDate: order.scheduledDate,
    windowStart: window?.start ?? null,
    windowEnd: window?.end ?? null,
    status: order.status,
    timeline: order.timeline,
    cancelCause: order.cancelCause,
    cancelReason: order.cancelNote ?? order.cancelCause,
    wantsInvoice: order.taxProfileId !== null,
    taxProfileId: order.taxProfileId,
    invoiceableUntil: isoOrNull(order.invoiceableUntil),
    revision: order.revision,
    createdAt: order.createdAt.toISOString(),
  };
}

function amountToCollect(order: OrderRow): Centavos {
  if (order.status === "cancelled") return 0;
  if (order.paymentMethod !== "card") return order.finalTotal ?? order.total;
  if (order.status === "delivered") return order.amountDue;
  return splitCardPayment(order.total, order.amountHeld ?? order.total).amountDue;
}

export function presentForDispatch(
  order: OrderRow,
  { name, phone }: DispatchOrder["customer"],
): DispatchOrder {
  return {
    customer: { name, phone },
    amountToCollect: toDecimal(amountToCollect(order)),
    cardType: order.cardType,
    ...presentOrder(order),
  };
}
