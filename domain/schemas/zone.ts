import { z } from "zod";
import { problem } from "../messages";
import { latitude, longitude, pesos, plainDate } from "./common";

const rings = z.array(z.array(z.array(z.number())));

const polygonSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: rings }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(rings) }),
]);
export type ZonePolygon = z.infer<typeof polygonSchema>;

const pinSchema = z.object({ lat: z.number(), lng: z.number() });

/** A zone by name, with a point inside it for the map to open on. */
export const coveredAreaSchema = z.object({ id: z.string(), name: z.string(), center: pinSchema });
export type CoveredArea = z.infer<typeof coveredAreaSchema>;

export const zoneSchema = coveredAreaSchema.extend({
  polygon: polygonSchema,
  active: z.boolean(),
  timeZone: z.string(),
});
export type Zone = z.infer<typeof zoneSchema>;

// Coercion would read an empty parameter as 0, a place in the ocean.
const degrees = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, problem("not_a_number"))
  .transform(Number);

export const coverageQuery = z.object({ lat: degrees.pipe(latitude), lng: degrees.pipe(longitude) });

export const coverageSchema = z.object({ inCoverage: z.boolean(), zoneId: z.string().nullable() });
export type Coverage = z.infer<typeof coverageSchema>;

export const priceQuoteSchema = z.object({
  zoneId: z.string(),
  pricePerLiter: pesos,
  effectiveFrom: plainDate,
});
export type PriceQuote = z.infer<typeof priceQuoteSchema>;
