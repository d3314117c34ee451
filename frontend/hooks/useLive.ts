import type { ServerEvents } from "@gas-delivery/domain/schemas/live";
import { useEffect, useEffectEvent } from "react";
import type { Socket } from "socket.io-client";

import { openLiveSocket, useLiveStore } from "@/lib/live";

/** Keeps the socket open while mounted. Call it once, at the root of a signed-in tree. */
export function useLiveSocket() {
  useEffect(() => openLiveSocket(), []);
}

/** `connect` comes with every connection, the first included: the time to fetch what may have been missed. */
type LiveEvents = ServerEvents & { connect: () => void };

export function useLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  handler: (...payload: Parameters<LiveEvents[Name]>) => void,
) {
  // Socket.IO's own types cannot follow a generic event name.
  const socket: Socket | null = useLiveStore((state) => state.socket);
  const onEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (...payload: Parameters<LiveEvents[Name]>) => onEvent(...payload);
    socket?.on<string>(name, listener);
    return () => void socket?.off<string>(name, listener);
  }, [socket, name]);
}
