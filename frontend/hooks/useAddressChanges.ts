import type { AddressInput } from "@gas-delivery/domain/schemas/address";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { addAddress, changeAddress, deleteAddress } from "@/lib/api/addresses";
import { unlessAlreadyGone } from "@/lib/errors";
import { queryKeys } from "@/lib/queryKeys";
import { randomKey } from "@/lib/randomKey";
import { selectAddress } from "@/lib/stores/selectedAddress";

/** Changes the given address, or adds one and selects it. It settles once Home has the result. */
export function useSaveAddress(addressId: string | undefined) {
  const queries = useQueryClient();
  const [key] = useState(() => randomKey());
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
    mutationFn: (addressId: string) => deleteAddress(addressId).catch(unlessAlreadyGone),
    onSuccess: () => queries.invalidateQueries({ queryKey: queryKeys.home }),
  });
}
