import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { OrderChange } from "@gas-delivery/domain/schemas/dispatch";
import { eq, gt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "../../db/schema/accounts";
import { orderChanges, orders } from "../../db/schema/orders";
import { param, statement } from "../../db/statement";
import { withCustomer } from "./dispatch-view";
import { presentForDispatch } from "./present";

/**
 * Ids are drawn before their transactions commit, so a reader that followed them would skip a slow one.
 * Positions are drawn here, one reader at a time, for rows that have already committed.
 */
function placeCommittedChanges(ctx: Context, atMost: number): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await tx.sql.execute(sql`select pg_advisory_xact_lock(hashtext('order_changes'))`);
    await tx.sql.execute(sql`
      update order_changes set position = next.position
      from (
        select id, (select coalesce(max(position), 0) from order_changes) + row_number() over (order by id) as position
        from (select id from order_changes where position is null order by id limit ${atMost}) unplaced
      ) next
      where order_changes.id = next.id`);
  });
}

const selectChanges = statement((db) =>
  db
    .select({ change: orderChanges, ...withCustomer })
    .from(orderChanges)
    .innerJoin(orders, eq(orders.id, orderChanges.orderId))
    .innerJoin(users, eq(users.id, orders.userId))
    .where(gt(orderChanges.position, param("after")))
    .orderBy(orderChanges.position)
    .limit(param("limit")),
);

/** Oldest first. The feed never ends, so there is always a cursor to ask with next. */
export async function readChanges(ctx: Context, { cursor, limit }: PageQuery): Promise<Page<OrderChange>> {
  await placeCommittedChanges(ctx, limit);
  const after = Number(cursor ?? 0);
  const rows = await selectChanges(ctx.db, { after, limit });
  return {
    items: rows.map(({ change: { orderId, status, at }, order, customer }) => ({
      orderId,
      status,
      at: at.toISOString(),
      order: presentForDispatch(order, customer),
    })),
    nextCursor: String(rows.at(-1)?.change.position ?? after),
  };
}
