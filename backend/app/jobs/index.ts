import { sweepExpiredJob } from "./accounts";
import { stampInvoicesJob } from "./invoices";
import type { Job } from "./job";
import { coverageJob } from "./coverage";
import { chargesJob, ordersJob, pointsExpiryJob } from "./orders";

export const jobs: Job[] = [
  ordersJob,
  chargesJob,
  pointsExpiryJob,
  stampInvoicesJob,
  coverageJob,
  sweepExpiredJob,
];
