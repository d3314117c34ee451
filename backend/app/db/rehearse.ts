import type { Database, Tx } from "./database";

class Rehearsed extends Error {}

/** Runs a transaction for its answer alone: nothing is stored and nobody is told. */
export async function rehearse<T>(db: Database, work: (tx: Tx) => Promise<T>): Promise<T> {
  let answer!: T;
  await db
    .transaction(async (tx) => {
      answer = await work(tx);
      throw new Rehearsed();
    })
    .catch((error: unknown) => {
      if (!(error instanceof Rehearsed)) throw error;
    });
  return answer;
}
