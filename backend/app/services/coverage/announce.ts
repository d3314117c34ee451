import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { notifications } from "../../db/schema/notifications";
import { presentNotification } from "../notifications";

/** Tells many customers that an address became covered, with one statement. */
export async function announceCovered(
  ctx: Context,
  tx: Tx,
  covered: { id: string; userId: string }[],
): Promise<void> {
  if (covered.length === 0) return;
  const kind = "address_covered";
  const createdAt = ctx.clock.now();
  const rows = covered.map(({ id, userId }) => ({ id: randomUUID(), userId, addressId: id }));
  await tx.sql.execute(sql`
    insert into ${notifications} (id, user_id, address_id, kind, created_at)
    select id, "userId", "addressId", ${kind}, ${createdAt.toISOString()}
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as covered(id uuid, "userId" uuid, "addressId" uuid)`);
  tx.afterCommit(() => {
    for (const { id, userId, addressId } of rows) {
      const row = { id, userId, addressId, kind, createdAt, orderId: null, orderNumber: null } as const;
      ctx.live.toUser(userId, "notification:new", presentNotification(row));
    }
  });
}
