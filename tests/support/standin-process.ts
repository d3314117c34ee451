import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Runs the stand-in server as a child process on a free port, for suites that cannot load the backend themselves. */
export async function spawnStandin() {
  const child = spawn(process.execPath, ["--import", "tsx", "tests/support/standin-cli.ts", "--port", "0"], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error("The stand-in server stopped before it was ready.")), reject);
  });

  async function stop() {
    child.kill();
    await exited;
  }
  return { url, stop };
}
