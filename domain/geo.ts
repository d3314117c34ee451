export interface Pin {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceKm(from: Pin, to: Pin): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The places with their distance from a point, the closest first. */
export function nearestFirst<Place>(
  places: readonly Place[],
  from: Pin,
  pinOf: (place: Place) => Pin,
): (Place & { km: number })[] {
  return places
    .map((place) => ({ ...place, km: distanceKm(from, pinOf(place)) }))
    .sort((a, b) => a.km - b.km);
}
