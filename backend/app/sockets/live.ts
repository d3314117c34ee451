import type { ClientEvents, ServerEvents } from "@gas-delivery/domain/schemas/live";
import { PostgresAdapter } from "@socket.io/postgres-adapter";
import { Server, type Socket } from "socket.io";
import type { AddressedNotification, Live } from "../context";
import type { Caller } from "../services/accounts/sessions";

type Session = { caller: Caller };
type InstanceEvents = { notifications: (batch: AddressedNotification[]) => void };
export type LiveServer = Server<ClientEvents, ServerEvents, InstanceEvents, Session>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, InstanceEvents, Session>;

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
  const notifyHere = (batch: AddressedNotification[]) => {
    for (const { userId, notification } of batch) {
      const room = rooms.user(userId);
      if (io.sockets.adapter.rooms.has(room)) io.local.to(room).emit("notification:new", notification);
    }
  };
  io.on("notifications", notifyHere);
  return {
    toUser: (userId, ...event) => announce(rooms.user(userId), event),
    // An empty list of rooms would mean everyone.
    toUsers: (userIds, ...event) => userIds.length > 0 && announce(userIds.map(rooms.user), event),
    notifyEach(batch) {
      notifyHere(batch);
      if (io.sockets.adapter instanceof PostgresAdapter) io.serverSideEmit("notifications", batch);
    },
    toAgents: (...event) => announce(rooms.agents, event),
    disconnectUser: (userId, exceptSessionId) =>
      io
        .in(rooms.user(userId))
        .except(exceptSessionId ? rooms.session(exceptSessionId) : [])
        .disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(rooms.session(sessionId)).disconnectSockets(true),
  };
}
