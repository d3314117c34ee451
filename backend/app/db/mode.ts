import { Failure } from "../lib/failure";
import type { Mode } from "../settings";
import { onlyRow, type Database } from "./database";
import { installation } from "./schema/system";

/** Keeps sample accounts and sandbox money out of production, and real data out of the demo. */
export async function claimForMode(db: Database, mode: Mode): Promise<void> {
  await db.sql.insert(installation).values({ mode }).onConflictDoNothing();
  const madeBy = onlyRow(await db.sql.select().from(installation)).mode;
  if (madeBy !== mode)
    throw new Failure(`This database was made in ${madeBy} mode, so ${mode} mode will not open it.`);
}
