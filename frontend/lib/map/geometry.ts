import type { Pin } from "@gas-delivery/domain/geo";
import { partsOf } from "@gas-delivery/domain/geojson";
import { groupThousands } from "@gas-delivery/domain/money";
import type { Zone } from "@gas-delivery/domain/schemas/zone";

/** What a map looks at. `spanKm` is the length of its shorter side; left out, the zoom stays as it is. */
export interface Camera {
  center: Pin;
  spanKm?: number;
}

/** How far one point is from another on a flat map, which is close enough within a country. */
export interface Offset {
  northKm: number;
  eastKm: number;
}

export const KM_PER_DEGREE = 111.2;
export const SPAN_KM = { block: 0.6, town: 25, country: 2200 } as const;
const WHOLE_COUNTRY = { center: { lat: 23.6, lng: -102.5 }, spanKm: SPAN_KM.country };
const MARGIN = 1.3;
const MOST_DEGREES_NORTH = 85;

const kmPerDegreeEast = (lat: number) => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const offsetFrom = (from: Pin, to: Pin): Offset => ({
  northKm: (to.lat - from.lat) * KM_PER_DEGREE,
  eastKm: (to.lng - from.lng) * kmPerDegreeEast(from.lat),
});

export const shifted = ({ lat, lng }: Pin, { northKm, eastKm }: Offset): Pin => ({
  lat: Math.min(MOST_DEGREES_NORTH, Math.max(-MOST_DEGREES_NORTH, lat + northKm / KM_PER_DEGREE)),
  lng: lng + eastKm / kmPerDegreeEast(lat),
});

const COMPASS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export function compassPoint({ northKm, eastKm }: Offset) {
  const eighths = Math.round(Math.atan2(eastKm, northKm) / (Math.PI / 4));
  return COMPASS.at(eighths) ?? "n";
}

export const formatKm = (km: number): string => `${groupThousands(Number(km.toFixed(km < 100 ? 1 : 0)))} km`;

/** "350 m", "2.4 km", "1,083 km" */
export function formatDistance(km: number): string {
  const meters = Math.round(km * 100) * 10;
  return meters < 1000 ? `${meters} m` : formatKm(km);
}

/** A zone's polygons, each as its outer ring followed by its holes. */
export const ringsOf = ({ polygon }: Pick<Zone, "polygon">): Pin[][][] =>
  partsOf(polygon).map((rings) => rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng }))));

/** The camera that shows all the points with a margin, and comes no closer than `leastSpanKm`. */
export function framing(points: readonly Pin[], leastSpanKm: number = SPAN_KM.block): Required<Camera> {
  const [first] = points;
  if (!first) return WHOLE_COUNTRY;
  const corner = (pick: typeof Math.min) =>
    points.reduce((far, { lat, lng }) => ({ lat: pick(far.lat, lat), lng: pick(far.lng, lng) }), first);
  const [southwest, northeast] = [corner(Math.min), corner(Math.max)];
  const { northKm, eastKm } = offsetFrom(southwest, northeast);
  return {
    center: { lat: (southwest.lat + northeast.lat) / 2, lng: (southwest.lng + northeast.lng) / 2 },
    spanKm: Math.max(leastSpanKm, MARGIN * northKm, MARGIN * eastKm),
  };
}

export const framingZones = (zones: readonly Zone[]) =>
  framing(zones.flatMap((zone) => ringsOf(zone).flat(2)));
