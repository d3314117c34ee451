import { SECOND } from "../lib/time";
import { findDueInvoices, stampInvoice } from "../services/invoices/stamping";
import { workThrough, type Job } from "./job";

/** A request is sent at once. This sends those that had to wait: for a capture, a card type or the gateway. */
export const stampInvoicesJob: Job = {
  name: "stamp invoices",
  everyMs: 2 * SECOND,
  run: (ctx) => workThrough(ctx, findDueInvoices, stampInvoice),
};
