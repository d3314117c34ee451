import { sweepExpiredJob } from "./accounts";
import type { Job } from "./job";
import { coverageJob } from "./coverage";

export const jobs: Job[] = [coverageJob, sweepExpiredJob];
