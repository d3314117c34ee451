import { useInfiniteQuery } from "@tanstack/react-query";

import { ordersQuery } from "./useOrderList";
import { pointsQuery } from "./usePoints";

const unseen = { notifyOnChangeProps: () => [], refetchOnMount: false, refetchOnWindowFocus: false };

/** Keeps the orders and the points loaded before their tabs are opened, so that they are there offline. */
export function useListsKeptReady() {
  useInfiniteQuery({ ...ordersQuery, ...unseen });
  useInfiniteQuery({ ...pointsQuery, ...unseen });
}
