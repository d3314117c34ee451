import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { charges, type ChargeRow, type ChargeState, type OrderRow } from "../../db/schema/orders";
import { nextDueAt } from "../orders/due";
import { moveOrder } from "../orders/move";
import { changeOrder, lockOrder } from "../orders/store";
import { takeDueStep } from "../orders/timed-steps";
import { entering } from "./charges";

export type Outcome =
  { outcome: "authorized"; chargeId: string } | { outcome: "declined" | "captured" | "refused" | "voided" };

export const holding = (paymentRef: string, amountHeld: number) =>
  ({ paymentStatus: "authorized", paymentRef, amountHeld }) as const;

/** Writes down the gateway's answer to the call that `asked` owed, unless another instance already has. */
export function recordOutcome(ctx: Context, asked: ChargeRow, answer: Outcome): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { order } = await lockOrder(tx, asked.orderId);
    const [charge] = await tx.sql.select().from(charges).where(eq(charges.id, asked.id));
    if (charge?.state !== asked.state) return;
    const state = await applyToOrder(ctx, tx, order, charge, answer);
    const gatewayRef = answer.outcome === "authorized" ? answer.chargeId : charge.gatewayRef;
    await tx.sql
      .update(charges)
      .set({ ...entering(ctx, state), gatewayRef })
      .where(eq(charges.id, charge.id));
  });
}

/** Answers with the charge's next state. */
async function applyToOrder(
  ctx: Context,
  tx: Tx,
  order: OrderRow,
  charge: ChargeRow,
  answer: Outcome,
): Promise<ChargeState> {
  switch (answer.outcome) {
    case "authorized": {
      if (order.status !== "scheduled") return "voiding";
      const hold = holding(answer.chargeId, charge.amount);
      const held = await changeOrder(ctx, tx, order, { ...hold, dueAt: nextDueAt({ ...order, ...hold }) });
      await takeDueStep(ctx, tx, held);
      return "held";
    }
    case "declined":
      if (order.status === "scheduled") {
        await moveOrder(ctx, tx, order, {
          status: "cancelled",
          by: "system",
          cancelCause: "card_declined",
          paymentStatus: "failed",
        });
      }
      return "declined";
    case "captured":
      await changeOrder(ctx, tx, order, { paymentStatus: "captured" });
      return "captured";
    case "refused":
      await changeOrder(ctx, tx, order, {
        paymentStatus: "failed",
        amountDue: order.finalTotal ?? order.total,
      });
      return "voiding";
    case "voided": {
      // Releasing a second approval, or the hold behind a refused capture, says nothing new about the order.
      const wasTheOrdersHold = order.paymentRef === charge.gatewayRef && order.paymentStatus === "authorized";
      const cameTooLate = order.status === "cancelled" && order.paymentRef === null;
      if (wasTheOrdersHold || cameTooLate) await changeOrder(ctx, tx, order, { paymentStatus: "refunded" });
      return "voided";
    }
  }
}
