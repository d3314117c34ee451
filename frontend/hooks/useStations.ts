import { useQuery } from "@tanstack/react-query";

import { fetchStations } from "@/lib/api/coverage";
import { queryKeys } from "@/lib/queryKeys";

export function useStations() {
  return useQuery({ queryKey: queryKeys.stations, queryFn: fetchStations });
}
