import DataLoader from "dataloader";
import type { Context } from "../context";

// Small enough that a busy server still keeps several connections working, and holds few answers at once.
const options = { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 8 };

/**
 * Lets the requests that arrive in one turn of the event loop share a round trip to the database. It is sent
 * after the last of them came, and nothing is remembered. `answerAll` answers in the order that it is asked.
 */
export function batched<Question, Answer>(
  answerAll: (ctx: Context, questions: readonly Question[]) => Promise<Answer[]>,
): (ctx: Context, question: Question) => Promise<Answer> {
  const loaders = new WeakMap<Context, DataLoader<Question, Answer>>();
  return (ctx, question) => {
    let loader = loaders.get(ctx);
    if (!loader) loaders.set(ctx, (loader = new DataLoader((batch) => answerAll(ctx, batch), options)));
    return loader.load(question);
  };
}
