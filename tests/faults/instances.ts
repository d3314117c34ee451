import { setTimeout as sleep } from "node:timers/promises";
import { httpClient } from "../support/client";
import { launchServer } from "../support/command-line";
import { freePort } from "../support/free-port";

const MAX_TRIES = 600;

/** Two `gas-delivery serve` processes on fixed ports, and a way to call whichever answers. */
export async function twoInstances() {
  const ports = [await freePort(), await freePort()];
  const urls = ports.map((port) => `http://127.0.0.1:${port}`);
  const running = [];
  const everStarted = [];
  let settings;
  let turn = 0;
  let retries = 0;

  async function start(index) {
    running[index] = await launchServer("serve", { env: { ...settings, PORT: String(ports[index]) } });
    everStarted.push(running[index]);
  }
  const nextUrl = () => urls[turn++ % urls.length];

  /** Repeats a request, on each instance in turn, until it gets a definite answer. */
  const insistent = (token) => {
    const send =
      (method) =>
      async (...request) => {
        for (let tries = 0; tries < MAX_TRIES; tries++, retries++) {
          const answer = await httpClient(nextUrl(), () => token)
            [method](...request)
            .catch(() => null);
          const passing = answer?.status === 429 || answer?.body?.error?.code === "payment_unavailable";
          if (answer && answer.status < 500 && !passing) return answer;
          await sleep(100);
        }
        throw new Error(`No answer to ${method} ${request[0]}`);
      };
    return { get: send("get"), post: send("post") };
  };

  return {
    urls,
    nextUrl,
    insistent,
    retries: () => retries,
    startBoth(env) {
      settings = env;
      return Promise.all([start(0), start(1)]);
    },
    async killAndReplace(index) {
      await running[index].stop("SIGKILL");
      await start(index);
    },
    /** How each process ended, and what it printed. */
    async stop(signal) {
      await Promise.all(running.map((instance) => instance.stop(signal)));
      return everStarted.map(({ child, output }) => ({
        ending: child.signalCode ?? child.exitCode,
        ...output,
      }));
    },
  };
}
