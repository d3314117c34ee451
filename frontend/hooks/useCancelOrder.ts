import { useMutation, useQueryClient } from "@tanstack/react-query";

import { cancelOrder } from "@/lib/api/orders";
import { recordOrderChange } from "@/lib/orderCache";

export function useCancelOrder() {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: cancelOrder,
    onSuccess: (order) => recordOrderChange(queries, order),
    // Either the order moved on unseen, or it was cancelled and the reply was lost.
    onError: () => void queries.invalidateQueries(),
  });
}
