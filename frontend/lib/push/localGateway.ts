import type { AppNotification } from "@gas-delivery/domain/schemas/notification";
import { focusManager } from "@tanstack/react-query";

import { fetchNotifications } from "@/lib/api/notifications";
import { type LiveSocket, useLiveStore } from "@/lib/live";
import { createAccountStore } from "@/lib/stores/createAccountStore";

import type { PushGateway, PushHandler } from "./gateway";

/** Well over the page that is fetched, so that nothing on it has been forgotten. */
const REMEMBERED = 100;

/** `caughtUp` is false until the account's first list on this phone, which is history and not news. */
const received = createAccountStore<{ ids: string[]; caughtUp: boolean }>("notifications-received", {
  ids: [],
  caughtUp: false,
});

/** Remembers these notifications, and returns the ones that were new. */
function takeNew(notifications: AppNotification[]): AppNotification[] {
  const { ids } = received.getState();
  const fresh = notifications.filter(({ id }) => !ids.includes(id));
  received.setState({ ids: [...ids, ...fresh.map(({ id }) => id)].slice(-REMEMBERED) });
  return fresh;
}

/** No vendor: the socket brings notifications while the app is in front, and the stored list brings the rest. */
export function createLocalPushGateway(): PushGateway {
  const handlers = new Set<PushHandler>();

  function deliver(notifications: AppNotification[]) {
    // In the background nobody would see them, so they stay new until the app is back.
    if (!focusManager.isFocused()) return;
    for (const notification of takeNew(notifications)) handlers.forEach((handle) => handle(notification));
  }

  function register() {
    let registered = true;
    let socket: LiveSocket | null = null;
    const onLive = (notification: AppNotification) => deliver([notification]);

    async function catchUp() {
      // After a failure, the next connection asks again.
      const page = await fetchNotifications().catch(() => null);
      if (!page || !registered) return;
      const oldestFirst = page.items.reverse();
      if (received.getState().caughtUp) return deliver(oldestFirst);
      takeNew(oldestFirst);
      received.setState({ caughtUp: true });
    }

    function listenTo(next: LiveSocket | null) {
      socket?.off("notification:new", onLive).off("connect", catchUp);
      socket = next;
      socket?.on("notification:new", onLive).on("connect", catchUp);
    }

    listenTo(useLiveStore.getState().socket);
    const stopFollowing = useLiveStore.subscribe((live) => listenTo(live.socket));
    const stopWatching = focusManager.subscribe((focused) => focused && void catchUp());
    void catchUp();

    return () => {
      registered = false;
      stopFollowing();
      stopWatching();
      listenTo(null);
    };
  }

  return {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
