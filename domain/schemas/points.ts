import { z } from "zod";
import { id, instant, listOf, pesos, plainDate } from "./common";

/** Why points moved, and the type of movement that each cause posts. */
export const MOVEMENT_TYPE_OF = {
  delivered: "earn",
  ordered: "redeem",
  cancelled: "reverse",
  repriced: "reverse",
  short_delivery: "reverse",
  inactivity: "expire",
  account_deleted: "expire",
} as const;
export type MovementCause = keyof typeof MOVEMENT_TYPE_OF;
export type MovementType = (typeof MOVEMENT_TYPE_OF)[MovementCause];

const pointsMovementSchema = z.object({
  id,
  userId: id,
  orderId: id.nullable(),
  orderNumber: z.number().nullable(),
  type: z.enum(["earn", "redeem", "reverse", "expire"]),
  cause: z.enum(Object.keys(MOVEMENT_TYPE_OF) as MovementCause[]),
  points: z.number(),
  balanceAfter: z.number(),
  createdAt: instant,
});
export type PointsMovement = z.infer<typeof pointsMovementSchema>;

export const pointsPageSchema = listOf(pointsMovementSchema).extend({
  balance: z.number(),
  pending: z.number().describe("What the open orders will earn if delivered in full"),
  totalSaved: pesos.describe("Discounts on delivered orders"),
  expiresOn: plainDate
    .nullable()
    .describe("The day on which the balance is lost, unless an order is delivered first"),
  expiryMonths: z.number().nullable().describe("Months without a delivery after which points expire"),
});
export type PointsPage = z.infer<typeof pointsPageSchema>;

export const ledgerAuditSchema = z.object({
  customers: z.number(),
  pointsOutstanding: z.number(),
  valueOutstanding: pesos,
  mismatches: z.array(z.object({ userId: id, balance: z.number(), ledger: z.number() })),
});
export type LedgerAudit = z.infer<typeof ledgerAuditSchema>;
