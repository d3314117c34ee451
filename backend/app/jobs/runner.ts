import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../context";
import type { Job } from "./job";

interface JobRunner {
  /** Answers once nothing more is due. */
  catchUp(): Promise<void>;
  /** Answers once the rounds under way have ended. Abort `ctx.stopping` first. */
  stopped(): Promise<void>;
}

/** Each job has its own loop, so that a slow gateway delays only the job that calls it. */
export function runJobs(ctx: Context, jobs: Job[]): JobRunner {
  const lastRounds = new Map<Job, Promise<number>>();

  const runRound = (job: Job): Promise<number> => {
    const round = Promise.resolve(lastRounds.get(job))
      .then(() => job.run(ctx))
      .catch((err: unknown) => {
        ctx.log.error({ err, job: job.name }, "job failed");
        return 0;
      });
    lastRounds.set(job, round);
    return round;
  };

  const loops = jobs.map(async (job) => {
    while (!ctx.stopping.aborted) {
      await runRound(job);
      await sleep(job.everyMs, null, { signal: ctx.stopping }).catch(() => {});
    }
  });

  return {
    async catchUp() {
      // A loop's round may finish an item unseen by this count, so one quiet pass proves nothing.
      for (let quietPasses = 0; quietPasses < 2;) {
        await ctx.background.idle();
        let finished = 0;
        for (const job of jobs) finished += await runRound(job);
        quietPasses = finished > 0 ? 0 : quietPasses + 1;
      }
      await ctx.background.idle();
    },
    stopped: async () => void (await Promise.all(loops)),
  };
}
