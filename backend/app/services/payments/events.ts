import { toCentavos } from "@gas-delivery/domain/money";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { charges, type OrderRow } from "../../db/schema/orders";
import type { EventBody } from "../../gateways/payment/contract";
import { moveOrder } from "../orders/move";
import { changeOrder, lockOrder } from "../orders/store";
import { takeDueStep } from "../orders/timed-steps";
import { entering } from "./charges";
import { holding } from "./outcomes";
import { settleSoon } from "./settlement";

/** Takes what the gateway says happened on its page. Events may repeat, come late or come out of order. */
export async function handlePaymentEvent(ctx: Context, event: EventBody): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const order = await takeDueStep(ctx, tx, (await lockOrder(tx, event.orderId)).order);
    if (event.type === "authorized") return takeHold(ctx, tx, order, event);
    if (order.status !== "pending_payment") return;

    if (event.type !== "card_saved") {
      if (order.paymentStatus !== "failed") await changeOrder(ctx, tx, order, { paymentStatus: "failed" });
    } else if (order.scheduledDate !== null) {
      const { cardToken, cardType } = event;
      const saved = { cardToken, cardType, paymentStatus: "none" } as const;
      await takeDueStep(
        ctx,
        tx,
        await moveOrder(ctx, tx, order, { status: "scheduled", by: "system", ...saved }),
      );
    }
  });
  await settleSoon(ctx, event.orderId);
}

/** Every hold is written down. One that the order cannot use is released. */
async function takeHold(
  ctx: Context,
  tx: Tx,
  order: OrderRow,
  event: EventBody & { type: "authorized" },
): Promise<void> {
  const { chargeId, cardType } = event;
  const amount = toCentavos(event.amount);
  const wanted = order.status === "pending_payment" && order.scheduledDate === null && amount === order.total;
  const stored = await tx.sql
    .insert(charges)
    .values({
      orderId: order.id,
      gatewayRef: chargeId,
      amount,
      ...entering(ctx, wanted ? "held" : "voiding"),
    })
    .onConflictDoNothing({ target: charges.gatewayRef })
    .returning({ id: charges.id });
  if (wanted && stored.length > 0) {
    await moveOrder(ctx, tx, order, {
      status: "confirmed",
      by: "system",
      cardType,
      ...holding(chargeId, amount),
    });
  }
}
