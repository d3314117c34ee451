import { customerCanCancel } from "@gas-delivery/domain/order-status";
import type { Page } from "@gas-delivery/domain/schemas/common";
import type { Order, OrdersQuery } from "@gas-delivery/domain/schemas/order";
import { and, eq, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { pageBounds, toPage } from "../../db/paging";
import { orders } from "../../db/schema/orders";
import { param } from "../../db/statement";
import { Refusal } from "../../lib/refusal";
import { lockCaller } from "../accounts/users";
import { settledIfQuick } from "../payments/settlement";
import { moveOrder } from "./move";
import { presentOrder } from "./present";
import { ordersWithKey, ownOrder, selectOrders } from "./store";

const selectPage = selectOrders(
  and(eq(orders.userId, param("userId")), lt(orders.number, param("before"))),
  param("fetch"),
);

export async function listOwnOrders(ctx: Context, userId: string, query: OrdersQuery): Promise<Page<Order>> {
  const rows = await (query.idempotencyKey === undefined
    ? selectPage(ctx.db, { userId, ...pageBounds(query) })
    : ordersWithKey(ctx.db, userId, query.idempotencyKey));
  return toPage(rows, query, (order) => order.number, presentOrder);
}

export const getOrder = async (ctx: Context, userId: string, orderId: string): Promise<Order> =>
  presentOrder(await ownOrder(ctx.db, userId, orderId));

export async function cancelOrder(ctx: Context, userId: string, orderId: string): Promise<Order> {
  const cancelled = await ctx.db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    const order = await ownOrder(tx, userId, orderId);
    if (order.status === "cancelled") return order;
    if (!customerCanCancel(order.status)) throw new Refusal("not_cancellable");
    return moveOrder(ctx, tx, order, { status: "cancelled", by: "customer", cancelCause: "customer" });
  });
  return presentOrder(await settledIfQuick(ctx, cancelled));
}
