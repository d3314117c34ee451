import { useQuery } from "@tanstack/react-query";

import { fetchZones } from "@/lib/api/coverage";
import { queryKeys } from "@/lib/queryKeys";

export function useZones() {
  return useQuery({ queryKey: queryKeys.zones, queryFn: fetchZones });
}
