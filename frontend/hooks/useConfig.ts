import { useQuery } from "@tanstack/react-query";

import { fetchConfig } from "@/lib/api/config";
import { queryKeys } from "@/lib/queryKeys";

export function useConfig() {
  return useQuery({ queryKey: queryKeys.config, queryFn: fetchConfig });
}
