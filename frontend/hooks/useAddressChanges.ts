import type { AddressInput } from "@gas-delivery/domain/schemas/address";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { addAddress, changeAddress, deleteAddress, fetchAddresses } from "@/lib/api/addresses";
import { isUnreachable, refusalOf } from "@/lib/errors";
import { queryKeys } from "@/lib/queryKeys";
import { selectAddress } from "@/lib/stores/selectedAddress";

/** Changes the given address, or adds one and selects it. It settles once Home has the result. */
export function useSaveAddress(addressId: string | undefined) {
  const queries = useQueryClient();
  const unanswered = useRef<AddressInput[]>([]);

  /** An attempt whose reply was lost may have been stored all the same, and must not be added twice. */
  async function storedMeanwhile() {
    if (unanswered.current.length === 0) return undefined;
    return (await fetchAddresses()).find((stored) =>
      unanswered.current.some(
        ({ label, lat, lng }) => label === stored.label && lat === stored.lat && lng === stored.lng,
      ),
    );
  }

  return useMutation({
    async mutationFn(input: AddressInput) {
      const existingId = addressId ?? (await storedMeanwhile())?.id;
      return existingId ? changeAddress(existingId, input) : addAddress(input);
    },
    onError(error, input) {
      if (isUnreachable(error)) unanswered.current.push(input);
    },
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
        if (refusalOf(error)?.code !== "not_found") throw error;
      }),
    onSuccess: () => queries.invalidateQueries({ queryKey: queryKeys.home }),
  });
}
