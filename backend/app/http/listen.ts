import type { Socket } from "node:net";
import { Failure } from "../lib/failure";
import type { Settings } from "../settings";
import type { App } from "./router";

const SWEEP_EVERY_MS = 50;
/** Longer than a gateway call, so a request that waits for one still gets its answer. */
const DRAIN_LIMIT_MS = 15_000;

function explain(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
  switch (error.code) {
    case "EADDRINUSE":
      return new Failure(`Port ${port} is already in use. Stop what uses it, or choose another PORT.`);
    case "EACCES":
      return new Failure(`This user may not listen on port ${port}. Choose a PORT above 1023.`);
    case "EADDRNOTAVAIL":
    case "ENOTFOUND":
    case "EAI_AGAIN":
      return new Failure(`HOST is ${host}, which is not an address of this machine.`);
    default:
      return error;
  }
}

/** Answers with the way to stop listening: requests under way finish, and no idle connection is waited for. */
export async function listen(app: App, settings: Settings): Promise<() => Promise<void>> {
  const sockets = new Set<Socket>();
  app.server.on("connection", (socket) => sockets.add(socket.once("close", () => sockets.delete(socket))));

  await app.listen({ host: settings.host, port: settings.port }).catch((error: Error) => {
    throw explain(error, settings);
  });

  return async () => {
    // Node closes only what is idle at the first moment, and never a connection that has yet to send a byte.
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, SWEEP_EVERY_MS);
    const limit = setTimeout(() => sockets.forEach((socket) => socket.destroy()), DRAIN_LIMIT_MS);
    await app.close().finally(() => {
      clearInterval(sweep);
      clearTimeout(limit);
    });
  };
}
