import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Invalidating alone lets a first load run on, and its reply may be older than the change that was just heard of. */
export function refetchAfresh(queries: QueryClient, queryKey: QueryKey) {
  void queries.cancelQueries({ queryKey }).then(() => queries.invalidateQueries({ queryKey }));
}
