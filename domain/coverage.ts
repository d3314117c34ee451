import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Pin } from "./geo";
import type { Zone } from "./schemas/zone";

/** The active zone that holds a pin, its border included. Where zones overlap, the lowest id wins. */
export function zoneAt<Z extends Pick<Zone, "id" | "active" | "polygon">>(
  pin: Pin,
  zones: readonly Z[],
): Z | null {
  let found: Z | null = null;
  for (const zone of zones) {
    const competes = zone.active && (found === null || zone.id < found.id);
    if (competes && booleanPointInPolygon([pin.lng, pin.lat], zone.polygon)) found = zone;
  }
  return found;
}
