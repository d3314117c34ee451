import { isExcessDelivery } from "@gas-delivery/domain/liters";
import type { DispatchOrder, StatusReport } from "@gas-delivery/domain/schemas/dispatch";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { rehearse } from "../../db/rehearse";
import type { OrderRow } from "../../db/schema/orders";
import { invalidField, Refusal } from "../../lib/refusal";
import { settledIfQuick } from "../payments/settlement";
import { moveOrder } from "./move";
import { presentForDispatch } from "./present";
import { changeOrder, lockOrder } from "./store";
import { takeDueStep } from "./timed-steps";

/** A dry run makes the very same moves and then rolls them back. */
export async function reportStatus(
  ctx: Context,
  orderId: string,
  report: StatusReport,
  dryRun: boolean,
): Promise<DispatchOrder> {
  const work = async (tx: Tx) => {
    const { order, customer } = await lockOrder(tx, orderId);
    return { customer, order: await applyReport(ctx, tx, await takeDueStep(ctx, tx, order), report) };
  };
  const { order, customer } = await (dryRun ? rehearse(ctx.db, work) : ctx.db.transaction(work));
  return presentForDispatch(dryRun ? order : await settledIfQuick(ctx, order), customer);
}

/** Dispatch repeats itself, skips steps and reports late. */
async function applyReport(ctx: Context, tx: Tx, order: OrderRow, report: StatusReport): Promise<OrderRow> {
  const { status } = report;
  const by = "dispatch";
  if (order.status === "pending_payment") {
    throw new Refusal("invalid_transition", { values: { from: order.status, to: status } });
  }
  if (order.status === "delivered" && status === "delivered") return repeatDelivery(ctx, tx, order, report);
  if (order.status === status || (order.status === "delivered" && status === "en_route")) return order;
  if (status === "cancelled") {
    return moveOrder(ctx, tx, order, {
      status,
      by,
      cancelCause: "dispatch",
      cancelNote: report.reason ?? null,
    });
  }
  if (status !== "delivered") return moveOrder(ctx, tx, order, { status, by });

  const onItsWay =
    order.status === "confirmed" ? await moveOrder(ctx, tx, order, { status: "en_route", by }) : order;
  const litersDelivered = report.litersDelivered ?? order.litersRequested;
  if (
    onItsWay.status === "en_route" &&
    isExcessDelivery(litersDelivered, order.litersRequested) &&
    !report.confirmExcess
  ) {
    throw invalidField("litersDelivered", "excess_liters", {
      delivered: litersDelivered,
      requested: order.litersRequested,
    });
  }
  return moveOrder(ctx, tx, onItsWay, {
    status,
    by,
    litersDelivered,
    cardType: order.cardType ?? report.cardType ?? null,
  });
}

/** A repeat changes nothing, except that it may bring the card type that an invoice is waiting for. */
async function repeatDelivery(
  ctx: Context,
  tx: Tx,
  order: OrderRow,
  { litersDelivered, cardType }: StatusReport,
): Promise<OrderRow> {
  if (litersDelivered && litersDelivered !== order.litersDelivered) {
    const values = { delivered: order.litersDelivered ?? 0 };
    throw new Refusal("invalid_transition", { field: "litersDelivered", message: "other_liters", values });
  }
  return cardType && order.cardType === null ? changeOrder(ctx, tx, order, { cardType }) : order;
}
