import { z } from "zod";
import { BadGeoJson, polygonsIn } from "../geojson";
import { problem } from "../messages";
import { toCentavos } from "../money";
import { dateInput, lineInput, pesos, pesosInput, slugInput } from "./common";
import { stationInput } from "./station";
import { priceQuoteSchema, zoneSchema } from "./zone";

/** 5 MB of GeoJSON or of rows, and room for the fields around them. */
export const MAX_LOAD_BYTES = 5 * 1024 * 1024 + 4096;
export const MAX_IMPORT_ROWS = 20_000;
const MAX_IMPORT_ZONES = 500;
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
export function isTimeZone(timeZone: string): boolean {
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
const namedZone = zoneInput.extend(slugParams.shape);
export type NamedZone = z.infer<typeof namedZone>;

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

export const zoneImport = z.object({ items: z.array(namedZone).min(1).max(MAX_IMPORT_ZONES) });

export const stationImport = z.object({
  items: z.array(stationInput.extend(slugParams.shape)).min(1).max(MAX_IMPORT_ROWS),
});

export const priceImport = z.object({
  items: z
    .array(priceInput.extend({ zoneId: slugInput, effectiveFrom: dateInput }))
    .min(1)
    .max(MAX_IMPORT_ROWS),
  confirmJumps: z.boolean().nullish(),
});
export type PriceImport = z.infer<typeof priceImport>;

/** What happened to each item, or would in a dry run, in the order sent. */
export const importReportSchema = z.object({
  items: z.array(
    z.object({
      outcome: z.enum(["added", "changed", "unchanged"]),
      /** The zone's last price, where the new one is so far from it that it needs confirming. */
      farFrom: pesos.nullish(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;
export type ImportOutcome = ImportReport["items"][number]["outcome"];
