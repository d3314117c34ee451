import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";

/** Fetches again every view of the invoices. */
export async function refreshInvoices(queries: QueryClient) {
  const filter = { queryKey: queryKeys.invoices };
  // A first reply already on its way may be older than the change, and invalidating alone would keep it.
  await queries.cancelQueries(filter);
  await queries.invalidateQueries(filter);
}
