import type { Centavos } from "@gas-delivery/domain/money";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { charges, type ChargeState } from "../../db/schema/orders";

// What we owe the gateway is written down in the order's own transaction, and carried out afterwards.
// So a crash at any point leaves a row that says what is still to do.

export function entering(ctx: Context, state: ChargeState) {
  const now = ctx.clock.now();
  const owesCall = state === "authorizing" || state === "capturing" || state === "voiding";
  return { state, stateSince: now, attempts: 0, dueAt: owesCall ? now : null };
}

export async function startAuthorization(
  ctx: Context,
  tx: Tx,
  orderId: string,
  amount: Centavos,
): Promise<void> {
  await tx.sql.insert(charges).values({ orderId, amount, ...entering(ctx, "authorizing") });
}

export async function isAuthorizing(tx: Tx, orderId: string): Promise<boolean> {
  return (
    (await tx.sql.$count(charges, and(eq(charges.orderId, orderId), eq(charges.state, "authorizing")))) > 0
  );
}

/** Takes `captureAmount` from the order's hold and releases the rest; zero releases it all. */
export async function closeHold(
  ctx: Context,
  tx: Tx,
  orderId: string,
  captureAmount: Centavos,
): Promise<void> {
  await tx.sql
    .update(charges)
    .set(captureAmount > 0 ? { ...entering(ctx, "capturing"), captureAmount } : entering(ctx, "voiding"))
    .where(and(eq(charges.orderId, orderId), eq(charges.state, "held")));
}
