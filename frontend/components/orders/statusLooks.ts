import type { OrderStatus } from "@gas-delivery/domain/order-status";

import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/colors";

export const statusLooks: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  pending_payment: { icon: "timer-sand", tone: "warning" },
  scheduled: { icon: "calendar-clock-outline", tone: "info" },
  confirmed: { icon: "clipboard-text-outline", tone: "info" },
  en_route: { icon: "truck-fast-outline", tone: "info" },
  delivered: { icon: "check-circle-outline", tone: "good" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
};
