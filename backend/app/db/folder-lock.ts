import { once } from "node:events";
import { realpath, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import lockfile from "proper-lockfile";
import { Failure } from "../lib/failure";
import { sha256 } from "../lib/secrets";

const STALE_MS = 5000;
const RETRY_MS = 500;
const isWindows = process.platform === "win32";

class FolderInUse extends Failure {
  constructor(folder: string) {
    super(`Another process is using the data in ${folder}. Stop it, or choose another DATA_DIR.`);
  }
}

/**
 * Takes a folder for this process alone, waiting out the lock of one that crashed. Answers with the way to let go.
 * A holder that is suspended (Ctrl-Z) or busy also lets its lock go stale, so it shows that it lives by a
 * socket, which the system keeps answering for it.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const name = `gas-delivery-${sha256(await realpath(folder)).slice(0, 16)}`;
  const socketPath = isWindows ? `\\\\.\\pipe\\${name}` : join(tmpdir(), name);
  const unlock = await waitForLock(folder, socketPath);

  if (!isWindows) await rm(socketPath, { force: true });
  const signOfLife = createServer((socket) => socket.destroy()).listen(socketPath);
  await once(signOfLife.unref(), "listening");
  return async () => {
    await unlock();
    signOfLife.close();
  };
}

async function waitForLock(folder: string, socketPath: string): Promise<() => Promise<void>> {
  const options = { lockfilePath: join(folder, "database.lock"), stale: STALE_MS, update: 1000 };
  // A live holder may be shutting down, so it too is given this long.
  for (let waited = 0; waited < STALE_MS + 2000; waited += RETRY_MS) {
    try {
      if (!(await answers(socketPath))) return await lockfile.lock(folder, options);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ELOCKED") throw error;
    }
    await sleep(RETRY_MS);
  }
  throw new FolderInUse(folder);
}

function answers(socketPath: string): Promise<boolean> {
  const socket = connect(socketPath);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
