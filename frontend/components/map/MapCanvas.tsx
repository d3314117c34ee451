import { mapHasStreets } from "@/lib/map/streets";

import type { MapProps } from "./mapProps";
import { OutlineMap } from "./OutlineMap";
import { StreetMap } from "./StreetMap";

export function MapCanvas(props: MapProps) {
  return mapHasStreets() ? <StreetMap {...props} /> : <OutlineMap {...props} />;
}
