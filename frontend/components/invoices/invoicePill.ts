import type { InvoiceStatus } from "@gas-delivery/domain/schemas/invoice";

import type { PillProps } from "@/components/ui/Pill";
import { i18n } from "@/lib/i18n";

const TONES = { requested: "info", issued: "good", failed: "danger" } as const;

export const invoicePill = (status: InvoiceStatus): PillProps => ({
  label: i18n.t(`invoices:status.${status}`),
  tone: TONES[status],
});
