import { sql } from "drizzle-orm";
import { orders } from "../../db/schema/orders";

/** The SAT's c_FormaPago, as far as we use it. */
export const PAYMENT_FORM_NAMES: Record<string, string> = {
  "01": "Efectivo",
  "04": "Tarjeta de crédito",
  "28": "Tarjeta de débito",
};

export const awaitsCapture = sql<boolean>`(${orders.paymentMethod} = 'card' and ${orders.paymentStatus} not in ('captured', 'failed'))`;

/**
 * A delivered order's FormaPago, or null until it is known. Of two ways of paying, the SAT wants the one that paid
 * more; what a card left unpaid is collected at the door and counts as cash. It is SQL so that the job sees a
 * settled capture or a late card type without being told.
 */
export const paymentForm = sql<string | null>`case
  when ${awaitsCapture} then null
  when ${orders.paymentMethod} = 'cash' or ${orders.amountDue} > ${orders.finalTotal} - ${orders.amountDue} then '01'
  when ${orders.cardType} = 'credit' then '04'
  when ${orders.cardType} = 'debit' then '28'
end`;
