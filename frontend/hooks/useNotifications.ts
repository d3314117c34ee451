import type { AppNotification } from "@gas-delivery/domain/schemas/notification";
import { type QueryClient, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { fetchNotifications } from "@/lib/api/notifications";
import { fetchOrder } from "@/lib/api/orders";
import { cachedOrder } from "@/lib/orderCache";
import { createLocalPushGateway } from "@/lib/push/localGateway";
import { echoesOwnTap, latestOfEach, mayEchoOwnTap } from "@/lib/push/news";
import { queryKeys } from "@/lib/queryKeys";

/** Notifications this close together are told as one: a delivery can bring three. */
const GATHERING_MS = 300;

const pushGateway = createLocalPushGateway();

export const useNotifications = () =>
  useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) => fetchNotifications(pageParam),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });

/** When its order cannot be read, a notification is shown: an echo does less harm than a missed cancellation. */
async function isEcho(queries: QueryClient, notification: AppNotification) {
  const { kind, orderId } = notification;
  if (!orderId || !mayEchoOwnTap(notification)) return false;
  const known = cachedOrder(queries, orderId)?.order;
  const order = known?.status === kind ? known : await fetchOrder(orderId).catch(() => null);
  return order !== null && echoesOwnTap(notification, order);
}

/** Receives notifications while mounted, and hands over the ones that tell the customer something new. */
export function useNews(handler: (news: AppNotification[]) => void) {
  const queries = useQueryClient();
  const onNews = useEffectEvent(handler);

  useEffect(() => {
    const pile: AppNotification[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let mounted = true;

    async function handOver() {
      void queries.invalidateQueries({ queryKey: queryKeys.notifications });
      const latest = latestOfEach(pile.splice(0));
      const echoes = await Promise.all(latest.map((notification) => isEcho(queries, notification)));
      if (mounted) onNews(latest.filter((_, index) => !echoes[index]));
    }

    const stopListening = pushGateway.onMessage((notification) => {
      if (pile.push(notification) === 1) timer = setTimeout(handOver, GATHERING_MS);
    });
    const unregister = pushGateway.register();
    return () => {
      mounted = false;
      clearTimeout(timer);
      stopListening();
      unregister();
    };
  }, [queries]);
}
