import { problem } from "@gas-delivery/domain/messages";
import {
  type Address,
  addressInput,
  type AddressInput,
  PIN_SOURCES,
} from "@gas-delivery/domain/schemas/address";
import { readWholeNumber } from "@gas-delivery/domain/typed-number";
import { z } from "zod";

const placedPin = addressInput.pick({ lat: true, lng: true }).extend({ pinSource: z.enum(PIN_SOURCES) });
export type PlacedPin = z.infer<typeof placedPin>;

/** A capacity as people type it ("1,000", "300 L"). Left blank, it is unknown. */
export const typedCapacity = z
  .string()
  .transform((text, context) => {
    const reading = readWholeNumber(text);
    if (!reading.problem) return reading.value;
    if (text.trim() === "") return null;
    context.addIssue({
      code: "custom",
      message: reading.problem === "not_whole" ? "whole_liters" : reading.problem,
    });
    return z.NEVER;
  })
  .pipe(addressInput.shape.tankCapacityL.unwrap());

/** The API's rules for an address, with the capacity as text and a pin that starts out missing. */
export const addressForm = addressInput
  .omit({ lat: true, lng: true, pinSource: true })
  .extend({
    pin: placedPin.nullable().refine((pin) => pin !== null, problem("required")),
    tankCapacityL: typedCapacity,
    isDefault: z.boolean().optional(),
  })
  // An address stops being the default only when another takes its place.
  .transform(({ pin, isDefault, ...fields }): AddressInput => ({
    ...fields,
    ...pin,
    isDefault: isDefault || undefined,
  }));
export type AddressFormValues = z.input<typeof addressForm>;

export function addressFormValues(address: Address | undefined, suggestedLabel: string): AddressFormValues {
  return {
    pin: address ? { lat: address.lat, lng: address.lng, pinSource: address.pinSource } : null,
    street: address?.street ?? "",
    extNumber: address?.extNumber ?? "",
    intNumber: address?.intNumber ?? "",
    neighborhood: address?.neighborhood ?? "",
    postalCode: address?.postalCode ?? "",
    city: address?.city ?? "",
    references: address?.references ?? "",
    label: address?.label ?? suggestedLabel,
    tankCapacityL: String(address?.tankCapacityL ?? ""),
    isDefault: false,
  };
}
