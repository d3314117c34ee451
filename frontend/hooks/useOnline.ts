import { useConnectionStore } from "@/lib/stores/connection";

export function useOnline(): boolean {
  return useConnectionStore((state) => state.online);
}
