import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useLayoutEffect } from "react";

import { fetchOrder } from "@/lib/api/orders";
import { cachedOrder, newerCopy } from "@/lib/orderCache";
import { queryKeys } from "@/lib/queryKeys";

/** One order, starting from the copy that Home or the list holds, so that it opens at once and offline. */
export function useOrder(orderId = "") {
  const queries = useQueryClient();

  async function fetchLatest() {
    const fetched = await fetchOrder(orderId);
    return newerCopy(cachedOrder(queries, orderId)?.order, fetched);
  }

  // Initial data only fills an empty entry, and the list may have overtaken one that was opened before.
  useLayoutEffect(() => {
    const latest = cachedOrder(queries, orderId);
    const queryKey = queryKeys.order(orderId);
    if (latest && latest.order !== queries.getQueryData(queryKey))
      queries.setQueryData(queryKey, latest.order, { updatedAt: latest.updatedAt });
  }, [queries, orderId]);

  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: orderId ? fetchLatest : skipToken,
    initialData: () => cachedOrder(queries, orderId)?.order,
    initialDataUpdatedAt: () => cachedOrder(queries, orderId)?.updatedAt,
    refetchOnMount: "always",
  });
}
