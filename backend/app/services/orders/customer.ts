import { customerCanCancel } from "@gas-delivery/domain/order-status";
import type { Page } from "@gas-delivery/domain/schemas/common";
import type { Order, OrdersQuery } from "@gas-delivery/domain/schemas/order";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { allOf, wholeRow } from "../../db/packed";
import { pageBounds, toPage } from "../../db/paging";
import { orders } from "../../db/schema/orders";
import { param, statement } from "../../db/statement";
import { batched } from "../../lib/batched";
import { Refusal } from "../../lib/refusal";
import { lockCaller } from "../accounts/users";
import { settledIfQuick } from "../payments/settlement";
import { moveOrder } from "./move";
import { presentOrder } from "./present";
import { ordersWithKey, ownOrder } from "./store";

const selectPages = statement((db) =>
  db
    .select({
      page: allOf(
        wholeRow(orders),
        sql`from ${orders} where ${orders.userId} = asked."userId" and ${orders.number} < asked.before
          order by ${orders.number} desc limit asked.fetch`,
      ).field,
    })
    .from(
      sql`rows from (json_to_recordset(${param("asked")}::text::json) as ("userId" uuid, before bigint, "fetch" int))
        with ordinality as asked`,
    )
    .orderBy(sql`asked.ordinality`),
);

const pageOf = batched(async (ctx, asked: readonly { userId: string; before: number; fetch: number }[]) =>
  (await selectPages(ctx.db, { asked: JSON.stringify(asked) })).map(({ page }) => page),
);

export async function listOwnOrders(ctx: Context, userId: string, query: OrdersQuery): Promise<Page<Order>> {
  const rows = await (query.idempotencyKey === undefined
    ? pageOf(ctx, { userId, ...pageBounds(query) })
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
