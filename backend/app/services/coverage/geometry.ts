import type { Pin } from "@gas-delivery/domain/geo";
import { partsOf, type Position, type Ring } from "@gas-delivery/domain/geojson";
import type { ZonePolygon } from "@gas-delivery/domain/schemas/zone";

const BANDS = 256;

function boundsOf(points: Position[]) {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** The ring without the detail that lies north or south of a band, which cannot matter to a pin in it. */
function thinned(ring: Ring, south: number, north: number): Ring {
  const sides = ring.map(([, lat]) => (lat < south ? -1 : lat > north ? 1 : 0));
  return ring.filter((_, i) => sides[i] === 0 || sides[i - 1] !== sides[i] || sides[i + 1] !== sides[i]);
}

/**
 * Answers a small polygon that holds a pin exactly when the whole one does, or null for a pin far outside.
 * Municipal boundaries have thousands of points, and a pin only needs those near its own latitude.
 */
export function narrowByLatitude(polygon: ZonePolygon): (pin: Pin) => ZonePolygon | null {
  const parts = partsOf(polygon);
  const { west, south, east, north } = boundsOf(parts.flat(2));
  const height = (north - south) / BANDS;
  const bands: ZonePolygon[] = [];

  const cut = (band: number): ZonePolygon => ({
    type: "MultiPolygon",
    coordinates: parts
      // The margin keeps a pin on a band's edge safe from rounding.
      .map((rings) =>
        rings.map((ring) => thinned(ring, south + (band - 0.1) * height, south + (band + 1.1) * height)),
      )
      .map((rings) => rings.filter((ring) => ring.length > 2))
      .filter((rings) => rings.length > 0),
  });

  return ({ lat, lng }) => {
    if (lat < south || lat > north || lng < west || lng > east) return null;
    const band = Math.floor((lat - south) / height);
    return (bands[band] ??= cut(band));
  };
}

/** The stretches of a parallel that lie inside a polygon. */
function stretchesAt(rings: Ring[], lat: number): (Pin & { width: number })[] {
  const crossings = rings
    .flatMap((ring) =>
      ring.flatMap(([x1, y1], i) => {
        const [x0, y0] = ring[i - 1] ?? [x1, y1];
        return y0 > lat === y1 > lat ? [] : [x0 + ((lat - y0) / (y1 - y0)) * (x1 - x0)];
      }),
    )
    .sort((a, b) => a - b);
  return crossings.flatMap((exit, i) => {
    const entry = crossings[i - 1] ?? exit;
    return i % 2 === 1 ? [{ lat, lng: (entry + exit) / 2, width: exit - entry }] : [];
  });
}

/** The middle of the zone's widest stretch. A centroid could fall in a hole, or between two towns. */
export function pointInside(polygon: ZonePolygon): Pin | null {
  const stretches = partsOf(polygon).flatMap((rings) => {
    const { south, north } = boundsOf(rings.flat());
    return [0.5, 0.4, 0.6].flatMap((share) => stretchesAt(rings, south + share * (north - south)));
  });
  const [widest] = stretches.sort((a, b) => b.width - a.width);
  return widest?.width ? { lat: widest.lat, lng: widest.lng } : null;
}
