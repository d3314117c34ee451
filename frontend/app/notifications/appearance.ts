import type { AppNotification, NotificationKind } from "@gas-delivery/domain/schemas/notification";

import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/colors";
import { i18n } from "@/lib/i18n";

const LOOKS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  confirmed: { icon: "check-circle-outline", tone: "info" },
  en_route: { icon: "truck-fast-outline", tone: "info" },
  delivered: { icon: "propane-tank-outline", tone: "good" },
  cancelled: { icon: "close-circle-outline", tone: "warning" },
  invoice_issued: { icon: "receipt-text-outline", tone: "good" },
  invoice_failed: { icon: "receipt-text-outline", tone: "warning" },
  chat_reply: { icon: "chat-outline", tone: "info" },
  address_covered: { icon: "map-marker-radius-outline", tone: "good" },
};

export const appearanceOf = ({ kind, orderNumber }: AppNotification) => ({
  ...LOOKS[kind],
  message: i18n.t(`notifications:kinds.${kind}`, { number: orderNumber }),
});
