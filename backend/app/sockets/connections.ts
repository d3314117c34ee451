import type { Context } from "../context";
import { Refusal } from "../lib/refusal";
import { identify } from "../services/accounts/sessions";
import { rooms, type LiveServer } from "./live";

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
    void socket.join([
      rooms.user(user.id),
      rooms.session(sessionId),
      ...(user.role === "agent" ? [rooms.agents] : []),
    ]);
  });
}
