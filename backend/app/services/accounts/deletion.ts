import { and, eq, inArray, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { conversations } from "../../db/schema/chat";
import { addresses } from "../../db/schema/coverage";
import { invoiceInProgress, invoices, taxProfiles } from "../../db/schema/invoices";
import { notifications } from "../../db/schema/notifications";
import { charges, orderIsOpen, orders } from "../../db/schema/orders";
import { Refusal } from "../../lib/refusal";
import { postMovement } from "../points/ledger";
import { eraseIdentity } from "./identity";
import { lockCaller } from "./users";

/** A hold that is only being released needs nothing of the customer's, so it does not count. */
async function hasBusinessInProgress(tx: Tx, userId: string): Promise<boolean> {
  const theirs = eq(orders.userId, userId);
  const theirOrders = tx.sql.select({ id: orders.id }).from(orders).where(theirs);
  const charging = and(
    inArray(charges.orderId, theirOrders),
    inArray(charges.state, ["authorizing", "capturing"]),
  );
  const invoicing = and(eq(invoices.userId, userId), invoiceInProgress);
  return (
    (await tx.sql.$count(orders, and(theirs, orderIsOpen))) > 0 ||
    (await tx.sql.$count(charges, charging)) > 0 ||
    (await tx.sql.$count(invoices, invoicing)) > 0
  );
}

/** Orders and issued invoices are the company's fiscal record, so they stay; orders lose all that names a person. */
async function keepOnlyFiscalRecord(tx: Tx, userId: string): Promise<void> {
  await tx.sql
    .update(orders)
    .set({
      address: null,
      cardToken: null,
      cancelNote: null,
      idempotencyKey: sql`${orders.id}::text`,
      requestHash: "",
    })
    .where(eq(orders.userId, userId));
  await tx.sql.delete(invoices).where(and(eq(invoices.userId, userId), ne(invoices.status, "issued")));
  // The e-mail is no part of the stamped document.
  await tx.sql
    .update(invoices)
    .set({ taxData: sql`jsonb_set(${invoices.taxData}, '{email}', '""')` })
    .where(eq(invoices.userId, userId));
  for (const table of [addresses, taxProfiles, notifications]) {
    await tx.sql.delete(table).where(eq(table.userId, userId));
  }
}

async function eraseChat(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const [erased] = await tx.sql.delete(conversations).where(eq(conversations.userId, userId)).returning();
  if (erased) tx.afterCommit(() => ctx.live.toAgents("conversation:changed", { conversationId: erased.id }));
}

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { pointsBalance } = await lockCaller(tx, userId);
    if (await hasBusinessInProgress(tx, userId)) throw new Refusal("open_orders");
    await postMovement(ctx, tx, {
      userId,
      cause: "account_deleted",
      points: -pointsBalance,
      eventKey: `account_deleted:${userId}`,
    });
    await keepOnlyFiscalRecord(tx, userId);
    await eraseChat(ctx, tx, userId);
    await eraseIdentity(ctx, tx, userId);
  });
}
