import { toCentavos, toDecimal } from "@gas-delivery/domain/money";
import { takesScheduledPlace } from "@gas-delivery/domain/order-status";
import { type Quote, quoteOrder } from "@gas-delivery/domain/quote";
import { isSchedulable, MAX_SCHEDULED_ORDERS } from "@gas-delivery/domain/schedule";
import type { Home, HomeAddress, ZoneToday } from "@gas-delivery/domain/schemas/home";
import type { TaxProfile } from "@gas-delivery/domain/schemas/invoice";
import type { Order, OrderInput, PaymentMethod } from "@gas-delivery/domain/schemas/order";

import { type Amount, readAmount, type Supply } from "./amount";
import type { Draft } from "./draft";

type ScheduleProblem = "date_out_of_range" | "schedule_limit";

/** A draft held against what the server last said: all that the sheet shows, and the request it would send. */
export interface Review {
  zone: ZoneToday;
  supply: Supply;
  amount: Amount;
  /** The balance, plus the points of the unpaid order that this one replaces. */
  pointsAvailable: number;
  /** Null while there are no liters to price. */
  quote: Quote | null;
  /** The same liters with points on, whichever way the switch stands. */
  quoteWithPoints: Quote | null;
  paymentMethod: PaymentMethod;
  taxProfile: TaxProfile | null;
  scheduleProblem: ScheduleProblem | null;
  /** An order that is already coming to the same address. */
  onItsWay: Order | undefined;
  /** Null while something must be corrected. */
  request: OrderInput | null;
}

/** Gives null where the app cannot take an order: outside coverage, or with no price in force. */
export function reviewDraft(
  draft: Draft,
  address: HomeAddress,
  home: Home,
  replacesOrderId: string | null,
): Review | null {
  const { zone } = address;
  if (!zone?.price) return null;

  const supply = { price: toCentavos(zone.price.pricePerLiter), capacity: address.tankCapacityL };
  const amount = readAmount(draft, supply);

  const replaced = home.openOrders.find(
    ({ id, status }) => id === replacesOrderId && status === "pending_payment",
  );
  const others = home.openOrders.filter(({ id }) => id !== replacesOrderId);
  const pointsAvailable = home.user.pointsBalance + (replaced?.pointsUsed ?? 0);
  const priced = (points: number) =>
    amount.liters === null ? null : quoteOrder(amount.liters, supply.price, points);
  const quote = priced(draft.usePoints ? pointsAvailable : 0);

  const paymentMethod = home.paymentMethods.includes(draft.paymentMethod) ? draft.paymentMethod : "cash";
  const taxProfile = chosenProfile(draft, home);
  const scheduleProblem = scheduleProblemOf(draft, zone, others);
  const isReady = quote !== null && amount.problem === null && scheduleProblem === null;
  return {
    zone,
    supply,
    amount,
    pointsAvailable,
    quote,
    quoteWithPoints: priced(pointsAvailable),
    paymentMethod,
    taxProfile,
    scheduleProblem,
    onItsWay: others.find(
      ({ addressId, status }) =>
        addressId === address.id && (status === "confirmed" || status === "en_route"),
    ),
    request:
      isReady && amount.liters !== null
        ? {
            addressId: address.id,
            liters: amount.liters,
            paymentMethod,
            usePoints: quote.pointsUsed > 0,
            expectedTotal: toDecimal(quote.total),
            schedule: draft.schedule,
            taxProfileId: taxProfile?.id ?? null,
            replacesOrderId,
          }
        : null,
  };
}

/** A deleted profile turns the invoice off; it never passes to someone else's RFC. */
function chosenProfile({ wantsInvoice, taxProfileId }: Draft, home: Home) {
  if (!wantsInvoice || !home.invoicing) return null;
  return home.taxProfiles.find(({ id }) => taxProfileId === null || id === taxProfileId) ?? null;
}

function scheduleProblemOf({ schedule }: Draft, zone: ZoneToday, others: Order[]): ScheduleProblem | null {
  if (!schedule) return null;
  if (others.filter(takesScheduledPlace).length >= MAX_SCHEDULED_ORDERS) return "schedule_limit";
  return isSchedulable(schedule.date, zone.today) ? null : "date_out_of_range";
}
