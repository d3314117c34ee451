import type { PaymentMethod } from "@gas-delivery/domain/schemas/order";

import type { IconName } from "@/components/ui/Icon";

export const paymentIcons: Record<PaymentMethod, IconName> = {
  cash: "cash",
  terminal: "contactless-payment",
  card: "credit-card-outline",
};
