import { useSelectedAddressStore } from "@/lib/stores/selectedAddress";

import { useHome } from "./useHome";

/** The address that the customer switched to, or else the default one; `undefined` when there is none. */
export function useSelectedAddress() {
  const addresses = useHome({ refetchOnMount: false }).data?.addresses ?? [];
  const addressId = useSelectedAddressStore((state) => state.addressId);
  return (
    addresses.find(({ id }) => id === addressId) ??
    addresses.find(({ isDefault }) => isDefault) ??
    addresses[0]
  );
}
