import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult, "isError" | "fetchStatus"> & { data: Data | undefined; refetch: () => unknown };
  /** In place of the default shimmer. */
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data wins, however stale: a failed refresh never takes away what the user could already see. */
export function QueryBoundary<Data>({
  query,
  placeholder = <Skeleton />,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const stuck = query.fetchStatus === "paused" || (query.isError && query.fetchStatus === "idle");
  return stuck ? <ErrorState onRetry={() => query.refetch()} /> : placeholder;
}
