import { type AddressInput, type AddressPatch, addressSchema } from "@gas-delivery/domain/schemas/address";

import { addOnce } from "./addOnce";
import { api } from "./client";

const urlOf = (addressId: string) => `/addresses/${encodeURIComponent(addressId)}`;

export const addAddress = (body: AddressInput, key: string) =>
  addOnce("/addresses", addressSchema, body, key);

export const changeAddress = (addressId: string, body: AddressPatch) =>
  api.patch(urlOf(addressId), addressSchema, { body });

export const deleteAddress = (addressId: string) => api.send("DELETE", urlOf(addressId));
