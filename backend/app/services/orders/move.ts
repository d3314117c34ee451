import { findMove, type Actor, type OrderStatus } from "@gas-delivery/domain/order-status";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import type { OrderRow } from "../../db/schema/orders";
import { Refusal } from "../../lib/refusal";
import { notify } from "../notifications";
import { nextDueAt } from "./due";
import { effects } from "./effects";
import { changeOrder, type OrderPatch } from "./store";

interface MoveRequest extends OrderPatch {
  status: OrderStatus;
  by: Actor;
}

/** Makes one move of the status table, with its effect, timeline entry and notification. Hold the customer's lock. */
export async function moveOrder(
  ctx: Context,
  tx: Tx,
  before: OrderRow,
  { by, ...patch }: MoveRequest,
): Promise<OrderRow> {
  const { status } = patch;
  const move = findMove(before.status, status, by);
  if (!move) throw new Refusal("invalid_transition", { values: { from: before.status, to: status } });

  const timeline = [...before.timeline, { status, at: ctx.clock.now().toISOString() }];
  const moved = { ...before, ...patch, timeline };
  const consequences = move.effect && (await effects[move.effect](ctx, tx, moved));
  const order = await changeOrder(ctx, tx, moved, { ...consequences, dueAt: nextDueAt(moved) });
  await notifyOfStatus(ctx, tx, order);
  return order;
}

export async function notifyOfStatus(ctx: Context, tx: Tx, order: OrderRow): Promise<void> {
  const { status } = order;
  // To the customer, a replaced order and its replacement are one order.
  if (status === "pending_payment" || status === "scheduled" || order.cancelCause === "replaced") return;
  await notify(ctx, tx, order.userId, status, order);
}
