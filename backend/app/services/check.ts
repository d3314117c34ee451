import { addDays } from "@gas-delivery/domain/schedule";
import type { CheckReport } from "@gas-delivery/domain/schemas/check";
import type { ZoneOverview } from "@gas-delivery/domain/schemas/coverage-admin";
import type { Context } from "../context";
import { wallClock } from "../lib/time";
import { listZoneOverviews } from "./coverage/overview";
import { stuckInvoices, type StuckInvoice } from "./invoices/stuck";
import { stuckCharges } from "./payments/stuck";
import { auditLedger } from "./points/audit";

const MAX_PRICE_AGE_DAYS = 7;
const MAX_ZONES = 10_000;

const INVOICE_DELAYS: Record<StuckInvoice["reason"], string> = {
  awaiting_card_type: "waits for dispatch to say credit or debit",
  awaiting_capture: "waits for the card to be captured",
  not_stamped: "has not been stamped",
};

function priceProblem({ id, active, price, timeZone }: ZoneOverview, now: Date): string[] {
  if (!active) return [];
  if (!price) return [`${id} has no price, so nobody there can order`];
  const isStale = addDays(price.effectiveFrom, MAX_PRICE_AGE_DAYS) < wallClock(now, timeZone).date;
  return isStale
    ? [`${id} has had the same price since ${price.effectiveFrom}, over ${MAX_PRICE_AGE_DAYS} days ago`]
    : [];
}

export async function runChecks(ctx: Context): Promise<CheckReport> {
  const { mismatches } = await auditLedger(ctx);
  const zones = await listZoneOverviews(ctx, { limit: MAX_ZONES });
  const charges = await stuckCharges(ctx);
  const invoices = await stuckInvoices(ctx);

  const checks: CheckReport["checks"] = [
    {
      name: "ledger",
      problems: mismatches.map(
        ({ userId, balance, ledger }) =>
          `customer ${userId} has a balance of ${balance} and a ledger of ${ledger}`,
      ),
    },
    { name: "prices", problems: zones.items.flatMap((zone) => priceProblem(zone, ctx.clock.now())) },
    {
      name: "charges",
      problems: charges.map(
        ({ orderNumber, state, since }) => `order ${orderNumber} has been ${state} since ${since}`,
      ),
    },
    {
      name: "invoices",
      problems: invoices.map(
        ({ orderNumber, reason, requestedAt }) =>
          `the invoice of order ${orderNumber}, requested ${requestedAt}, ${INVOICE_DELAYS[reason]}`,
      ),
    },
  ];
  return { ok: checks.every(({ problems }) => problems.length === 0), checks };
}
