import { useQueryClient } from "@tanstack/react-query";

import { recordOrderChange } from "@/lib/orderCache";
import { queryKeys } from "@/lib/queryKeys";
import { refetchAfresh } from "@/lib/refetchAfresh";

import { useLiveEvent, useLiveSocket } from "./useLive";

/** Keeps a customer's cached data in step with the server. */
export function useLiveUpdates() {
  const queries = useQueryClient();
  const refetchAll = () => void queries.invalidateQueries();

  useLiveSocket();
  useLiveEvent("connect", refetchAll);
  useLiveEvent("account:changed", refetchAll);
  useLiveEvent("notification:new", ({ kind }) => {
    if (kind.startsWith("invoice_")) refetchAfresh(queries, queryKeys.invoices);
  });
  useLiveEvent("order:changed", (order) => recordOrderChange(queries, order));
}
