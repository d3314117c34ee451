import { useQueryClient } from "@tanstack/react-query";

import { recordOrderChange } from "@/lib/orderCache";

import { useLiveEvent, useLiveSocket } from "./useLive";

/** Keeps a customer's cached data in step with the server. */
export function useLiveUpdates() {
  const queries = useQueryClient();
  const refetchAll = () => void queries.invalidateQueries();

  useLiveSocket();
  useLiveEvent("connect", refetchAll);
  useLiveEvent("account:changed", refetchAll);
  useLiveEvent("order:changed", (order) => recordOrderChange(queries, order));
}
