import { geoJsonInput, zoneInput, type NamedZone } from "@gas-delivery/domain/schemas/coverage-admin";
import { z } from "zod";
import { BadValue, located, readId, slugOf, valid, zoneFinder, type ZoneName } from "./cells";
import { ENCODING_HINT, refuseImport } from "./file";

export interface ZoneOptions {
  id?: string;
  name?: string;
  split?: boolean;
  timeZone?: string;
  active?: boolean;
}

const PROPERTY_NAMES = {
  id: ["id", "zoneid", "idzona"],
  name: ["name", "nombre", "zone", "zona", "nomgeo"],
  timeZone: ["timezone", "zonahoraria"],
  active: ["active", "activa", "activo"],
};

const featureShape = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
const collectionShape = z.object({ features: z.array(z.unknown()) });
const pointOrLine = z.object({ geometry: z.object({ type: z.string().regex(/Point|Line/) }).nullable() });
const yesOrNo = z
  .stringbool({ truthy: ["true", "1", "yes", "si", "sí"], falsy: ["false", "0", "no"] })
  .optional();

/** What a feature says of itself. */
function describe(feature: unknown, index: number) {
  const { id: ownId, properties } = featureShape.safeParse(feature).data ?? {};
  const byName = new Map(
    Object.entries(properties ?? {}).map(([key, value]) => [slugOf(key).replaceAll("-", ""), value]),
  );
  const textOf = (value: unknown) => (typeof value === "object" ? "" : String(value ?? "").trim());
  const property = (names: string[]) => names.map((name) => textOf(byName.get(name))).find(Boolean);
  // Map tools number the features of every file from 1, so a number would overwrite another file's zone.
  const id = [property(PROPERTY_NAMES.id), textOf(ownId)].find((text) => text && /\D/.test(text));
  const { name, timeZone, active } = PROPERTY_NAMES;
  return {
    feature,
    number: index + 1,
    id,
    name: property(name),
    timeZone: property(timeZone),
    active: property(active),
  };
}
type Described = ReturnType<typeof describe>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BadValue(
      `The file is not JSON: ${(error as Error).message}.\nConvert KML or a shapefile to GeoJSON first. If it is GeoJSON, it may not be UTF-8. ${ENCODING_HINT}`,
    );
  }
}

/** The features that make up each zone. */
function groupsOf(features: Described[], options: ZoneOptions): Described[][] {
  if (options.id || options.name) return [features];
  const groups = new Map<string, Described[]>();
  for (const feature of features) {
    const key = feature.id ?? slugOf(feature.name ?? "");
    if (!key)
      throw new BadValue(
        `Feature ${feature.number} has no "id" or "name" property. To load the whole file as one zone, give --id and --name.`,
      );
    groups.set(key, [...(groups.get(key) ?? []), feature]);
  }
  if (groups.size > 1 && !options.split && features.some(({ id }) => !id)) {
    throw new BadValue(
      `The file has ${groups.size} areas, not all with an "id" property. Give --id and --name to join them into one zone, or --split to make a zone of each.`,
    );
  }
  return [...groups.values()];
}

function zoneOf(group: Described[], options: ZoneOptions, zones: ZoneName[]): NamedZone {
  const stated = (property: "name" | "timeZone" | "active", option: string) => {
    const [value, other] = new Set(group.flatMap((feature) => feature[property] ?? []));
    if (other)
      throw new BadValue(`Its features differ in ${property} ("${value}", "${other}"). Give ${option}.`);
    return value;
  };
  const givenId = options.id ?? (options.name ? undefined : group[0]?.id);
  const label = givenId ?? options.name ?? group[0]?.name ?? "";

  return located(`Zone ${JSON.stringify(label)}`, () => {
    const existing = zoneFinder(givenId ? zones.map(({ id }) => ({ id, name: id })) : zones)(label);
    const id = existing?.id ?? readId(givenId ?? slugOf(label));
    const storedName = zones.find((zone) => zone.id === id)?.name;
    const ownName = () => (givenId ? stated("name", "--name") : label);
    const name = options.name ?? (options.id ? (storedName ?? ownName()) : (ownName() ?? storedName));
    if (!name) throw new BadValue('It has no "name" property. Give --name.');
    const features = group.map(({ feature }) => feature);
    return {
      id,
      name: located("Name", () => valid(zoneInput.shape.name, name)),
      polygon: valid(geoJsonInput, { type: "FeatureCollection", features }),
      timeZone: valid(zoneInput.shape.timeZone, options.timeZone ?? stated("timeZone", "--time-zone")),
      active:
        options.active ??
        located("Active", () => valid(yesOrNo, stated("active", "--active or --no-active"))),
    };
  });
}

/** The zones of a GeoJSON file: all of it as one, or one for each id or name among its features. */
export function readZones(text: string, options: ZoneOptions, zones: ZoneName[]): NamedZone[] {
  try {
    const geoJson = parseJson(text);
    // As a whole first, so that a fault is told by its polygon's number in the file.
    valid(geoJsonInput, geoJson);
    const features = (collectionShape.safeParse(geoJson).data?.features ?? [geoJson])
      .map(describe)
      .filter(({ feature }) => !pointOrLine.safeParse(feature).success);
    return groupsOf(features, options).map((group) => zoneOf(group, options, zones));
  } catch (error) {
    throw error instanceof BadValue ? refuseImport([error.message]) : error;
  }
}
