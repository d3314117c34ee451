import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";

const opened = new Set();

/** A real Socket.IO client for a caller of `connect`. It rejects if the server refuses the handshake. */
export async function openSocket(url, caller, { auth = { language: "en" }, ...options } = {}) {
  const socket = io(url, {
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    auth: { token: caller?.session.accessToken, ...auth },
    ...options,
  });
  opened.add(socket);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const ended = new Promise((resolve) => socket.on("disconnect", resolve));
  await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));

  return {
    socket,
    /** Resolves with the reason, once the socket is disconnected. */
    ended,
    /** What has arrived so far under this event's name. */
    heard: (name) => events.filter((event) => event.name === name).map((event) => event.payload),
    /** Sends a message in a customer's conversation, and resolves with the acknowledgement. */
    say: (text, fields = {}) =>
      socket.emitWithAck("message:send", {
        conversationId: caller.id,
        clientId: randomUUID(),
        text,
        ...fields,
      }),
  };
}

export function closeSockets() {
  for (const socket of opened) socket.disconnect();
  opened.clear();
}
