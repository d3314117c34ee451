import { MAX_LITERS, MIN_LITERS, SAFE_FILL_PERCENT } from "@gas-delivery/domain/liters";
import { messageFor } from "@gas-delivery/domain/messages";
import { groupThousands, formatPesos } from "@gas-delivery/domain/money";
import { type DeliveryWindow, MAX_DAYS_AHEAD, MAX_SCHEDULED_ORDERS } from "@gas-delivery/domain/schedule";
import type { Order } from "@gas-delivery/domain/schemas/order";

import { currentLanguage, i18n } from "@/lib/i18n";

import type { Review } from "./review";

/** An empty field is not an error: it gets a prompt from `amountHint`. */
export function amountError({ amount: { mode, problem }, supply: { price } }: Review): string | undefined {
  const language = currentLanguage();
  switch (problem) {
    case null:
    case "required":
      return undefined;
    case "not_whole":
      return messageFor(mode === "liters" ? "whole_liters" : problem, language);
    case "gauge_out_of_range":
      return i18n.t("ordering:amount.gaugeRange");
    case "tank_too_full":
      return i18n.t("ordering:amount.tooFull", { min: MIN_LITERS });
    case "liters_out_of_range":
      return mode === "pesos"
        ? i18n.t("ordering:amount.pesosRange", {
            min: formatPesos(MIN_LITERS * price),
            max: formatPesos(MAX_LITERS * price),
          })
        : messageFor(problem, language, { min: MIN_LITERS, max: MAX_LITERS });
    default:
      return messageFor(problem, language);
  }
}

export function amountHint({ amount, quote }: Review): string | undefined {
  if (amount.liters === null || !quote) return i18n.t(`ordering:amount.prompts.${amount.mode}`);
  const liters = groupThousands(amount.liters);
  if (amount.mode === "pesos")
    return i18n.t("ordering:amount.buys", { liters, amount: formatPesos(quote.subtotal) });
  if (amount.mode === "gauge") return i18n.t("ordering:amount.fills", { liters, percent: SAFE_FILL_PERCENT });
  return undefined;
}

export function scheduleError({ scheduleProblem }: Review): string | undefined {
  if (!scheduleProblem) return undefined;
  const max = scheduleProblem === "schedule_limit" ? MAX_SCHEDULED_ORDERS : MAX_DAYS_AHEAD;
  return messageFor(scheduleProblem, currentLanguage(), { max });
}

/** "08–12 h" */
export const windowLabel = (window: DeliveryWindow) => `${window.replace("-", "–")} h`;

/** The news of an order that turns up after its reply was lost. */
export function foundNews({ status, number }: Order) {
  if (status === "pending_payment") return i18n.t("ordering:awaitsPayment", { number });
  return i18n.t(status === "cancelled" ? "ordering:lost.foundCancelled" : "ordering:lost.found", { number });
}

/** What an i18next plural needs to show a count with its thousands grouped. */
export const countedPoints = (count: number) => ({ count, points: groupThousands(count) });
