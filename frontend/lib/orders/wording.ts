import { groupThousands, formatPesos } from "@gas-delivery/domain/money";
import type { Order } from "@gas-delivery/domain/schemas/order";
import type { TFunction } from "i18next";

import { formatLongDate } from "@/lib/dates";

type Translate = TFunction<"orders">;

/** The liters delivered, or until then those ordered. */
export const litersText = (t: Translate, order: Order) =>
  t("liters", { liters: groupThousands(order.litersDelivered ?? order.litersRequested) });

export const totalText = (order: Order) => formatPesos(order.finalTotal ?? order.total);

/** "Saturday 16 January, 08:00–12:00", or nothing for an order wanted as soon as possible. */
export function windowText(t: Translate, { scheduledDate, windowStart: start, windowEnd: end }: Order) {
  if (scheduledDate === null) return undefined;
  const day = formatLongDate(scheduledDate);
  return t("window", { day: day.charAt(0).toUpperCase() + day.slice(1), start, end });
}

/** "Order #12 · Casa". Absent parts are left out. */
export const dotted = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(" · ");

/** "+98" or "−200" */
export const signedCount = (count: number) =>
  count < 0 ? `−${groupThousands(-count)}` : `${count > 0 ? "+" : ""}${groupThousands(count)}`;
