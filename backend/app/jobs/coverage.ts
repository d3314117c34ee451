import { SECOND } from "../lib/time";
import { recheckAddresses } from "../services/coverage/recheck";
import type { Job } from "./job";

/** Finishes a recheck that a crash or a restart cut short. */
export const coverageJob: Job = { name: "address recheck", everyMs: 30 * SECOND, run: recheckAddresses };
