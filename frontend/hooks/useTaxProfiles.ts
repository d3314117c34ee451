import type { Home } from "@gas-delivery/domain/schemas/home";
import type { TaxData, TaxProfile } from "@gas-delivery/domain/schemas/invoice";
import { type QueryClient, useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { addTaxProfile, changeTaxProfile, deleteTaxProfile } from "@/lib/api/taxProfiles";
import { unlessAlreadyGone } from "@/lib/errors";
import { queryKeys } from "@/lib/queryKeys";
import { randomKey } from "@/lib/randomKey";
import { refetchAfresh } from "@/lib/refetchAfresh";

import { useHome } from "./useHome";

/** They come with Home's data, which is there before any signed-in screen is. */
export const useTaxProfiles = (): TaxProfile[] => useHome().data?.taxProfiles ?? [];

/** Shows the change at once, and then fetches Home again. */
async function updateHome(queries: QueryClient, change: (profiles: TaxProfile[]) => TaxProfile[]) {
  await queries.cancelQueries({ queryKey: queryKeys.home });
  queries.setQueryData<Home>(
    queryKeys.home,
    (home) => home && { ...home, taxProfiles: change(home.taxProfiles) },
  );
  void queries.invalidateQueries({ queryKey: queryKeys.home });
}

/** Changes the profile of that id, or adds one. */
export function useSaveTaxProfile(id: string | undefined) {
  const queries = useQueryClient();
  const [key] = useState(() => randomKey());
  return useMutation({
    mutationFn: (data: TaxData) => (id ? changeTaxProfile(id, data) : addTaxProfile(data, key)),
    // It may have been stored all the same, and someone who finds it in the list will not type it again.
    onError: () => refetchAfresh(queries, queryKeys.home),
    onSuccess: (saved) =>
      updateHome(queries, (profiles) =>
        profiles.some((profile) => profile.id === saved.id)
          ? profiles.map((profile) => (profile.id === saved.id ? saved : profile))
          : [saved, ...profiles],
      ),
  });
}

export function useDeleteTaxProfile() {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => deleteTaxProfile(id).catch(unlessAlreadyGone),
    onSuccess: (_, id) => updateHome(queries, (profiles) => profiles.filter((profile) => profile.id !== id)),
  });
}
