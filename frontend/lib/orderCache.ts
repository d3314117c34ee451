import type { Order } from "@gas-delivery/domain/schemas/order";
import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";

/** Stores an order's new state and refreshes everything that an order can change. */
export function recordOrderChange(queries: QueryClient, order: Order) {
  const orderKey = queryKeys.order(order.id);
  // A reply already on its way may be older than this.
  void queries.cancelQueries({ queryKey: orderKey });
  queries.setQueryData(orderKey, order);
  for (const queryKey of [queryKeys.home, queryKeys.orders, queryKeys.points]) {
    void queries.invalidateQueries({ queryKey });
  }
}
