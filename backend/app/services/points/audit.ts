import { toDecimal } from "@gas-delivery/domain/money";
import { pointsWorth } from "@gas-delivery/domain/points";
import type { LedgerAudit } from "@gas-delivery/domain/schemas/points";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { onlyRow } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { pointsMovements } from "../../db/schema/points";

/** Checks every balance against its ledger. One statement, so orders under way cause no false alarm. */
export async function auditLedger(ctx: Context): Promise<LedgerAudit> {
  const sums = ctx.db.sql
    .select({ userId: pointsMovements.userId, points: sql`sum(${pointsMovements.points})`.as("points") })
    .from(pointsMovements)
    .groupBy(pointsMovements.userId)
    .as("sums");
  const ledger = sql`coalesce(${sums.points}, 0)`;
  const mismatch = sql`json_build_object('userId', ${users.id}, 'balance', ${users.pointsBalance}, 'ledger', ${ledger})`;
  const audit = onlyRow(
    await ctx.db.sql
      .select({
        customers:
          sql`count(*) filter (where ${users.role} = 'customer' and ${users.deletedAt} is null)`.mapWith(
            Number,
          ),
        pointsOutstanding: sql`coalesce(sum(${users.pointsBalance}), 0)`.mapWith(Number),
        mismatches: sql<
          LedgerAudit["mismatches"]
        >`coalesce(json_agg(${mismatch}) filter (where ${users.pointsBalance} <> ${ledger}), '[]')`,
      })
      .from(users)
      .leftJoin(sums, eq(sums.userId, users.id)),
  );
  return { ...audit, valueOutstanding: toDecimal(pointsWorth(audit.pointsOutstanding)) };
}
