import { EventEmitter } from "node:events";

/**
 * Stands in for the app's Socket.IO client and the server behind it. Each `message:send` is stored once per
 * client id and acknowledged, unless the test has asked for a fault.
 */
export function createFakeSocket() {
  const incoming = new EventEmitter();
  const faults = [];

  function store({ conversationId, clientId, text, orderId }) {
    const earlier = socket.stored.find((message) => message.clientId === clientId);
    if (earlier) return earlier;
    const sequence = socket.stored.length + 1;
    const message = {
      id: `message-${sequence}`,
      sequence,
      conversationId,
      clientId,
      text,
      orderId,
      orderNumber: null,
      senderRole: "customer",
      sentAt: new Date().toISOString(),
      state: "sent",
    };
    socket.stored.push(message);
    return message;
  }

  function emitWithAck(timeoutMs, payload) {
    socket.emitted.push(payload);
    const { dropped = false, delayMs = 0, error = null } = faults.shift() ?? {};
    const answer = error ? { error } : store(payload);
    return new Promise((resolve, reject) => {
      if (dropped || delayMs >= timeoutMs)
        setTimeout(reject, timeoutMs, new Error("operation has timed out"));
      else setTimeout(resolve, delayMs, answer);
    });
  }

  const socket = {
    connected: true,
    /** Every emit, connected or not: a real socket would buffer the latter and send it later. */
    emitted: [],
    stored: [],
    on: (name, listener) => (incoming.on(name, listener), socket),
    off: (name, listener) => (incoming.off(name, listener), socket),
    timeout: (ms) => ({ emitWithAck: (_event, payload) => emitWithAck(ms, payload) }),

    /** The next message is stored, and its acknowledgement lost. */
    dropNext: () => faults.push({ dropped: true }),
    delayNext: (delayMs) => faults.push({ delayMs }),
    refuseNext: (error) => faults.push({ error }),
    receive: (name, payload?) => incoming.emit(name, payload),
    setConnected(connected) {
      socket.connected = connected;
      incoming.emit(connected ? "connect" : "disconnect");
    },
  };
  return socket;
}
