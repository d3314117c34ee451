import { MINUTE } from "../lib/time";
import { sweepExpired } from "../services/accounts/sweep";
import type { Job } from "./job";

export const sweepExpiredJob: Job = { name: "sweep expired tokens", everyMs: 10 * MINUTE, run: sweepExpired };
