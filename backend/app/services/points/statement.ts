import { toDecimal } from "@gas-delivery/domain/money";
import { pointsEarnedOn } from "@gas-delivery/domain/points";
import type { PageQuery } from "@gas-delivery/domain/schemas/common";
import { MOVEMENT_TYPE_OF, type PointsPage } from "@gas-delivery/domain/schemas/points";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../db/database";
import { pageBounds, toPage } from "../../db/paging";
import { users } from "../../db/schema/accounts";
import { orders } from "../../db/schema/orders";
import { pointsMovements } from "../../db/schema/points";
import { param, statement } from "../../db/statement";
import { openOrdersOf } from "../orders/store";
import { expiryShownTo } from "./expiry";

const selectMovements = statement((db) =>
  db
    .select({ movement: pointsMovements, orderNumber: orders.number })
    .from(pointsMovements)
    .leftJoin(orders, eq(orders.id, pointsMovements.orderId))
    .where(and(eq(pointsMovements.userId, param("userId")), lt(pointsMovements.seq, param("before"))))
    .orderBy(desc(pointsMovements.seq))
    .limit(param("fetch")),
);

const selectTotals = statement((db) =>
  db
    .select({
      pointsBalance: users.pointsBalance,
      pointsExpireOn: users.pointsExpireOn,
      saved: sql`(${db
        .select({
          saved: sql`coalesce(sum(${orders.litersDelivered} * ${orders.pricePerLiter} - ${orders.finalTotal}), 0)`,
        })
        .from(orders)
        .where(eq(orders.userId, param("userId")))})`.mapWith(Number),
    })
    .from(users)
    .where(eq(users.id, param("userId"))),
);

export async function pointsStatement(ctx: Context, userId: string, query: PageQuery): Promise<PointsPage> {
  const [rows, totals, openOrders] = await Promise.all([
    selectMovements(ctx.db, { userId, ...pageBounds(query) }),
    selectTotals(ctx.db, { userId }).then(onlyRow),
    openOrdersOf(ctx.db, userId),
  ]);
  const page = toPage(
    rows,
    query,
    ({ movement }) => movement.seq,
    ({ movement: { id, orderId, cause, points, balanceAfter, createdAt }, orderNumber }) => {
      const type = MOVEMENT_TYPE_OF[cause];
      return {
        id,
        userId,
        orderId,
        orderNumber,
        type,
        cause,
        points,
        balanceAfter,
        createdAt: createdAt.toISOString(),
      };
    },
  );
  return {
    ...page,
    balance: totals.pointsBalance,
    pending: openOrders
      .filter((order) => order.status !== "pending_payment")
      .reduce((points, order) => points + pointsEarnedOn(order.total), 0),
    totalSaved: toDecimal(totals.saved),
    expiresOn: expiryShownTo(totals),
    expiryMonths: ctx.settings.pointsExpiryMonths,
  };
}
