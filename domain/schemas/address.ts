import { z } from "zod";
import { MAX_TANK_LITERS, MIN_TANK_LITERS } from "../liters";
import { problem } from "../messages";
import { id, latitude, lineInput, longitude, optionalLineInput, postalCodeInput } from "./common";

export const MAX_ADDRESSES = 20;

/** `outline` is a pin placed with no streets to go by: it proves coverage and no more. */
export const PIN_SOURCES = ["gps", "map", "outline"] as const;
export type PinSource = (typeof PIN_SOURCES)[number];

/** The part of an address that an order keeps for itself. */
export const addressCopySchema = z.object({
  label: z.string(),
  street: z.string(),
  extNumber: z.string(),
  intNumber: z.string().nullable(),
  neighborhood: z.string(),
  postalCode: z.string(),
  city: z.string(),
  references: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  pinSource: z.enum(PIN_SOURCES),
  tankCapacityL: z.number().nullable(),
});
export type AddressCopy = z.infer<typeof addressCopySchema>;

export const addressSchema = addressCopySchema.extend({
  id,
  userId: id,
  zoneId: z.string().nullable(),
  inCoverage: z.boolean(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const addressInput = z.object({
  label: lineInput(40),
  street: lineInput(120),
  extNumber: lineInput(30),
  intNumber: optionalLineInput(30),
  neighborhood: lineInput(100),
  postalCode: postalCodeInput,
  city: lineInput(100),
  references: optionalLineInput(300),
  lat: latitude,
  lng: longitude,
  pinSource: z.enum(PIN_SOURCES).nullish(),
  tankCapacityL: z.number().int(problem("whole_liters")).min(MIN_TANK_LITERS).max(MAX_TANK_LITERS).nullish(),
  isDefault: z.boolean().nullish(),
});
export type AddressInput = z.infer<typeof addressInput>;

export const addressPatch = addressInput.partial();
export type AddressPatch = z.infer<typeof addressPatch>;
