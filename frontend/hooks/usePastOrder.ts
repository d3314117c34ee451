import { skipToken, useQuery } from "@tanstack/react-query";

import { fetchOrder } from "@/lib/api/orders";
import { queryKeys } from "@/lib/queryKeys";

/** The order that a reorder repeats. What was ordered never changes, so any saved copy will do. */
export function usePastOrder(orderId: string | undefined) {
  return useQuery({
    queryKey: queryKeys.order(orderId ?? ""),
    queryFn: orderId ? () => fetchOrder(orderId) : skipToken,
    refetchOnMount: false,
  });
}
