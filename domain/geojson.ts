import type { MessageKey, MessageValues } from "./messages";
import type { ZonePolygon } from "./schemas/zone";

export type Position = [lng: number, lat: number];
export type Ring = Position[];

const MAX_NESTING = 8;
/** Read as latitudes, Mexico's longitudes (86° to 119° west) fall in Antarctica or past the pole. */
const INHABITED_LATITUDE = 80;

export class BadGeoJson extends Error {
  constructor(
    readonly problem: MessageKey,
    readonly values: MessageValues = {},
  ) {
    super(problem);
  }
}

/**
 * Every polygon in any GeoJSON object, as one geometry without altitudes. Points and lines are passed over.
 * Polygons may touch or overlap: the zone is whatever any of them covers.
 */
export function polygonsIn(geoJson: unknown): ZonePolygon {
  const parts = collect(geoJson, 0).map((rings, index) => readPart(rings, index + 1));
  const [first] = parts;
  if (!first) throw new BadGeoJson("geojson_no_polygon");
  const isMulti = parts.length > 1 || membersOf(geoJson).type === "MultiPolygon";
  return isMulti ? { type: "MultiPolygon", coordinates: parts } : { type: "Polygon", coordinates: first };
}

/** Each polygon of a zone, as its outer ring followed by its holes. */
export const partsOf = (polygon: ZonePolygon) =>
  (polygon.type === "Polygon" ? [polygon.coordinates] : polygon.coordinates) as Ring[][];

const membersOf = (node: unknown): Record<string, unknown> => (typeof node === "object" ? { ...node } : {});

function listAt(value: unknown, member: string): unknown[] {
  if (!Array.isArray(value)) throw new BadGeoJson("geojson_shape", { member });
  return value;
}

function collect(node: unknown, depth: number): unknown[] {
  if (depth > MAX_NESTING) throw new BadGeoJson("geojson_too_deep", { max: MAX_NESTING });
  const { type, coordinates, geometry, geometries, features } = membersOf(node);
  const inside = (child: unknown) => collect(child, depth + 1);
  switch (type) {
    case "Polygon":
      return [coordinates];
    case "MultiPolygon":
      return listAt(coordinates, "coordinates");
    case "Feature":
      return geometry === null ? [] : inside(geometry);
    case "FeatureCollection":
      return listAt(features, "features").flatMap(inside);
    case "GeometryCollection":
      return listAt(geometries, "geometries").flatMap(inside);
    case "Point":
    case "MultiPoint":
    case "LineString":
    case "MultiLineString":
      return [];
    default:
      throw new BadGeoJson("geojson_type");
  }
}

function readPart(rings: unknown, part: number): Ring[] {
  const read = listAt(rings, "coordinates").map((ring) => readRing(ring, part));
  const [outline] = read;
  if (!outline) throw new BadGeoJson("geojson_few_points", { part });
  if (isFlat(outline)) throw new BadGeoJson("geojson_no_area", { part });
  return read;
}

function readRing(points: unknown, part: number): Ring {
  const ring = listAt(points, "coordinates").map((point) => readPosition(point, part));
  const isClosed = String(ring[0]) === String(ring.at(-1));
  if (ring.length < (isClosed ? 4 : 3)) throw new BadGeoJson("geojson_few_points", { part });
  if (!isClosed) throw new BadGeoJson("geojson_unclosed", { part });
  return ring;
}

function readPosition(point: unknown, part: number): Position {
  const [lng, lat] = listAt(point, "coordinates");
  if (typeof lng !== "number" || typeof lat !== "number") throw new BadGeoJson("geojson_position", { part });
  const refuse = (problem: MessageKey) => new BadGeoJson(problem, { part, point: `[${lng}, ${lat}]` });
  if (Math.max(Math.abs(lng), Math.abs(lat)) > 180) throw refuse("geojson_projected");
  if (Math.abs(lat) > INHABITED_LATITUDE) throw refuse("geojson_swapped");
  return [lng, lat];
}

/** Whether all the points lie on one line. */
function isFlat(ring: Ring): boolean {
  const [x0, y0] = ring[0] ?? [0, 0];
  const [x1, y1] = ring.find(([x, y]) => x !== x0 || y !== y0) ?? [x0, y0];
  const spread = ([x, y]: Position) => Math.abs((x1 - x0) * (y - y0) - (y1 - y0) * (x - x0));
  return ring.every((point) => spread(point) <= 1e-12 * Math.hypot(x1 - x0, y1 - y0));
}
