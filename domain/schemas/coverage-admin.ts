import { z } from "zod";
import { BadGeoJson, polygonsIn } from "../geojson";
import { problem } from "../messages";
import { toCentavos } from "../money";
import { dateInput, lineInput, pesosInput, slugInput } from "./common";
import { priceQuoteSchema, zoneSchema } from "./zone";

export const MAX_GEOJSON_BYTES = 5 * 1024 * 1024;
const MAX_PRICE_CENTAVOS = 99_999;

export const slugParams = z.object({ id: slugInput });

export const geoJsonInput = z
  .unknown()
  .transform((geoJson, check) => {
    try {
      if (geoJson === undefined || geoJson === null) throw new BadGeoJson("required");
      return polygonsIn(geoJson);
    } catch (error) {
      if (!(error instanceof BadGeoJson)) throw error;
      check.addIssue({ code: "custom", message: error.problem, params: error.values });
      return z.NEVER;
    }
  })
  .meta({ description: "Any GeoJSON that holds polygons, in longitude and latitude (WGS 84), up to 5 MB" });

/** Intl also takes offsets and abbreviations, which would not follow a place's clock changes. */
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return timeZone.includes("/") || timeZone === "UTC";
  } catch {
    return false;
  }
}

/** Left out, `active` and `timeZone` stay as they are; a new zone is active, in America/Mexico_City. */
export const zoneInput = z.object({
  name: lineInput(100),
  polygon: geoJsonInput,
  active: z.boolean().nullish(),
  timeZone: z.string().trim().refine(isTimeZone, problem("bad_time_zone")).nullish(),
});
export type ZoneInput = z.infer<typeof zoneInput>;

export const priceParams = slugParams.extend({ effectiveFrom: dateInput });

export const priceInput = z.object({
  pricePerLiter: pesosInput.refine(
    (price) => toCentavos(price) >= 1 && toCentavos(price) <= MAX_PRICE_CENTAVOS,
    problem("price_out_of_range"),
  ),
});

export const zoneOverviewSchema = zoneSchema.omit({ polygon: true }).extend({
  price: priceQuoteSchema.nullable(),
  upcomingPrices: z.array(priceQuoteSchema),
});
export type ZoneOverview = z.infer<typeof zoneOverviewSchema>;
