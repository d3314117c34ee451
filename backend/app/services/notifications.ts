import type { Page, PageQuery } from "@gas-delivery/domain/schemas/common";
import type { AppNotification, NotificationKind } from "@gas-delivery/domain/schemas/notification";
import { and, desc, eq, lt } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { pageBounds, toPage } from "../db/paging";
import { notifications, type NotificationRow } from "../db/schema/notifications";
import { params, statement } from "../db/statement";

export function presentNotification(row: Omit<NotificationRow, "seq">): AppNotification {
  const { id, kind, orderId, orderNumber, addressId } = row;
  return { id, kind, orderId, orderNumber, addressId, createdAt: row.createdAt.toISOString() };
}

const insertNotification = statement((sql) =>
  sql
    .insert(notifications)
    .values(params(["id", "userId", "kind", "orderId", "orderNumber", "addressId", "createdAt"])),
);

/** Stored with the change that it tells of, and sent live once that has committed. */
export async function notify(
  ctx: Context,
  tx: Tx,
  userId: string,
  kind: NotificationKind,
  order?: { id: string; number: number },
): Promise<void> {
  const about = { orderId: order?.id ?? null, orderNumber: order?.number ?? null, addressId: null };
  const row = { id: randomUUID(), userId, kind, ...about, createdAt: ctx.clock.now() };
  await insertNotification(tx, row);
  tx.afterCommit(() => ctx.live.toUser(userId, "notification:new", presentNotification(row)));
}

export async function listNotifications(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<AppNotification>> {
  const { before, fetch } = pageBounds(query);
  const rows = await ctx.db.sql
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), lt(notifications.seq, before)))
    .orderBy(desc(notifications.seq))
    .limit(fetch);
  return toPage(rows, query, (row) => row.seq, presentNotification);
}
