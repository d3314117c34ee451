import { infiniteQueryOptions, useInfiniteQuery } from "@tanstack/react-query";

import { fetchPoints } from "@/lib/api/points";
import { queryKeys } from "@/lib/queryKeys";

export const pointsQuery = infiniteQueryOptions({
  queryKey: queryKeys.points,
  queryFn: ({ pageParam }) => fetchPoints(pageParam),
  initialPageParam: "",
  getNextPageParam: (page) => page.nextCursor,
});

/** The movements by pages. The first page's balance and totals are those that go with its newest movement. */
export function usePoints() {
  return useInfiniteQuery(pointsQuery);
}
