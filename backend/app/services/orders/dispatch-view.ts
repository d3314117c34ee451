import type { Page } from "@gas-delivery/domain/schemas/common";
import type { DispatchOrder, DispatchOrdersQuery } from "@gas-delivery/domain/schemas/dispatch";
import { and, desc, eq, lt, ne } from "drizzle-orm";
import type { Context } from "../../context";
import { pageBounds, toPage } from "../../db/paging";
import { users } from "../../db/schema/accounts";
import { orders } from "../../db/schema/orders";
import { found } from "../../lib/refusal";
import { presentForDispatch } from "./present";

export const withCustomer = { order: orders, customer: { name: users.name, phone: users.phone } };

const selectOrders = (ctx: Context) =>
  ctx.db.sql.select(withCustomer).from(orders).innerJoin(users, eq(users.id, orders.userId));

const notAwaitingPayment = ne(orders.status, "pending_payment");

export async function listForDispatch(
  ctx: Context,
  query: DispatchOrdersQuery,
): Promise<Page<DispatchOrder>> {
  const { before, fetch } = pageBounds(query);
  const { status, zoneId, number } = query;
  const rows = await selectOrders(ctx)
    .where(
      and(
        notAwaitingPayment,
        lt(orders.number, before),
        status && eq(orders.status, status),
        zoneId ? eq(orders.zoneId, zoneId) : undefined,
        number ? eq(orders.number, number) : undefined,
      ),
    )
    .orderBy(desc(orders.number))
    .limit(fetch);
  return toPage(
    rows,
    query,
    (row) => row.order.number,
    (row) => presentForDispatch(row.order, row.customer),
  );
}

export async function getForDispatch(ctx: Context, orderId: string): Promise<DispatchOrder> {
  const { order, customer } = found(
    await selectOrders(ctx).where(and(eq(orders.id, orderId), notAwaitingPayment)),
  );
  return presentForDispatch(order, customer);
}
