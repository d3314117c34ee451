import { isOpen, type OrderStatus } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";

const DELIVERY: OrderStatus[] = ["confirmed", "en_route", "delivered"];

/** The statuses that an order passes through once it is paid for, if all goes well. */
export const plannedSteps = (order: Order): OrderStatus[] =>
  order.scheduledDate === null ? DELIVERY : ["scheduled", ...DELIVERY];

export interface Step {
  status: OrderStatus;
  /** Absent while the step is still to come. */
  at?: string;
}

/** What has happened to an order, then what is left. */
export function stepsOf(order: Order): Step[] {
  const planned = plannedSteps(order);
  const toCome = isOpen(order.status) ? planned.slice(planned.indexOf(order.status) + 1) : [];
  return [...order.timeline, ...toCome.map((status) => ({ status }))];
}
