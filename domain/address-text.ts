import type { AddressCopy } from "./schemas/address";

type StreetParts = Pick<AddressCopy, "street" | "extNumber" | "intNumber">;

/** "Hidalgo 12, Int. 3" */
export function streetLine({ street, extNumber, intNumber }: StreetParts): string {
  return `${street} ${extNumber}${intNumber ? `, Int. ${intNumber}` : ""}`.trim();
}

/** The address on one line, as a driver or the company's phone line needs it. Empty parts are left out. */
export function fullAddress(
  address: StreetParts & Pick<AddressCopy, "neighborhood" | "postalCode" | "city">,
): string {
  const postalCode = address.postalCode && `C.P. ${address.postalCode}`;
  return [streetLine(address), address.neighborhood, postalCode, address.city].filter(Boolean).join(", ");
}
