import { isOpen } from "@gas-delivery/domain/order-status";
import type { Page } from "@gas-delivery/domain/schemas/common";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { type InfiniteData, infiniteQueryOptions, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { fetchOrders } from "@/lib/api/orders";
import { newerCopy } from "@/lib/orderCache";
import { queryKeys } from "@/lib/queryKeys";

import { useHome } from "./useHome";

export const ordersQuery = infiniteQueryOptions({
  queryKey: queryKeys.orders,
  queryFn: ({ pageParam }) => fetchOrders(pageParam),
  initialPageParam: "",
  getNextPageParam: (page) => page.nextCursor,
});

const setOpenApart = ({ pages, pageParams }: InfiniteData<Page<Order>>) => ({
  pageParams,
  pages: pages.map(({ items }) => ({ items: items.filter((order) => !isOpen(order.status)) })),
  listed: pages.flatMap((page) => page.items),
});

/** Every open order, and the past ones by pages. Home knows the open ones that the pages have not reached. */
export function useOrderList() {
  const home = useHome();
  const past = useInfiniteQuery({ ...ordersQuery, select: setOpenApart });

  const atHome = home.data?.openOrders;
  const listed = past.data?.listed;
  const open = useMemo(() => {
    const latest = new Map<string, Order>();
    for (const order of [...(atHome ?? []), ...(listed ?? [])])
      latest.set(order.id, newerCopy(latest.get(order.id), order));
    return [...latest.values()].filter((order) => isOpen(order.status)).sort((a, b) => b.number - a.number);
  }, [atHome, listed]);

  return {
    active: open.filter((order) => order.status !== "scheduled"),
    scheduled: open.filter((order) => order.status === "scheduled"),
    past,
    refresh: () => Promise.all([home.refetch(), past.refetch()]),
  };
}
