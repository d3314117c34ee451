import type { ClientEvents, ServerEvents } from "@gas-delivery/domain/schemas/live";
import type { Socket } from "socket.io-client";
import { create } from "zustand";

import { probeServer } from "./api/health";
import { renewTokens } from "./api/tokens";
import { serverUrl } from "./host";
import { currentLanguage } from "./i18n";
import { useConnectionStore } from "./stores/connection";
import { currentSession, useSessionStore } from "./stores/session";

export type LiveSocket = Socket<ServerEvents, ClientEvents>;

export const useLiveStore = create<{ socket: LiveSocket | null }>(() => ({ socket: null }));

/** The socket only while it is connected: Socket.IO would hold an emit back and send it later by itself. */
export function connectedSocket(): LiveSocket | null {
  const { socket } = useLiveStore.getState();
  return socket?.connected ? socket : null;
}

const RETRY_STEP_MS = 2_000;
const MAX_RETRY_MS = 30_000;

/** Keeps a socket open until the returned function is called or the account leaves. */
export function openLiveSocket(): () => void {
  const { signal } = useSessionStore.getState().lifetime;
  let socket: LiveSocket | undefined;
  let presented = currentSession();
  let closed = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function later(task: () => Promise<void>) {
    clearTimeout(timer);
    if (closed) return;
    timer = setTimeout(
      () => task().catch(() => later(task)),
      Math.min(failures++ * RETRY_STEP_MS, MAX_RETRY_MS),
    );
  }

  async function renewAndConnect() {
    if (presented) await renewTokens(presented);
    if (!closed) socket?.connect();
  }

  /** Socket.IO retries a broken connection by itself, but gives up (`active` is false) when the server says no. */
  function recoverIfRefused() {
    if (!socket?.active) later(renewAndConnect);
  }

  async function start() {
    const { io } = await import("socket.io-client");
    if (closed) return;
    socket = io(serverUrl, {
      transports: ["websocket"],
      forceNew: true,
      auth(present) {
        presented = currentSession();
        present({ token: presented?.accessToken, language: currentLanguage() });
      },
    });
    socket.on("connect", () => (failures = 0));
    socket.on("connect_error", recoverIfRefused);
    socket.on("disconnect", (reason) => {
      if (reason === "io server disconnect") recoverIfRefused();
      else if (reason !== "io client disconnect") void probeServer();
    });
    useLiveStore.setState({ socket });
  }

  // Once the server answers again there is no reason to sit out the backoff.
  const stopWatching = useConnectionStore.subscribe(({ online }) => {
    if (online && socket?.active && !socket.connected) socket.disconnect().connect();
  });

  function close() {
    if (closed) return;
    closed = true;
    clearTimeout(timer);
    stopWatching();
    signal.removeEventListener("abort", close);
    socket?.disconnect();
    useLiveStore.setState({ socket: null });
  }

  signal.addEventListener("abort", close);
  later(start);
  return close;
}
