import { type AddressInput, type AddressPatch, addressSchema } from "@gas-delivery/domain/schemas/address";

import { fetchAllPages } from "./allPages";
import { api } from "./client";

const urlOf = (addressId: string) => `/addresses/${encodeURIComponent(addressId)}`;

export const fetchAddresses = () => fetchAllPages("/addresses", addressSchema);

export const addAddress = (body: AddressInput) => api.post("/addresses", addressSchema, { body });

export const changeAddress = (addressId: string, body: AddressPatch) =>
  api.patch(urlOf(addressId), addressSchema, { body });

export const deleteAddress = (addressId: string) => api.send("DELETE", urlOf(addressId));
