import { describeIssue, messageFor } from "@gas-delivery/domain/messages";
import { toDecimal } from "@gas-delivery/domain/money";
import { slugInput } from "@gas-delivery/domain/schemas/common";
import { priceInput } from "@gas-delivery/domain/schemas/coverage-admin";
import { readPesos } from "@gas-delivery/domain/typed-number";
import type { z } from "zod";

/** What is wrong with one value. Whoever read it adds where it was. */
export class BadValue extends Error {}

export function located<Value>(place: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw error instanceof BadValue ? new BadValue(`${place}. ${error.message}`) : error;
  }
}

export function valid<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BadValue(result.error.issues.map((issue) => describeIssue(issue, "en"))[0]);
}

/** "San Nicolás (Norte)" as `san-nicolas-norte`: how names are compared, and how ids are made from them. */
export function slugOf(text: string): string {
  const plain = text
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .toLowerCase();
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).join("-");
}

/** An id as written or, where it has spaces, slashes or accents, made fit for an address. */
export function readId(text: string): string {
  const id = [text, slugOf(text)].find((candidate) => slugInput.safeParse(candidate).success);
  if (!id) throw new BadValue("An id needs 1 to 64 Latin letters, digits or hyphens.");
  return id;
}

export interface ZoneName {
  id: string;
  name: string;
}

/** Finds the zone that a text means: by exact id, or else by id or name in any case and accents. */
export function zoneFinder(zones: ZoneName[]): (text: string) => ZoneName | undefined {
  const spellings = zones.map((zone) => ({ zone, slugs: [slugOf(zone.id), slugOf(zone.name)] }));
  return (text) => {
    const exact = zones.find(({ id }) => id === text);
    if (exact) return exact;
    const slug = slugOf(text);
    const matches = spellings.filter(({ slugs }) => slug && slugs.includes(slug)).map(({ zone }) => zone);
    if (matches.length > 1)
      throw new BadValue(`It could be the zone ${matches.map(({ id }) => id).join(" or ")}. Use the id.`);
    return matches[0];
  };
}

export function zoneReader(zones: ZoneName[]): (text: string) => string {
  const find = zoneFinder(zones);
  const known = zones
    .map(({ id }) => id)
    .sort()
    .join(", ");
  return (text) => {
    const zone = find(text);
    if (zone) return zone.id;
    throw new BadValue(
      known
        ? `No zone has this id or name. The zones are: ${known}.`
        : "There are no zones yet. Import them first.",
    );
  };
}

/** A number without what a spreadsheet does to it: a decimal comma, padding zeros, 10.609999999999999, 1.061E+01. */
const tidyNumber = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/^[−–]/, "-")
    .replace(/(\d),(\d)/, "$1.$2")
    .replace(/\d+\.\d+(e[+-]\d+)?/i, (number) => String(Number(Number(number).toPrecision(12))));

export function readPrice(text: string): string {
  if (/\d,\d{3}(?!\d)/.test(text)) throw new BadValue(messageFor("ambiguous_comma", "en"));
  const { value } = readPesos(
    tidyNumber(text).replace(/\s*(\/|por|per)\s*(l|lt|litro|liter|litre)\.?$/i, ""),
  );
  if (value === undefined)
    throw new BadValue("Write the pesos per liter with at most two decimals, such as 10.61.");
  return valid(priceInput.shape.pricePerLiter, toDecimal(value));
}

const MEXICO = { lat: [14, 33], lng: [-119, -86] } as const;
const DEGREES =
  /^([+-]?)(\d+(?:\.\d+)?)(?:°(?:(\d+(?:\.\d+)?)['′’](?:(\d+(?:\.\d+)?)(?:["”]|''|′′))?)?)?([NSEWO]?)$/i;

/** Decimal degrees, or degrees, minutes and seconds as map apps copy them. */
function readDegrees(text: string): number {
  const match = DEGREES.exec(tidyNumber(text.replace("º", "°")).replace(/\s/g, ""));
  const [, sign, degrees, minutes = "0", seconds = "0", side = ""] = match ?? [];
  if (!degrees || Number(minutes) >= 60 || Number(seconds) >= 60)
    throw new BadValue("Write degrees, such as 20.5931 or -100.3897.");
  const size = Number((Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(7));
  return sign === "-" || /[SWO]/i.test(side) ? -size : size;
}

export const coordinateReader =
  (axis: keyof typeof MEXICO) =>
  (text: string): number => {
    const degrees = readDegrees(text);
    const [min, max] = MEXICO[axis];
    if (degrees >= min && degrees <= max) return degrees;
    throw new BadValue(
      `This is outside Mexico (${min} to ${max}). Is a minus sign or a decimal point missing, or are latitude and longitude swapped?`,
    );
  };
