import type { Home } from "@gas-delivery/domain/schemas/home";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import { changeProfile } from "@/lib/api/account";
import { queryKeys } from "@/lib/queryKeys";

export function useSaveProfile() {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: changeProfile,
    async onSuccess(user) {
      // A reply already on its way would bring the old profile back.
      await queries.cancelQueries({ queryKey: queryKeys.home });
      queries.setQueryData<Home>(queryKeys.home, (home) => home && { ...home, user });
    },
  });
}
