import { useQuery } from "@tanstack/react-query";

import { fetchHome } from "@/lib/api/home";
import { queryKeys } from "@/lib/queryKeys";

export function useHome({ refetchOnMount = true } = {}) {
  return useQuery({ queryKey: queryKeys.home, queryFn: fetchHome, refetchOnMount });
}
