import type { Logger } from "pino";

/** Work that outlives its request, tracked so that a shutdown can wait for it. */
export interface Background {
  /** Never rejects: a failure is logged under `what`. */
  start(what: string, work: () => Promise<unknown>): Promise<void>;
  idle(): Promise<void>;
}

export function createBackground(log: Logger): Background {
  const running = new Set<Promise<void>>();
  return {
    start(what, work) {
      const task: Promise<void> = work()
        .catch((err: unknown) => log.error({ err }, `${what} failed`))
        .then(() => void running.delete(task));
      running.add(task);
      return task;
    },
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
