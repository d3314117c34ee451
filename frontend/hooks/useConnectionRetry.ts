import { useMutation } from "@tanstack/react-query";

import { probeServer } from "@/lib/api/health";

/** Asks the server now. An answer clears the offline state, which refreshes what is on screen. */
export function useConnectionRetry() {
  const { mutate, isPending } = useMutation({ mutationFn: probeServer });
  return { retry: () => mutate(), retrying: isPending };
}
