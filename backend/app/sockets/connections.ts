import type { Context } from "../context";
import { Refusal } from "../lib/refusal";
import { SECOND } from "../lib/time";
import { identify } from "../services/accounts/callers";
import { standingSessions } from "../services/chat/live-sessions";
import { acceptChat } from "./chat";
import { rooms, type LiveServer } from "./live";

const SESSION_CHECK_INTERVAL = 30 * SECOND;

/** Ending a session disconnects its sockets, but an instance cut off from the others at that moment misses it. */
export async function dropEndedSessions(io: LiveServer, ctx: Context): Promise<void> {
  const sockets = [...io.of("/").sockets.values()];
  if (sockets.length === 0) return;
  const callers = sockets.map((socket) => socket.data.caller);
  const standing = await standingSessions(ctx, ctx.db, callers);
  for (const socket of sockets) {
    if (!standing.has(socket.data.caller.sessionId)) socket.disconnect(true);
  }
}

/** A socket proves its session once, and then lasts until that session ends. */
export function acceptConnections(io: LiveServer, ctx: Context): void {
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    identify(ctx, typeof token === "string" ? token : "").then(
      (caller) => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : "unavailable")),
    );
  });

  io.on("connection", (socket) => {
    const { user, sessionId } = socket.data.caller;
    void socket.join([rooms.user(user.id), rooms.session(sessionId), rooms[user.role]]);
    acceptChat(socket, ctx);
  });

  const timer = setInterval(
    () => void ctx.background.start("session check", () => dropEndedSessions(io, ctx)),
    SESSION_CHECK_INTERVAL,
  ).unref();
  ctx.stopping.addEventListener("abort", () => clearInterval(timer));
}
