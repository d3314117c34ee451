import type { ClientEvents, ServerEvents } from "@gas-delivery/domain/schemas/live";
import { Server, type Socket } from "socket.io";
import type { Live } from "../context";
import type { Caller } from "../services/accounts/sessions";

type Session = { caller: Caller };
export type LiveServer = Server<ClientEvents, ServerEvents, Record<string, never>, Session>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, Record<string, never>, Session>;

const MAX_PACKET_BYTES = 32 * 1024;

export const rooms = {
  agents: "agents",
  user: (userId: string) => `user:${userId}`,
  session: (sessionId: string) => `session:${sessionId}`,
};

export const createLiveServer = (): LiveServer =>
  new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });

export function liveOver(io: LiveServer): Live {
  const announce = (to: string | string[], [event, ...args]: Parameters<Live["toAgents"]>) =>
    void io.to(to).emit(event, ...args);
  return {
    toUser: (userId, ...event) => announce(rooms.user(userId), event),
    // An empty list of rooms would mean everyone.
    toUsers: (userIds, ...event) => userIds.length > 0 && announce(userIds.map(rooms.user), event),
    toAgents: (...event) => announce(rooms.agents, event),
    disconnectUser: (userId, exceptSessionId) =>
      io
        .in(rooms.user(userId))
        .except(exceptSessionId ? rooms.session(exceptSessionId) : [])
        .disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(rooms.session(sessionId)).disconnectSockets(true),
  };
}
