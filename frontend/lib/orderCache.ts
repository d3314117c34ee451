import type { Page } from "@gas-delivery/domain/schemas/common";
import type { Home } from "@gas-delivery/domain/schemas/home";
import type { Order } from "@gas-delivery/domain/schemas/order";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";
import { refetchAfresh } from "./refetchAfresh";

type OrderPages = InfiniteData<Page<Order>>;

/** Replies and live events overtake each other, so only the revision tells which copy is the later. */
export const newerCopy = (known: Order | undefined, arrived: Order): Order =>
  known && known.revision > arrived.revision ? known : arrived;

/** The latest copy of an order that any screen has loaded, and when it was loaded. */
export function cachedOrder(queries: QueryClient, orderId: string) {
  const own = queries.getQueryState<Order>(queryKeys.order(orderId));
  const home = queries.getQueryState<Home>(queryKeys.home);
  const list = queries.getQueryState<OrderPages>(queryKeys.orders);
  const isIt = (order: Order) => order.id === orderId;
  return [
    { order: own?.data, updatedAt: own?.dataUpdatedAt },
    { order: home?.data?.openOrders.find(isIt), updatedAt: home?.dataUpdatedAt },
    { order: list?.data?.pages.flatMap((page) => page.items).find(isIt), updatedAt: list?.dataUpdatedAt },
  ]
    .flatMap(({ order, updatedAt = 0 }) => (order ? [{ order, updatedAt }] : []))
    .sort((a, b) => b.order.revision - a.order.revision || b.updatedAt - a.updatedAt)[0];
}

/** Stores an order's new state and refreshes everything that an order can change. */
export function recordOrderChange(queries: QueryClient, arrived: Order) {
  const order = newerCopy(cachedOrder(queries, arrived.id)?.order, arrived);
  queries.setQueryData(queryKeys.order(order.id), order);
  updateList(queries, order);
  for (const queryKey of [queryKeys.home, queryKeys.points]) refetchAfresh(queries, queryKey);
}

/** Fetching the list again costs a request for each loaded page, so a listed order is replaced in place. */
function updateList(queries: QueryClient, order: Order) {
  const queryKey = queryKeys.orders;
  const list = queries.getQueryState<OrderPages>(queryKey);
  const listed = list?.data?.pages.some((page) => page.items.some(({ id }) => id === order.id));
  if (list?.data && listed) {
    const pages = list.data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === order.id ? order : item)),
    }));
    queries.setQueryData(queryKey, { ...list.data, pages }, { updatedAt: list.dataUpdatedAt });
    if (!list.isInvalidated && list.status === "success" && list.fetchStatus === "idle") return;
  }
  refetchAfresh(queries, queryKey);
}
