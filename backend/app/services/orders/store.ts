import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, type Reader, type Tx } from "../../db/database";
import { users, type UserRow } from "../../db/schema/accounts";
import { orderChanges, orderIsOpen, orders, type OrderRow } from "../../db/schema/orders";
import { param, params, statement } from "../../db/statement";
import { wholeRow } from "../../db/packed";
import { found } from "../../lib/refusal";
import { presentOrder } from "./present";

export type NewOrder = Omit<OrderRow, "number">;

const { number: _generated, ...writable } = getTableColumns(orders);
const COLUMNS = Object.keys(writable) as (keyof NewOrder)[];

/** All that may change after an order is placed. */
const CHANGING = [
  "litersDelivered",
  "pricePerLiter",
  "subtotal",
  "pointsUsed",
  "pointsEarned",
  "discount",
  "total",
  "finalTotal",
  "amountDue",
  "paymentStatus",
  "paymentRef",
  "amountHeld",
  "cardToken",
  "cardType",
  "status",
  "timeline",
  "cancelCause",
  "cancelNote",
  "invoiceableUntil",
  "dueAt",
  "revision",
] as const;
export type OrderPatch = Partial<Pick<OrderRow, (typeof CHANGING)[number]>>;

/** A prepared query for the orders that meet a condition, newest first. */
function selectOrders(condition: SQL | undefined) {
  const select = statement((db) =>
    db
      .select({ order: wholeRow(orders).field })
      .from(orders)
      .where(condition)
      .orderBy(desc(orders.number)),
  );
  return async (reader: Reader, values: Record<string, unknown>): Promise<OrderRow[]> =>
    (await select(reader, values)).map(({ order }) => order);
}

const selectById = selectOrders(eq(orders.id, param("id")));

export const orderById = async (reader: Reader, id: string): Promise<OrderRow> =>
  found(await selectById(reader, { id }));

/** Another customer's order is as missing as one that does not exist. */
export async function ownOrder(reader: Reader, userId: string, id: string): Promise<OrderRow> {
  return found((await selectById(reader, { id })).filter((order) => order.userId === userId));
}

const selectByKey = selectOrders(
  and(eq(orders.userId, param("userId")), eq(orders.idempotencyKey, param("key"))),
);

export const ordersWithKey = (reader: Reader, userId: string, key: string): Promise<OrderRow[]> =>
  selectByKey(reader, { userId, key });

const selectOpen = selectOrders(and(eq(orders.userId, param("userId")), orderIsOpen));

export const openOrdersOf = (reader: Reader, userId: string): Promise<OrderRow[]> =>
  selectOpen(reader, { userId });

const lockOwner = statement((db) =>
  db
    .select()
    .from(users)
    .where(
      eq(
        users.id,
        db
          .select({ userId: orders.userId })
          .from(orders)
          .where(eq(orders.id, param("id"))),
      ),
    )
    .for("no key update"),
);

/** Takes the lock of the order's customer, and then reads the order. */
export async function lockOrder(tx: Tx, id: string): Promise<{ order: OrderRow; customer: UserRow }> {
  const customer = found(await lockOwner(tx, { id }));
  return { order: await orderById(tx, id), customer };
}

const insertRow = statement((db) =>
  db.insert(orders).values(params(COLUMNS)).returning({ number: orders.number }),
);

export async function insertOrder(ctx: Context, tx: Tx, row: NewOrder): Promise<OrderRow> {
  const order = { number: onlyRow(await insertRow(tx, row)).number, ...row };
  await publish(ctx, tx, order);
  return order;
}

const updateRow = statement((db) => {
  const assignments: Record<string, SQL> = Object.fromEntries(
    CHANGING.map((name) => [name, sql`${sql.param(param(name), orders[name])}`]),
  );
  return db
    .update(orders)
    .set(assignments)
    .where(eq(orders.id, param("id")));
});

/** Every change to an order passes here, under its customer's lock. */
export async function changeOrder(
  ctx: Context,
  tx: Tx,
  before: OrderRow,
  patch: OrderPatch,
): Promise<OrderRow> {
  const order = { ...before, ...patch, revision: before.revision + 1 };
  await updateRow(tx, order);
  await publish(ctx, tx, order);
  return order;
}

const insertChange = statement((db) => db.insert(orderChanges).values(params(["orderId", "status", "at"])));

/** Tells dispatch's feed and the customer's phones. Dispatch never hears of an order that was never paid. */
async function publish(ctx: Context, tx: Tx, order: OrderRow): Promise<void> {
  const reachedDispatch = order.timeline.some(
    ({ status }) => status === "scheduled" || status === "confirmed",
  );
  if (reachedDispatch)
    await insertChange(tx, { orderId: order.id, status: order.status, at: ctx.clock.now() });
  tx.afterCommit(() => ctx.live.toUser(order.userId, "order:changed", presentOrder(order)));
}
