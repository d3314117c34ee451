import type { MovementCause } from "@gas-delivery/domain/schemas/points";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow, type Tx } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { pointsMovements } from "../../db/schema/points";
import { param, params, statement } from "../../db/statement";

interface Movement {
  userId: string;
  cause: MovementCause;
  /** Negative when points leave the balance. */
  points: number;
  /** Names the event. Posting one twice fails the whole transaction. */
  eventKey: string;
  orderId?: string;
}

const addToBalance = statement((db) =>
  db
    .update(users)
    .set({ pointsBalance: sql`${users.pointsBalance} + ${param("points")}` })
    .where(eq(users.id, param("userId")))
    .returning({ balanceAfter: users.pointsBalance }),
);

const insertMovement = statement((db) =>
  db
    .insert(pointsMovements)
    .values(params(["userId", "orderId", "cause", "eventKey", "points", "balanceAfter", "createdAt"])),
);

/** The only code that writes the ledger or a balance, and always both. Hold the user's lock. */
export async function postMovement(ctx: Context, tx: Tx, movement: Movement): Promise<void> {
  if (movement.points === 0) return;
  const { balanceAfter } = onlyRow(
    await addToBalance(tx, { userId: movement.userId, points: movement.points }),
  );
  await insertMovement(tx, { orderId: null, ...movement, balanceAfter, createdAt: ctx.clock.now() });
}
