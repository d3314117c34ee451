import type { ClientEvents, ServerEvents } from "@gas-delivery/domain/schemas/live";
import { Server, type Socket } from "socket.io";
import type { Announcement, Live } from "../context";
import type { Caller } from "../services/accounts/callers";

type Session = { caller: Caller };
export type Delivery = { rooms: string[]; event: Announcement };
type InstanceEvents = { deliveries: (batch: Delivery[]) => void };
export type LiveServer = Server<ClientEvents, ServerEvents, InstanceEvents, Session>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, InstanceEvents, Session>;

const MAX_PACKET_BYTES = 32 * 1024;

export const rooms = {
  agent: "agents",
  customer: "customers",
  user: (userId: string) => `user:${userId}`,
  session: (sessionId: string) => `session:${sessionId}`,
};

export const createLiveServer = (): LiveServer =>
  new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });

/** `relay` passes a delivery on to the other instances, if there are any. */
export function liveOver(io: LiveServer, relay?: (delivery: Delivery) => void): Live {
  const deliverHere = ({ rooms: addressed, event: [name, ...args] }: Delivery) => {
    const present = addressed.filter((room) => io.sockets.adapter.rooms.has(room));
    // An empty list of rooms would mean everyone.
    if (present.length > 0) io.local.to(present).emit(name, ...args);
  };
  io.on("deliveries", (batch) => batch.forEach(deliverHere));

  const announce = (delivery: Delivery) => {
    deliverHere(delivery);
    relay?.(delivery);
  };
  return {
    toUser: (userId, ...event) => announce({ rooms: [rooms.user(userId)], event }),
    toUsers: (userIds, ...event) => announce({ rooms: userIds.map(rooms.user), event }),
    toCustomers: (...event) => announce({ rooms: [rooms.customer], event }),
    toAgents: (...event) => announce({ rooms: [rooms.agent], event }),
    disconnectUser: (userId, exceptSessionId) =>
      io
        .in(rooms.user(userId))
        .except(exceptSessionId ? rooms.session(exceptSessionId) : [])
        .disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(rooms.session(sessionId)).disconnectSockets(true),
  };
}
