import type { Pin } from "@gas-delivery/domain/geo";
import type { CoveredArea, Zone } from "@gas-delivery/domain/schemas/zone";

import type { Camera } from "@/lib/map/geometry";

/** What every platform's map takes. A map is a picture: whatever it does, a control outside it does too. */
export interface MapProps {
  /** The accessible name. */
  label: string;
  zones: readonly Zone[];
  /** A place to name, besides the zones, on a map that has no names of its own. */
  landmark?: CoveredArea;
  /** The map moves whenever this is a new object. */
  camera: Camera;
  pin?: Pin;
  /** The pin is a suggestion that nobody has placed yet. */
  tentative?: boolean;
  stations?: readonly (Pin & { id: string; name: string })[];
  /** Given, a tap on the map or a drag of the pin places it. */
  onPlace?: (pin: Pin) => void;
  /** Follows the pin during a drag. */
  onDrag?: (pin: Pin) => void;
  onZoom?: (spanKm: number) => void;
}

export const namedPlaces = ({ zones, landmark }: MapProps): readonly CoveredArea[] =>
  landmark && !zones.some(({ id }) => id === landmark.id) ? [...zones, landmark] : zones;
