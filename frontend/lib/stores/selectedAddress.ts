import { createAccountStore } from "./createAccountStore";

export const useSelectedAddressStore = createAccountStore<{ addressId: string | null }>("selected-address", {
  addressId: null,
});

export function selectAddress(addressId: string) {
  useSelectedAddressStore.setState({ addressId });
}
