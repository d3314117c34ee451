import { sweepExpiredJob } from "./accounts";
import { stampInvoicesJob } from "./invoices";
import type { Job } from "./job";
import { coverageJob } from "./coverage";

export const jobs: Job[] = [stampInvoicesJob, coverageJob, sweepExpiredJob];
