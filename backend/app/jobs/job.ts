import type { Context } from "../context";

/** Timed work. What is due is read from the database, so a job catches up after downtime and may run anywhere. */
export interface Job {
  name: string;
  everyMs: number;
  /** Answers how many items it finished. */
  run(ctx: Context): Promise<number>;
}

const BATCH = 500;
const AT_ONCE = 4;

/**
 * Handles every item that is due, a few at a time. One that fails is logged and left for the next round.
 * `findDue` answers up to `limit` ids above `afterId`, in order; `handle` answers whether it finished the item.
 */
export async function workThrough(
  ctx: Context,
  findDue: (ctx: Context, afterId: string, limit: number) => Promise<{ id: string }[]>,
  handle: (ctx: Context, id: string) => Promise<boolean>,
): Promise<number> {
  let finished = 0;
  let afterId: string | undefined = "00000000-0000-0000-0000-000000000000";
  while (afterId) {
    const batch: { id: string }[] = await findDue(ctx, afterId, BATCH);
    const queue = batch.values();
    const worker = async () => {
      for (const { id } of queue) {
        if (ctx.stopping.aborted) return;
        try {
          if (await handle(ctx, id)) finished++;
        } catch (err) {
          ctx.log.error({ err, id }, "timed work failed");
        }
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, worker));
    afterId = ctx.stopping.aborted ? undefined : batch[BATCH - 1]?.id;
  }
  return finished;
}
