import "leaflet/dist/leaflet.css";

import { control, geoJSON, type LeafletMouseEvent, type Map as LeafletMap, map as createMap } from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { layout } from "@/components/ui/layout";
import { KM_PER_DEGREE } from "@/lib/map/geometry";

import { LeafletMark } from "./LeafletMark";
import { markBoxes, PinMark, PlaceName, StationMark, zoneLook } from "./MapMarks";
import { type MapProps, namedPlaces } from "./mapProps";
import { ZoomButtons } from "./ZoomButtons";

const OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  scrollWheelZoom: false,
  doubleClickZoom: false,
  // Leaflet's zoom animation outlives a map that is removed meanwhile, and then throws.
  zoomAnimation: false,
  zoomSnap: 0,
  minZoom: 3,
  maxZoom: 18,
  center: { lat: 0, lng: 0 },
  zoom: 3,
};
const OUTLINE = { color: zoneLook.stroke, weight: zoneLook.width, fillColor: zoneLook.fill, fillOpacity: 1 };
// Leaflet's own stacking must stay under the buttons that float over it.
const CANVAS = { position: "absolute", inset: 0, zIndex: 0, background: "none" } as const;

/** The length of the map's shorter side. */
function spanKmOf(map: LeafletMap): number {
  const { x, y } = map.getSize();
  const kmPerPixel =
    (360 * KM_PER_DEGREE * Math.cos((map.getCenter().lat * Math.PI) / 180)) / 256 / 2 ** map.getZoom();
  return Math.max(1, Math.min(x, y)) * kmPerPixel;
}

/** The zones' outlines on a plain ground: no tiles, so no request leaves for another host. */
export function MapCanvas(props: MapProps) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const attach = useCallback((element: HTMLDivElement) => {
    const created = createMap(element, OPTIONS);
    control.scale({ position: "topleft", imperial: false }).addTo(created);
    const resizing = new ResizeObserver(() => created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  return (
    <View style={layout.fill}>
      <div ref={attach} role="img" aria-label={props.label} style={CANVAS} />
      {map && <Layers map={map} {...props} />}
    </View>
  );
}

function Layers({ map, ...props }: MapProps & { map: LeafletMap }) {
  const { zones, camera, pin, tentative, stations, onPlace, onDrag, onZoom } = props;
  const clicked = useEffectEvent(({ latlng }: LeafletMouseEvent) => onPlace?.(latlng.wrap()));
  const zoomed = useEffectEvent(() => onZoom?.(spanKmOf(map)));
  useEffect(() => {
    const handlers = { click: (event: LeafletMouseEvent) => clicked(event), moveend: () => zoomed() };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => {
    map.panTo(camera.center, { animate: false });
    if (camera.spanKm)
      map.setView(camera.center, map.getZoom() + Math.log2(spanKmOf(map) / camera.spanKm), {
        animate: false,
      });
  }, [map, camera]);

  useEffect(() => {
    const shapes = zones.map(({ polygon }) => polygon);
    const outlines = geoJSON(shapes, { style: OUTLINE, interactive: false }).addTo(map);
    return () => void outlines.remove();
  }, [map, zones]);

  return (
    <>
      {namedPlaces(props).map(({ id, name, center }) => (
        <LeafletMark key={id} map={map} at={center} box={markBoxes.name}>
          <PlaceName name={name} />
        </LeafletMark>
      ))}
      {stations?.map((station) => (
        <LeafletMark key={station.id} map={map} at={station} box={markBoxes.station} layer={1}>
          <StationMark />
        </LeafletMark>
      ))}
      {pin && (
        <LeafletMark map={map} at={pin} box={markBoxes.pin} layer={2} onDrop={onPlace} onDrag={onDrag}>
          <PinMark tentative={tentative} />
        </LeafletMark>
      )}
      <ZoomButtons onZoom={(levels) => map.setZoom(map.getZoom() + levels)} />
    </>
  );
}
