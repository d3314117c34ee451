import type { AddressInput } from "@gas-delivery/domain/schemas/address";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { addAddress, changeAddress, deleteAddress } from "@/lib/api/addresses";
import { isMissing } from "@/lib/errors";
import { queryKeys } from "@/lib/queryKeys";
import { selectAddress } from "@/lib/stores/selectedAddress";
import { randomUUID } from "@/lib/uuid";

/** Changes the given address, or adds one and selects it. It settles once Home has the result. */
export function useSaveAddress(addressId: string | undefined) {
  const queries = useQueryClient();
  const [key] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (input: AddressInput) =>
      addressId ? changeAddress(addressId, input) : addAddress(input, key),
    async onSuccess(saved) {
      await queries.invalidateQueries({ queryKey: queryKeys.home });
      if (!addressId) selectAddress(saved.id);
    },
  });
}

export function useDeleteAddress() {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (addressId: string) =>
      deleteAddress(addressId).catch((error: unknown) => {
        // Already gone: another phone deleted it, or an earlier reply was lost.
        if (!isMissing(error)) throw error;
      }),
    onSuccess: () => queries.invalidateQueries({ queryKey: queryKeys.home }),
  });
}
